import { hasTimePreposition, isValidClock, isValidClockRange, opensRange } from "./clockContext";
import { CLOCK, type SpokenClock } from "./clockRules";
import {
  defineChoice,
  definePhrases,
  defineRule,
  type Matcher,
  type Reference,
  type RuleScope,
} from "../../../matching/defineRule";
import { TOKEN_CLASS } from "../../../tokens/token";
import { ALERT_NOUNS } from "../../../vocabulary/calendarWords";
import { defineWords } from "../../../vocabulary/defineWords";
import { NUMBER_LABELS } from "../../../vocabulary/quantityWords";
import { findDay, MINUTES_PER_DAY, MINUTES_PER_HOUR, shiftDate } from "../../calendar";
import type { Clock, Reading } from "../../types";
import { DAY } from "../dates/dayRules";
import { MINUTE_COUNT } from "../durations";
import { DAY_NUMBER, DAY_PART, RANGE_WORDS } from "../terminals";

/** A smaller number before a date is more often a count or a sequel than an hour. */
const MIN_UNMARKED_HOUR = 5;
/** These precede amounts as often as hours. */
const WEAK_PREPOSITIONS = new Set(["from", "after", "until", "till"]);
/** After these, minutes count from some other time: "a reminder for 10 minutes before". */
const OFFSET_PREPOSITIONS = defineWords("before after prior ahead early earlier");
const END_OF_WORKDAY: Clock = { hour: 17, minute: 0, isExact: true };

const TODAY_PART = defineChoice<Reading>([
  defineRule("this morning", ["early|late|later? this", DAY_PART], (dayPart, { reference }) => ({
    date: reference.today,
    dayPart,
  })),
  defineRule(
    "tonight",
    ["early|late|later? tonight|tonight's|to-night|tonite|2nite|tn"],
    ({ reference }) => ({
      date: reference.today,
      dayPart: "night",
    }),
  ),
]);

