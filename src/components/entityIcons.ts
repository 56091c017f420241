import { INBOX_ID } from "../domain/newEntities";
import type { ColorName } from "../theme";
import type { EventKind, List, ListColor, Priority } from "../types/entities";
import type { IconName } from "./base/Icon";

export const PRIORITY_COLORS: Record<Priority, ColorName> = {
  high: "danger",
  medium: "favorite",
  low: "primary",
  none: "controlBorder",
};

export const EVENT_KIND_BADGES: Record<EventKind, { icon: IconName; color: ListColor }> = {
  other: { icon: "calendar-outline", color: "blue" },
  trip: { icon: "airplane-outline", color: "teal" },
  vacation: { icon: "sunny-outline", color: "gold" },
  birthday: { icon: "gift-outline", color: "rose" },
};

export function getListIcon({ id, kind }: Pick<List, "id" | "kind">): IconName {
  if (id === INBOX_ID) return "file-tray-outline";
  return kind === "project" ? "pie-chart-outline" : "list-outline";
}
