import { datesOwnOccasion, findHeadNoun, isDateOfEntry } from "./occasionDates";
import { isInProperName } from "./properNames";
import { isNumericValue } from "./numericValues";
import type { CalendarDate } from "../../../../types/entities";
import { isSentenceBoundary, type SchedulePhrase, type Token, TOKEN_CLASS } from "../../tokens/token";
import {
  awaitsObject,
  isContentWord,
  isDescribedNoun,
  isSpelledNumber,
  isVerb,
  startsObject,
} from "../../tokens/wordClasses";
import {
  ADVERBIAL_STARTS,
  AMBIGUOUS_WEEKDAYS,
  DATE_QUALIFIERS,
  DAY_COMPOUND_HEADS,
  PLANNING_NOUNS,
  RECORD_NOUNS,
  WEEKDAY_EPITHETS,
} from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { NOUN_MARKERS, PREPOSITIONS } from "../../vocabulary/functionWords";
import { FREQUENT_VERBS, PLAIN_VERBS, SHOPPING_VERBS } from "../../vocabulary/verbs";
import { mergeReadings } from "../readings";
import type { SchedulePart } from "../types";

/** These may belong to the noun after the phrase: "beef for Sunday lunch". */
const OBJECT_PREPOSITIONS = defineWords("for to from");
/** "In the sun", "we sat". */
const WORDS_BEFORE_NON_WEEKDAY = defineWords("in some full i we he she they");
/** Before "about", these leave the date a date: "remind me about tomorrow", "what about Friday". */
const PROPOSAL_WORDS = defineWords("me what how");
const PARTICLES_AFTER_SAT = defineWords("on in down");
const ALTERNATIVE_LINKS = defineWords("vs versus");
const POSSESSIVE_DAY = /(?:day|tomorrow|night|morning|afternoon|evening)'s$|^to(?:day|morrow)s$/;

export function describesNoun({ reading, next }: SchedulePart): boolean {
  return reading.isAmbiguous === true && isDescribedNoun(next);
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

/** True when the noun phrase at `first` takes a day as a modifier: "Sunday roast", "Sunday lunch ideas". */
function takesDayModifier(first: Token): boolean {
  return (
    DAY_COMPOUND_HEADS.has(first.word) || (PLANNING_NOUNS.has(findHeadNoun(first).word) && !isVerb(first))
  );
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
  if (!clock && takesDayModifier(next)) return true;
  return (
    first.word !== "from" && (hasObjectPreposition || PREPOSITIONS.has(before.word) || awaitsObject(before))
  );
}

/** True for the sun, the SAT and "the chair he sat on". */
function isOrdinaryWord({ first, next }: SchedulePhrase): boolean {
  const last = next.previous;
  if (!AMBIGUOUS_WEEKDAYS.has(last.word) || (first !== last && first.word !== "for")) return false;
  const before = first.previous;
  const isInitialism = last.text === "SAT" && [before, next].some(({ text }) => text !== text.toUpperCase());
  const isPastTense = last.word === "sat" && PARTICLES_AFTER_SAT.has(next.word) && next.next.kind !== "word";
  return (
    isInitialism || isPastTense || NOUN_MARKERS.has(before.word) || WORDS_BEFORE_NON_WEEKDAY.has(before.word)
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

/** True for a lone frequency that names an option: "switch to monthly", "monthly vs yearly". */
function isFrequencyOption({ first, next, parts }: SchedulePhrase): boolean {
  if (first.next !== next || !parts[0]?.reading.repeat) return false;
  const before = first.previous.word;
  return (
    (before === "to" && !isVerb(next)) || ALTERNATIVE_LINKS.has(before) || ALTERNATIVE_LINKS.has(next.word)
  );
}

/** True when `phrase` may be words of the title. A wrong date is worse than no date, so those stay there. */
export function isTitleWording(phrase: SchedulePhrase, today: CalendarDate): boolean {
  if (phrase.parts.some(({ reading }) => reading.isUnsupported)) return true;
  if (
    isOrdinaryWord(phrase) ||
    isInProperName(phrase) ||
    isNumericValue(phrase, today) ||
    isFrequencyOption(phrase)
  )
    return true;
  return phrase.isAttribute ? !datesOwnOccasion(phrase) : isMention(phrase);
}
