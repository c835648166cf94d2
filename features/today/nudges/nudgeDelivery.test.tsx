import { router } from 'expo-router';

import { handleNudgeResponse } from '@/features/nudges/delivery/handleNudgeResponse';
import { buildTask, toInstant } from '@/features/tasks/testSupport/buildTask';
import { buildUpdate } from '@/lib/sync/edits';
import { expireToast } from '@/lib/toast';
import type { LocalNudge } from '@/services/push/PushService';
import { createOfflineSession } from '@/test-support/createOfflineSession';
import { NOW, USER_ID } from '@/test-support/factories';

import { NUDGE_TARGETS } from './nudgeTargets';
import { reconcileNudges } from './reconcileNudges';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn(), dismissTo: jest.fn() } }));

const TASK = buildTask({
  scopeId: USER_ID,
  ownerId: USER_ID,
  dueAt: toInstant('2027-03-09T09:00'),
});
const NUDGE: LocalNudge = {
  id: 'nudge-1',
  fireAt: toInstant('2027-03-09T09:00'),
  title: TASK.title,
  body: 'Good moment for this?',
  category: 'done_or_snooze',
  data: { targetType: 'task', targetId: TASK.id },
};

afterEach(expireToast);

async function createSnoozedSession() {
  const phone = await createOfflineSession({ task: [TASK] });
  await phone.services.push.register();
  const snoozedUntil = toInstant('2027-03-09T15:00');
  await phone.session.sync.enqueue(buildUpdate('task', TASK.id, { snoozedUntil }));
  return phone;
}

describe('reconcileNudges', () => {
  it('schedules one nudge for a task that was snoozed offline', async () => {
    const { runtime, services } = await createSnoozedSession();

    await reconcileNudges(runtime);

    expect(await services.push.listScheduled()).toMatchObject([
      { fireAt: toInstant('2027-03-09T15:00') },
    ]);
  });

  it('does not schedule an unchanged nudge again', async () => {
    const { runtime, services } = await createSnoozedSession();
    const schedule = jest.spyOn(services.push, 'schedule');

    await reconcileNudges(runtime);
    await reconcileNudges(runtime);

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('leaves nothing scheduled after a sign-out during the run', async () => {
    const { runtime, services } = await createSnoozedSession();
    const { schedule } = services.push;
    jest.spyOn(services.push, 'schedule').mockImplementation(async (nudge) => {
      await runtime.sessions.signOut();
      await schedule(nudge);
    });

    await reconcileNudges(runtime);

    expect(await services.push.listScheduled()).toEqual([]);
  });
});

describe('handleNudgeResponse', () => {
  it('opens the task and snoozes it for an hour', async () => {
    const { session } = await createOfflineSession({ task: [TASK] });

    await handleNudgeResponse({ action: 'snooze', nudge: NUDGE }, NUDGE_TARGETS, session, NOW);

    expect(router.navigate).toHaveBeenCalledWith(`/tasks/${TASK.id}`);
    expect(session.sync.getRows('task')).toMatchObject([
      { snoozedUntil: toInstant('2027-03-09T10:41') },
    ]);
  });

  it('ignores a repeated response', async () => {
    const { session } = await createOfflineSession({ task: [TASK] });

    await handleNudgeResponse({ action: 'snooze', nudge: NUDGE }, NUDGE_TARGETS, session, NOW);
    await handleNudgeResponse({ action: 'snooze', nudge: NUDGE }, NUDGE_TARGETS, session, NOW);

    expect(session.sync.status.getState().pendingEntries).toHaveLength(1);
  });

  it('does not complete the next occurrence of a task that has advanced', async () => {
    const task = { ...TASK, intervalDays: 7, dueAt: toInstant('2027-03-16T09:00') };
    const { session } = await createOfflineSession({ task: [task] });

    await handleNudgeResponse({ action: 'done', nudge: NUDGE }, NUDGE_TARGETS, session, NOW);

    expect(session.sync.getRows('task')).toEqual([task]);
  });

  it('opens Today for a deleted task', async () => {
    const { session } = await createOfflineSession();

    await handleNudgeResponse({ action: 'done', nudge: NUDGE }, NUDGE_TARGETS, session, NOW);

    expect(router.dismissTo).toHaveBeenCalledWith('/');
  });
});
