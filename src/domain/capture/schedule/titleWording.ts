import type { SchedulePart } from "./types";
import { isSentenceBoundary, type SchedulePhrase, type Token, TOKEN_CLASS } from "../tokens/token";
import {
  isCapitalized,
  isContentWord,
  isDescribedNoun,
  isPossessive,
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
const RELATIVE_DAYS = defineWords("today tomorrow tmrw tmr tonight this next in every each");
/** With a scheduling verb, these come directly before the occasion that is being put in the calendar. */
const SCHEDULING_WORDS = defineWords("me reminder calendar have got up");

export function describesNoun({ reading, next }: SchedulePart): boolean {
  return reading.isAmbiguous === true && isDescribedNoun(next);
}

/** True when the phrase sits inside a noun phrase: "the 3pm train", "Sunday roast", "Monday's notes". */
export function isAttribute({ first, next, parts }: SchedulePhrase): boolean {
  const before = first.previous;
  if (isPossessive(next.previous) && /day's$|^tomorrow's$/.test(next.previous.word)) return true;
  if (!isContentWord(next)) return false;
  if (parts.length === 1 && parts.some(describesNoun)) return true;

  const isAfterFor = first.word === "for" || first.word === "to" || first.word === "from";
  if (PREPOSITIONS.has(first.word) && !isAfterFor) return false;
  if (NOUN_MARKERS.has(before.word)) return true;
  if (RELATIVE_DAYS.has((isAfterFor ? first.next : first).word)) return false;
  if (DAY_COMPOUND_HEADS.has(next.word) && !parts.some(({ reading }) => reading.clock ?? reading.endDate)) {
    return isDescribedNoun(next);
  }
  const expectsNoun =
    isAfterFor ||
    PREPOSITIONS.has(before.word) ||
    (isVerb(before) &&
      !OCCASIONS.has(before.word) &&
      !isContentWord(before.previous) &&
      !NOUN_MARKERS.has(before.previous.word));
  return (
    expectsNoun &&
    first.word !== "from" &&
    isDescribedNoun(next) &&
    !parts.some(({ reading }) => reading.endDate)
  );
}

/** True for "schedule a 4pm meeting" and "remind me about my Monday class", whose attribute dates the item. */
function datesOwnOccasion({ first, next }: SchedulePhrase): boolean {
  const occasion = [next, next.next].find(
    ({ word }) => OCCASIONS.has(word) || /^(?:call|reminder|alarm|alert)$/.test(word),
  );
  if (!occasion || isContentWord(occasion.next)) return false;
  let before: Token = NOUN_MARKERS.has(first.previous.word) ? first.previous.previous : first.previous;
  if (/^(?:about|of|for)$/.test(before.word)) before = before.previous;
  if (
    isSentenceBoundary(before) ||
    before.phrase?.kind === "list" ||
    before.phrase?.kind === "add" ||
    (before.phrase !== null && before.next.word === "about")
  )
    return true;
  return SCHEDULING_VERBS.has(before.word) || SCHEDULING_WORDS.has(before.word);
}

/** True for the sun, the SAT and so on. */
function isOrdinaryWord({ first, next }: SchedulePhrase): boolean {
  const last = next.previous;
  if (!AMBIGUOUS_WEEKDAYS.has(last.word) || (first !== last && first.word !== "for")) return false;
  const before = first.previous;
  const isInitialism = last.text === "SAT" && before.text !== before.text.toUpperCase();
  return (
    isInitialism || NOUN_MARKERS.has(before.word) || /^(?:in|some|full|i|we|he|she|they)$/.test(before.word)
  );
}

/** True when the date is past, a topic or part of a name: "notes from Tuesday", "about Friday", "Black Friday". */
function isMention({ first, parts }: SchedulePhrase): boolean {
  const before = first.previous;
  const reading = parts[0]?.reading;
  if (!reading?.date || before.phrase) return false;
  if (HONORIFICS.has(before.word) && isCapitalized(first) && AMBIGUOUS_WEEKDAYS.has(first.word)) return true;
  if (first.word === "from")
    return (
      RECORD_NOUNS.has(before.word) && !reading.endDate && !/^(?:call|meeting|lecture)$/.test(before.word)
    );
  if (
    first.key === TOKEN_CLASS.weekday &&
    (WEEKDAY_EPITHETS.has(before.word) ||
      (before.key === TOKEN_CLASS.ordinal && before.value > 1 && isSpelledNumber(before)))
  )
    return true;
  return (
    DATE_QUALIFIERS.has(before.word) &&
    !PREPOSITIONS.has(first.word) &&
    !/^(?:me|what|how)$/.test(before.previous.word)
  );
}

/** True when `phrase` may be words of the title. A wrong date is worse than no date, so those stay there. */
export function isTitleWording(phrase: SchedulePhrase): boolean {
  if (phrase.parts.some(({ reading }) => reading.isUnsupported)) return true;
  if (isOrdinaryWord(phrase) || isMention(phrase)) return true;
  return phrase.isAttribute && !datesOwnOccasion(phrase);
}
