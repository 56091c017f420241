import {
  addOffset,
  createDate,
  findUpcomingDay,
  findWeekday,
  findWeekdayOfMonth,
  FRIDAY,
  getDayOfWeek,
  getMonth,
  getMonthEnd,
  getYear,
  MONDAY,
} from "./calendar";
import { DATE_OFFSET, DAY_NUMBER, MONTH, NUMBER, ORDINAL, PLURAL_WEEKDAY, WEEKDAY, YEAR } from "./terminals";
import type { DayQuery } from "./types";
import type { CalendarDate } from "../../../types/entities";
import { addDays } from "../../calendarDates";
import {
  defineChoice,
  definePhrases,
  defineRule,
  defineTerminal,
  makeOptional,
  type Matcher,
  type Reference,
} from "../rules/defineRule";
import { type Token, TOKEN_CLASS } from "../tokens/token";
import { isContentWord } from "../tokens/wordClasses";
import { NUMBER_LABELS } from "../vocabulary/quantityWords";

export const TOMORROW = "tomorrow|tmrw|tmr|tmw|tmrow|tomoz|tomorow|tommorow|tommorrow|2moro|2morrow";
export const NEXT = "next|nxt";
export const WEEK = "week|wk";

/** A number before a month is its year only when it is close to this year. */
const MAX_LEADING_YEAR_DISTANCE = 5;
const LAST_POSITION = -1;
const MAX_WEEKDAY_POSITION = 4;

function toQuery(date: CalendarDate | null): DayQuery | null {
  return date ? { date } : null;
}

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
  const isAuxiliary = first.word === "one" || /^(?:be|have|not|need)$/.test(next.word);
  if (first.next.word === "may" && isAuxiliary) return true;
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
  return toQuery(dates.find((date) => date >= today) ?? dates[0] ?? null);
}

function findDayInMonths(day: number, monthStarts: CalendarDate[], today: CalendarDate): DayQuery | null {
  const date = findInMonths(monthStarts, today, (start) =>
    createDate(getYear(start), getMonth(start), day),
  )?.date;
  return date ? { year: getYear(date), month: getMonth(date), day } : null;
}

export const POSITION = defineChoice([ORDINAL, definePhrases(LAST_POSITION, ["last|final"])]);

const RELATIVE_DAY_RULES: Matcher<DayQuery>[] = [
  defineRule("today", ["today|tdy|2day"], ({ reference }) => ({ date: reference.today })),
  defineRule("tomorrow", [TOMORROW], ({ reference }) => ({ date: addDays(reference.today, 1) })),
  defineRule("the day after tomorrow", [`the? day after ${TOMORROW}`], ({ reference }) => ({
    date: addDays(reference.today, 2),
  })),
];

const WEEKDAY_RULES: Matcher<DayQuery>[] = [
  defineRule("weekday", ["this? coming|upcoming?", WEEKDAY], (weekday, { first, reference }) =>
    first.word === "this" && first.next.key === TOKEN_CLASS.weekday
      ? { date: findWeekday(weekday, reference.today) }
      : { weekday },
  ),
  defineRule("weekday this week", [WEEKDAY, `of? this ${WEEK}`], (weekday, { reference }) => ({
    date: findWeekday(weekday, reference.today),
  })),
  defineRule("this week on a weekday", [`this ${WEEK} ,? on?`, WEEKDAY], (weekday, { reference }) => ({
    date: findWeekday(weekday, reference.today),
  })),
  defineRule(
    "next weekday",
    [`the|this? ${NEXT}|following ${WEEK}? on?`, WEEKDAY],
    (weekday, { reference }) => ({
      date: getDayOfWeek(reference.today, weekday, 1),
    }),
  ),
  defineRule("weekday next week", [WEEKDAY, `of? the? ${NEXT} ${WEEK}`], (weekday, { reference }) => ({
    date: getDayOfWeek(reference.today, weekday, 1),
  })),
  defineRule("weekday after next", ["the?", WEEKDAY, "after next"], (weekday, { reference }) => ({
    date: getDayOfWeek(reference.today, weekday, 2),
  })),
  defineRule("weekday and date", [`this|${NEXT}?`, WEEKDAY, ",|-?", CALENDAR_DAY], (_weekday, day) => day),
  defineRule("date and weekday", [CALENDAR_DAY, "(", WEEKDAY, ")"], (day) => day),
  defineRule(
    "weekday and day number",
    [`this|${NEXT}?`, WEEKDAY, ",? the?", DAY_NUMBER],
    (_weekday, day, { next }) => {
      const number = next.previous;
      const isDay =
        number.previous.word === "the" || (number.key === TOKEN_CLASS.ordinal && next.word !== "thing");
      return isDay || (day > 12 && next.word !== "-") ? { day } : null;
    },
  ),
];

