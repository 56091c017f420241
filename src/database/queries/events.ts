import { selectEventSummaries } from "./summaries";
import { compareEventStarts, getOccurrenceFrom } from "../../domain/events/occurrences";
import type { CalendarDate } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { EventSummary } from "../../types/summaries";

/** Both ends are inclusive. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

/** Returns the events that overlap `range`, earliest first, with each birthday's first occurrence in it. */
export async function selectEventsInRange(reader: SqlReader, range: DateRange): Promise<EventSummary[]> {
  // The unary plus keeps SQLite off the start index, which would scan every past event.
  const overlappingEvents = await selectEventSummaries(
    reader,
    "WHERE events.deletedAt IS NULL AND endDate >= ? AND +startDate <= ?",
    [range.startDate, range.endDate],
  );
  const earlierBirthdays = await selectEventSummaries(
    reader,
    "WHERE events.kind = 'birthday' AND events.deletedAt IS NULL AND endDate < ?",
    [range.startDate],
  );
  const recurringBirthdays = earlierBirthdays
    .map((event) => getOccurrenceFrom(event, range.startDate))
    .filter((event) => event.schedule.startDate <= range.endDate);
  return [...overlappingEvents, ...recurringBirthdays].sort(compareEventStarts);
}
