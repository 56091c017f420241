import { defineLookup, defineTerminal } from "../../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../../tokens/token";
import { DAY_PARTS, TIME_UNITS } from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { UNITS } from "../../vocabulary/quantityWords";
import { LONGEST_MONTH_LENGTH } from "../calendar";

/** The UNITS that also follow a date: "March 3 birthday party". */
const UNITS_AFTER_DATES = defineWords("birthday anniversary class night drive try round place each");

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
export function marksAmountOrHour(token: Token): boolean {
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
  token.value >= 1 && token.value <= LONGEST_MONTH_LENGTH && !marksAmountOrHour(token.next)
    ? token.value
    : null,
);
