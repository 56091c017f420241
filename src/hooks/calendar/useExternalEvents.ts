import { useGetExternalEventsQuery } from "../../store/queries/calendar";
import type { ExternalEvent } from "../../types/calendar";
import type { CalendarDate } from "../../types/entities";

const NO_EVENTS: ExternalEvent[] = [];

/**
 * Returns the events of the user's other calendars that overlap `range` (inclusive, under four years).
 * There are none while they load, when no calendar is chosen, and where the platform has no calendars.
 */
export function useExternalEvents(range: {
  startDate: CalendarDate;
  endDate: CalendarDate;
}): ExternalEvent[] {
  return useGetExternalEventsQuery(range).currentData ?? NO_EVENTS;
}
