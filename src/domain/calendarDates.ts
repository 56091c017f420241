import moment, { type Moment } from "moment";

import type { CalendarDate, WallClockTime } from "../types/entities";

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, "0");
}

/** Returns `date` at midnight UTC, so that arithmetic on it never meets a daylight saving change. */
export function toMoment(date: CalendarDate): Moment {
  return moment.utc([Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))]);
}

export function toCalendarDate(value: Moment): CalendarDate {
  return `${padNumber(value.year(), 4)}-${padNumber(value.month() + 1)}-${padNumber(value.date())}`;
}

export function toWallClockTime(hour: number, minute: number): WallClockTime {
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(toMoment(date).add(dayCount, "days"));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toMoment(endDate).diff(toMoment(startDate), "days");
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(toMoment(date).startOf("isoWeek"));
}

/** Returns the date at `instant` in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  return toCalendarDate(moment(instant));
}

/** Returns the time at `instant` in the device's time zone. */
export function getLocalTime(instant: Date): WallClockTime {
  return toWallClockTime(instant.getHours(), instant.getMinutes());
}

/**
 * Returns the instant at which the device's clock shows `date` and `time`. A time that daylight saving
 * skips moves forward by the skipped amount; a repeated time resolves to its first occurrence.
 */
export function toLocalInstant(date: CalendarDate, time: WallClockTime = "00:00"): Date {
  return new Date(`${date}T${time}:00`);
}
