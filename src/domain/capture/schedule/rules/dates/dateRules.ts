import { DAY } from "./dayRules";
import { BARE_DAY_NUMBER, RANGE_END, RANGE_RULES, STARTING } from "./rangeRules";
import type { CalendarDate } from "../../../../../types/entities";
import {
  defineChoice,
  defineLookup,
  defineRule,
  type Matcher,
  type RuleScope,
} from "../../../matching/defineRule";
import { TOKEN_CLASS } from "../../../tokens/token";
import { isSpelledNumber, isVerb } from "../../../tokens/wordClasses";
import { AMBIGUOUS_WEEKDAYS, WEEKDAYS } from "../../../vocabulary/calendarWords";
import { defineWords } from "../../../vocabulary/defineWords";
import { NUMBER_LABELS, UNITS } from "../../../vocabulary/quantityWords";
import {
  findDay,
  findUpcomingDay,
  findWeekday,
  getDayOfWeek,
  getMonthEnd,
  getYear,
  MONDAY,
  SATURDAY,
  SUNDAY,
  shiftDate,
} from "../../calendar";
import { UNSUPPORTED } from "../../readings";
import type { DayQuery, Reading } from "../../types";
import { NEXT, WEEK } from "../terminals";

/** After these, "3/4" is an amount. */
const AMOUNT_PREPOSITIONS = defineWords("in with into");
/** After these, even "the first", "the second" and "the third" are days. */
const WORDS_BEFORE_DAY_NUMBER = defineWords("is for");
const DAY_PREPOSITIONS = new Set(["on", "by", "due", "before", "until", "till", "starting", "from"]);
/** A phrase that ends in one of these may describe a noun: "on Christmas cards", "end of year gifts". */
const AMBIGUOUS_ENDINGS = defineWords(
  "christmas xmas halloween valentine valentines valentine's year years year's nye month",
);
/** Dates that are better known as something else. */
const IDIOMS = new Set(["24/7", "9/11"]);

function readDay(dayQuery: DayQuery, { first, next, reference }: RuleScope): Reading | null {
  const hasPreposition = DAY_PREPOSITIONS.has(first.previous.word);
  const isNumeric = first.key === TOKEN_CLASS.numericDate;
  if (isNumeric && (UNITS.has(next.word) || NUMBER_LABELS.has(first.previous.word))) return null;
  // No date follows "in" or "with", unless that is a verb's particle: "hand in 6/8".
  const isAmount =
    AMOUNT_PREPOSITIONS.has(first.previous.word) && !isVerb(first.previous.previous) && !dayQuery.year;
  if (isNumeric && !hasPreposition && (IDIOMS.has(first.word) || next.word === "of" || isAmount)) return null;

  const date = findUpcomingDay(dayQuery, reference.today);
  if (!date) return UNSUPPORTED;
  const isShortForm =
    first.next === next && (isNumeric ? !dayQuery.year : AMBIGUOUS_WEEKDAYS.has(first.word));
  return {
    date,
    dayQuery,
    isAmbiguous: (isShortForm && !hasPreposition) || AMBIGUOUS_ENDINGS.has(next.previous.word),
  };
}

/** True when a day number with no month is marked as a day: "on the 15th", "due 1st", but not "take the first". */
function isMarkedDayNumber({ first, next }: RuleScope): boolean {
  const number = next.previous;
  const preposition = first.previous.word;
  if (
    next.word === "of" ||
    next.word === "one" ||
    next.word === "may" ||
    (next.key === TOKEN_CLASS.weekday && isSpelledNumber(number)) ||
    UNITS.has(next.word)
  )
    return false;
  if (number.key === TOKEN_CLASS.number)
    return first.word === "the" && (preposition === "on" || preposition === "by");
  if (DAY_PREPOSITIONS.has(preposition)) return preposition !== "from" || first.word === "the";
  return (
    first.word === "the" &&
    (!isSpelledNumber(number) || number.value > 3 || WORDS_BEFORE_DAY_NUMBER.has(preposition))
  );
}

