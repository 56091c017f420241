import type { IconName } from "../../components/base/Icon";

export const TAB_SECTION_ICONS = {
  Overview: "sunny-outline",
  Events: "calendar-outline",
  Notes: "document-text-outline",
  Lists: "albums-outline",
  Projects: "pie-chart-outline",
} as const satisfies Record<string, IconName>;

/** The screens that the sidebar and the Go menu open, besides each list. */
export const SECTION_ICONS = {
  ...TAB_SECTION_ICONS,
  Search: "search-outline",
  Week: "grid-outline",
  Questions: "help-circle-outline",
  Starred: "star-outline",
  Settings: "settings-outline",
} as const satisfies Record<string, IconName>;

export type SectionName = keyof typeof SECTION_ICONS;
