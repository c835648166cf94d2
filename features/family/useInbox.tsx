import type { InboxItem } from '@/components/InboxCard';
import { OverlapCard } from '@/features/calendars/agenda/OverlapCard';
import type { Overlap } from '@/features/calendars/agenda/overlaps';
import { useRefillInboxItems } from '@/features/care/useRefillInboxItems';
import { useRideInboxItems } from '@/features/carpools/useRideInboxItems';
import { useChecklistInboxItems } from '@/features/checklists/useChecklistInboxItems';
import { useInviteInboxItems } from '@/features/people/useInviteInboxItems';
import { useTaskInboxItems } from '@/features/tasks/useTaskInboxItems';

/** Everything that waits on the user, for Today and Family. The groups are in display order. */
export interface Inbox {
  rides: InboxItem[];
  invites: InboxItem[];
  overlaps: InboxItem[];
  dueItems: InboxItem[];
}

function sortItems(...itemLists: InboxItem[][]): InboxItem[] {
  return itemLists.flat().sort((first, second) => first.sortTime - second.sortTime);
}

export function countInboxItems({ rides, invites, overlaps, dueItems }: Inbox): number {
  return rides.length + invites.length + overlaps.length + dueItems.length;
}

export function useInbox(overlaps: Overlap[]): Inbox {
  return {
    rides: sortItems(useRideInboxItems()),
    invites: sortItems(useInviteInboxItems()),
    overlaps: overlaps.map((overlap) => ({
      key: overlap.key,
      sortTime: overlap.startTime,
      layout: 'tile',
      card: <OverlapCard overlap={overlap} />,
    })),
    dueItems: sortItems(useRefillInboxItems(), useTaskInboxItems(), useChecklistInboxItems()),
  };
}
