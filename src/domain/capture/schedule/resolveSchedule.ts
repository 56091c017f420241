import { findDay, findWeekday, FRIDAY, getWeekday, MONDAY } from "./calendar";
import type { Clock, Reading } from "./types";
import type { CalendarDate, RepeatFrequency, WallClockTime } from "../../../types/entities";
import { addDays, toWallClockTime } from "../../calendarDates";
import type { Reference } from "../matching/defineRule";
import type { Token } from "../tokens/token";
import { type DayPart, EVENING_WORDS, MORNING_WORDS } from "../vocabulary/calendarWords";

export type Schedule = {
  date: CalendarDate | null;
  endDate: CalendarDate | null;
  time: WallClockTime | null;
  endTime: WallClockTime | null;
  repeat: RepeatFrequency | null;
};

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const DAY = 24 * HOUR;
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
  const endMinute = endClock.hour * HOUR + endClock.minute;
  const isAfternoon = morningMinute + HALF_DAY < endMinute || morningMinute >= endMinute;
  return isAfternoon ? morningMinute + HALF_DAY : morningMinute;
}

/** Returns minutes after the start of the item's day; past midnight that is DAY or more. */
function resolveStartMinute(
  reading: Reading,
  titleTokens: readonly Token[],
  reference: Reference,
): number | null {
  const { clock, endClock, date, repeat } = reading;
  if (!clock) return reading.dayPart ? DEFAULT_HOURS[reading.dayPart] * HOUR : null;
  const morningMinute = (clock.hour % 12) * HOUR + clock.minute;
  const isAfterMidnight = reading.dayPart === "night" && morningMinute < FIRST_NIGHT_HOUR * HOUR;
  if (isAfterMidnight && clock.hour <= 12) return morningMinute === 0 ? DAY - 1 : DAY + morningMinute;
  if (clock.isExact) return clock.hour * HOUR + clock.minute;
  if (endClock?.isExact) return resolveAgainstEnd(morningMinute, endClock);

  const dayPart = reading.dayPart ?? inferDayPart(titleTokens);
  if (dayPart === "morning" && clock.hour !== 12) return morningMinute;
  if (dayPart ?? morningMinute < FIRST_MORNING_HOUR * HOUR) return morningMinute + HALF_DAY;
  const isToday = !repeat && (date ?? reference.today) === reference.today;
  const isEveningNext =
    morningMinute < reference.minuteOfDay && reference.minuteOfDay < morningMinute + HALF_DAY;
  return isToday && isEveningNext ? morningMinute + HALF_DAY : morningMinute;
}

/** Returns the first time after `startMinute` at which the clock shows `endClock`. */
function resolveEndMinute(endClock: Clock, startMinute: number): number {
  const period = endClock.isExact ? DAY : HALF_DAY;
  const minute = (endClock.hour * HOUR + endClock.minute) % period;
  return minute + period * Math.max(0, Math.ceil((startMinute - minute) / period));
}

function formatMinute(minute: number | null): WallClockTime | null {
  return minute === null ? null : toWallClockTime(Math.floor((minute % DAY) / HOUR), minute % HOUR);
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
  // On a later day, the end does not have to follow the start's time of day.
  const earliestEndMinute = reading.endDate && reading.endClock?.isExact ? 0 : startMinute;
  const endMinute =
    reading.endClock && earliestEndMinute !== null
      ? resolveEndMinute(reading.endClock, earliestEndMinute)
      : null;
  const times = { time: formatMinute(startMinute), endTime: formatMinute(endMinute) };
  const findEarliestDate = (): CalendarDate =>
    startMinute !== null && startMinute <= reference.minuteOfDay
      ? addDays(reference.today, 1)
      : reference.today;

  if (reading.repeat) {
    const { repeat } = reading;
    return findFirstOccurrences(reading, findEarliestDate()).map((date) => ({
      date,
      endDate: null,
      ...times,
      repeat,
    }));
  }
  const day = reading.date ?? (startMinute === null ? null : findEarliestDate());
  if (!day) return [{ date: null, endDate: null, ...times, repeat: null }];
  const date = startMinute !== null && startMinute >= DAY ? addDays(day, 1) : day;
  const overnightEndDate =
    endMinute !== null && endMinute >= DAY ? addDays(day, Math.floor(endMinute / DAY)) : null;
  const endDate = reading.endDate ?? overnightEndDate;
  return [{ date, endDate: endDate && endDate > date ? endDate : null, ...times, repeat: null }];
}
