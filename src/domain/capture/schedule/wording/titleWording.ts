import { isInEmbeddedClause } from "./embeddedClauses";
import { isNumericValue } from "./numericValues";
import { datesOwnOccasion, isDateOfEntry } from "./occasionDates";
import { isInProperName } from "./properNames";
import type { CalendarDate } from "../../../../types/entities";
import { type SchedulePhrase, type Token, TOKEN_CLASS } from "../../tokens/token";
import { isSpelledNumber, isVerb } from "../../tokens/wordClasses";
import {
  AMBIGUOUS_WEEKDAYS,
  DATE_QUALIFIERS,
  RECORD_NOUNS,
  WEEKDAY_EPITHETS,
} from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { NOUN_MARKERS, PREPOSITIONS } from "../../vocabulary/functionWords";

/** "In the sun", "we sat". */
const WORDS_BEFORE_NON_WEEKDAY = defineWords("in some full much direct partial enough i we he she they who");
/** Before "about", these leave the date a date: "remind me about tomorrow", "what about Friday". */
const PROPOSAL_WORDS = defineWords("me what how");
const PARTICLES_AFTER_SAT = defineWords("on in down");
const ALTERNATIVE_LINKS = defineWords("vs versus");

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
    isFrequencyOption(phrase) ||
    isInEmbeddedClause(phrase)
  )
    return true;
  return phrase.isAttribute ? !datesOwnOccasion(phrase) : isMention(phrase);
}
