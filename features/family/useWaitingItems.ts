import type { InboxItem } from '@/components/InboxCard';
import { useTaskInboxItems } from '@/features/tasks/useTaskInboxItems';

/** The decisions other than invites that wait on the user, in the order of Today's inbox. */
export function useWaitingItems(): InboxItem[] {
  const groups = [useTaskInboxItems()];
  return groups.flatMap((items) =>
    [...items].sort((first, second) => first.sortTime - second.sortTime),
  );
}
