import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { WidgetTaskHandler } from "../../types/adapters/system";

const TASK_NAME = "update-widgets";
const MINIMUM_INTERVAL_MINUTES = 15;

/** A tap on an iOS widget does not launch the app, so a background task collects the taps when iOS allows. */
export function registerWidgetTask(handleTask: WidgetTaskHandler): void {
  defineTask(TASK_NAME, async () => {
    await handleTask([]);
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
