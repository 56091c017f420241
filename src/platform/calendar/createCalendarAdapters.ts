import { Platform } from "react-native";

import { calendarStore } from "./calendarStore";
import { reminderStore } from "./reminderStore";
import type { CalendarAdapters } from "../../types/adapters/calendar";

export function createCalendarAdapters(): CalendarAdapters {
  return { calendarStore, reminderStore: Platform.OS === "ios" ? reminderStore : null };
}
