import moment from "moment";

import type { DateOffset, DateRange, DayQuery } from "./types";
import type { CalendarDate } from "../../../types/entities";
import { addDays, toCalendarDate, toMoment } from "../../calendarDates";

export const MINUTES_PER_HOUR = 60;
export const NOON_HOUR = 12;
export const HOURS_PER_DAY = 24;
export const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;
export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const SUNDAY = 7;

const MONTHS_PER_YEAR = 12;
export const LONGEST_MONTH_LENGTH = 31;
const SHORTEST_MONTH_LENGTH = 28;
/** 29 February can be eight years away. */
const MAX_SEARCH_STEP_COUNT = 9;
const MAX_CACHED_DAY_COUNT = 100;

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** What moment has computed from one date. */
type CachedDay = { weekday: number; datesByDayCount: Map<number, CalendarDate> };

/** Each keystroke parses the same phrases against the same today, and creating a moment is slower than matching a rule. */
const cachedDays = new Map<CalendarDate, CachedDay>();

function getCachedDay(date: CalendarDate): CachedDay {
  let day = cachedDays.get(date);
  if (!day) {
    if (cachedDays.size >= MAX_CACHED_DAY_COUNT) cachedDays.clear();
    day = { weekday: toMoment(date).isoWeekday(), datesByDayCount: new Map() };
    cachedDays.set(date, day);
  }
  return day;
}

export function getWeekday(date: CalendarDate): number {
  return getCachedDay(date).weekday;
}

/** Like addDays, and cached. */
export function shiftDate(date: CalendarDate, dayCount: number): CalendarDate {
  const { datesByDayCount } = getCachedDay(date);
  const shiftedDate = datesByDayCount.get(dayCount) ?? addDays(date, dayCount);
  datesByDayCount.set(dayCount, shiftedDate);
  return shiftedDate;
}

export function addOffset(date: CalendarDate, { count, unit }: DateOffset): CalendarDate {
  if (unit === "days") return shiftDate(date, count);
  if (unit === "weeks") return shiftDate(date, count * DAYS_PER_WEEK);
  return toCalendarDate(toMoment(date).add(count, unit));
}

/** Returns null when the month has no such day. */
export function createDate(year: number, month: number, day: number): CalendarDate | null {
  if (day > SHORTEST_MONTH_LENGTH && !moment.utc([year, month - 1, day]).isValid()) return null;
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return toCalendarDate(toMoment(date).endOf("month"));
}

/** Returns `weekday` in the Monday-to-Sunday week that is `weekCount` weeks after the week of `date`. */
export function getDayOfWeek(date: CalendarDate, weekday: number, weekCount: number): CalendarDate {
  return shiftDate(date, weekday - getWeekday(date) + weekCount * DAYS_PER_WEEK);
}

/** Returns the first `weekday` that is at least `minDayCount` days after `fromDate`. */
export function findWeekday(weekday: number, fromDate: CalendarDate, minDayCount = 0): CalendarDate {
  const dayCount = (weekday - getWeekday(fromDate) - minDayCount + 2 * DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftDate(fromDate, dayCount + minDayCount);
}

/** Returns the first day on or after `fromDate` that fits `query`, or the one day that it names in full. */
export function findDay(query: DayQuery, fromDate: CalendarDate): CalendarDate | null {
  const { date, weekday, day = 1, month, year } = query;
  if (date) return date;
  if (weekday) return findWeekday(weekday, fromDate);
  if (year && month) return createDate(year, month, day);

  for (let step = 0; step < MAX_SEARCH_STEP_COUNT; step += 1) {
    const monthIndex = month ? month - 1 + step * MONTHS_PER_YEAR : getMonth(fromDate) - 1 + step;
    const candidateYear = getYear(fromDate) + Math.floor(monthIndex / MONTHS_PER_YEAR);
    const candidate = createDate(candidateYear, (monthIndex % MONTHS_PER_YEAR) + 1, day);
    if (candidate && candidate >= fromDate) return candidate;
  }
  return null;
}

/** Like findDay, but today's own weekday is a week ahead. */
export function findUpcomingDay(query: DayQuery, today: CalendarDate): CalendarDate | null {
  return query.weekday ? findWeekday(query.weekday, today, 1) : findDay(query, today);
}

/** Returns the `position`th `weekday` of the month that starts on `monthStart`; position -1 is the last. */
export function findWeekdayOfMonth(
  monthStart: CalendarDate,
  weekday: number,
  position: number,
): CalendarDate {
  if (position < 0) return findWeekday(weekday, shiftDate(getMonthEnd(monthStart), 1 - DAYS_PER_WEEK));
  return shiftDate(findWeekday(weekday, monthStart), (position - 1) * DAYS_PER_WEEK);
}

/** Gives the start of "3 to 5 December 2028" the month and year that only its end names. */
function completeRangeStart(start: DayQuery, end: DayQuery): DayQuery {
  if (!start.day || !end.day || !end.month) return start;
  const previousMonth = ((end.month + MONTHS_PER_YEAR - 2) % MONTHS_PER_YEAR) + 1;
  const month = start.month ?? (start.day > end.day ? previousMonth : end.month);
  return { day: start.day, month, year: start.year ?? (end.year && end.year - (month > end.month ? 1 : 0)) };
}

function findRangeFrom(date: CalendarDate | null, end: DayQuery): DateRange | null {
  // "Friday to Friday" is a week.
  const endDate = date && findUpcomingDay(end, date);
  return date && endDate && endDate >= date ? { date, endDate } : null;
}

/** Returns the range from `start` to `end` that covers today, or else the next one. */
export function findRange(start: DayQuery, end: DayQuery, today: CalendarDate): DateRange | null {
  const fullStart = completeRangeStart(start, end);
  const date = findDay(fullStart, today);
  if (date && date > today && fullStart.day && fullStart.month && !fullStart.year) {
    const currentRange = findRangeFrom(createDate(getYear(date) - 1, fullStart.month, fullStart.day), end);
    if (currentRange && currentRange.endDate >= today) return currentRange;
  }
  return findRangeFrom(date, end);
}

/** Both ends count, so 3 days from Friday end on Sunday. */
export function createRange(date: CalendarDate | null, duration: DateOffset): DateRange | null {
  return date && duration.count > 0 ? { date, endDate: shiftDate(addOffset(date, duration), -1) } : null;
}
