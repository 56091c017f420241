import { datesOwnOccasion, isDateOfEntry } from "./occasionDates";
import { mergeReadings } from "./readings";
import type { SchedulePart } from "./types";
import {
  findWordBefore,
  isSentenceBoundary,
  listTokens,
  type SchedulePhrase,
  type Token,
  TOKEN_CLASS,
} from "../tokens/token";
import {
  isCapitalized,
  isContentWord,
  isDescribedNoun,
  isSpelledNumber,
  isVerb,
  startsObject,
} from "../tokens/wordClasses";
import {
  AMBIGUOUS_WEEKDAYS,
  DATE_QUALIFIERS,
  DAY_COMPOUND_HEADS,
  RECORD_NOUNS,
  WEEKDAY_EPITHETS,
} from "../vocabulary/calendarWords";
import { defineWords } from "../vocabulary/defineWords";
import { FUNCTION_WORDS, NOUN_MARKERS, PREPOSITIONS } from "../vocabulary/functionWords";
import { OCCASIONS } from "../vocabulary/occasions";
import { HONORIFICS } from "../vocabulary/people";
import { FREQUENT_VERBS, MEDIA_VERBS, PLAIN_VERBS, SHOPPING_VERBS } from "../vocabulary/verbs";

/** A phrase that starts with one of these never describes a noun. */
const ADVERBIAL_STARTS = defineWords("today tomorrow tmrw tmr tonight this next in every each");
/** These may belong to the noun after the phrase: "beef for Sunday lunch". */
const OBJECT_PREPOSITIONS = defineWords("for to from");
const MAX_NAME_WORD_COUNT = 6;
/** "In the sun", "we sat". */
const WORDS_BEFORE_NON_WEEKDAY = defineWords("in some full i we he she they");
/** Before "about", these leave the date a date: "remind me about tomorrow", "what about Friday". */
const PROPOSAL_WORDS = defineWords("me what how");
const POSSESSIVE_DAY = /(?:day|tomorrow|night|morning|afternoon|evening)'s$|^to(?:day|morrow)s$/;

export function describesNoun({ reading, next }: SchedulePart): boolean {
  return reading.isAmbiguous === true && isDescribedNoun(next);
}

/** True when `token` is a verb whose object has not begun: the "book" of "book Friday flight". */
function awaitsObject(token: Token): boolean {
  const { previous } = token;
  return (
    isVerb(token) &&
    !OCCASIONS.has(token.word) &&
    !isContentWord(previous) &&
    !NOUN_MARKERS.has(previous.word)
  );
}

/** True for "buy daily contact lenses" and "monthly report template", whose noun could also be a verb. */
function describesVerbLikeNoun({ first, next, parts }: SchedulePhrase): boolean {
  const reading = parts.length === 1 ? parts[0]?.reading : undefined;
  if (!reading?.isAmbiguous || first.next !== next || PLAIN_VERBS.has(next.word) || startsObject(next.next))
    return false;
  const before = first.previous;
  if (SHOPPING_VERBS.has(before.word) || before.word === "add") return awaitsObject(before);
  const isAdjective = reading.repeat !== undefined && !reading.repeatDays;
  return isAdjective && isSentenceBoundary(before) && !FREQUENT_VERBS.has(next.word);
}

/** True when the phrase sits inside a noun phrase: "the 3pm train", "Sunday roast", "Monday's notes". */
export function isAttribute(phrase: SchedulePhrase): boolean {
  const { first, next, parts } = phrase;
  if (POSSESSIVE_DAY.test(next.previous.word)) return true;
  if (!isContentWord(next)) return false;
  const before = first.previous;
  if (parts.length === 1 && parts.some(describesNoun)) return true;
  if (describesVerbLikeNoun(phrase)) return true;

  const hasObjectPreposition = OBJECT_PREPOSITIONS.has(first.word);
  if (PREPOSITIONS.has(first.word) && !hasObjectPreposition) return false;
  if (NOUN_MARKERS.has(before.word)) return true;

  const { clock, endDate } = mergeReadings(parts);
  const start = hasObjectPreposition ? first.next : first;
  if (endDate || ADVERBIAL_STARTS.has(start.word) || !isDescribedNoun(next)) return false;
  if (DAY_COMPOUND_HEADS.has(next.word) && !clock) return true;
  return (
    first.word !== "from" && (hasObjectPreposition || PREPOSITIONS.has(before.word) || awaitsObject(before))
  );
}

