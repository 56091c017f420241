import {
  defineChoice,
  defineLookup,
  definePhrases,
  defineRule,
  defineTerminal,
  makeOptional,
} from "../../../matching/defineRule";
import { type Token, TOKEN_CLASS } from "../../../tokens/token";
import { isNumeric, isSpelledNumber } from "../../../tokens/wordClasses";
import { defineValues, defineWords } from "../../../vocabulary/defineWords";
import { HOURS_PER_DAY, MINUTES_PER_HOUR, NOON_HOUR } from "../../calendar";
import type { Clock } from "../../types";
import { NUMBER } from "../terminals";

const AT_WORDS = defineWords("at @");
/** After these, the "a" of "9a" is am. */
const WORDS_BEFORE_TIME = defineWords("at @ from to - by until today tomorrow tmrw tmr");

/**
 * How surely the words are a time. "3pm" is certain; "3:30" is likely; "three thirty" and "3.30" are possible;
 * "3" is just a number until a preposition or a date says otherwise.
 */
type Certainty = "certain" | "likely" | "possible" | "number";

export type SpokenClock = Clock & { certainty: Certainty };

function createClock(
  hour: number,
  minute: number,
  certainty: Certainty,
  isPadded = false,
): SpokenClock | null {
  if (hour >= HOURS_PER_DAY || minute >= MINUTES_PER_HOUR) return null;
  return { hour, minute, isExact: isPadded || hour === 0 || hour > NOON_HOUR, certainty };
}

function readClockToken({ word }: Token): SpokenClock | null {
  const [hour = "", minute = ""] = word.split(/[:.h]/);
  const separator = word.charAt(hour.length);
  if (separator === "h") return createClock(Number(hour), Number(minute), "certain", true);
  return createClock(
    Number(hour),
    Number(minute),
    separator === ":" ? "likely" : "possible",
    hour.startsWith("0"),
  );
}

/** "7", and "730" or "1030" with the colon left out. */
function readNumberToken(token: Token): SpokenClock | null {
  const { word, value } = token;
  if (isSpelledNumber(token) || word.length <= 2) return value >= 1 ? createClock(value, 0, "number") : null;
  return word.length <= 4
    ? createClock(Math.floor(value / 100), value % 100, "number", word.startsWith("0"))
    : null;
}

const HOUR = defineTerminal([TOKEN_CLASS.number], ({ value }) =>
  value >= 1 && value <= NOON_HOUR ? value : null,
);

const DIGITS = defineChoice<SpokenClock>([
  defineTerminal([TOKEN_CLASS.clock], readClockToken),
  defineTerminal([TOKEN_CLASS.number], readNumberToken),
  defineRule("hour and minutes", [HOUR, NUMBER], (hour, minute, { first, next }) =>
    (minute >= 10 || next.previous.word.startsWith("0")) &&
    (isSpelledNumber(next.previous) || !isSpelledNumber(first))
      ? createClock(hour, minute, "possible")
      : null,
  ),
  defineRule("24-hour time in words", [NUMBER, NUMBER], (hour, minute, { first, next }) =>
    hour > NOON_HOUR && minute >= 10 && isSpelledNumber(next.previous) && AT_WORDS.has(first.previous.word)
      ? createClock(hour, minute, "possible")
      : null,
  ),
  defineRule("fifteen hundred", [NUMBER, "hundred"], (hour, { first, next }) =>
    hour > NOON_HOUR &&
    isSpelledNumber(first) &&
    !isNumeric(next) &&
    next.word !== "and" &&
    AT_WORDS.has(first.previous.word)
      ? createClock(hour, 0, "possible")
      : null,
  ),
  defineRule("hour oh minutes", [HOUR, "oh|o|zero", NUMBER], (hour, minute) =>
    minute < 10 ? createClock(hour, minute, "possible") : null,
  ),
]);

const NAMED_CLOCK = defineChoice<SpokenClock>([
  definePhrases({ hour: NOON_HOUR, minute: 0, isExact: true, certainty: "likely" }, [
    "noon|midday|mid-day|noonish|noontime|lunchtime",
    "mid day",
  ]),
  // Midnight is the end of the day that it is said with.
  definePhrases({ hour: 23, minute: 59, isExact: true, certainty: "likely" }, [
    "midnight|mid-night",
    "mid night",
  ]),
]);

/** "Ten to four" is a range unless "at" precedes it; "twenty to four" cannot be one. */
function isMinutesToHour(count: number, first: Token): boolean {
  const preposition = first.previous.word;
  if (count % 5 !== 0 || count > 25 || preposition === "from") return false;
  if (preposition === "at" && isSpelledNumber(first)) return true;
  const hour = first.next.next;
  return (
    count > NOON_HOUR &&
    (preposition === "at" || hour.key !== TOKEN_CLASS.number || /^[ap]\.?m$/.test(hour.next.word))
  );
}

