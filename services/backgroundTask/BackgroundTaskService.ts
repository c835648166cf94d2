export interface BackgroundTaskService {
  /**
   * Asks the system to run `task` periodically, at times of its choosing and possibly never. Call
   * it once, synchronously, from the entry file: the system can launch the app without rendering it.
   */
  register(task: () => Promise<void>): void;
}
