import type { CalendarAdapters } from "../../types/adapters/calendar";

/** A browser has no access to calendars or reminders. */
export function createCalendarAdapters(): CalendarAdapters {
  return { calendarStore: null, reminderStore: null };
}
