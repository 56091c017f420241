import type { WidgetTimelineEntry } from "expo-widgets";

import { LINKS } from "../../domain/system/links";
import { type Colors, DARK_COLORS, LIGHT_COLORS } from "../../theme/colors";
import type { WidgetDay, WidgetToggle } from "../../types/adapters/system";

/** On the lock screen and a tinted home screen, iOS recolors a widget and keeps only brightness or opacity. */
const TINTED_COLORS: Colors = {
  ...DARK_COLORS,
  addButtonBackground: `${DARK_COLORS.text}33`,
  addButtonForeground: DARK_COLORS.text,
};

export type TodayProps = {
  /** Omitted once the days that the app prepared have passed. */
  day?: WidgetDay;
  /** The taps that the app has not applied yet. */
  toggles: WidgetToggle[];
  links: typeof LINKS;
  palettes: Record<"light" | "dark" | "tinted", Colors>;
};

const COMMON_PROPS: TodayProps = {
  toggles: [],
  links: LINKS,
  palettes: { light: LIGHT_COLORS, dark: DARK_COLORS, tinted: TINTED_COLORS },
};

/** Returns an entry for each midnight, and a last one that asks the user to open the app. */
export function createTodayTimeline(days: WidgetDay[]): WidgetTimelineEntry<TodayProps>[] {
  return [
    ...days.map((day) => ({ date: new Date(day.startsAtMs), props: { ...COMMON_PROPS, day } })),
    ...days.slice(-1).map((day) => ({ date: new Date(day.endsAtMs), props: COMMON_PROPS })),
  ];
}
