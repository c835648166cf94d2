import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createNativeBackgroundTaskService } from './createNativeBackgroundTaskService';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const service = createNativeBackgroundTaskService();
const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

function triggerTask() {
  const [, executor] = jest.mocked(defineTask).mock.lastCall!;
  return executor({} as never);
}

it('defines the task synchronously and registers the same name', () => {
  service.register(async () => {});
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

it('runs the task and reports success', async () => {
  const task = jest.fn(async () => {});
  service.register(task);
  expect(await triggerTask()).toBe(BackgroundTaskResult.Success);
  expect(task).toHaveBeenCalledTimes(1);
});

it('reports a rejected task as failed', async () => {
  service.register(() => Promise.reject(new Error('Network Error')));
  expect(await triggerTask()).toBe(BackgroundTaskResult.Failed);
});

it('logs a failed registration instead of rejecting', async () => {
  const error = new Error('Unavailable');
  jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);
  service.register(async () => {});
  await Promise.resolve();
  expect(warn).toHaveBeenCalledWith(expect.any(String), error);
});
