import type { DateRange } from "../../database/queries/content/events";
import type { CalendarSettings } from "../../services/calendar/createCalendarService";
import { summarizeReminderLists } from "../../services/calendar/importReminders";
import type { DeviceCalendar } from "../../types/adapters/calendar";
import type { PermissionStatus } from "../../types/adapters/device";
import type { ReminderListSummary } from "../../types/calendar";
import { api, defineRuntimeQuery } from "../api";

/** `otherCalendars` is null without permission. */
export type CalendarStatus = CalendarSettings & { otherCalendars: DeviceCalendar[] | null };

export type ReminderSource = { permission: PermissionStatus | "unsupported"; lists: ReminderListSummary[] };

export const { useGetCalendarStatusQuery, useGetExternalEventsQuery, useGetReminderSourceQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getCalendarStatus: build.query<CalendarStatus, void>(
        defineRuntimeQuery(["calendar"], async ({ calendar }) => ({
          ...(await calendar.getSettings()),
          otherCalendars: await calendar.listOtherCalendars(),
        })),
      ),
      getReminderSource: build.query<ReminderSource, void>(
        defineRuntimeQuery(["calendar"], async ({ adapters }): Promise<ReminderSource> => {
          const { reminderStore } = adapters.calendar;
          if (reminderStore === null) return { permission: "unsupported", lists: [] };
          const permission = await reminderStore.getPermission();
          return {
            permission,
            lists: permission === "granted" ? await summarizeReminderLists(reminderStore) : [],
          };
        }),
      ),
      getExternalEvents: build.query(
        defineRuntimeQuery(["calendar"], ({ calendar }, range: DateRange) =>
          calendar.listExternalEvents(range),
        ),
      ),
    }),
  });
