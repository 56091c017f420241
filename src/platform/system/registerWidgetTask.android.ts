import { registerWidgetTaskHandler } from "react-native-android-widget";

import type { WidgetTaskHandler, WidgetToggle } from "../../types/adapters/system";
import { TOGGLE_ACTION } from "../../widgets/android/widgetProps";

/** Android runs the task for a tap on a checkbox, and when a widget is added, resized or due for an update. */
export function registerWidgetTask(handleTask: WidgetTaskHandler): void {
  registerWidgetTaskHandler(async ({ widgetAction, clickAction, clickActionData }) => {
    if (widgetAction === "WIDGET_DELETED") return;
    const toggle = { ...clickActionData, tappedAtMs: Date.now() } as WidgetToggle;
    await handleTask(clickAction === TOGGLE_ACTION ? [toggle] : []);
  });
}
