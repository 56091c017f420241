import { findDay, FRIDAY, getMonthEnd, LONGEST_MONTH_LENGTH, MONDAY, SATURDAY } from "../calendar";
import { UNSUPPORTED } from "../readings";
import { DAY } from "./dates/dayRules";
import { POSITION } from "./dates/periodRules";
import {
  DAY_NUMBER,
  DAY_PART,
  MONTH,
  NUMBER,
  ORDINAL,
  PLURAL_WEEKDAY,
  RANGE_WORDS,
  TIME_UNIT,
  WEEKDAY,
} from "./terminals";
import { CLOCK } from "./times/clockRules";
import type { RepeatFrequency } from "../../../../types/entities";
import {
  defineChoice,
  defineLookup,
  definePhrases,
  defineRule,
  makeOptional,
  type Matcher,
} from "../../matching/defineRule";
import { MATCH_END } from "../../matching/steps";
import { TOKEN_CLASS } from "../../tokens/token";
import { isPlural } from "../../tokens/wordClasses";
import { defineValues } from "../../vocabulary/defineWords";
import type { Reading } from "../types";

const EVERY = "every|each";
const LIST_SEPARATORS = new Set([",", "and", "&", "/", "+"]);
const MAX_LISTED_DAY_COUNT = 7;

const ANY_WEEKDAY = defineChoice([WEEKDAY, PLURAL_WEEKDAY]);

/** "Monday", "Mon/Wed", "Mondays, Wednesdays and Fridays". */
const WEEKDAY_LIST: Matcher<number[]> = {
  ...ANY_WEEKDAY,
  getSecondKeys: () => new Set([MATCH_END, ...LIST_SEPARATORS, "every", ...ANY_WEEKDAY.firstKeys]),
  match(first, reference) {
    const weekdays: number[] = [];
    let next = first;
    for (let token = first; ANY_WEEKDAY.match(token, reference) && !weekdays.includes(token.value);) {
      weekdays.push(token.value);
      next = token.next;
      token = LIST_SEPARATORS.has(next.word) ? next.next : next;
      if (token.word === "and") token = token.next;
      if (token.word === "every" && weekdays.length < MAX_LISTED_DAY_COUNT) token = token.next;
    }
    return weekdays.length > 0 ? { value: weekdays, next } : null;
  },
};

function readWeekdays(repeat: RepeatFrequency, weekdays: number[]): Reading {
  const isWorkWeek = weekdays.length === FRIDAY && weekdays.every((weekday) => weekday <= FRIDAY);
  if (isWorkWeek && repeat === "weekly") return { repeat: "weekdays" };
  return { repeat, repeatDays: weekdays.map((weekday) => ({ weekday })) };
}

function readWeekdayRange(first: number, last: number): Reading {
  return first === MONDAY && last === FRIDAY ? { repeat: "weekdays" } : UNSUPPORTED;
}

const FREQUENCY_BY_INTERVAL = new Map<string, RepeatFrequency>([
  ["24 hours", "daily"],
  ["1 days", "daily"],
  ["7 days", "weekly"],
  ["14 days", "biweekly"],
  ["1 weeks", "weekly"],
  ["2 weeks", "biweekly"],
  ["1 fortnights", "biweekly"],
  ["1 months", "monthly"],
  ["12 months", "yearly"],
  ["1 years", "yearly"],
]);

function readInterval(count: number, unit: string): Reading {
  const repeat = FREQUENCY_BY_INTERVAL.get(`${count} ${unit}`);
  return repeat ? { repeat } : UNSUPPORTED;
}

const INTERVAL_COUNT = defineChoice([
  NUMBER,
  ORDINAL,
  definePhrases(1, ["single"]),
  definePhrases(2, ["other|alternate", "couple of?"]),
  definePhrases(3, ["few"]),
]);

const FREQUENCY_ADVERB = defineLookup(
  defineValues<RepeatFrequency>([
    ["daily everyday", "daily"],
    ["weekly", "weekly"],
    ["biweekly bi-weekly fortnightly", "biweekly"],
    ["monthly", "monthly"],
    ["yearly annually", "yearly"],
  ]),
);

const FREQUENCY = defineChoice<Reading>([
  defineRule("every interval", [`once? ${EVERY}`, makeOptional(INTERVAL_COUNT), TIME_UNIT], (count, unit) =>
    readInterval(count ?? 1, unit),
  ),
  defineRule("once an interval", ["once a|an|per", TIME_UNIT], (unit) => readInterval(1, unit)),
  defineRule("adverb", ["once?", FREQUENCY_ADVERB], (repeat) => ({ repeat, isAmbiguous: true })),
  definePhrases({ repeat: "biweekly", isAmbiguous: true }, ["bi weekly"]),
  defineRule("on a regular basis", ["on a", FREQUENCY_ADVERB, "basis"], (repeat) => ({ repeat })),
]);

const EACH_MONTH = definePhrases(true, [`of? ${EVERY} month`]);

