/** Decides from the words around a number whether it can be a time of day. */
import type { Token, TokenRange } from "../../tokens/token";
import { isContentWord, isKnownPerson, isPlural, isSpelledNumber } from "../../tokens/wordClasses";
import { defineWords } from "../../vocabulary/defineWords";
import {
  AMBIGUOUS_UNITS,
  NUMBER_LABELS,
  SETTING_WORDS,
  STREET_SUFFIXES,
  UNITS,
} from "../../vocabulary/quantityWords";
import { NOON_HOUR } from "../calendar";
import type { SpokenClock } from "./clockRules";

const TIME_PREPOSITIONS = defineWords("at @ around by before after from until till ~");
const APPROXIMATIONS = defineWords("about like approx approximately exactly roughly");
/** After these, "for" introduces a time and not a number of people. */
const TIMED_NOUNS = defineWords("alarm reminder meeting appointment appt call it taxi cab");
/** "At one point", "in one go". */
const NOUNS_AFTER_ONE = defineWords("point time go end");
const QUARTER_HOUR_MINUTES = [15, 30, 45];
/** Years that would otherwise pass for 24-hour times, such as 2025. */
const YEAR = /^(?:19|20)[^03]/;

export function opensRange({ word }: Token): boolean {
  return word === "from" || word === "between";
}

export function hasTimePreposition(first: Token): boolean {
  const { word, previous } = first.previous;
  if (word === "for") return TIMED_NOUNS.has(previous.word);
  if (APPROXIMATIONS.has(word)) return TIME_PREPOSITIONS.has(previous.word);
  return TIME_PREPOSITIONS.has(word) && !SETTING_WORDS.has(previous.word);
}

function isUnit({ word, next }: Token): boolean {
  return UNITS.has(word) && !(AMBIGUOUS_UNITS.has(word) && next.kind === "word");
}

/** True when the number before `next` is an amount, a house number or part of a code. */
function isQuantity(next: Token): boolean {
  const isAttached = !next.hasSpaceBefore && (next.kind === "word" || next.word === "-");
  if (isUnit(next) || isAttached || next.word === "of") return true;
  if (!isContentWord(next) || isKnownPerson(next)) return false;
  const second = next.next;
  return (
    isPlural(next) ||
    (isContentWord(second) && (STREET_SUFFIXES.has(second.word) || STREET_SUFFIXES.has(second.next.word)))
  );
}

/** A bare number is an hour on the 12-hour clock, or "730" or "1030"; "at 20" and "at 350" are amounts. */
function isPlausibleNumber({ hour, minute }: SpokenClock, token: Token): boolean {
  if (isSpelledNumber(token) || token.word.length <= 2) return hour <= NOON_HOUR;
  return token.word.length === 3
    ? QUARTER_HOUR_MINUTES.includes(minute)
    : minute % 5 === 0 && !YEAR.test(token.word);
}

export function isValidClock(clock: SpokenClock, { first, next }: TokenRange): boolean {
  const { certainty } = clock;
  if (certainty === "certain") return true;
  if (certainty === "likely" || (certainty === "possible" && isSpelledNumber(first))) return !isUnit(next);
  if (certainty === "number" && !isPlausibleNumber(clock, first)) return false;
  return !isQuantity(next) && !(first.word === "one" && NOUNS_AFTER_ONE.has(next.word));
}

export function isValidClockRange(
  clock: SpokenClock,
  endClock: SpokenClock,
  { first, next }: TokenRange,
): boolean {
  const isLabelled = clock.certainty === "number" && NUMBER_LABELS.has(first.previous.word);
  if (endClock.certainty !== "certain" && (isLabelled || isQuantity(next))) return false;
  const start = opensRange(first) ? first.next : first;
  const isValidStart = clock.certainty !== "number" || endClock.isExact || isPlausibleNumber(clock, start);
  const isValidEnd =
    endClock.certainty !== "number" || clock.isExact || isPlausibleNumber(endClock, next.previous);
  return isValidStart && isValidEnd;
}
