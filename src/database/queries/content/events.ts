import { compareEventStarts, getOccurrenceFrom } from "../../../domain/events/occurrences";
import type { CalendarDate } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { EventSummary } from "../../../types/summaries";
import { selectEventSummaries } from "../summaries";

/** Both ends are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

/** Returns the birthdays that are stored with a date before `fromDate`, each at its next occurrence. */
async function selectRecurringBirthdays(reader: SqlReader, fromDate: CalendarDate): Promise<EventSummary[]> {
  const birthdays = await selectEventSummaries(
    reader,
    "WHERE events.kind = 'birthday' AND events.deletedAt IS NULL AND endDate < ?",
    [fromDate],
  );
  return birthdays.map((event) => getOccurrenceFrom(event, fromDate));
}

/** Returns the events that overlap `range`, earliest first, with each birthday's first occurrence in it. */
export async function selectEventsInRange(reader: SqlReader, range: DateRange): Promise<EventSummary[]> {
  // The unary plus keeps SQLite off the start index, which would scan every past event.
  const overlappingEvents = await selectEventSummaries(
    reader,
    "WHERE events.deletedAt IS NULL AND endDate >= ? AND +startDate <= ?",
    [range.startDate, range.endDate],
  );
  const recurringBirthdays = (await selectRecurringBirthdays(reader, range.startDate)).filter(
    (event) => event.schedule.startDate <= range.endDate,
  );
  return [...overlappingEvents, ...recurringBirthdays].sort(compareEventStarts);
}

/** Returns the events that end on or after `today`, earliest first, with each birthday's next occurrence. */
export async function selectUpcomingEvents(
  reader: SqlReader,
  today: CalendarDate,
  page: PageRange,
): Promise<EventSummary[]> {
  const endIndex = page.offset + page.limit;
  const events = await selectEventSummaries(
    reader,
    "WHERE events.deletedAt IS NULL AND endDate >= ? ORDER BY +startDate, startTime, events.rowid LIMIT ?",
    [today, endIndex],
  );
  const birthdays = await selectRecurringBirthdays(reader, today);
  return [...events, ...birthdays].sort(compareEventStarts).slice(page.offset, endIndex);
}

/** Returns the events that ended before `today`, latest first. A birthday recurs, so it is never past. */
export function selectPastEvents(
  reader: SqlReader,
  today: CalendarDate,
  page: PageRange,
): Promise<EventSummary[]> {
  return selectEventSummaries(
    reader,
    `WHERE events.deletedAt IS NULL AND startDate < ?1 AND +endDate < ?1 AND events.kind <> 'birthday'
     ORDER BY startDate DESC, startTime DESC LIMIT ?2 OFFSET ?3`,
    [today, page.limit, page.offset],
  );
}

/** Returns the names on events, the most recently used first. */
export async function selectPeople(reader: SqlReader): Promise<string[]> {
  const rows = await reader.selectRows<{ person: string }>(
    `SELECT person FROM events WHERE person IS NOT NULL AND deletedAt IS NULL
     GROUP BY person ORDER BY max(updatedAt) DESC`,
  );
  return rows.map((row) => row.person);
}