const PERIOD_RULES: Matcher<DayQuery>[] = [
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
  defineRule("month end", ["month end"], ({ first, reference }) =>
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

const NEW_YEARS = "new year's|years|year";

const FIXED_HOLIDAY = defineChoice<DayQuery>([
  definePhrases({ month: 1, day: 1 }, [`${NEW_YEARS} day?`]),
  definePhrases({ month: 2, day: 14 }, ["st? valentine's|valentines|valentine day?"]),
  definePhrases({ month: 3, day: 17 }, ["st|saint patrick's|patricks day"]),
  definePhrases({ month: 10, day: 31 }, ["halloween|hallowe'en"]),
  definePhrases({ month: 12, day: 24 }, ["christmas|xmas eve"]),
  definePhrases({ month: 12, day: 25 }, ["christmas|xmas day?"]),
  definePhrases({ month: 12, day: 26 }, ["boxing day"]),
  definePhrases({ month: 12, day: 31 }, [`${NEW_YEARS} eve`, "nye"]),
]);

/** A date only after one of these words, since "Christmas presents" is a title. */
const HOLIDAY_PREPOSITIONS = new Set(["on", "by", "due", "every", "until", "till", "through", "from"]);

const HOLIDAY_RULE = defineRule("holiday", [FIXED_HOLIDAY], (day, { first }) =>
  HOLIDAY_PREPOSITIONS.has(first.previous.word) ? day : null,
);

const NAMED_DAY = defineChoice([
  CALENDAR_DAY,
  ...RELATIVE_DAY_RULES,
  ...WEEKDAY_RULES,
  ...PERIOD_RULES,
  HOLIDAY_RULE,
]);

/** A day from which an offset counts. */
const ANCHOR_DATE = defineChoice([
  defineRule("named day", [defineChoice([NAMED_DAY, FIXED_HOLIDAY])], (day, { reference }) =>
    findUpcomingDay(day, reference.today),
  ),
  defineRule("now", ["right? now"], ({ reference }) => reference.today),
]);

const OFFSET_RULES: Matcher<DayQuery>[] = [
  defineRule(
    "in a number of days",
    ["in|within about|around|exactly?", DATE_OFFSET, "'? time?"],
    (offset, { reference }) => ({
      date: addOffset(reference.today, offset),
    }),
  ),
  defineRule("days later", [DATE_OFFSET, "later|hence"], (offset, { reference }) => ({
    date: addOffset(reference.today, offset),
  })),
  defineRule(
    "weekdays from now",
    [NUMBER, PLURAL_WEEKDAY, "from now|today"],
    (count, weekday, { reference }) =>
      count >= 1 && count <= 52
        ? { date: addOffset(findWeekday(weekday, reference.today, 1), { count: count - 1, unit: "weeks" }) }
        : null,
  ),
  defineRule("days after a day", ["in?", DATE_OFFSET, "from|after", ANCHOR_DATE], (offset, date, { first }) =>
    // "For 3 days from Friday" is a range.
    first.previous.word === "for" && offset.count > 1 ? null : { date: addOffset(date, offset) },
  ),
  defineRule("a week on a day", [DATE_OFFSET, "on?", ANCHOR_DATE], (offset, date, { first }) =>
    offset.unit === "weeks" && !/^(?:for|once|twice|times|every)$/.test(first.previous.word)
      ? { date: addOffset(date, offset) }
      : null,
  ),
  defineRule("in weeks on a weekday", ["in", DATE_OFFSET, "on", WEEKDAY], (offset, weekday, { reference }) =>
    offset.unit === "weeks" ? { date: getDayOfWeek(reference.today, weekday, offset.count) } : null,
  ),
  defineRule("days before a day", [DATE_OFFSET, "before", ANCHOR_DATE], ({ count, unit }, date) => ({
    date: addOffset(date, { count: -count, unit }),
  })),
  defineRule("the day after a day", ["the day after", ANCHOR_DATE], (date) => ({ date: addDays(date, 1) })),
  defineRule("the day before a day", ["the day before", ANCHOR_DATE], (date) => ({
    date: addDays(date, -1),
  })),
];

/** Any phrase that names one day. */
export const DAY = defineChoice([NAMED_DAY, ...OFFSET_RULES]);
