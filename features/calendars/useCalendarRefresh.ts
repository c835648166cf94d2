import { useEffect } from 'react';

import { useServices } from '@/lib/runtime';
import { useSession } from '@/lib/session/SessionContext';
import { showErrorToast } from '@/lib/toast';
import { useForegroundEffect } from '@/lib/useForegroundEffect';

import { refreshCalendars } from './refreshCalendars';

/** Refreshes the sources that are due: at launch, on foreground, and when a connection returns. */
export function useCalendarRefresh(): void {
  const services = useServices();
  const session = useSession();

  useForegroundEffect(() => void refreshCalendars(services, session).catch(showErrorToast));
  useEffect(
    () =>
      session.sync.status.subscribe((status, previousStatus) => {
        if (previousStatus.isOffline && !status.isOffline) {
          refreshCalendars(services, session).catch(showErrorToast);
        }
      }),
    [services, session],
  );
}
