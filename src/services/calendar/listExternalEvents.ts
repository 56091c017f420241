import type { DateRange } from "../../database/queries/content/events";
import { toEventContent } from "../../domain/calendar/entryContent";
import { addDays, toLocalInstant } from "../../domain/calendarDates";
import type { CalendarStore } from "../../types/adapters/calendar";
import type { ExternalEvent } from "../../types/calendar";

/** Returns the occurrences in the calendars `calendarIds` that overlap `range`, earliest first. */
export async function listExternalEvents(
  store: CalendarStore,
  calendarIds: string[],
  range: DateRange,
): Promise<ExternalEvent[]> {
  const calendars = (await store.listCalendars()).filter(({ id }) => calendarIds.includes(id));
  const namesById = new Map(calendars.map(({ id, name }) => [id, name]));
  // Android keeps all-day entries in UTC, so the search is a day wider on each side.
  const entries = await store.listEntries(
    [...namesById.keys()],
    toLocalInstant(addDays(range.startDate, -1)),
    toLocalInstant(addDays(range.endDate, 2)),
  );
  return entries
    .map((entry) => {
      const { title, schedule } = toEventContent(entry);
      const id = `${entry.id}/${schedule.startDate}/${schedule.startTime}`;
      return { id, title, schedule, calendarName: namesById.get(entry.calendarId) ?? "" };
    })
    .filter(({ schedule }) => schedule.endDate >= range.startDate && schedule.startDate <= range.endDate);
}
