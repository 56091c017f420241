import type { DateRange } from "../../database/queries/events";
import type { CalendarSettings } from "../../services/calendar/createCalendarService";
import type { DeviceCalendar } from "../../types/adapters/calendar";
import { api, defineRuntimeQuery } from "../api";

/** `otherCalendars` is null without permission. */
export type CalendarStatus = CalendarSettings & { otherCalendars: DeviceCalendar[] | null };

export const { useGetCalendarStatusQuery, useGetExternalEventsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getCalendarStatus: build.query<CalendarStatus, void>(
      defineRuntimeQuery(["calendar"], async ({ calendar }) => ({
        ...(await calendar.getSettings()),
        otherCalendars: await calendar.listOtherCalendars(),
      })),
    ),
    getExternalEvents: build.query(
      defineRuntimeQuery(["calendar"], ({ calendar }, range: DateRange) =>
        calendar.listExternalEvents(range),
      ),
    ),
  }),
});
