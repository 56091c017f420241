import { CLOCK, NOON_HOUR, type SpokenClock } from "./clockRules";
import { DAY } from "./dayRules";
import { DAY_PART, MINUTE_COUNT, RANGE_WORDS } from "./terminals";
import type { Reading } from "./types";
import { addDays } from "../../calendarDates";
import {
  defineChoice,
  definePhrases,
  defineRule,
  type Matcher,
  type Reference,
  type RuleScope,
} from "../rules/defineRule";
import { type Token, TOKEN_CLASS } from "../tokens/token";
import { isContentWord, isKnownPerson, isPlural } from "../tokens/wordClasses";
import { NUMBER_LABELS, STREET_SUFFIXES, UNITS } from "../vocabulary/quantityWords";

export const MINUTES_PER_DAY = 24 * 60;

const TIME_PREPOSITIONS = new Set([
  "at",
  "@",
  "around",
  "by",
  "before",
  "after",
  "from",
  "until",
  "till",
  "~",
]);
/** After these, "for" introduces a time and not a number of people. */
const TIMED_NOUNS = /^(?:alarm|reminder|meeting|appointment|appt|call|it|taxi|cab)$/;
/** Before "at", these make the number a setting or a price. */
const SETTING_WORDS =
  /^(?:oven|thermostat|temperature|temp|bake|roast|volume|priced?|capped|cap|stay|keep|rate|look|looking)$/;
/** A smaller number before a date is more often a count or a sequel than an hour. */
const MIN_UNMARKED_HOUR = 5;
const TONIGHT = "tonight|tonite|2nite|tn";

/** True when the number before `next` is an amount or a house number. */
function isQuantity(next: Token): boolean {
  if (UNITS.has(next.word))
    return !/^(?:each|class|drive|try|place|hand|round)$/.test(next.word) || next.next.kind !== "word";
  if (
    (next.kind === "word" && !next.hasSpaceBefore) ||
    next.word === "of" ||
    (next.word === "-" && !next.hasSpaceBefore)
  )
    return true;
  if (!isContentWord(next) || isKnownPerson(next)) return false;
  return (
    isPlural(next) ||
    [next.next, next.next.next].some((token) => STREET_SUFFIXES.has(token.word) && isContentWord(next.next))
  );
}

function hasTimePreposition(first: Token): boolean {
  const { word, previous } = first.previous;
  if (word === "for") return TIMED_NOUNS.test(previous.word);
  if (/^(?:about|like|approx|approximately|exactly|roughly)$/.test(word))
    return TIME_PREPOSITIONS.has(previous.word);
  return TIME_PREPOSITIONS.has(word) && !SETTING_WORDS.test(previous.word);
}

/** A bare number is an hour on the 12-hour clock, or "1030"; "at 20" and "at 350" are amounts. */
function isPlausibleNumber(clock: SpokenClock, { word }: Token): boolean {
  if (word >= "a" || word.length <= 2) return clock.hour <= NOON_HOUR;
  return word.length === 4
    ? clock.minute % 5 === 0 && !/^(?:19|20)[^03]/.test(word)
    : [15, 30, 45].includes(clock.minute);
}

function isValidClock(clock: SpokenClock, { first, next }: RuleScope): boolean {
  if (clock.certainty === "certain") return true;
  if (clock.certainty === "likely") return !UNITS.has(next.word) || !isQuantity(next);
  if (clock.certainty === "number" && !isPlausibleNumber(clock, first)) return false;
  return (
    !isQuantity(next) &&
    !(first.word === "one" && isContentWord(next) && /^(?:point|time|go|more|end|another)$/.test(next.word))
  );
}

function readClock(clock: SpokenClock, scope: RuleScope): Reading | null {
  const { first, next, reference } = scope;
  const hasPreposition = hasTimePreposition(first);
  if (!isValidClock(clock, scope)) return null;
  if (clock.certainty === "certain")
    return /^p$/.test(next.previous.word) && !hasPreposition ? { clock, isAmbiguous: true } : { clock };
  if (hasPreposition) {
    const isWeakPreposition = /^(?:from|after|until|till)$/.test(first.previous.word);
    return clock.certainty === "number" && isWeakPreposition ? { clock, isAmbiguous: true } : { clock };
  }
  if (NUMBER_LABELS.has(first.previous.word)) return null;
  if (clock.certainty === "likely")
    return { clock, isAmbiguous: first.key !== TOKEN_CLASS.clock || clock.minute % 5 !== 0 };

  // With no preposition, only the words after it can make a number a time: "8 tonight", "3 in the morning".
  if (CLOCK_DAY_PART.match(next, reference) && next.word === "in") return { clock };
  const isUnlikelyHour =
    clock.certainty === "number" && (clock.hour < MIN_UNMARKED_HOUR || first.previous.word === "for");
  if (isUnlikelyHour) return null;
  if (TODAY_PART.match(next, reference)) return { clock };
  const day = next.word === "on" && clock.certainty === "possible" ? next.next : next;
  const isDayNext =
    clock.certainty === "possible"
      ? DAY.match(day, reference) !== null
      : day.word === "tomorrow" && clock.minute === 0;
  if (isDayNext) return { clock };
  return clock.certainty === "possible" && !/^\d/.test(first.word) ? { clock, isAmbiguous: true } : null;
}

