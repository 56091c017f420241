import {
  findDay,
  findWeekday,
  FRIDAY,
  getWeekday,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MONDAY,
  NOON_HOUR,
  shiftDate,
} from "./calendar";
import type { Clock, Reading } from "./types";
import type { CalendarDate, WallClockTime } from "../../../types/entities";
import { toWallClockTime } from "../../calendarDates";
import type { Reference } from "../matching/defineRule";
import type { Token } from "../tokens/token";
import type { CaptureItem } from "../types";
import { type DayPart, EVENING_WORDS, MORNING_WORDS } from "../vocabulary/calendarWords";

type Schedule = Pick<CaptureItem, "date" | "endDate" | "time" | "endTime" | "repeat">;

const UNSCHEDULED: Schedule = { date: null, endDate: null, time: null, endTime: null, repeat: null };
const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const DEFAULT_HOURS: Record<DayPart, number> = { morning: 9, afternoon: 14, evening: 18, night: 20 };
/** Without am or pm, earlier hours are afternoon hours. */
const FIRST_MORNING_HOUR = 7;
/** "Tonight at 1" is after midnight, and "dinner at 1" is not. */
const FIRST_NIGHT_HOUR = 4;

function inferDayPart(titleTokens: readonly Token[]): DayPart | undefined {
  if (titleTokens.some(({ word }) => MORNING_WORDS.has(word))) return "morning";
  return titleTokens.some(({ word }) => EVENING_WORDS.has(word)) ? "evening" : undefined;
}

/** Returns the start of "2-3pm" or "11-1pm": the last time before `endClock` at which the clock shows it. */
function resolveAgainstEnd(morningMinute: number, endClock: Clock): number {
  const endMinute = endClock.hour * MINUTES_PER_HOUR + endClock.minute;
  const isAfternoon = morningMinute + HALF_DAY_MINUTES < endMinute || morningMinute >= endMinute;
  return isAfternoon ? morningMinute + HALF_DAY_MINUTES : morningMinute;
}

/** Returns minutes after the start of the item's day; past midnight that is MINUTES_PER_DAY or more. */
function resolveStartMinute(
  reading: Reading,
  titleTokens: readonly Token[],
  reference: Reference,
): number | null {
  const { clock, endClock, date, repeat } = reading;
  if (!clock) return reading.dayPart ? DEFAULT_HOURS[reading.dayPart] * MINUTES_PER_HOUR : null;
  const morningMinute = (clock.hour % NOON_HOUR) * MINUTES_PER_HOUR + clock.minute;
  const isAfterMidnight = reading.dayPart === "night" && morningMinute < FIRST_NIGHT_HOUR * MINUTES_PER_HOUR;
  if (isAfterMidnight && clock.hour <= NOON_HOUR)
    return morningMinute === 0 ? MINUTES_PER_DAY - 1 : MINUTES_PER_DAY + morningMinute;
  if (clock.isExact) return clock.hour * MINUTES_PER_HOUR + clock.minute;
  if (endClock?.isExact) return resolveAgainstEnd(morningMinute, endClock);

  const dayPart = reading.dayPart ?? inferDayPart(titleTokens);
  if (dayPart === "morning" && clock.hour !== NOON_HOUR) return morningMinute;
  if (dayPart ?? morningMinute < FIRST_MORNING_HOUR * MINUTES_PER_HOUR)
    return morningMinute + HALF_DAY_MINUTES;
  const isToday = !repeat && (date ?? reference.today) === reference.today;
  const isEveningNext =
    morningMinute < reference.minuteOfDay && reference.minuteOfDay < morningMinute + HALF_DAY_MINUTES;
  return isToday && isEveningNext ? morningMinute + HALF_DAY_MINUTES : morningMinute;
}

/** Returns the first time after `startMinute` at which the clock shows `endClock`. */
function resolveEndMinute(endClock: Clock, startMinute: number): number {
  const period = endClock.isExact ? MINUTES_PER_DAY : HALF_DAY_MINUTES;
  const minute = (endClock.hour * MINUTES_PER_HOUR + endClock.minute) % period;
  return minute + period * Math.max(0, Math.ceil((startMinute - minute) / period));
}

function formatMinute(minute: number | null): WallClockTime | null {
  return minute === null
    ? null
    : toWallClockTime(Math.floor((minute % MINUTES_PER_DAY) / MINUTES_PER_HOUR), minute % MINUTES_PER_HOUR);
}

/** Returns the day on which `minute`, counted from the start of `day`, falls. */
function addOverflowDays(day: CalendarDate, minute: number | null): CalendarDate {
  return minute !== null && minute >= MINUTES_PER_DAY
    ? shiftDate(day, Math.floor(minute / MINUTES_PER_DAY))
    : day;
}

/** Returns the first occurrence of each day that a repeat names, on or after `earliestDate`. */
function findFirstOccurrences(
  { repeat, repeatDays, date, dayQuery }: Reading,
  earliestDate: CalendarDate,
): CalendarDate[] {
  const startDate = (dayQuery && !dayQuery.date ? findDay(dayQuery, earliestDate) : date) ?? earliestDate;
  if (repeatDays) return repeatDays.flatMap((day) => findDay(day, startDate) ?? []);
  return [
    repeat === "weekdays" && getWeekday(startDate) > FRIDAY ? findWeekday(MONDAY, startDate) : startDate,
  ];
}

/** Turns what an item's phrases say into dates and times. A repeat on several days gives one schedule for each. */
export function resolveSchedules(
  reading: Reading,
  titleTokens: readonly Token[],
  reference: Reference,
): Schedule[] {
  const startMinute = resolveStartMinute(reading, titleTokens, reference);
  const { repeat = null } = reading;
  if (!repeat && !reading.date && startMinute === null) return [UNSCHEDULED];

  // On a later day, the end does not have to follow the start's time of day.
  const earliestEndMinute = reading.endDate && reading.endClock?.isExact ? 0 : startMinute;
  const endMinute =
    reading.endClock && earliestEndMinute !== null
      ? resolveEndMinute(reading.endClock, earliestEndMinute)
      : null;
  const time = formatMinute(startMinute);
  const endTime = formatMinute(endMinute);
  const findEarliestDate = (): CalendarDate =>
    startMinute !== null && startMinute <= reference.minuteOfDay
      ? shiftDate(reference.today, 1)
      : reference.today;

  const days = repeat
    ? findFirstOccurrences(reading, findEarliestDate())
    : [reading.date ?? findEarliestDate()];
  return days.map((day) => {
    const date = addOverflowDays(day, startMinute);
    const endDate = reading.endDate ?? addOverflowDays(day, endMinute);
    return { date, endDate: endDate > date ? endDate : null, time, endTime, repeat };
  });
}
