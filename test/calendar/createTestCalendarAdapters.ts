import { createSimulatedCalendarStore } from "../../dev/calendar/simulatedCalendarStore";
import { createSimulatedReminderStore } from "../../dev/calendar/simulatedReminderStore";

export function createTestCalendarAdapters() {
  return { calendarStore: createSimulatedCalendarStore(), reminderStore: createSimulatedReminderStore() };
}