/** True for a date or time word that has a capital only in a name, unlike "Friday", "March" and "PM". */
function isCapitalizedCommonWord(token: Token): boolean {
  const isProperNoun = token.key !== token.word && !isSpelledNumber(token);
  return (
    isCapitalized(token) &&
    !isProperNoun &&
    !FUNCTION_WORDS.has(token.word) &&
    !ADVERBIAL_STARTS.has(token.word)
  );
}

/** True when the phrase is part of the name of a work: "watch High Noon", "read Romans 8:28". */
function isInNameOfWork(phrase: SchedulePhrase): boolean {
  const { first, parts } = phrase;
  // In "Renew Passport Next Week" and "… In 2 Weeks", capitals are only the writer's habit.
  const isAdverbial = first.word === "in" ? isCapitalized(first) : ADVERBIAL_STARTS.has(first.word);
  if (isAdverbial || first.word === "at" || first.word === "by") return false;
  const isVerse = first.key === TOKEN_CLASS.clock && parts.every(({ reading }) => reading.isAmbiguous);
  if (!isVerse && !listTokens(phrase).some(isCapitalizedCommonWord)) return false;
  const verb = findWordBefore(
    first,
    MAX_NAME_WORD_COUNT,
    (token) => MEDIA_VERBS.has(token.word) || !(isCapitalized(token) || FUNCTION_WORDS.has(token.word)),
  );
  return verb !== null && MEDIA_VERBS.has(verb.word);
}

/** True for the sun, the SAT and Dr. Sun. */
function isOrdinaryWord({ first, next }: SchedulePhrase): boolean {
  const last = next.previous;
  if (!AMBIGUOUS_WEEKDAYS.has(last.word) || (first !== last && first.word !== "for")) return false;
  const before = first.previous;
  const isInitialism = last.text === "SAT" && [before, next].some(({ text }) => text !== text.toUpperCase());
  const isSurname = HONORIFICS.has(before.word) && isCapitalized(last);
  return (
    isInitialism || isSurname || NOUN_MARKERS.has(before.word) || WORDS_BEFORE_NON_WEEKDAY.has(before.word)
  );
}

/** True for "Black Friday" and "second Saturday". */
function isModifiedWeekday({ key, previous }: Token): boolean {
  const isCounted = previous.key === TOKEN_CLASS.ordinal && previous.value > 1 && isSpelledNumber(previous);
  return key === TOKEN_CLASS.weekday && (isCounted || WEEKDAY_EPITHETS.has(previous.word));
}

/** True when the date is past, a topic or part of a name: "notes from Tuesday", "about Friday", "Black Friday". */
function isMention({ first, parts }: SchedulePhrase): boolean {
  const before = first.previous;
  const reading = parts[0]?.reading;
  if (!reading?.date || before.phrase) return false;
  if (first.word === "from") return RECORD_NOUNS.has(before.word) && !reading.endDate;
  if (isModifiedWeekday(first)) return true;
  if (isDateOfEntry(before)) return false;
  return (
    DATE_QUALIFIERS.has(before.word) &&
    !PREPOSITIONS.has(first.word) &&
    !PROPOSAL_WORDS.has(before.previous.word)
  );
}

/** True when `phrase` may be words of the title. A wrong date is worse than no date, so those stay there. */
export function isTitleWording(phrase: SchedulePhrase): boolean {
  if (phrase.parts.some(({ reading }) => reading.isUnsupported)) return true;
  if (isOrdinaryWord(phrase) || isInNameOfWork(phrase)) return true;
  return phrase.isAttribute ? !datesOwnOccasion(phrase) : isMention(phrase);
}
