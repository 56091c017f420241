/** Decides from the words around a number whether it can be a time of day. */
import type { SpokenClock } from "./clockRules";
import { findWordBefore, type Token, TOKEN_CLASS, type TokenRange } from "../../../tokens/token";
import {
  isCapitalized,
  isContentWord,
  isKnownPerson,
  isPlural,
  isSpelledNumber,
} from "../../../tokens/wordClasses";
import { followsVerb } from "../../../tokens/wordContext";
import { DAY_PARTS } from "../../../vocabulary/calendarWords";
import { defineWords } from "../../../vocabulary/defineWords";
import { ADJECTIVES } from "../../../vocabulary/functionWords";
import {
  AMBIGUOUS_STREET_SUFFIXES,
  AMBIGUOUS_UNITS,
  NUMBER_LABELS,
  SETTING_WORDS,
  STREET_SUFFIXES,
  UNITS,
} from "../../../vocabulary/quantityWords";
import { AMOUNT_VERBS, RANGE_VERBS } from "../../../vocabulary/verbs";
import { NOON_HOUR } from "../../calendar";

const TIME_PREPOSITIONS = defineWords("at @ around by before after from until till ~");
const APPROXIMATIONS = defineWords("about like approx approximately exactly roughly");
/** After these, "for" introduces a time and not a number of people. */
const TIMED_NOUNS = defineWords("alarm reminder meeting appointment appt call it taxi cab");
const APPOINTMENT_NOUNS = defineWords("meeting appointment appt call interview reminder alarm");
const TURNING_VERBS = defineWords("turn dial crank");
const MAX_LOOKBACK_WORD_COUNT = 5;
/** "At one point", "in one go". */
const NOUNS_AFTER_ONE = defineWords("point time go end");
const QUARTER_HOUR_MINUTES = [15, 30, 45];
/** Years that would otherwise pass for 24-hour times, such as 2025. */
const YEAR_DIGITS = /^(?:19|20)[^03]/;

export function opensRange({ word }: Token): boolean {
  return word === "from" || word === "between";
}

function isDayName({ key, word }: Token): boolean {
  return key === TOKEN_CLASS.weekday || word === "today" || word === "tomorrow";
}

/** True for "a meeting with Ana for 3", and false for "a meeting room for 3". */
function isTimeOfAppointment(preposition: Token): boolean {
  if (TIMED_NOUNS.has(preposition.previous.word)) return true;
  const noun = findWordBefore(preposition, MAX_LOOKBACK_WORD_COUNT, ({ word }) =>
    APPOINTMENT_NOUNS.has(word),
  );
  return noun !== null && (!isContentWord(noun.next) || isDayName(noun.next));
}

export function hasTimePreposition(first: Token): boolean {
  const preposition = first.previous;
  const { word, previous } = preposition;
  if (word === "for") return isTimeOfAppointment(preposition);
  if (APPROXIMATIONS.has(word)) return TIME_PREPOSITIONS.has(previous.word) || DAY_PARTS.has(previous.word);
  return TIME_PREPOSITIONS.has(word) && !SETTING_WORDS.has(previous.word);
}

/** True when `preposition` introduces an amount: "8 by 10", "count by 5", "raise the dose from 5 to 10". */
function introducesAmount(preposition: Token): boolean {
  const { word, previous } = preposition;
  if (word !== "by" && word !== "from") return false;
  const isDimension =
    word === "by" &&
    previous.key === TOKEN_CLASS.number &&
    previous.previous.key !== TOKEN_CLASS.month &&
    !NUMBER_LABELS.has(previous.previous.word);
  // "Turn it down by 2" has an object, and "turn up by 2" has none.
  const isAdjustment =
    (previous.word === "up" || previous.word === "down") && followsVerb(previous.previous, TURNING_VERBS);
  if (isDimension || isAdjustment || previous.word === "count") return true;
  if (word === "from" && followsVerb(preposition, RANGE_VERBS)) return true;
  return (
    findWordBefore(preposition, MAX_LOOKBACK_WORD_COUNT, (token) => AMOUNT_VERBS.has(token.word)) !== null
  );
}

/** True for the "at 15" of "tomorrow at 15", which the day before it makes an hour. */
function followsDayName({ previous: { word, previous } }: Token): boolean {
  return word === "at" && isDayName(previous);
}

function isUnit({ word, next }: Token): boolean {
  return UNITS.has(word) && !(AMBIGUOUS_UNITS.has(word) && next.kind === "word");
}

/** True for the "shops" of "at 3 shops", and false for the repeat of "at 3 Mondays". */
function isCountedNoun(token: Token): boolean {
  return isPlural(token) && token.key !== TOKEN_CLASS.pluralWeekday && token.word !== "weekdays";
}

/** True when the number before `next` is an amount, a house number or part of a code. */
function isQuantity(next: Token): boolean {
  const isAttached = !next.hasSpaceBefore && (next.kind === "word" || next.word === "-");
  const opensAmountRange =
    next.word === "to" &&
    next.next.key === TOKEN_CLASS.number &&
    (isUnit(next.next.next) || isCountedNoun(next.next.next));
  if (isUnit(next) || isAttached || opensAmountRange || next.word === "of") return true;
  if (!isContentWord(next) || isKnownPerson(next)) return false;
  const second = next.next;
  return (
    isCountedNoun(next) ||
    (ADJECTIVES.has(next.word) && isPlural(second)) ||
    (AMBIGUOUS_STREET_SUFFIXES.has(second.word) && isCapitalized(next) && isCapitalized(second)) ||
    (isContentWord(second) && (STREET_SUFFIXES.has(second.word) || STREET_SUFFIXES.has(second.next.word)))
  );
}

/** A bare number is an hour on the 12-hour clock, or "730" or "1030"; "at 20" and "at 350" are amounts. */
function isPlausibleNumber({ hour, minute }: SpokenClock, token: Token): boolean {
  if (isSpelledNumber(token) || token.word.length <= 2) return hour <= NOON_HOUR || followsDayName(token);
  return token.word.length === 3
    ? QUARTER_HOUR_MINUTES.includes(minute)
    : minute % 5 === 0 && !YEAR_DIGITS.test(token.word);
}

export function isValidClock(clock: SpokenClock, { first, next }: TokenRange): boolean {
  const { certainty } = clock;
  if (certainty === "certain") return true;
  if (certainty === "likely" || (certainty === "possible" && isSpelledNumber(first))) return !isUnit(next);
  if (certainty === "number" && (!isPlausibleNumber(clock, first) || introducesAmount(first.previous)))
    return false;
  // Picking one of "2 or 3" would be a guess.
  if (next.word === "or" && next.next.key === TOKEN_CLASS.number) return false;
  return !isQuantity(next) && !(first.word === "one" && NOUNS_AFTER_ONE.has(next.word));
}

export function isValidClockRange(
  clock: SpokenClock,
  endClock: SpokenClock,
  { first, next }: TokenRange,
): boolean {
  const isLabelled =
    clock.certainty === "number" && (NUMBER_LABELS.has(first.previous.word) || introducesAmount(first));
  if (endClock.certainty !== "certain" && (isLabelled || isQuantity(next))) return false;
  const start = opensRange(first) ? first.next : first;
  const isValidStart = clock.certainty !== "number" || endClock.isExact || isPlausibleNumber(clock, start);
  const isValidEnd =
    endClock.certainty !== "number" || clock.isExact || isPlausibleNumber(endClock, next.previous);
  return isValidStart && isValidEnd;
}
