import { addDays } from "../../domain/calendarDates";
import { compareEventStarts } from "../../domain/events/occurrences";
import {
  useGetPastEventsInfiniteQuery,
  useGetUpcomingEventsInfiniteQuery,
} from "../../store/queries/content/events";
import type { ExternalEvent } from "../../types/calendar";
import type { CalendarDate } from "../../types/entities";
import type { EventSummary } from "../../types/summaries";
import { useExternalEvents } from "../calendar/useExternalEvents";
import { selectPages } from "../resultSelectors";
import { type PagedRows, usePagedRows } from "../usePagedRows";

/** A work calendar's repeating meetings would otherwise outnumber the app's own events in later months. */
const EXTERNAL_DAY_COUNT = 90;

export type AgendaEvent = EventSummary | ExternalEvent;

/** Returns the events that end today or later, with those of the user's other calendars among them. */
export function useUpcomingEvents(today: CalendarDate): PagedRows<AgendaEvent> {
  const ownEvents = usePagedRows(useGetUpcomingEventsInfiniteQuery(today, { selectFromResult: selectPages }));
  const externalEvents = useExternalEvents({ startDate: today, endDate: addDays(today, EXTERNAL_DAY_COUNT) });
  if (ownEvents.data === undefined) return ownEvents;
  // An external event waits for the page that it belongs in, so that loading a page only appends rows.
  const lastEvent = ownEvents.hasMore ? ownEvents.data.at(-1) : undefined;
  const shownEvents = externalEvents.filter(
    (event) => !lastEvent || compareEventStarts(event, lastEvent) < 0,
  );
  return { ...ownEvents, data: [...ownEvents.data, ...shownEvents].sort(compareEventStarts) };
}

export function usePastEvents(today: CalendarDate): PagedRows<EventSummary> {
  return usePagedRows(useGetPastEventsInfiniteQuery(today, { selectFromResult: selectPages }));
}
