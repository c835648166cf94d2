import { refreshCalendars } from '@/features/calendars/refreshCalendars';
import { submitStoreReceipt } from '@/features/plans/submitStoreReceipt';
import { reconcileNudges } from '@/features/today/nudges/reconcileNudges';
import type { Runtime } from '@/lib/runtime';

/**
 * Runs when the system wakes the app, possibly with no screen mounted. Every step runs even if an
 * earlier one fails; the promise then rejects with the first failure.
 */
export async function runBackgroundRefresh(runtime: Runtime): Promise<void> {
  const { sessions, services } = runtime;
  await sessions.restore();
  const { session } = sessions.store.getState();
  if (!session) return;

  const steps = [
    () => session.sync.synchronize(),
    () => reconcileNudges(runtime),
    () => submitStoreReceipt(services.billing, session),
    // The system can stop the task at any time, so the slow imports run after the first reconcile.
    () => refreshCalendars(services, session),
    () => reconcileNudges(runtime),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
