import type { CalendarDate, Instant } from "../entities";
import type { PermissionStatus } from "./device";

export type DeviceCalendar = {
  id: string;
  name: string;
  accountName: string;
  /** A hex color. */
  color: string | null;
  isWritable: boolean;
  /** Android returns no entries for a calendar that the user has hidden. */
  isVisible: boolean;
};

/** An all-day entry has dates, both inclusive, so that it covers the same days in every time zone. */
export type EntryTiming =
  | { isAllDay: true; startDate: CalendarDate; endDate: CalendarDate }
  | { isAllDay: false; startsAt: Instant; endsAt: Instant };

export type EntryContent = {
  title: string;
  timing: EntryTiming;
  /** "yearly" is all-day and open-ended. "other" is any other series, or an exception to a series. */
  recurrence: "none" | "yearly" | "other";
};

/** An occurrence in a device calendar. The occurrences of a series have the same id. */
export type CalendarEntry = EntryContent & {
  id: string;
  calendarId: string;
  notes: string;
  /** Only iOS reports it. */
  modifiedAt?: Instant;
};

/** The timing is needed because iOS can find an entry only by searching its dates. */
export type EntryLocator = Pick<CalendarEntry, "id" | "calendarId" | "timing">;

type PermissionAdapter = {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
};

export type CalendarStore = PermissionAdapter & {
  listCalendars: () => Promise<DeviceCalendar[]>;
  /** Returns the id of the new calendar. */
  createCalendar: (name: string) => Promise<string>;
  /** Returns the occurrences that overlap the interval, earliest first. It spans at most four years. */
  listEntries: (calendarIds: string[], startsAt: Date, endsAt: Date) => Promise<CalendarEntry[]>;
  /** Returns the id of the new entry. */
  createEntry: (calendarId: string, content: EntryContent, notes: string) => Promise<string>;
  /** For an entry that is not a series. Returns false when the entry does not exist. */
  updateEntry: (entry: EntryLocator, content: EntryContent) => Promise<boolean>;
  /** Deletes a series from the located occurrence on. Does nothing when the entry does not exist. */
  deleteEntry: (entry: EntryLocator) => Promise<void>;
};

export type ReminderRecurrence = {
  frequency: "daily" | "weekly" | "monthly" | "yearly";
  interval: number;
  /** 1 is Sunday and 7 is Saturday. Empty when the rule names no weekday. */
  weekdays: number[];
  /** True for a rule that ends, names several days of a month or year, or names a position ("first Monday"). */
  hasConstraints: boolean;
};

export type DeviceReminder = {
  title: string;
  notes: string;
  isCompleted: boolean;
  /** Local midnight for a reminder that has a date and no time. */
  dueAt: Instant | null;
  recurrence: ReminderRecurrence | null;
};

export type ReminderStore = PermissionAdapter & {
  listReminderLists: () => Promise<DeviceCalendar[]>;
  listReminders: (reminderListId: string) => Promise<DeviceReminder[]>;
};

/** A store is null where the platform has none: both on desktop, and reminders on Android. */
export type CalendarAdapters = { calendarStore: CalendarStore | null; reminderStore: ReminderStore | null };
