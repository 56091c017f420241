import { getLocalDate, getLocalTime } from "../../../domain/calendarDates";
import { getOccurrenceFrom } from "../../../domain/events/occurrences";
import {
  DEFAULT_REMINDER_TIME,
  EVENT_LEAD_TIME_MS,
  MAX_SCHEDULED_COUNT,
  type ReminderSources,
} from "../../../domain/reminders/planReminders";
import type { SqlReader } from "../../../types/sql";
import { selectEntities } from "../../entities";
import { selectTaskSummaries } from "../summaries";
import { IS_OPEN_TASK } from "./tasks";

/** The expression of the openTasksByReminder index. */
const REMINDER_KEY = `tasks.dueDate || 'T' || coalesce(tasks.dueTime, '${DEFAULT_REMINDER_TIME}')`;

/** Returns the tasks and events whose reminders come next after `now`. */
export async function selectReminderSources(reader: SqlReader, now: Date): Promise<ReminderSources> {
  const dueTasks = await selectTaskSummaries(
    reader,
    `WHERE ${IS_OPEN_TASK} AND ${REMINDER_KEY} > ? ORDER BY ${REMINDER_KEY} LIMIT ?`,
    [`${getLocalDate(now)}T${getLocalTime(now)}`, MAX_SCHEDULED_COUNT],
  );
  const snoozedTasks = await selectTaskSummaries(reader, `WHERE ${IS_OPEN_TASK} AND tasks.snoozedUntil > ?`, [
    now.toISOString(),
  ]);

  const earliestStart = new Date(now.getTime() + EVENT_LEAD_TIME_MS);
  const timedEvents = await selectEntities(
    reader,
    "event",
    `WHERE deletedAt IS NULL AND startTime IS NOT NULL AND (startDate, startTime) > (?, ?)
     ORDER BY startDate, startTime LIMIT ?`,
    [getLocalDate(earliestStart), getLocalTime(earliestStart), MAX_SCHEDULED_COUNT],
  );
  const earlierBirthdays = await selectEntities(
    reader,
    "event",
    "WHERE kind = 'birthday' AND deletedAt IS NULL AND endDate < ? AND startTime IS NOT NULL",
    [getLocalDate(now)],
  );

  return {
    tasks: [...new Map([...dueTasks, ...snoozedTasks].map((task) => [task.id, task])).values()],
    events: [...timedEvents, ...earlierBirthdays.map((event) => getOccurrenceFrom(event, getLocalDate(now)))],
  };
}