function isValidRange(clock: SpokenClock, endClock: SpokenClock, { first, next }: RuleScope): boolean {
  if (
    NUMBER_LABELS.has(first.previous.word) &&
    clock.certainty === "number" &&
    endClock.certainty !== "certain"
  )
    return false;
  if (endClock.certainty !== "certain" && isQuantity(next)) return false;
  const start = /^(?:from|between)$/.test(first.word) ? first.next : first;
  if (clock.certainty === "number" && !isPlausibleNumber(clock, start) && !endClock.isExact) return false;
  return endClock.certainty !== "number" || isPlausibleNumber(endClock, next.previous) || clock.isExact;
}

function readRange(clock: SpokenClock, endClock: SpokenClock, scope: RuleScope): Reading | null {
  if (!isValidRange(clock, endClock, scope)) return null;
  const { first, next, reference } = scope;
  const isMarked = [clock, endClock].some(
    ({ certainty }) => certainty === "certain" || certainty === "likely",
  );
  if (isMarked) return { clock, endClock };
  const hasPreposition = /^(?:from|between)$/.test(first.word) || /^(?:at|@)$/.test(first.previous.word);
  const isBeforeDay = clock.certainty === "possible" && DAY.match(next, reference) !== null;
  return hasPreposition || isBeforeDay ? { clock, endClock, isAmbiguous: true } : null;
}

function readMinutesFromNow(minuteCount: number, { today, minuteOfDay }: Reference): Reading {
  const total = minuteOfDay + minuteCount;
  const dayCount = Math.floor(total / MINUTES_PER_DAY);
  const clock = { hour: Math.floor(total / 60) % 24, minute: total % 60, isExact: true };
  return { date: dayCount === 0 ? today : addDays(today, dayCount), clock };
}

const TODAY_PART = defineChoice<Reading>([
  defineRule("this morning", ["early|late|later? this", DAY_PART], (dayPart, { reference }) => ({
    date: reference.today,
    dayPart,
  })),
  defineRule("tonight", [`early|late|later? ${TONIGHT}`], ({ reference }) => ({
    date: reference.today,
    dayPart: "night",
  })),
]);

const CLOCK_DAY_PART = defineChoice<Reading>([
  defineRule("in the morning", ["early|late? in|during the early|late?", DAY_PART], (dayPart) => ({
    dayPart,
    isAmbiguous: true,
  })),
  defineRule("for the afternoon", ["for the", DAY_PART], (dayPart) =>
    dayPart === "night" ? null : { dayPart, isAmbiguous: true },
  ),
  definePhrases({ dayPart: "night", isAmbiguous: true }, ["late? at night"]),
]);

const FIRST_THING = defineRule("first thing", [TOKEN_CLASS.ordinal, "thing"], ({ first }): Reading | null =>
  first.value === 1 ? { dayPart: "morning" } : null,
);

export const TIME_RULES: Matcher<Reading>[] = [
  defineRule("one time", [CLOCK], readClock),
  defineRule("time range", ["from?", CLOCK, RANGE_WORDS, CLOCK], readRange),
  defineRule("time range between", ["between", CLOCK, "and|&|-", CLOCK], readRange),
  definePhrases({ clock: { hour: 17, minute: 0, isExact: true }, isAmbiguous: true }, [
    "eod|cob|eob",
    "the? end of the? work|business? day",
    "close|end of business|play",
  ]),
  defineRule(
    "in a number of minutes",
    ["in|within|after about|around|like?", MINUTE_COUNT, "'? time?"],
    (minuteCount, { reference }) => readMinutesFromNow(minuteCount, reference),
  ),
  defineRule(
    "minutes from now",
    ["in?", MINUTE_COUNT, definePhrases(true, ["from right? now", "later|hence"])],
    (minuteCount, _marker, { reference }) => readMinutesFromNow(minuteCount, reference),
  ),
  TODAY_PART,
  CLOCK_DAY_PART,
  defineRule("first thing in the morning", [FIRST_THING, "in the morning"], (reading) => reading),
  defineRule("first thing on a day", [FIRST_THING], (reading, { next, reference }) =>
    DAY.match(next.word === "on" ? next.next : next, reference) ? reading : null,
  ),
  defineRule("morning of a day", ["the?", DAY_PART, "of"], (dayPart, { next, reference }) =>
    DAY.match(next, reference) ? { dayPart } : null,
  ),
];

/** Too weak to count alone, these are times directly after a date or a repeat: "Friday evening", "Monday 2-4". */
export const TIME_AFTER_DATE = defineChoice<Reading>([
  defineRule("part of the day", ["early|late?", DAY_PART], (dayPart) => ({ dayPart })),
  definePhrases({ dayPart: "morning" }, ["am|a.m"]),
  definePhrases({ dayPart: "afternoon" }, ["pm|p.m"]),
  FIRST_THING,
  defineRule("unmarked time", [CLOCK], (clock, scope) =>
    isValidClock(clock, scope) ? { clock, isAmbiguous: clock.certainty !== "certain" } : null,
  ),
  defineRule("unmarked time range", [CLOCK, RANGE_WORDS, CLOCK], (clock, endClock, scope) =>
    isValidRange(clock, endClock, scope) ? { clock, endClock, isAmbiguous: true } : null,
  ),
]);
