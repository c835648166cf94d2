import { useForcedRefresh } from '@/features/calendars/useForcedRefresh';
import { UserFacingError } from '@/lib/api/errors';
import { useSession } from '@/lib/session/SessionContext';
import type { Edit } from '@/lib/sync/edits';
import { showErrorToast } from '@/lib/toast';

const MAX_SOURCE_COUNT = 20;

/** Returns a function that queues `edits`, by source id, and starts importing those sources. */
export function useConnectSources(): (edits: ReadonlyMap<string, Edit>) => Promise<void> {
  const { sync, userId } = useSession();
  const refreshSources = useForcedRefresh();

  return async (edits) => {
    const ownedIds = sync
      .getRows('calendarSource')
      .filter(({ ownerId }) => ownerId === userId)
      .map(({ id }) => id);
    // Checked here too, so that the form stays open instead of being refused after it has closed.
    if (new Set([...ownedIds, ...edits.keys()]).size > MAX_SOURCE_COUNT) {
      throw new UserFacingError(
        `The user would own more than ${MAX_SOURCE_COUNT} sources.`,
        `You can have up to ${MAX_SOURCE_COUNT} calendars. Remove one first.`,
      );
    }
    await sync.enqueue(...edits.values());
    refreshSources([...edits.keys()]).catch(showErrorToast);
  };
}
