import type { DeviceCalendar, EntryContent } from "./adapters/calendar";
import type { EventSchedule } from "./entities";

/** An occurrence in one of the user's other calendars. It is read-only and never stored. */
export type ExternalEvent = {
  /** Unique per occurrence. */
  id: string;
  title: string;
  schedule: EventSchedule;
  calendarName: string;
};

/** The part of an event that a calendar entry represents. */
export type EventContent = { title: string; schedule: EventSchedule; isYearly: boolean };

/**
 * Both sides of a synced event as of the last sync. Each side is compared only with its own snapshot, so
 * neither a lossy conversion nor a change of time zone looks like an edit.
 */
export type CalendarLink = {
  entryId: string;
  eventContent: EventContent;
  entryContent: EntryContent;
  listId: string | null;
  /** Another device moved the event out of its shared list and wrote this entry, so this one never deletes it. */
  isMovedOut: boolean;
};

/** Has a key for each shared list. */
export type SharedIdsByListId = Map<string | null, string>;

export type ReminderListSummary = DeviceCalendar & { openCount: number };

export type ImportResult = {
  importedCount: number;
  newListCount: number;
  /** Skipped. */
  completedCount: number;
  /** Skipped. */
  duplicateCount: number;
  /** Imported without their repeat, which the app does not have. */
  droppedRepeatCount: number;
  /** Imported with their notes cut to the limit. */
  shortenedCount: number;
};
