import type { SchedulePhrase } from "../../tokens/token";
import { findDay } from "../calendar";
import { mergeReadings } from "../readings";
import { RANGE_WORDS } from "../rules/terminals";

const RANGE_WORD_SET = new Set(RANGE_WORDS.split("|"));

/** Returns "2pm Friday" and "to 4pm Sunday" as one phrase, or null when they are not the two ends of a range. */
export function joinTimedRange(start: SchedulePhrase, end: SchedulePhrase): SchedulePhrase | null {
  const isAdjacent = start.next === end.first || start.next.next === end.first;
  if (!isAdjacent || !RANGE_WORD_SET.has(start.next.word)) return null;
  const from = mergeReadings(start.parts);
  const to = mergeReadings(end.parts);
  if (!from.date || !to.date || from.endDate || from.repeat || !(from.clock ?? from.dayPart)) return null;

  const endDate = to.dayQuery ? findDay(to.dayQuery, from.date) : to.date;
  if (!endDate || endDate <= from.date) return null;
  const reading = { date: from.date, endDate, clock: from.clock, endClock: from.clock && to.clock };
  return { ...start, next: end.next, parts: [{ first: start.first, next: end.next, reading }] };
}