const ANY_DAY_PART = defineChoice<Reading>([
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

function precedesDay({ next, reference }: RuleScope): boolean {
  return DAY.match(next.word === "on" ? next.next : next, reference) !== null;
}

/** With no preposition, only the words after it can make a number a time: "8 tonight", "3 in the morning". */
function readUnmarkedClock(clock: SpokenClock, scope: RuleScope): Reading | null {
  const { first, next, reference } = scope;
  if (next.word === "in" && ANY_DAY_PART.match(next, reference)) return { clock };
  if (clock.certainty === "possible") {
    if (TODAY_PART.match(next, reference) ?? precedesDay(scope)) return { clock };
    return /^\d/.test(first.word) ? null : { clock, isAmbiguous: true };
  }
  if (clock.hour < MIN_UNMARKED_HOUR || first.previous.word === "for") return null;
  if (next.word === "at" && ANY_DAY_PART.match(next, reference)) return { clock };
  return (TODAY_PART.match(next, reference) ?? (next.word === "tomorrow" && clock.minute === 0))
    ? { clock }
    : null;
}

function readClock(clock: SpokenClock, scope: RuleScope): Reading | null {
  const { first, next } = scope;
  const { certainty } = clock;
  if (!isValidClock(clock, scope)) return null;
  if (hasTimePreposition(first)) {
    return { clock, isAmbiguous: certainty === "number" && WEAK_PREPOSITIONS.has(first.previous.word) };
  }
  // "5p" may be a price.
  if (certainty === "certain") return { clock, isAmbiguous: next.previous.word === "p" };
  if (NUMBER_LABELS.has(first.previous.word)) return null;
  if (certainty === "likely")
    return { clock, isAmbiguous: first.key !== TOKEN_CLASS.clock || clock.minute % 5 !== 0 };
  return readUnmarkedClock(clock, scope);
}

function readClockRange(clock: SpokenClock, endClock: SpokenClock, scope: RuleScope): Reading | null {
  if (!isValidClockRange(clock, endClock, scope)) return null;
  const isMarked = [clock, endClock].some(
    ({ certainty }) => certainty === "certain" || certainty === "likely",
  );
  if (isMarked) return { clock, endClock };
  const { first, next, reference } = scope;
  if (TODAY_PART.match(next, reference) && clock.hour >= MIN_UNMARKED_HOUR) return { clock, endClock };
  const hasPreposition = opensRange(first) || first.previous.word === "at" || first.previous.word === "@";
  return hasPreposition || (clock.certainty === "possible" && precedesDay(scope))
    ? { clock, endClock, isAmbiguous: true }
    : null;
}

function readMinutesFromNow(minuteCount: number, { today, minuteOfDay }: Reference): Reading {
  const dayCount = Math.floor((minuteOfDay + minuteCount) / MINUTES_PER_DAY);
  const minute = (minuteOfDay + minuteCount) % MINUTES_PER_DAY;
  const clock = {
    hour: Math.floor(minute / MINUTES_PER_HOUR),
    minute: minute % MINUTES_PER_HOUR,
    isExact: true,
  };
  return { date: dayCount === 0 ? today : shiftDate(today, dayCount), clock };
}

export const TIME_RULES: Matcher<Reading>[] = [
  defineRule("one time", [CLOCK], readClock),
  defineRule("time range", ["from?", CLOCK, RANGE_WORDS, CLOCK], readClockRange),
  defineRule("time range between", ["between", CLOCK, "and|&|-", CLOCK], readClockRange),
  definePhrases({ clock: END_OF_WORKDAY, isAmbiguous: true }, [
    "eod|cob|eob",
    "the? end of the? work|business? day",
    "close|end of business|play",
  ]),
  defineRule("end of a day", ["the? end of"], (scope) =>
    scope.next.word === "today" || scope.next.word === "tomorrow" ? { clock: END_OF_WORKDAY } : null,
  ),
  defineRule(
    "in a number of minutes",
    ["in|within|after about|around|like|exactly|just|roughly|approximately?", MINUTE_COUNT, "'? time?"],
    (minuteCount, { reference }) => readMinutesFromNow(minuteCount, reference),
  ),
  defineRule("within the next minutes", ["in|within the next", MINUTE_COUNT], (minuteCount, { reference }) =>
    readMinutesFromNow(minuteCount, reference),
  ),
  defineRule("within the hour", ["within the hour"], ({ reference }) =>
    readMinutesFromNow(MINUTES_PER_HOUR, reference),
  ),
  defineRule("a reminder for minutes", ["for", MINUTE_COUNT], (minuteCount, { first, next, reference }) =>
    ALERT_NOUNS.has(first.previous.word) && !OFFSET_PREPOSITIONS.has(next.word)
      ? readMinutesFromNow(minuteCount, reference)
      : null,
  ),
  defineRule(
    "minutes from now",
    ["in?", MINUTE_COUNT, definePhrases(true, ["from right? now", "later|hence"])],
    (minuteCount, _marker, { reference }) => readMinutesFromNow(minuteCount, reference),
  ),
  TODAY_PART,
  ANY_DAY_PART,
  defineRule("first thing in the morning", [FIRST_THING, "in the morning"], (reading) => reading),
  defineRule("first thing on a day", [FIRST_THING], (reading, { next, reference }) => {
    const day = DAY.match(next.word === "on" ? next.next : next, reference);
    if (!day) return null;
    // An item has one part of the day, which in "first thing Monday morning" is the last word.
    return day.next.word === "morning" ? {} : reading;
  }),
  defineRule("morning of a day", ["the?", DAY_PART, "of"], (dayPart, scope) =>
    precedesDay(scope) ? { dayPart } : null,
  ),
  defineRule(
    "morning of a day number",
    ["the?", DAY_PART, "of the", DAY_NUMBER],
    (dayPart, day, { next, reference }) => {
      const date =
        next.previous.key === TOKEN_CLASS.ordinal && !DAY.match(next.previous, reference)
          ? findDay({ day }, reference.today)
          : null;
      return date ? { date, dayPart, isAmbiguous: true } : null;
    },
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
    isValidClockRange(clock, endClock, scope) ? { clock, endClock, isAmbiguous: true } : null,
  ),
]);
