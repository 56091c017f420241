import { mergeReadings } from "./readings";
import type { SchedulePart } from "./types";
import { isSentenceBoundary, type SchedulePhrase, type Token, TOKEN_CLASS } from "../tokens/token";
import {
  isCapitalized,
  isContentWord,
  isDescribedNoun,
  isSpelledNumber,
  isVerb,
} from "../tokens/wordClasses";
import {
  AMBIGUOUS_WEEKDAYS,
  DATE_QUALIFIERS,
  DAY_COMPOUND_HEADS,
  RECORD_NOUNS,
  WEEKDAY_EPITHETS,
} from "../vocabulary/calendarWords";
import { defineWords } from "../vocabulary/defineWords";
import { PREPOSITIONS } from "../vocabulary/functionWords";
import { OCCASIONS } from "../vocabulary/occasions";
import { HONORIFICS } from "../vocabulary/people";
import { SCHEDULING_VERBS } from "../vocabulary/verbs";

/** Determiners that cannot also be an object, as "her" and "that" can. */
const NOUN_MARKERS = defineWords("a an the my our your his their");
/** A phrase that starts with one of these never describes a noun. */
const ADVERBIAL_STARTS = defineWords("today tomorrow tmrw tmr tonight this next in every each");
/** These may belong to the noun after the phrase: "beef for Sunday lunch". */
const OBJECT_PREPOSITIONS = defineWords("for to from");
/** Like a scheduling verb, these come directly before an occasion that is being put in the calendar. */
const SCHEDULING_WORDS = defineWords("me reminder calendar have got up");
const SCHEDULED_NOUNS = defineWords("call reminder alarm alert");
const TOPIC_PREPOSITIONS = defineWords("about of for");
/** "In the sun", "we sat". */
const WORDS_BEFORE_NON_WEEKDAY = defineWords("in some full i we he she they");
/** Before "about", these leave the date a date: "remind me about tomorrow", "what about Friday". */
const PROPOSAL_WORDS = defineWords("me what how");
const POSSESSIVE_DAY = /(?:day|tomorrow)'s$/;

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

/** True when the phrase sits inside a noun phrase: "the 3pm train", "Sunday roast", "Monday's notes". */
export function isAttribute({ first, next, parts }: SchedulePhrase): boolean {
  if (POSSESSIVE_DAY.test(next.previous.word)) return true;
  if (!isContentWord(next)) return false;
  if (parts.length === 1 && parts.some(describesNoun)) return true;

  const before = first.previous;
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

/** True for "schedule a 4pm meeting" and "remind me about my Monday class", whose attribute dates the item. */
function datesOwnOccasion({ first, next }: SchedulePhrase): boolean {
  const occasion = [next, next.next].find(({ word }) => OCCASIONS.has(word) || SCHEDULED_NOUNS.has(word));
  if (!occasion || isContentWord(occasion.next)) return false;
  const link = NOUN_MARKERS.has(first.previous.word) ? first.previous.previous : first.previous;
  const before = TOPIC_PREPOSITIONS.has(link.word) ? link.previous : link;
  const followsLeadIn =
    before.phrase !== null && (before.phrase.kind !== "schedule" || link.word === "about");
  return (
    isSentenceBoundary(before) ||
    followsLeadIn ||
    SCHEDULING_VERBS.has(before.word) ||
    SCHEDULING_WORDS.has(before.word)
  );
}

/** True for the sun, the SAT and Dr. Sun. */
function isOrdinaryWord({ first, next }: SchedulePhrase): boolean {
  const last = next.previous;
  if (!AMBIGUOUS_WEEKDAYS.has(last.word) || (first !== last && first.word !== "for")) return false;
  const before = first.previous;
  const isInitialism = last.text === "SAT" && before.text !== before.text.toUpperCase();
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
  return (
    DATE_QUALIFIERS.has(before.word) &&
    !PREPOSITIONS.has(first.word) &&
    !PROPOSAL_WORDS.has(before.previous.word)
  );
}

/** True when `phrase` may be words of the title. A wrong date is worse than no date, so those stay there. */
export function isTitleWording(phrase: SchedulePhrase): boolean {
  if (phrase.parts.some(({ reading }) => reading.isUnsupported)) return true;
  if (isOrdinaryWord(phrase) || isMention(phrase)) return true;
  return phrase.isAttribute && !datesOwnOccasion(phrase);
}
