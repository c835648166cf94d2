import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskService } from './BackgroundTaskService';

const TASK_NAME = 'porchlight-refresh';
const MIN_INTERVAL_MINUTES = 30;

export function createNativeBackgroundTaskService(): BackgroundTaskService {
  return {
    register(task) {
      // The task manager unregisters a task that is triggered before it is defined.
      defineTask(TASK_NAME, async () => {
        try {
          await task();
          return BackgroundTaskResult.Success;
        } catch (error) {
          console.warn(`Background task "${TASK_NAME}" failed.`, error);
          return BackgroundTaskResult.Failed;
        }
      });
      registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(
        (error: unknown) => console.warn(`Registering task "${TASK_NAME}" failed.`, error),
      );
    },
  };
}
