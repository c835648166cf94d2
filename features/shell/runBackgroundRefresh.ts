import type { Runtime } from '@/lib/runtime';

/** Runs when the system wakes the app, possibly with no screen mounted. */
export async function runBackgroundRefresh({ sessions }: Runtime): Promise<void> {
  await sessions.restore();
  const { session } = sessions.store.getState();
  if (!session) return;
  await session.sync.synchronize();
}
