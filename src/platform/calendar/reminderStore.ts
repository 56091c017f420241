import {
  EntityTypes,
  type ExpoCalendarReminder,
  getCalendars,
  getRemindersPermissions,
  type RecurrenceRule,
  requestRemindersPermissions,
} from "expo-calendar";

import { toDeviceCalendar } from "./toDeviceCalendar";
import type { DeviceReminder, ReminderRecurrence, ReminderStore } from "../../types/adapters/calendar";
import { toPermissionStatus } from "../toPermissionStatus";

function toRecurrence(rule: RecurrenceRule): ReminderRecurrence {
  const weekdays = rule.daysOfTheWeek ?? [];
  const hasEnd = Boolean(rule.endDate || rule.occurrence);
  const hasPosition = Boolean(rule.setPositions?.length) || weekdays.some((day) => day.weekNumber);
  const hasSeveralDays = [rule.daysOfTheMonth, rule.daysOfTheYear, rule.monthsOfTheYear].some(
    (values) => (values?.length ?? 0) > 1,
  );
  return {
    frequency: rule.frequency,
    interval: rule.interval ?? 1,
    weekdays: weekdays.map((day) => day.dayOfTheWeek),
    hasConstraints: hasEnd || hasPosition || hasSeveralDays,
  };
}

function toDeviceReminder(reminder: ExpoCalendarReminder): DeviceReminder {
  return {
    title: reminder.title ?? "",
    notes: [reminder.notes, reminder.url].filter(Boolean).join("\n"),
    isCompleted: reminder.completed ?? false,
    // `allDay` is of no use: it is false for a due date whose components have no hour.
    dueAt: reminder.dueDate ? new Date(reminder.dueDate).toISOString() : null,
    recurrence: reminder.recurrenceRule ? toRecurrence(reminder.recurrenceRule) : null,
  };
}

/** iOS only. */
export const reminderStore: ReminderStore = {
  getPermission: async () => toPermissionStatus(await getRemindersPermissions()),
  requestPermission: async () => toPermissionStatus(await requestRemindersPermissions()),
  listReminderLists: async () => (await getCalendars(EntityTypes.REMINDER)).map(toDeviceCalendar),
  listReminders: async (reminderListId) => {
    // ExpoCalendar.get needs the calendar permission, which an import does not ask for.
    const reminderList = (await getCalendars(EntityTypes.REMINDER)).find(({ id }) => id === reminderListId);
    return ((await reminderList?.listReminders()) ?? []).map(toDeviceReminder);
  },
};
