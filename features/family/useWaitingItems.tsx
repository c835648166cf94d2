import type { InboxItem } from '@/components/InboxCard';
import { OverlapCard } from '@/features/calendars/agenda/OverlapCard';
import { useUpcomingAgenda } from '@/features/calendars/agenda/useAgenda';
import { useRefillInboxItems } from '@/features/care/useRefillInboxItems';
import { useDrives } from '@/features/carpools/useDrives';
import { useRideInboxItems } from '@/features/carpools/useRideInboxItems';
import { useChecklistInboxItems } from '@/features/checklists/useChecklistInboxItems';
import { useTaskInboxItems } from '@/features/tasks/useTaskInboxItems';

/** The decisions other than invites that wait on the user, in the order of Today's inbox. */
export function useWaitingItems(): InboxItem[] {
  const overlapItems = useUpcomingAgenda(useDrives()).overlaps.map((overlap): InboxItem => ({
    key: overlap.key,
    sortTime: overlap.startTime,
    layout: 'tile',
    card: <OverlapCard overlap={overlap} />,
  }));
  const dueItems = [useRefillInboxItems(), useTaskInboxItems(), useChecklistInboxItems()].flat();
  return [useRideInboxItems(), overlapItems, dueItems].flatMap((items) =>
    [...items].sort((first, second) => first.sortTime - second.sortTime),
  );
}
