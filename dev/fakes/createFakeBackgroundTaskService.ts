import type { BackgroundTaskService } from '@/services/backgroundTask/BackgroundTaskService';

export interface FakeBackgroundTaskService extends BackgroundTaskService {
  runNow(): Promise<void>;
}

export function createFakeBackgroundTaskService(): FakeBackgroundTaskService {
  let registeredTask: (() => Promise<void>) | null = null;
  return {
    register(task) {
      registeredTask = task;
    },
    async runNow() {
      if (!registeredTask) throw new Error('runNow was called before register.');
      await registeredTask();
    },
  };
}
