import { DAY } from "./dayRules";
import { YEAR } from "./yearRules";
import { defineChoice, defineRule, type Matcher, type RuleScope } from "../../../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../../../tokens/token";
import { NOUN_MARKERS } from "../../../vocabulary/functionWords";
import { UNITS } from "../../../vocabulary/quantityWords";
import { createRange, findDay, findRange, findUpcomingDay, getDayOfWeek, SUNDAY } from "../../calendar";
import { UNSUPPORTED } from "../../readings";
import type { DayQuery, Reading } from "../../types";
import { DATE_OFFSET } from "../durations";
import { DAY_NUMBER, MONTH, RANGE_WORDS, WEEK, WEEKDAY } from "../terminals";
import { opensRange } from "../times/clockContext";

export const STARTING = "starting|beginning|commencing|effective";
const UNTIL = "until|till|til|untill|through|thru";

export const BARE_DAY_NUMBER = defineRule("day number", ["the?", DAY_NUMBER], (day): DayQuery => ({ day }));
export const RANGE_END = defineChoice([DAY, BARE_DAY_NUMBER]);
const RANGE_START = defineChoice([
  RANGE_END,
  // The "Mon 7" of "Mon 7 - Fri 11 June"; elsewhere that number is an hour.
  defineRule(
    "weekday and number",
    [WEEKDAY, DAY_NUMBER],
    (_weekday, day, { next: { next: end } }): DayQuery | null =>
      end.key === TOKEN_CLASS.weekday && end.next.next.key === TOKEN_CLASS.month ? { day } : null,
  ),
  defineRule("now", ["now"], ({ reference }): DayQuery => ({ date: reference.today })),
]);

function isOrdinalOrArticle(token: Token): boolean {
  return token.key === TOKEN_CLASS.ordinal || token.word === "the";
}

function readDateRange(
  start: DayQuery,
  end: DayQuery,
  { first, next, reference }: RuleScope,
): Reading | null {
  const isBareStart = start.day !== undefined && !start.month;
  const isBareEnd = end.day !== undefined && !end.month;
  const last = next.previous;
  const opening = opensRange(first) ? first.next : first;
  const isNamedStart = opening.key === TOKEN_CLASS.weekday;
  if (UNITS.has(next.word) && last.key !== TOKEN_CLASS.month && last.key !== TOKEN_CLASS.weekday) return null;
  // Plain numbers are hours or amounts unless a month makes them days.
  if (
    isBareStart &&
    !isNamedStart &&
    !end.month &&
    !(isOrdinalOrArticle(opening) && last.key === TOKEN_CLASS.ordinal)
  )
    return null;
  if (isBareEnd && !start.day && last.key !== TOKEN_CLASS.ordinal) return null;

  const range = findRange(start, end, reference.today);
  if (!range) return UNSUPPORTED;
  const isAmbiguous = last.key === TOKEN_CLASS.numericDate || (isBareStart && isBareEnd);
  const { date, endDate } = range;
  return endDate === date ? { date } : { date, endDate, isAmbiguous };
}

/** Phrases that cover several days, always or only for an absence. */
export const RANGE_RULES: Matcher<Reading>[] = [
  defineRule("range", ["from?", RANGE_START, `up? ${RANGE_WORDS} to?`, RANGE_END], readDateRange),
  defineRule(
    "range with a start and an end",
    [`${STARTING} on|from?`, RANGE_START, `,|and? ending|${RANGE_WORDS} on?`, RANGE_END],
    readDateRange,
  ),
  defineRule(
    "range before its year",
    ["from?", MONTH, "the?", DAY_NUMBER, `${RANGE_WORDS} the?`, DAY_NUMBER, YEAR],
    (month, day, endDay, year, scope) => readDateRange({ year, month, day }, { day: endDay }, scope),
  ),
  defineRule(
    "range after its month",
    ["in?", MONTH, ",? from|between the?", DAY_NUMBER, `and|${RANGE_WORDS} the?`, DAY_NUMBER],
    (month, day, endDay, scope) => readDateRange({ month, day }, { month, day: endDay }, scope),
  ),
  defineRule(
    "range before its month",
    ["from|between the?", DAY_NUMBER, `and|${RANGE_WORDS} the?`, DAY_NUMBER, "in", MONTH],
    (day, endDay, month, scope) => readDateRange({ day }, { month, day: endDay }, scope),
  ),
  defineRule("range between", ["between", RANGE_START, "and|&|-", RANGE_END], readDateRange),
  defineRule(
    "from a day for a duration",
    [`from|${STARTING} on?`, RANGE_END, "for", DATE_OFFSET],
    (day, duration, { reference }) => createRange(findDay(day, reference.today), duration),
  ),
  defineRule(
    "for a duration from a day",
    ["for", DATE_OFFSET, `from|${STARTING} on?`, RANGE_END],
    (duration, day, { reference }) =>
      duration.count > 1 || duration.unit !== "days"
        ? createRange(findDay(day, reference.today), duration)
        : null,
  ),

  defineRule("until a day", [`up? ${UNTIL}`, RANGE_END], (day, { first, next, reference: { today } }) => {
    // The "till" of "count the till Friday" is a noun.
    if (NOUN_MARKERS.has(first.previous.word)) return null;
    const isPlainNumber = !day.month && next.previous.key === TOKEN_CLASS.number;
    const endDate = isPlainNumber ? null : findUpcomingDay(day, today);
    if (!endDate || endDate < today) return null;
    return {
      date: endDate,
      absence: { date: today, endDate },
      isAmbiguous: day.day !== undefined && !day.month,
    };
  }),
  defineRule("for a duration", ["for the? next?", DATE_OFFSET], (duration) =>
    duration.count > 0 ? { duration } : null,
  ),
  defineRule("this week", [`for? all|the? rest? of? this|the ${WEEK}`], ({ reference: { today } }) => ({
    absence: { date: today, endDate: getDayOfWeek(today, SUNDAY, 0) },
  })),
  defineRule(
    "the week of a day",
    [`the? ${WEEK} of|commencing|beginning|starting`, RANGE_END],
    (day, { reference }) => {
      const date = findDay(day, reference.today);
      return date ? { date, absence: { date, endDate: getDayOfWeek(date, SUNDAY, 0) } } : null;
    },
  ),
];
