import { defineChoice, defineLookup, defineRule, defineTerminal } from "../../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../../tokens/token";
import { isSpelledNumber } from "../../tokens/wordClasses";
import { DAY_PARTS, TIME_UNITS } from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { UNITS } from "../../vocabulary/quantityWords";
import { getYear, LONGEST_MONTH_LENGTH, MINUTES_PER_HOUR } from "../calendar";
import type { DateOffset } from "../types";

/** The UNITS that also follow a date: "March 3 birthday party". */
const UNITS_AFTER_DATES = defineWords("birthday anniversary class night drive try round place each");

const MAX_COUNT = 999;
/** The 28 of "3 March 28" is a year only when that year is near. */
const MAX_SHORT_YEAR_DISTANCE = 5;

const CLOCK_SUFFIXES = new Set(["am", "pm", "a.m", "p.m", "o'clock", "oclock", "ish"]);

export const NEXT = "next|nxt";
export const WEEK = "week|wk";
export const TOMORROW = "tomorrow|tmrw|tmr|tmw|tmrow|tomoz|tomorow|tommorow|tommorrow|2moro|2morrow|2mrw";
/** Words between the two ends of a range of days or times. */
export const RANGE_WORDS = "-|to|through|thru|until|till|til|untill|~|→";

function readValue(token: Token): number {
  return token.value;
}

/** True when the number before `token` is an amount or an hour, and so not a day or a year. */
function followsOtherNumber(token: Token): boolean {
  if (CLOCK_SUFFIXES.has(token.word)) return true;
  if (UNITS.has(token.word)) return !UNITS_AFTER_DATES.has(token.word);
  return token.kind === "word" && !token.hasSpaceBefore && token.key !== TOKEN_CLASS.month;
}

export const NUMBER = defineTerminal([TOKEN_CLASS.number], readValue);
export const ORDINAL = defineTerminal([TOKEN_CLASS.ordinal], readValue);
export const MONTH = defineTerminal([TOKEN_CLASS.month], readValue);
export const WEEKDAY = defineTerminal([TOKEN_CLASS.weekday], readValue);
export const PLURAL_WEEKDAY = defineTerminal([TOKEN_CLASS.pluralWeekday], readValue);
export const DAY_PART = defineLookup(DAY_PARTS);
export const TIME_UNIT = defineLookup(TIME_UNITS);

export const DAY_NUMBER = defineTerminal([TOKEN_CLASS.number, TOKEN_CLASS.ordinal], (token) =>
  token.value >= 1 && token.value <= LONGEST_MONTH_LENGTH && !followsOtherNumber(token.next)
    ? token.value
    : null,
);

export const YEAR = defineChoice([
  defineRule("year in digits", [",|-|/? of|in?", NUMBER], (year, { next }) =>
    year >= 1900 && year < 2100 && !followsOtherNumber(next) ? year : null,
  ),
  defineRule("two digits, joined", ["-|/", NUMBER], (year, { first }) => {
    // The year of "31-Oct-28", and not the end of "Oct 3-28".
    const isJoined =
      first.previous.key === TOKEN_CLASS.month && !first.previous.hasSpaceBefore && !first.hasSpaceBefore;
    return isJoined && year < 100 ? 2000 + year : null;
  }),
  defineRule("two digits, last", [NUMBER], (digits, { first, next, reference }) => {
    const yearCount = 2000 + digits - getYear(reference.today);
    const isLast = first.previous.key === TOKEN_CLASS.month && next.kind !== "word" && next.kind !== "mark";
    return isLast && yearCount >= 0 && yearCount <= MAX_SHORT_YEAR_DISTANCE ? 2000 + digits : null;
  }),
  defineRule(
    "this or next year",
    [`,|of? this|${NEXT} year`],
    ({ next, reference }) => getYear(reference.today) + (next.previous.previous.word === "this" ? 0 : 1),
  ),
  defineRule("apostrophe and two digits", ["'", NUMBER], (year) => (year < 100 ? 2000 + year : null)),
  defineRule("twenty twenty-eight", [",|of?", NUMBER, NUMBER], (century, year, { next }) =>
    century === 20 && year >= 20 && year < 100 && isSpelledNumber(next.previous) ? 2000 + year : null,
  ),
  defineRule("two thousand and thirty", [",|of?", NUMBER, "thousand and?", NUMBER], (thousands, year) =>
    thousands === 2 && year < 100 ? 2000 + year : null,
  ),
]);

const COUNT = defineChoice([
  defineRule("number", [NUMBER, "more?"], (count) => (count <= MAX_COUNT ? count : null)),
  defineRule("a or an", ["a|an|another"], () => 1),
  defineRule("a couple", ["a? couple|pair of?"], () => 2),
  defineRule("a few", ["a few"], () => 3),
]);

/** A length of time in days or longer units. */
export const DATE_OFFSET = defineRule(
  "count and unit",
  [COUNT, TIME_UNIT],
  (count, unit): DateOffset | null => {
    if (unit === "fortnights") return { count: count * 2, unit: "weeks" };
    return unit === "seconds" || unit === "minutes" || unit === "hours" ? null : { count, unit };
  },
);

/** "2.5", "1.25" or "3/4". */
const FRACTION = defineTerminal(
  [TOKEN_CLASS.decimal, TOKEN_CLASS.clock, TOKEN_CLASS.numericDate],
  ({ word }) => {
    const [numerator, denominator = "1"] = word.split("/");
    const value = Number(numerator) / Number(denominator);
    return value > 0 && value <= MAX_COUNT ? value : null;
  },
);

const HOURS = "hour|hours|hr|hrs|h";
const MINUTES = "minute|minutes|min|mins|m";

function toMinutes(hourCount: number): number {
  return Math.round(hourCount * MINUTES_PER_HOUR);
}

/** A length of time in minutes. */
export const MINUTE_COUNT = defineChoice([
  defineRule("minutes", [COUNT, MINUTES], (count) => count),
  defineRule("hours", [COUNT, HOURS], (count) => toMinutes(count)),
  defineRule("fraction of an hour", [FRACTION, `of? an? ${HOURS}`], (count) => toMinutes(count)),
  defineRule("hours and minutes", [COUNT, `${HOURS} and?`, NUMBER, MINUTES], (hours, minutes) =>
    minutes < MINUTES_PER_HOUR ? toMinutes(hours) + minutes : null,
  ),
  defineTerminal([TOKEN_CLASS.clock], ({ word, value }) =>
    word.includes("h") ? toMinutes(value) + Number(word.slice(-2)) : null,
  ),
  defineRule("half an hour", [`a? half a|an? ${HOURS}`], () => toMinutes(0.5)),
  defineRule("a half-hour", ["a? half-hour"], () => toMinutes(0.5)),
  defineRule("an hour and a half", [COUNT, `${HOURS} and a half`], (count) => toMinutes(count + 0.5)),
  defineRule("two and a half hours", [COUNT, `and a? half ${HOURS}`], (count) => toMinutes(count + 0.5)),
  defineRule("1 1/2 hours", [NUMBER, FRACTION, HOURS], (count, fraction) =>
    fraction < 1 ? toMinutes(count + fraction) : null,
  ),
  defineRule("quarter of an hour", ["quarter of? an? hour"], () => toMinutes(0.25)),
  defineRule("quarters of an hour", [COUNT, "quarter|quarters of? an? hour"], (count) =>
    toMinutes(count / 4),
  ),
]);
