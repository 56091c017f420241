import { addDays, toMoment } from "../../../domain/calendarDates";
import { compareEventStarts, getOccurrenceFrom } from "../../../domain/events/occurrences";
import type { CalendarDate } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { EventSummary } from "../../../types/summaries";
import { JSON_VALUES } from "../../entities";
import { selectEventSummaries } from "../summaries";

const MONTHS_PER_YEAR = 12;
const MAX_DAYS_PER_YEAR = 366;

/** Both ends are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

/** Returns the month numbers that `range` touches, where 1 is January. */
function listMonths({ startDate, endDate }: DateRange): number[] {
  const firstMonth = toMoment(startDate).startOf("month");
  const monthCount = Math.min(toMoment(endDate).diff(firstMonth, "months") + 1, MONTHS_PER_YEAR);
  return Array.from(
    { length: monthCount },
    (_, index) => ((firstMonth.month() + index) % MONTHS_PER_YEAR) + 1,
  );
}

/** Returns the birthdays that are stored with a date before `range`, each at its first occurrence in it. */
async function selectRecurringBirthdays(reader: SqlReader, range: DateRange): Promise<EventSummary[]> {
  // Computing an occurrence is slow, so SQL first rules out the one-day birthdays of the other months.
  const birthdays = await selectEventSummaries(
    reader,
    `WHERE events.kind = 'birthday' AND events.deletedAt IS NULL AND endDate < ?
     AND (CAST(substr(endDate, 6, 2) AS INTEGER) IN ${JSON_VALUES} OR startDate <> endDate)`,
    [range.startDate, JSON.stringify(listMonths(range))],
  );
  return birthdays
    .map((event) => getOccurrenceFrom(event, range.startDate))
    .filter(({ schedule }) => schedule.startDate <= range.endDate);
}

/** Returns the events that overlap `range`, earliest first, with each birthday's first occurrence in it. */
export async function selectEventsInRange(reader: SqlReader, range: DateRange): Promise<EventSummary[]> {
  // The unary plus keeps SQLite off the start index, which would scan every past event.
  const overlappingEvents = await selectEventSummaries(
    reader,
    "WHERE events.deletedAt IS NULL AND endDate >= ? AND +startDate <= ?",
    [range.startDate, range.endDate],
  );
  const recurringBirthdays = await selectRecurringBirthdays(reader, range);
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
  const birthdays = await selectRecurringBirthdays(reader, {
    startDate: today,
    endDate: addDays(today, MAX_DAYS_PER_YEAR),
  });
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
