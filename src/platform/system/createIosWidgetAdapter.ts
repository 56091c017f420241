import { createWidget } from "expo-widgets";

import type { WidgetAdapter } from "../../types/adapters/system";
import { renderCaptureLayout } from "../../widgets/ios/captureLayout";
import { CAPTURE_WIDGETS } from "../../widgets/ios/captureWidgets";
import { createTodayTimeline } from "../../widgets/ios/createTodayTimeline";
import { renderTodayLayout } from "../../widgets/ios/todayLayout";
import { WIDGET_NAMES } from "../../widgets/widgetNames";

export function createIosWidgetAdapter(): WidgetAdapter {
  const todayWidget = createWidget(WIDGET_NAMES.today, renderTodayLayout);
  for (const { name, props } of CAPTURE_WIDGETS)
    createWidget(name, renderCaptureLayout).updateSnapshot(props);
  return {
    readPendingToggles: async () =>
      (await todayWidget.getTimeline()).flatMap(({ props }) => props.toggles ?? []),
    showDays: async (days) => todayWidget.updateTimeline(createTodayTimeline(days)),
  };
}
