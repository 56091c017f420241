import { IS_OPEN_TASK } from "./tasks";
import { getLocalDate, getLocalTime } from "../../../domain/calendarDates";
import { getOccurrenceFrom } from "../../../domain/events/occurrences";
import {
  DEFAULT_REMINDER_TIME,
  EVENT_LEAD_TIME_MS,
  MAX_SCHEDULED_COUNT,
  type ReminderSources,
  type ReminderTask,
} from "../../../domain/reminders/planReminders";
import type { CalendarEvent } from "../../../types/entities";
import type { SqlReader } from "../../../types/sql";
import { selectEntities } from "../../entities";

/** The expression of the openTasksByReminder index. */
const REMINDER_KEY = `tasks.dueDate || 'T' || coalesce(tasks.dueTime, '${DEFAULT_REMINDER_TIME}')`;
const IS_TIMED_EVENT = "startTime IS NOT NULL AND deletedAt IS NULL";

function selectReminderTasks(reader: SqlReader, now: Date): Promise<ReminderTask[]> {
  return reader.selectRows(
    `SELECT tasks.id, title, dueDate, dueTime, snoozedUntil, lists.name AS listName
     FROM tasks CROSS JOIN lists ON lists.id = tasks.listId
     WHERE tasks.rowid IN (
       SELECT * FROM (SELECT rowid FROM tasks WHERE ${IS_OPEN_TASK} AND ${REMINDER_KEY} > ? ORDER BY ${REMINDER_KEY} LIMIT ?)
       UNION ALL SELECT rowid FROM tasks WHERE ${IS_OPEN_TASK} AND snoozedUntil > ?
     )`,
    [`${getLocalDate(now)}T${getLocalTime(now)}`, MAX_SCHEDULED_COUNT, now.toISOString()],
  );
}

/** Returns the next timed events, and each timed birthday at its next occurrence. */
async function selectReminderEvents(reader: SqlReader, now: Date): Promise<CalendarEvent[]> {
  const today = getLocalDate(now);
  const earliestStart = new Date(now.getTime() + EVENT_LEAD_TIME_MS);
  const events = await selectEntities(
    reader,
    "event",
    `WHERE rowid IN (
       SELECT * FROM (SELECT rowid FROM events INDEXED BY timedEvents
         WHERE ${IS_TIMED_EVENT} AND (startDate, startTime) > (?, ?) ORDER BY startDate, startTime LIMIT ?)
       UNION ALL SELECT rowid FROM events INDEXED BY timedBirthdays
         WHERE ${IS_TIMED_EVENT} AND kind = 'birthday' AND endDate < ?
     )`,
    [getLocalDate(earliestStart), getLocalTime(earliestStart), MAX_SCHEDULED_COUNT, today],
  );
  return events.map((event) => getOccurrenceFrom(event, today));
}

/** Returns the tasks and events whose reminders come next after `now`. */
export async function selectReminderSources(reader: SqlReader, now: Date): Promise<ReminderSources> {
  return { tasks: await selectReminderTasks(reader, now), events: await selectReminderEvents(reader, now) };
}
