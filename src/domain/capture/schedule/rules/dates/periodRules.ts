import type { CalendarDate } from "../../../../../types/entities";
import {
  defineChoice,
  definePhrases,
  defineRule,
  makeOptional,
  type Matcher,
} from "../../../matching/defineRule";
import { TOKEN_CLASS } from "../../../tokens/token";
import {
  addOffset,
  createDate,
  findWeekday,
  findWeekdayOfMonth,
  FRIDAY,
  getDayOfWeek,
  getMonth,
  getMonthEnd,
  getYear,
  MONDAY,
} from "../../calendar";
import type { DayQuery } from "../../types";
import { DAY_NUMBER, MONTH, ORDINAL, WEEKDAY, NEXT, WEEK } from "../terminals";
import { YEAR } from "./yearRules";

const LAST_POSITION = -1;
const MAX_WEEKDAY_POSITION = 4;

function getMonthStart(today: CalendarDate, monthCount: number): CalendarDate {
  return addOffset(`${today.slice(0, 8)}01`, { count: monthCount, unit: "months" });
}

/** The first days of the months that a phrase may mean, nearest first. */
const RELATIVE_MONTH_STARTS = defineChoice<CalendarDate[]>([
  defineRule("this month", ["the|this? current? month"], ({ reference: { today } }) => [
    getMonthStart(today, 0),
    getMonthStart(today, 1),
  ]),
  defineRule("next month", [`the? ${NEXT} month`], ({ reference }) => [getMonthStart(reference.today, 1)]),
]);

const MONTH_STARTS = defineChoice<CalendarDate[]>([
  RELATIVE_MONTH_STARTS,
  defineRule("named month", [MONTH, makeOptional(YEAR)], (month, year, { reference: { today } }) =>
    (year ? [year] : [getYear(today), getYear(today) + 1]).flatMap(
      (each) => createDate(each, month, 1) ?? [],
    ),
  ),
]);

/** Returns the day that `pickDay` picks in the first of `monthStarts` where that day is not past. */
function findInMonths(
  monthStarts: CalendarDate[],
  today: CalendarDate,
  pickDay: (monthStart: CalendarDate) => CalendarDate | null,
): DayQuery | null {
  const dates = monthStarts.flatMap((monthStart) => pickDay(monthStart) ?? []);
  const date = dates.find((each) => each >= today) ?? dates[0];
  return date ? { date } : null;
}

function findDayInMonths(day: number, monthStarts: CalendarDate[], today: CalendarDate): DayQuery | null {
  const date = findInMonths(monthStarts, today, (start) =>
    createDate(getYear(start), getMonth(start), day),
  )?.date;
  return date ? { year: getYear(date), month: getMonth(date), day } : null;
}

export const POSITION = defineChoice([ORDINAL, definePhrases(LAST_POSITION, ["last|final"])]);

/** Days named by their position in a week, a month or a year. */
export const PERIOD_RULES: Matcher<DayQuery>[] = [
  defineRule("end of the week", [`the? end of? the|this? work? ${WEEK}`], ({ reference }) => ({
    date: findWeekday(FRIDAY, reference.today),
  })),
  defineRule("EOW", ["eow"], ({ reference }) => ({ date: findWeekday(FRIDAY, reference.today) })),
  defineRule("end of next week", [`the? end of ${NEXT} ${WEEK}`], ({ reference }) => ({
    date: getDayOfWeek(reference.today, FRIDAY, 1),
  })),
  defineRule("start of next week", [`the? start|beginning of ${NEXT} ${WEEK}`], ({ reference }) => ({
    date: getDayOfWeek(reference.today, MONDAY, 1),
  })),
  defineRule("end of a month", ["the? end of?", MONTH_STARTS], (monthStarts, { reference }) =>
    findInMonths(monthStarts, reference.today, getMonthEnd),
  ),
  defineRule("EOM", ["eom"], ({ reference }) => ({ date: getMonthEnd(reference.today) })),
  defineRule("month end", ["month|month's end"], ({ first, reference }) =>
    first.previous.word === "by" ? { date: getMonthEnd(reference.today) } : null,
  ),
  defineRule("start of a month", ["the? start|beginning of", MONTH_STARTS], (monthStarts, { reference }) =>
    findInMonths(monthStarts, reference.today, (monthStart) => monthStart),
  ),
  defineRule("end of the year", ["the? end of? the|this? year"], () => ({ month: 12, day: 31 })),
  defineRule("EOY", ["eoy"], () => ({ month: 12, day: 31 })),
  defineRule(
    "nth day of a month",
    ["the?", ORDINAL, "day of|in", MONTH_STARTS],
    (day, monthStarts, { reference }) => findDayInMonths(day, monthStarts, reference.today),
  ),
  defineRule(
    "day of this or next month",
    ["the?", DAY_NUMBER, "of?", RELATIVE_MONTH_STARTS],
    (day, monthStarts, { first, reference }) => {
      // "Buy 2 next month" has a count, and "4 to 22 this month" a day.
      const isCount =
        first.key === TOKEN_CLASS.number &&
        first.next.word !== "of" &&
        first.previous.previous.key !== TOKEN_CLASS.number;
      return isCount ? null : findDayInMonths(day, monthStarts, reference.today);
    },
  ),
  defineRule(
    "this or next month on a day",
    [RELATIVE_MONTH_STARTS, "on? the?", ORDINAL],
    (monthStarts, day, { reference }) => findDayInMonths(day, monthStarts, reference.today),
  ),
  defineRule(
    "last day of a month",
    ["the? last|final day of|in", MONTH_STARTS],
    (monthStarts, { reference }) => findInMonths(monthStarts, reference.today, getMonthEnd),
  ),
  defineRule(
    "nth weekday of a month",
    ["the?", POSITION, WEEKDAY, "of|in?", MONTH_STARTS],
    (position, weekday, monthStarts, { reference }) =>
      position > MAX_WEEKDAY_POSITION
        ? null
        : findInMonths(monthStarts, reference.today, (start) => findWeekdayOfMonth(start, weekday, position)),
  ),
];
