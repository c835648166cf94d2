import { refreshCalendars } from '@/features/calendars/refreshCalendars';
import { buildTask, toInstant } from '@/features/tasks/testSupport/buildTask';
import { createRuntime } from '@/lib/runtime';
import { buildUpdate } from '@/lib/sync/edits';
import { createOfflineSession } from '@/test-support/createOfflineSession';
import { USER_ID } from '@/test-support/factories';

import { runBackgroundRefresh } from './runBackgroundRefresh';

jest.mock('expo-router', () => ({}));
jest.mock('@/features/calendars/refreshCalendars', () => ({
  refreshCalendars: jest.fn(async () => undefined),
}));

const SNOOZE_END = toInstant('2027-03-09T15:00');

async function createPhoneWithSnoozedTask() {
  const task = buildTask({ ownerId: USER_ID, dueAt: toInstant('2027-03-09T09:00') });
  const phone = await createOfflineSession({ task: [{ ...task, scopeId: USER_ID }] });
  await phone.services.push.register();
  await phone.session.sync.enqueue(buildUpdate('task', task.id, { snoozedUntil: SNOOZE_END }));
  return phone;
}

test('a new process opens the stored session and schedules its nudges', async () => {
  const { services } = await createPhoneWithSnoozedTask();

  await runBackgroundRefresh(createRuntime(services));

  expect(await services.push.listScheduled()).toMatchObject([{ fireAt: SNOOZE_END }]);
});

test('a failed step is reported after the later steps have run', async () => {
  const { runtime, services } = await createPhoneWithSnoozedTask();
  const error = new Error('getPermissionStatus failed.');
  jest.spyOn(services.push, 'getPermissionStatus').mockRejectedValueOnce(error);

  await expect(runBackgroundRefresh(runtime)).rejects.toBe(error);

  expect(refreshCalendars).toHaveBeenCalled();
  expect(await services.push.listScheduled()).toHaveLength(1);
});

test('nothing is refreshed while signed out', async () => {
  const { runtime } = await createOfflineSession();
  await runtime.sessions.signOut();

  await runBackgroundRefresh(runtime);

  expect(refreshCalendars).not.toHaveBeenCalled();
});