function readWeek(today: CalendarDate, weekCount: number): Reading {
  const date = getDayOfWeek(today, MONDAY, weekCount);
  return { date, weekStart: date, absence: { date, endDate: shiftDate(date, SUNDAY - MONDAY) } };
}

function readWeekend(today: CalendarDate, weekCount: number): Reading {
  const saturday = getDayOfWeek(today, SATURDAY, weekCount);
  const date = saturday < today ? today : saturday;
  return { date, absence: { date, endDate: shiftDate(saturday, 1) } };
}

const POSSESSIVE_WEEKDAY = defineLookup(
  new Map([...WEEKDAYS].map(([name, weekday]) => [`${name}'s`, weekday])),
);

export const POSSESSIVE_DAY = defineChoice<Reading>([
  defineRule("today's", ["today's|todays"], ({ reference }) => ({ date: reference.today })),
  defineRule("tomorrow's", ["tomorrow's|tomorrows"], ({ reference }) => ({
    date: shiftDate(reference.today, 1),
  })),
  defineRule("Monday's", [POSSESSIVE_WEEKDAY], (weekday, { reference }) => ({
    date: findWeekday(weekday, reference.today, 1),
  })),
  defineRule("next Monday's", [NEXT, POSSESSIVE_WEEKDAY], (weekday, { reference }) => ({
    date: getDayOfWeek(reference.today, weekday, 1),
  })),
  defineRule("this Monday's", ["this", POSSESSIVE_WEEKDAY], (weekday, { reference }) => ({
    date: findWeekday(weekday, reference.today),
  })),
]);

const WEEKEND = "weekend|week-end|wknd|w/e";

const PERIOD = defineChoice<Reading>([
  defineRule("next week", [`early|all? of? ${NEXT} ${WEEK}`], ({ reference }) =>
    readWeek(reference.today, 1),
  ),
  defineRule("the coming week", [`the|this coming|upcoming ${WEEK}`], ({ reference }) =>
    readWeek(reference.today, 1),
  ),
  defineRule("the week after next", [`the? ${WEEK} after next`], ({ reference }) =>
    readWeek(reference.today, 2),
  ),
  defineRule("next month", [`early|all? of? ${NEXT} month`], ({ reference }) => {
    const date = shiftDate(getMonthEnd(reference.today), 1);
    return { date, absence: { date, endDate: getMonthEnd(date) } };
  }),
  defineRule("next year", [`early? ${NEXT} year|yr`], ({ reference }) => ({
    date: `${getYear(reference.today) + 1}-01-01`,
  })),
  defineRule("this weekend", [`this coming? ${WEEKEND}`], ({ reference }) => readWeekend(reference.today, 0)),
  defineRule("the coming weekend", [`the? coming|upcoming ${WEEKEND}`], ({ reference }) =>
    readWeekend(reference.today, 0),
  ),
  defineRule("at the weekend", [`at|on|over|for|by|during|before|all the? ${WEEKEND}`], ({ reference }) => ({
    ...readWeekend(reference.today, 0),
    isAmbiguous: true,
  })),
  defineRule("next weekend", [`${NEXT} ${WEEKEND}`], ({ reference }) => readWeekend(reference.today, 1)),
]);

export const DATE_RULES: Matcher<Reading>[] = [
  defineRule("one day", [DAY], readDay),
  defineRule("day of the month", [BARE_DAY_NUMBER], (dayQuery, scope) => {
    const date = isMarkedDayNumber(scope) ? findDay(dayQuery, scope.reference.today) : null;
    return date ? { date, dayQuery, isAmbiguous: true } : null;
  }),
  POSSESSIVE_DAY,
  PERIOD,
  defineRule("starting a day", [`${STARTING} on|from?`, RANGE_END], (day, { next, reference }) => {
    const isPlainNumber = !day.month && next.previous.key === TOKEN_CLASS.number;
    const date = isPlainNumber ? null : findUpcomingDay(day, reference.today);
    return date ? { date } : null;
  }),
  defineRule("starting a period", [`${STARTING} from?`, PERIOD], (reading) => reading),

  ...RANGE_RULES,
];
