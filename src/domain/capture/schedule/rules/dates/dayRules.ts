import { CALENDAR_DAY } from "./calendarDayRules";
import { FIXED_HOLIDAY, HOLIDAY_RULE } from "./holidayRules";
import { PERIOD_RULES } from "./periodRules";
import { defineChoice, defineRule, type Matcher } from "../../../matching/defineRule";
import { TOKEN_CLASS } from "../../../tokens/token";
import { isContentWord, isNumeric } from "../../../tokens/wordClasses";
import { TIME_UNITS } from "../../../vocabulary/calendarWords";
import { defineWords } from "../../../vocabulary/defineWords";
import { addOffset, findUpcomingDay, findWeekday, getDayOfWeek, shiftDate } from "../../calendar";
import type { DayQuery } from "../../types";
import { DATE_OFFSET } from "../durations";
import { DAY_NUMBER, NUMBER, ORDINAL, PLURAL_WEEKDAY, WEEKDAY, NEXT, TOMORROW, WEEK } from "../terminals";

/** After these, "a week" is a duration or a frequency. */
const DURATION_MARKERS = defineWords("for once twice times every");

const RELATIVE_DAY_RULES: Matcher<DayQuery>[] = [
  defineRule("today", ["today|tdy|2day"], ({ reference }) => ({ date: reference.today })),
  defineRule("tomorrow", [TOMORROW], ({ reference }) => ({ date: shiftDate(reference.today, 1) })),
  defineRule("the day after tomorrow", [`the? day after ${TOMORROW}`], ({ reference }) => ({
    date: shiftDate(reference.today, 2),
  })),
];

const WEEKDAY_RULES: Matcher<DayQuery>[] = [
  defineRule("weekday", ["this? coming|upcoming?", WEEKDAY], (weekday, { first, reference }) =>
    first.word === "this" && first.next.key === TOKEN_CLASS.weekday
      ? { date: findWeekday(weekday, reference.today) }
      : { weekday },
  ),
  defineRule(
    "weekday this week",
    [WEEKDAY, `of|in? the? this|current ${WEEK}`],
    (weekday, { reference }) => ({
      date: findWeekday(weekday, reference.today),
    }),
  ),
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
  defineRule(
    "weekday next week",
    [WEEKDAY, `of|in? the? ${NEXT}|following ${WEEK}`],
    (weekday, { reference }) => ({
      date: getDayOfWeek(reference.today, weekday, 1),
    }),
  ),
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
  defineRule("day number", ["the", ORDINAL], (day, { next, reference }) =>
    isContentWord(next) || next.word === "of" ? null : findUpcomingDay({ day }, reference.today),
  ),
  defineRule("now", ["right? now"], ({ reference }) => reference.today),
]);

const OFFSET_RULES: Matcher<DayQuery>[] = [
  defineRule(
    "in a number of days",
    ["in|within about|around|exactly?", DATE_OFFSET, "'? time?"],
    (offset, { first, next, reference }) => {
      // "24 hours in a day" is a rate.
      const isRate =
        TIME_UNITS.has(first.previous.word) &&
        isNumeric(first.previous.previous) &&
        next.previous.previous.word === "a";
      return isRate ? null : { date: addOffset(reference.today, offset) };
    },
  ),
  defineRule(
    "in weeks and days",
    ["in", DATE_OFFSET, "and|,?", DATE_OFFSET],
    (first, second, { reference }) => ({
      date: addOffset(addOffset(reference.today, first), second),
    }),
  ),
  defineRule("after a number of days", ["after", DATE_OFFSET], (offset, { next, reference }) =>
    // "After 2 weeks of rain" counts from some other day.
    next.kind === "word" ? null : { date: addOffset(reference.today, offset) },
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
    offset.unit === "weeks" && !DURATION_MARKERS.has(first.previous.word)
      ? { date: addOffset(date, offset) }
      : null,
  ),
  defineRule("a day and week", [ANCHOR_DATE, "week"], (date, { next }) =>
    // "Friday week" is a week on Friday, and "Friday week 3" is not.
    isContentWord(next) ? null : { date: addOffset(date, { count: 1, unit: "weeks" }) },
  ),
  defineRule("in weeks on a weekday", ["in", DATE_OFFSET, "on", WEEKDAY], (offset, weekday, { reference }) =>
    offset.unit === "weeks" ? { date: getDayOfWeek(reference.today, weekday, offset.count) } : null,
  ),
  defineRule("days before a day", [DATE_OFFSET, "before", ANCHOR_DATE], ({ count, unit }, date) => ({
    date: addOffset(date, { count: -count, unit }),
  })),
  defineRule("the day after a day", ["the day after", ANCHOR_DATE], (date) => ({ date: shiftDate(date, 1) })),
  defineRule("the day before a day", ["the day before", ANCHOR_DATE], (date) => ({
    date: shiftDate(date, -1),
  })),
];

/** Any phrase that names one day. */
export const DAY = defineChoice([NAMED_DAY, ...OFFSET_RULES]);
