import moment from "moment";

import type { CalendarDate, EventSchedule } from "../../types/entities";
import { countDaysBetween, getWeekStart } from "../calendarDates";

export const DAYS_PER_WEEK = 7;

type Scheduled = { schedule: EventSchedule };

export type EventBar<Event> = {
  event: Event;
  /** Both are inclusive, from 0 for Monday, and are clipped to the week. */
  startIndex: number;
  endIndex: number;
  rowIndex: number;
};

export type WeekLayout<Event> = {
  /** All-day and multi-day events, each in the first row that is free on all of its days. */
  bars: EventBar<Event>[];
  barRowCount: number;
  /** For each day, its timed single-day events, earliest first. */
  timedEventsByDay: Event[][];
};

/** Returns the Monday of the week of `linkedDate`, which comes from a URL, or of `today` when that is no date. */
export function resolveWeekStart(linkedDate: string | undefined, today: CalendarDate): CalendarDate {
  const isValid = linkedDate !== undefined && moment(linkedDate, "YYYY-MM-DD", true).isValid();
  return getWeekStart(isValid ? linkedDate : today);
}

function isBar({ schedule }: Scheduled): boolean {
  return schedule.startTime === null || schedule.startDate !== schedule.endDate;
}

/** Arranges `events`, which overlap the week from `weekStart`, for the planner. */
export function layOutWeek<Event extends Scheduled>(
  events: Event[],
  weekStart: CalendarDate,
): WeekLayout<Event> {
  const getDayIndex = (date: CalendarDate): number =>
    Math.max(0, Math.min(DAYS_PER_WEEK - 1, countDaysBetween(weekStart, date)));

  const rowEndIndexes: number[] = [];
  const bars = events
    .filter(isBar)
    .map((event) => ({
      event,
      startIndex: getDayIndex(event.schedule.startDate),
      endIndex: getDayIndex(event.schedule.endDate),
    }))
    .sort((first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex)
    .map((bar) => {
      const freeRowIndex = rowEndIndexes.findIndex((endIndex) => endIndex < bar.startIndex);
      const rowIndex = freeRowIndex === -1 ? rowEndIndexes.length : freeRowIndex;
      rowEndIndexes[rowIndex] = bar.endIndex;
      return { ...bar, rowIndex };
    });

  const timedEvents = events
    .filter((event) => !isBar(event))
    .sort((first, second) => (first.schedule.startTime ?? "").localeCompare(second.schedule.startTime ?? ""));
  const timedEventsByDay = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    timedEvents.filter((event) => getDayIndex(event.schedule.startDate) === dayIndex),
  );
  return { bars, barRowCount: rowEndIndexes.length, timedEventsByDay };
}
