import { refreshCalendars } from '@/features/calendars/refreshCalendars';
import { submitStoreReceipt } from '@/features/plans/submitStoreReceipt';
import { reconcileNudges } from '@/features/today/nudges/reconcileNudges';
import type { Runtime } from '@/lib/runtime';

/** Runs when the system wakes the app, possibly with no screen mounted. */
export async function runBackgroundRefresh(runtime: Runtime): Promise<void> {
  const { sessions } = runtime;
  await sessions.restore();
  const { session } = sessions.store.getState();
  if (!session) return;
  await session.sync.synchronize();
  await reconcileNudges(runtime);
  await submitStoreReceipt(runtime.services.billing, session);
  // The system can stop the task at any time, so the slow imports run after the first reconcile.
  await refreshCalendars(runtime.services, session);
  await reconcileNudges(runtime);
}
