import {
  defineChoice,
  defineRule,
  defineTerminal,
  makeOptional,
  type Reference,
} from "../../../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../../../tokens/token";
import { isContentWord, isVerb } from "../../../tokens/wordClasses";
import { defineWords } from "../../../vocabulary/defineWords";
import { DETERMINERS } from "../../../vocabulary/functionWords";
import { NUMBER_LABELS } from "../../../vocabulary/quantityWords";
import { getYear } from "../../calendar";
import type { DayQuery } from "../../types";
import { DAY_NUMBER, MONTH, NEXT, NUMBER, ORDINAL } from "../terminals";
import { YEAR } from "./yearRules";

/** After one of these, "may" is a verb. */
const WORDS_AFTER_AUXILIARY = defineWords("be have not need");

/** A number before a month is its year only when it is close to this year. */
const MAX_LEADING_YEAR_DISTANCE = 5;

function readNumericDate(word: string, { dateOrder }: Reference): DayQuery | null {
  const [first = 0, second = 0, third] = word.split(/[-/.]/).map(Number);
  if (first > 999)
    return second >= 1 && second <= 12 && third ? { year: first, month: second, day: third } : null;
  const isMonthFirst = dateOrder === "MDY" ? first <= 12 : second > 12;
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  if (!(month >= 1 && month <= 12 && day >= 1 && day <= 31)) return null;
  if (third === undefined) return { month, day };
  const year = third < 100 ? 2000 + third : third;
  return year >= 1900 && year < 2200 ? { year, month, day } : null;
}

/** True when the day number before a month's name is really a label ("turns 5 March 20") or "may" is a verb. */
function isFalseDayAndMonth(first: Token, next: Token, reference: Reference): boolean {
  const isAuxiliary =
    first.word === "one" ||
    WORDS_AFTER_AUXILIARY.has(next.word) ||
    (isVerb(next) && DETERMINERS.has(first.previous.word));
  const month = next.previous;
  if (month.word === "may" && month.previous.word !== "of" && isAuxiliary) return true;
  if (first.key !== TOKEN_CLASS.number && first.key !== TOKEN_CLASS.ordinal) return false;
  const isLabelled = NUMBER_LABELS.has(first.previous.word) || first.previous.word.endsWith("'s");
  return (isLabelled || next.key === TOKEN_CLASS.ordinal) && DAY_NUMBER.match(next, reference) !== null;
}

/** A day of a named month. */
export const CALENDAR_DAY = defineChoice<DayQuery>([
  defineTerminal([TOKEN_CLASS.numericDate], ({ word }, reference) => readNumericDate(word, reference)),
  defineRule("month then day", [MONTH, "-|/? the?", DAY_NUMBER, makeOptional(YEAR)], (month, day, year) => ({
    month,
    day,
    year,
  })),
  defineRule(
    "year, month and day",
    [NUMBER, ",|-|/?", MONTH, "-|/?", DAY_NUMBER],
    (year, month, day, { reference }) =>
      Math.abs(year - getYear(reference.today)) <= MAX_LEADING_YEAR_DISTANCE ? { year, month, day } : null,
  ),
  defineRule(
    "next year on a day",
    [`${NEXT} year ,? on?`, MONTH, "the?", DAY_NUMBER],
    (month, day, { reference }) => ({
      year: getYear(reference.today) + 1,
      month,
      day,
    }),
  ),
  defineRule("in a month on a day", ["in", MONTH, "on the", ORDINAL], (month, day) => ({ month, day })),
  defineRule(
    "hyphenated month and day",
    [NUMBER, "-", NUMBER],
    (_first, _second, { first, next, reference }) =>
      first.previous.word === "on" && !isContentWord(next)
        ? readNumericDate(`${first.word}/${next.previous.word}`, reference)
        : null,
  ),
  defineRule(
    "day then month",
    ["the?", DAY_NUMBER, "of|-|/|.?", MONTH, makeOptional(YEAR)],
    (day, month, year, { first, next, reference }) =>
      isFalseDayAndMonth(first, next, reference) || first.next.kind === "stop" ? null : { month, day, year },
  ),
]);