export const REPEAT_RULES: Matcher<Reading>[] = [
  FREQUENCY,
  defineRule("every morning", [`${EVERY} single?`, DAY_PART], (dayPart) => ({ repeat: "daily", dayPart })),
  definePhrases({ repeat: "daily", dayPart: "night", isAmbiguous: true }, ["nightly"]),
  definePhrases({ repeat: "weekdays" }, [
    `${EVERY} weekday|workday`,
    `${EVERY} week|work|working|business day`,
    "on week|work|working|business days",
  ]),
  definePhrases({ repeat: "weekdays", isAmbiguous: true }, ["weekdays|workdays"]),
  defineRule("weekday mornings", ["weekday", DAY_PART], (dayPart, { next }) =>
    isPlural(next.previous) ? { repeat: "weekdays", dayPart } : null,
  ),
  defineRule(
    "every Monday to Friday",
    [`${EVERY} day|week? from?`, ANY_WEEKDAY, RANGE_WORDS, ANY_WEEKDAY],
    readWeekdayRange,
  ),
  defineRule("Mondays to Fridays", [PLURAL_WEEKDAY, RANGE_WORDS, ANY_WEEKDAY], readWeekdayRange),
  defineRule(
    "Monday to Friday every week",
    [WEEKDAY, RANGE_WORDS, WEEKDAY, `${EVERY} week|day`],
    readWeekdayRange,
  ),
  definePhrases(readWeekdays("weekly", [SATURDAY]), [`${EVERY} weekend`, "on|at weekends"]),
  definePhrases(readWeekdays("biweekly", [SATURDAY]), ["every other weekend"]),

  defineRule("every weekday named", [`${EVERY} single?`, WEEKDAY_LIST], (weekdays) =>
    readWeekdays("weekly", weekdays),
  ),
  defineRule("plural weekdays", [WEEKDAY_LIST], (weekdays, { first, next }) => {
    const hasPlural =
      first.key === TOKEN_CLASS.pluralWeekday || next.previous.key === TOKEN_CLASS.pluralWeekday;
    return hasPlural
      ? { ...readWeekdays("weekly", weekdays), isAmbiguous: first.previous.word !== "on" }
      : null;
  }),
  defineRule("Tuesday afternoons", [WEEKDAY_LIST, DAY_PART], (weekdays, dayPart, { next }) =>
    isPlural(next.previous) ? { ...readWeekdays("weekly", weekdays), dayPart } : null,
  ),
  defineRule("every other weekday named", ["every", INTERVAL_COUNT, WEEKDAY_LIST], (count, weekdays) =>
    count === 2 ? readWeekdays("biweekly", weekdays) : UNSUPPORTED,
  ),
  defineRule("alternate weekdays", ["alternate|alternating", WEEKDAY_LIST], (weekdays) =>
    readWeekdays("biweekly", weekdays),
  ),
  defineRule("weekly on weekdays", [FREQUENCY, ",? on?", WEEKDAY_LIST], ({ repeat }, weekdays) =>
    repeat === "weekly" || repeat === "biweekly" ? readWeekdays(repeat, weekdays) : null,
  ),
  defineRule("weekdays weekly", [WEEKDAY_LIST, FREQUENCY], (weekdays, { repeat }) =>
    repeat === "weekly" || repeat === "biweekly" ? readWeekdays(repeat, weekdays) : null,
  ),
  defineRule(
    "weekdays at a time weekly",
    [WEEKDAY_LIST, "at|@?", CLOCK, FREQUENCY],
    (weekdays, clock, { repeat }) =>
      repeat === "weekly" && weekdays.length > 1 ? { ...readWeekdays(repeat, weekdays), clock } : null,
  ),

  defineRule("day of every month", ["the?", DAY_NUMBER, EACH_MONTH], (day, _marker, { first }) =>
    first.key === TOKEN_CLASS.number && first.next.word !== "of"
      ? null
      : { repeat: "monthly", repeatDays: [{ day }] },
  ),
  defineRule("nth day of every month", ["the?", ORDINAL, "day", EACH_MONTH], (day) =>
    day <= LONGEST_MONTH_LENGTH ? { repeat: "monthly", repeatDays: [{ day }] } : null,
  ),
  defineRule(
    "every 15th",
    [EVERY, ORDINAL, makeOptional(definePhrases(true, ["of the|each|every month"]))],
    (day) =>
      day <= LONGEST_MONTH_LENGTH ? { repeat: "monthly", repeatDays: [{ day }], isAmbiguous: true } : null,
  ),
  defineRule("start of every month", ["the? start|beginning", EACH_MONTH], () => ({
    repeat: "monthly",
    repeatDays: [{ day: 1 }],
  })),
  defineRule("end of every month", ["the? end|last day?", EACH_MONTH], (_marker, { reference }) => ({
    repeat: "monthly",
    repeatDays: [{ date: getMonthEnd(reference.today) }],
  })),
  defineRule("every date", [EVERY, DAY], (day, { reference }) => {
    if (!day.month || day.year) return null;
    return findDay(day, reference.today) ? { repeat: "yearly", repeatDays: [day] } : UNSUPPORTED;
  }),

  // Rules that the app cannot store. They match so that no part of them is read as a date or as another repeat.
  defineRule("nth weekday of every month", ["every|the?", POSITION, WEEKDAY, EACH_MONTH], () => UNSUPPORTED),
  defineRule(
    "every nth weekday of the month",
    ["every", POSITION, WEEKDAY, "of|in the|a month"],
    () => UNSUPPORTED,
  ),
  defineRule("every last weekday", ["every last", WEEKDAY], () => UNSUPPORTED),
  defineRule("monthly on the nth weekday", [FREQUENCY, "on the", POSITION, WEEKDAY], () => UNSUPPORTED),
  defineRule(
    "two days of every month",
    ["the?", DAY_NUMBER, "and|& the?", DAY_NUMBER, EACH_MONTH],
    () => UNSUPPORTED,
  ),
  defineRule(
    "several times an interval",
    ["twice|thrice|times|x a|an|per|every|each", TIME_UNIT],
    () => UNSUPPORTED,
  ),
  defineRule("several times daily", ["twice|thrice|times|x|2x|3x|4x", FREQUENCY_ADVERB], () => UNSUPPORTED),
  defineRule("every named month", [EVERY, MONTH], () => UNSUPPORTED),
  definePhrases(UNSUPPORTED, [`${EVERY} quarter`, "every other morning|evening|night"]),
];
