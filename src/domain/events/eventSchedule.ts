import type { CalendarDate, EventSchedule } from "../../types/entities";
import { addDays, countDaysBetween } from "../calendarDates";

export function createAllDaySchedule(startDate: CalendarDate, endDate = startDate): EventSchedule {
  return { startDate, endDate, startTime: null, endTime: null };
}

export function isEndBeforeStart({ startDate, endDate, startTime, endTime }: EventSchedule): boolean {
  if (startDate !== endDate) return endDate < startDate;
  return startTime !== null && endTime !== null && endTime < startTime;
}

/** Moves the first day and keeps the number of days. */
export function moveScheduleStart(schedule: EventSchedule, startDate: CalendarDate): EventSchedule {
  const endDate = addDays(startDate, countDaysBetween(schedule.startDate, schedule.endDate));
  return { ...schedule, startDate, endDate };
}
