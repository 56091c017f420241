import { findWeekday } from "./calendar";
import type { Reading, SchedulePart } from "./types";

export const UNSUPPORTED: Reading = { isUnsupported: true };

/** True for "next week" and "on Tuesday". */
function isDayOfWeek(week: Reading, day: Reading): boolean {
  return week.weekStart !== undefined && day.dayQuery?.weekday !== undefined;
}

function haveConflictingDates(left: Reading, right: Reading): boolean {
  if (!(left.date ?? left.absence) || !(right.date ?? right.absence)) return false;
  // "Today" and "this afternoon" agree.
  if (left.date === right.date && (left.dayPart ?? right.dayPart)) return false;
  return !isDayOfWeek(left, right) && !isDayOfWeek(right, left);
}

function haveConflictingRepeats(left: Reading, right: Reading): boolean {
  if (!left.repeat || !right.repeat) return false;
  // "Weekly" and "on Tuesdays" agree.
  return left.repeat !== right.repeat || Boolean(left.repeatDays) === Boolean(right.repeatDays);
}

/** True when two readings can describe one item, because they say different things or agree. */
export function canCombine(left: Reading, right: Reading): boolean {
  if ((left.clock && right.clock) || (left.dayPart && right.dayPart)) return false;
  return !haveConflictingRepeats(left, right) && !haveConflictingDates(left, right);
}

/** Returns what `parts` say together. */
export function mergeReadings(parts: readonly SchedulePart[]): Reading {
  if (parts.length === 1 && parts[0]) return parts[0].reading;
  const reading: Reading = {};
  for (const part of parts) Object.assign(reading, part.reading);
  const weekday = reading.dayQuery?.weekday;
  if (!reading.weekStart || !weekday) return reading;
  return {
    ...reading,
    date: findWeekday(weekday, reading.weekStart),
    dayQuery: undefined,
    absence: undefined,
  };
}
