import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import type { Logger } from "../providers";

const TASK_NAME = "refresh-bulletin";
const INTERVAL_MINUTES = 30;

/** Call at module level: the system starts the task without mounting the app. */
export function registerBackgroundRefresh(
  refresh: () => Promise<boolean>,
  logger: Logger,
): void {
  defineTask(TASK_NAME, async () =>
    (await refresh())
      ? BackgroundTaskResult.Success
      : BackgroundTaskResult.Failed,
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(
    (error: unknown) =>
      logger.warn("Background task registration failed", error),
  );
}
