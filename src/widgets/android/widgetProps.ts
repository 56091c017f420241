import type { ClickActionProps, HexColor } from "react-native-android-widget";

import { type ColorName, DARK_COLORS, LIGHT_COLORS } from "../../theme/colors";

export type WidgetColors = Record<ColorName, HexColor>;

export const WIDGET_COLORS = { light: LIGHT_COLORS as WidgetColors, dark: DARK_COLORS as WidgetColors };

/** The click action of a checkbox. Its data is a WidgetToggle without the time. */
export const TOGGLE_ACTION = "TOGGLE_TASK";

export function createLinkProps(link: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: "OPEN_URI", clickActionData: { uri: link }, accessibilityLabel };
}
