import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

export interface PeriodicTaskService {
  /** Call it at module scope of the entry point. The system decides when `handler` runs. */
  setHandler(handler: () => Promise<void>): void;
}

const TASK_NAME = "periodic-refresh";
const MIN_INTERVAL_MINUTES = 60;

export const devicePeriodicTask: PeriodicTaskService = {
  setHandler(handler) {
    defineTask(TASK_NAME, () =>
      handler().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }).catch(console.warn);
  },
};
