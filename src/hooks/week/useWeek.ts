import { useMemo } from "react";

import { addDays } from "../../domain/calendarDates";
import { DAYS_PER_WEEK, layOutWeek, type WeekLayout } from "../../domain/events/weekLayout";
import { useGetEventsInRangeQuery } from "../../store/queries/planning/overview";
import {
  useGetDayTasksInfiniteQuery,
  useGetOverdueTasksInfiniteQuery,
  useGetUndatedTasksInfiniteQuery,
} from "../../store/queries/planning/week";
import type { CalendarDate, CalendarEvent } from "../../types/entities";
import type { TaskSummary } from "../../types/summaries";
import { useExternalEvents } from "../calendar/useExternalEvents";
import { selectPages } from "../resultSelectors";
import { type PagedRows, usePagedRows } from "../usePagedRows";

export type PlannerEvent = Pick<CalendarEvent, "id" | "title" | "kind" | "schedule"> & {
  /** Set for an event of another calendar, which is read-only. */
  calendarName?: string;
};

type WeekEvents = { data: WeekLayout<PlannerEvent>; isError: boolean; refetch: () => unknown };

/** The layout is empty while the events load. */
export function useWeekEvents(weekStart: CalendarDate): WeekEvents {
  const range = { startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) };
  const { currentData: events, isError, refetch } = useGetEventsInRangeQuery(range);
  const externalEvents = useExternalEvents(range);
  const data = useMemo(
    () =>
      layOutWeek<PlannerEvent>(
        [...(events ?? []), ...externalEvents.map((event) => ({ ...event, kind: "other" as const }))],
        weekStart,
      ),
    [events, externalEvents, weekStart],
  );
  return { data, isError, refetch };
}

export function useDayTasks(date: CalendarDate): PagedRows<TaskSummary> {
  return usePagedRows(useGetDayTasksInfiniteQuery(date, { selectFromResult: selectPages }));
}

export function useUnplannedTasks(
  today: CalendarDate,
  weekStart: CalendarDate,
): Record<"overdue" | "undated", PagedRows<TaskSummary>> {
  return {
    overdue: usePagedRows(
      useGetOverdueTasksInfiniteQuery({ today, weekStart }, { selectFromResult: selectPages }),
    ),
    undated: usePagedRows(useGetUndatedTasksInfiniteQuery(undefined, { selectFromResult: selectPages })),
  };
}
