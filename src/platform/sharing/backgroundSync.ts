import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "offhand-sharing-sync";
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this at module scope: the system may start the app headless to run `catchUp`. */
export function defineBackgroundSync(catchUp: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await catchUp();
    return BackgroundTaskResult.Success;
  });
}

export function setBackgroundSync(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
