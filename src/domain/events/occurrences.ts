import type { CalendarDate, CalendarEvent, EventKind } from "../../types/entities";
import { addDays, countDaysBetween } from "../calendarDates";
import { getNextOccurrence } from "../tasks/repeats";

export type Scheduled = Pick<CalendarEvent, "schedule">;

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  other: "Event",
  trip: "Trip",
  vacation: "Vacation",
  birthday: "Birthday",
};

/** Returns `event`, with a birthday moved to its first occurrence that ends on or after `fromDate`. */
export function getOccurrenceFrom<Event extends CalendarEvent>(event: Event, fromDate: CalendarDate): Event {
  const { schedule } = event;
  if (event.kind !== "birthday" || schedule.endDate >= fromDate) return event;
  const extraDayCount = countDaysBetween(schedule.startDate, schedule.endDate);
  const startDate = getNextOccurrence(
    { frequency: "yearly", anchorDate: schedule.startDate },
    addDays(fromDate, -extraDayCount - 1),
  );
  return { ...event, schedule: { ...schedule, startDate, endDate: addDays(startDate, extraDayCount) } };
}

/** Orders by first day, then all-day events before timed ones. */
export function compareEventStarts(first: Scheduled, second: Scheduled): number {
  const getSortKey = ({ schedule }: Scheduled): string => schedule.startDate + (schedule.startTime ?? "");
  const [firstKey, secondKey] = [getSortKey(first), getSortKey(second)];
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

export function isAwayOn({ kind, schedule }: CalendarEvent, date: CalendarDate): boolean {
  return (kind === "trip" || kind === "vacation") && schedule.startDate <= date && date <= schedule.endDate;
}
