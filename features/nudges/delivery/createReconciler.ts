import type { Runtime } from '@/lib/runtime';
import type { Session } from '@/lib/session/openSession';
import type { Services } from '@/services/Services';

import { readIsHealthEnabled } from '../health/healthSetting';
import { readStepStatus } from '../health/readStepStatus';
import type { NudgeTarget } from '../NudgeTarget';
import { applyFitnessRule, type FitnessTarget } from './applyFitnessRule';
import { listCandidates } from './candidates';
import { listPendingTargets } from './listPendingTargets';
import { updateNotifications } from './updateNotifications';

interface ReconcilerOptions {
  targets: readonly NudgeTarget[];
  listFitnessTargets(session: Session): FitnessTarget[];
}

/**
 * Returns the function that makes the phone's notifications match the signed-in account's nudges.
 * Calls during a run share the one run that follows it.
 */
export function createReconciler({
  targets,
  listFitnessTargets,
}: ReconcilerOptions): (runtime: Runtime) => Promise<void> {
  let currentRun: Promise<unknown> = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  const reconciledSessions = new WeakSet<Session>();

  async function reconcileSession(
    { clock, health, push }: Services,
    session: Session,
  ): Promise<void> {
    const { sync, storage, userId } = session;
    if ((await push.getPermissionStatus()) !== 'granted') return;

    const fitnessTargets = listFitnessTargets(session);
    const usesSteps = fitnessTargets.length > 0 && (await readIsHealthEnabled(storage));
    const now = clock.getNow();
    const stepStatus = usesSteps ? await readStepStatus(health, storage, now) : null;

    const profile = sync.getTable('user').get(userId);
    if (!profile) return;
    let candidates = listCandidates(
      sync.getRows('nudge'),
      listPendingTargets(session, targets),
      profile,
    );
    if (stepStatus) {
      candidates = applyFitnessRule(candidates, fitnessTargets, {
        stepStatus,
        tone: profile.tone,
        now,
      });
    }
    await updateNotifications({ clock, push, storage }, candidates, profile, {
      rescheduleAll: !reconciledSessions.has(session),
    });
    reconciledSessions.add(session);
  }

  async function reconcileCurrentSession({ services, sessions }: Runtime): Promise<void> {
    const { session } = sessions.store.getState();
    if (!session) return;
    try {
      await reconcileSession(services, session);
    } finally {
      // A sign-out during the run cleared only the notifications that existed by then.
      if (sessions.store.getState().session !== session) await services.push.clearAll();
    }
  }

  return (runtime) => {
    nextRun ??= currentRun.then(() => {
      nextRun = null;
      const run = reconcileCurrentSession(runtime);
      currentRun = run.catch(() => undefined);
      return run;
    });
    return nextRun;
  };
}