/** Minutes after the hour; negative before it. */
const MINUTE_OFFSET = defineChoice<number>([
  definePhrases(30, ["half past|after?", "half-past"]),
  definePhrases(15, ["a? quarter past|after", "a? quarter-past"]),
  definePhrases(-15, ["a? quarter to|till|til|of|before"]),
  defineRule("minutes past", [NUMBER, "minute|minutes|min|mins? past|after"], (count) =>
    count < 60 ? count : null,
  ),
  defineRule("minutes to", [NUMBER, "minute|minutes|min|mins to|till|til|before"], (count) =>
    count < 60 ? -count : null,
  ),
  defineRule("ten to", [NUMBER, "to"], (count, { first }) => (isMinutesToHour(count, first) ? -count : null)),
]);

const MERIDIEM = defineChoice<"am" | "pm">([
  defineLookup(
    defineValues([
      ["am a.m amish", "am"],
      ["pm p.m pmish", "pm"],
    ] as const),
  ),
  definePhrases("am", ["a m", "in the am|a.m"]),
  definePhrases("pm", ["p m", "in the pm|p.m"]),
  // "4a" is more often an apartment than a time, and "50p" a price.
  defineTerminal(["a", "p"], ({ word, hasSpaceBefore, previous }) => {
    const isMarked =
      previous.key === TOKEN_CLASS.clock ||
      previous.previous.key === TOKEN_CLASS.weekday ||
      WORDS_BEFORE_TIME.has(previous.previous.word);
    if (hasSpaceBefore || (word === "a" && !isMarked)) return null;
    return word === "a" ? "am" : "pm";
  }),
]);

function applyMeridiem(clock: SpokenClock, meridiem: "am" | "pm" | undefined): SpokenClock | null {
  if (!meridiem) return clock;
  if (clock.hour > NOON_HOUR)
    return meridiem === "pm" && clock.certainty !== "number" ? { ...clock, certainty: "certain" } : null;
  const hour = (clock.hour % NOON_HOUR) + (meridiem === "pm" ? NOON_HOUR : 0);
  return { hour, minute: clock.minute, isExact: true, certainty: "certain" };
}

const O_CLOCK = definePhrases(true, ["o'clock|oclock", "o '? clock", "-? ish"]);

const PLAIN_CLOCK = defineChoice<SpokenClock>([
  defineRule("digits", [DIGITS, makeOptional(O_CLOCK), makeOptional(MERIDIEM)], (clock, isMarked, meridiem) =>
    applyMeridiem(isMarked ? { ...clock, certainty: "certain" } : clock, meridiem),
  ),
  defineRule("24-hour suffix", [DIGITS, "h|hrs"], (clock, { first }) =>
    // "2h" and "3 hrs" are durations.
    clock.hour > NOON_HOUR || first.word.length === 4 || AT_WORDS.has(first.previous.word)
      ? { ...clock, isExact: true, certainty: "likely" }
      : null,
  ),
  defineRule("1500 hours", [DIGITS, "hours"], (clock, { first }) =>
    AT_WORDS.has(first.previous.word) && (clock.isExact || first.word.length >= 4)
      ? { ...clock, isExact: true, certainty: "likely" }
      : null,
  ),
  NAMED_CLOCK,
  defineRule("twelve noon", [DIGITS, "o'clock?", NAMED_CLOCK], ({ hour }, clock) =>
    hour === NOON_HOUR ? { ...clock, certainty: "certain" } : null,
  ),
]);

/** Any way of saying one time of day. */
export const CLOCK = defineChoice<SpokenClock>([
  PLAIN_CLOCK,
  defineRule("minutes from an hour", [MINUTE_OFFSET, PLAIN_CLOCK], (offset, clock, { first }) => {
    const isMidnight = clock.minute === 59;
    if (clock.minute !== 0 && !isMidnight) return null;
    const hour = (isMidnight ? HOURS_PER_DAY : clock.hour) - (offset < 0 ? 1 : 0);
    const isBritishHalf = first.word === "half" && first.next.key === TOKEN_CLASS.number;
    return {
      hour: clock.isExact ? (hour + HOURS_PER_DAY) % HOURS_PER_DAY : hour || NOON_HOUR,
      minute: (offset + MINUTES_PER_HOUR) % MINUTES_PER_HOUR,
      isExact: clock.isExact,
      certainty: isBritishHalf && !clock.isExact ? "possible" : "certain",
    };
  }),
]);
