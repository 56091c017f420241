import { requestWidgetUpdate } from "react-native-android-widget";

import type { AndroidSystemModule } from "../../../modules/offhand-system";
import type { WidgetAdapter } from "../../types/adapters/system";
import { TodayWidget } from "../../widgets/android/TodayWidget";
import { WIDGET_COLORS } from "../../widgets/android/widgetProps";
import { WIDGET_NAMES } from "../../widgets/widgetNames";

export function createAndroidWidgetAdapter(systemModule: AndroidSystemModule): WidgetAdapter {
  return {
    // A tap runs the widget task at once, so none is ever pending.
    readPendingToggles: async () => [],
    showDays: async ([day]) => {
      if (day === undefined) return;
      await requestWidgetUpdate({
        widgetName: WIDGET_NAMES.today,
        renderWidget: () => ({
          light: <TodayWidget day={day} colors={WIDGET_COLORS.light} />,
          dark: <TodayWidget day={day} colors={WIDGET_COLORS.dark} />,
        }),
      });
      await systemModule.scheduleWidgetUpdate(WIDGET_NAMES.today, day.endsAtMs);
    },
  };
}
