/** Decides whether a number such as "8/10", "1:20" or "at 4" is a value of some kind, and so not a date or a time. */
import { findHeadNoun } from "./occasionDates";
import type { CalendarDate } from "../../../../types/entities";
import { findWordBefore, isFreeWord, type SchedulePhrase, type Token, TOKEN_CLASS } from "../../tokens/token";
import { isContentWord, isKnownPerson, isPlural } from "../../tokens/wordClasses";
import { awaitsObject, followsVerb, isDescribedNoun } from "../../tokens/wordContext";
import { defineWords } from "../../vocabulary/defineWords";
import {
  ARTICLES,
  CONNECTORS,
  DETERMINERS,
  LINKING_VERBS,
  PREPOSITIONS,
} from "../../vocabulary/functionWords";
import { OCCASIONS } from "../../vocabulary/occasions";
import {
  ADJUSTABLE_DEVICES,
  RECORDINGS,
  SCORED_NOUNS,
  UNITS,
  VALUE_LABELS,
} from "../../vocabulary/quantityWords";
import {
  ADJUSTING_VERBS,
  LEAVE_VERBS,
  LIMITING_VERBS,
  MIXING_VERBS,
  SCORING_VERBS,
  SEEKING_VERBS,
  SELECTING_VERBS,
} from "../../vocabulary/verbs";

const NUMBER_PAIR = /^(\d+)([/:])(\d+)$/;
const VERSION = /^\d\d?\.\d\d?\.\d\d$/;
const UNIT_FRACTIONS = defineWords("1/2 1/3 1/4");
const SCORE_DENOMINATORS = [5, 10, 20];
const FRACTION_DENOMINATORS = [2, 3, 4, 8];
const MAX_OBJECT_WORD_COUNT = 4;

/** Returns the "pain" of "pain 4/10" and of "pain is 4/10". */
function findLabel({ previous }: Token): Token {
  return LINKING_VERBS.has(previous.word) ? previous.previous : previous;
}

/** True for "pace 5:30", "the code is 12-24-36", "got 7/12" and "it was a 9/10". */
function isLabelledValue({ first, next }: SchedulePhrase): boolean {
  const isDate = first.key === TOKEN_CLASS.numericDate;
  if (first.next !== next || (!isDate && first.key !== TOKEN_CLASS.clock)) return false;
  if (VALUE_LABELS.has(findLabel(first).word)) return true;
  const { word, previous } = first.previous;
  // "On the 3/8" is still a date.
  const mayBeDate = word === "the" && PREPOSITIONS.has(previous.word);
  const isNoun = ARTICLES.has(word) && !mayBeDate && !isContentWord(next);
  return isDate && (isNoun || word === "got");
}

/** True for "buy the 3rd in the series", where the ordinal is the verb's object. */
function isOrdinalObject({ first, next }: SchedulePhrase): boolean {
  const isBareOrdinal =
    first.word === "the" && first.next.key === TOKEN_CLASS.ordinal && first.next.next === next;
  return (
    isBareOrdinal &&
    isFreeWord(next) &&
    !CONNECTORS.has(next.word) &&
    SELECTING_VERBS.has(first.previous.word)
  );
}

/** True for "rate it 8/10", "dilute bleach 1:10", "5 1/2" and "fill it to 3/4". Any preposition but "to" marks a date. */
function isRatio({ first, next }: SchedulePhrase): boolean {
  const pair = first.word === "to" ? first.next : first;
  const match = pair.next === next ? NUMBER_PAIR.exec(pair.word) : null;
  if (!match) return false;
  const numerator = Number(match[1]);
  const denominator = Number(match[3]);
  if (match[2] === ":") return numerator === 1 && followsVerb(first, MIXING_VERBS);
  if (numerator > denominator) return false;
  const mayBeFraction =
    first.word === "to" || (first.previous.key === TOKEN_CLASS.number && numerator < denominator);
  const isScored = SCORED_NOUNS.has(findLabel(first).word) || followsVerb(first, SCORING_VERBS);
  return (
    (mayBeFraction && FRACTION_DENOMINATORS.includes(denominator)) ||
    (isScored && SCORE_DENOMINATORS.includes(denominator)) ||
    followsVerb(first, MIXING_VERBS)
  );
}

/** True for "boots are 1/2 off" and "order 1/2 a lamb", and false for "take 1/2 off", which is a day of leave. */
function isUnitFraction({ first, next }: SchedulePhrase): boolean {
  if (first.next !== next || !UNIT_FRACTIONS.has(first.word)) return false;
  if (next.word !== "off") return (next.word === "a" || next.word === "an") && awaitsObject(first.previous);
  return !findWordBefore(
    first,
    MAX_OBJECT_WORD_COUNT,
    (token) => LEAVE_VERBS.has(token.word) || isKnownPerson(token),
  );
}

/** True for the "3/8" of "3/8 and 1/2 sockets". */
function isListedSize({ first, next }: SchedulePhrase): boolean {
  if (first.key !== TOKEN_CLASS.numericDate || first.next !== next) return false;
  const size = next.next;
  const isListed = (next.word === "and" || next.word === "or") && size.key === TOKEN_CLASS.numericDate;
  return isListed && (UNITS.has(size.next.word) || (isPlural(size.next) && isDescribedNoun(size.next)));
}

/** True for "keep the fridge at 4" and "set the mower at 3", and false for "keep the appointment at 4". */
function isSetting({ first, next }: SchedulePhrase): boolean {
  const isBareNumber =
    first.word === "at" && first.next.key === TOKEN_CLASS.number && first.next.next === next;
  if (!isBareNumber) return false;
  if (ADJUSTABLE_DEVICES.has(first.previous.word) && followsVerb(first, ADJUSTING_VERBS)) return true;
  const namesTimedObject = findWordBefore(
    first,
    MAX_OBJECT_WORD_COUNT,
    (token) => OCCASIONS.has(token.word) || isKnownPerson(token) || token.phrase !== null,
  );
  return !namesTimedObject && followsVerb(first, LIMITING_VERBS);
}

/** True for a position in a recording or on a dial: "skip to 12:40", "tune to 1010 AM". */
function isSeekTarget({ first, parts }: SchedulePhrase): boolean {
  return (
    first.word === "to" && parts.every(({ reading }) => reading.clock) && followsVerb(first, SEEKING_VERBS)
  );
}

/** True for "the typo at 4:12 in the video", and false for "meet at 4:15 in the video room". */
function isRecordingPosition({ first, next }: SchedulePhrase): boolean {
  const isBareClock = first.word === "at" && first.next.key === TOKEN_CLASS.clock && first.next.next === next;
  if (!isBareClock || (next.word !== "in" && next.word !== "of")) return false;
  return DETERMINERS.has(next.next.word) && RECORDINGS.has(findHeadNoun(next.next.next).word);
}

/** True for "release 2.10.24", which has no preposition and as a date would be in the past. */
function isVersion({ first, next, parts }: SchedulePhrase, today: CalendarDate): boolean {
  return first.next === next && VERSION.test(first.word) && (parts[0]?.reading.date ?? today) < today;
}

export function isNumericValue(phrase: SchedulePhrase, today: CalendarDate): boolean {
  return (
    isLabelledValue(phrase) ||
    isOrdinalObject(phrase) ||
    isRatio(phrase) ||
    isUnitFraction(phrase) ||
    isListedSize(phrase) ||
    isSetting(phrase) ||
    isSeekTarget(phrase) ||
    isRecordingPosition(phrase) ||
    isVersion(phrase, today)
  );
}
