import { type CalendarStoreState, createDeviceCalendar } from "./simulatedCalendarStore";
import type { SimulatedReminderList } from "./simulatedReminderStore";
import { toEntryContent } from "../../src/domain/calendar/entryContent";
import { addDays, toLocalInstant } from "../../src/domain/calendarDates";
import type { CalendarEntry } from "../../src/types/adapters/calendar";
import type { CalendarDate, WallClockTime } from "../../src/types/entities";

export function createSampleCalendars(today: CalendarDate): Partial<CalendarStoreState> {
  function createEntry(
    calendarId: string,
    title: string,
    dayOffset: number,
    startTime: WallClockTime | null,
  ): CalendarEntry {
    const date = addDays(today, dayOffset);
    const schedule = { startDate: date, endDate: date, startTime, endTime: null };
    return { ...toEntryContent({ title, schedule, isYearly: false }), id: title, calendarId, notes: "" };
  }
  return {
    calendars: [
      createDeviceCalendar("personal", "Personal", "#34C759"),
      { ...createDeviceCalendar("work", "Work", "#FF9500"), accountName: "sam@example.com" },
      {
        ...createDeviceCalendar("school", "School terms", "#AF52DE"),
        accountName: "Subscribed",
        isWritable: false,
      },
    ],
    entries: [
      createEntry("work", "Design review", 0, "14:00"),
      createEntry("personal", "Climbing with Jo", 1, "19:00"),
      createEntry("work", "Quarterly planning", 2, "09:30"),
      createEntry("school", "Staff training day", 5, null),
    ],
  };
}

export function createSampleReminderLists(today: CalendarDate): SimulatedReminderList[] {
  const getDueAt = (dayOffset: number, time?: WallClockTime): string =>
    toLocalInstant(addDays(today, dayOffset), time).toISOString();
  const weekly = { frequency: "weekly" as const, interval: 1, weekdays: [], hasConstraints: false };
  return [
    {
      name: "Reminders",
      color: "#007AFF",
      reminders: [
        { title: "Renew the parking permit", dueAt: getDueAt(4), notes: "The reference is on the old one." },
        { title: "Ring Grandma", dueAt: getDueAt(2, "18:00"), recurrence: weekly },
        { title: "Descale the kettle", dueAt: getDueAt(9), recurrence: { ...weekly, interval: 6 } },
        { title: "Return the library books", isCompleted: true },
      ],
    },
    {
      name: "Groceries",
      color: "#34C759",
      reminders: [{ title: "Olive oil" }, { title: "Basil" }, { title: "Rice", isCompleted: true }],
    },
    {
      name: "Books to read",
      color: "#FF9500",
      reminders: [{ title: "Middlemarch" }, { title: "The Dispossessed" }],
    },
  ];
}
