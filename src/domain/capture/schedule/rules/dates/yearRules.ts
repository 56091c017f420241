import { defineChoice, defineRule } from "../../../matching/defineRule";
import { TOKEN_CLASS } from "../../../tokens/token";
import { isSpelledNumber } from "../../../tokens/wordClasses";
import { getYear } from "../../calendar";
import { marksAmountOrHour, NEXT, NUMBER } from "../terminals";

/** The 28 of "3 March 28" is a year only when that year is near. */
const MAX_SHORT_YEAR_DISTANCE = 5;

export const YEAR = defineChoice([
  defineRule("year in digits", [",|-|/? of|in?", NUMBER], (year, { next }) =>
    year >= 1900 && year < 2100 && !marksAmountOrHour(next) ? year : null,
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
