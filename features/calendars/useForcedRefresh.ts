import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';

import { refreshCalendars } from './refreshCalendars';

/** Returns a function that syncs and then reads `sourceIds`, or every source, right away. */
export function useForcedRefresh(): (sourceIds?: readonly string[]) => Promise<void> {
  const services = useServices();
  const session = useSession();
  return (sourceIds) => refreshCalendars(services, session, { isForced: true, sourceIds });
}
