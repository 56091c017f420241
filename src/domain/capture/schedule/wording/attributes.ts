/** Decides whether a date, time or repeat phrase describes the noun after it. */
import { findHeadNoun } from "./occasionDates";
import { isSentenceBoundary, type SchedulePhrase, type Token } from "../../tokens/token";
import { isContentWord, isVerb, startsObject } from "../../tokens/wordClasses";
import { awaitsObject, isDescribedNoun } from "../../tokens/wordContext";
import { ADVERBIAL_STARTS, DAY_COMPOUND_HEADS, PLANNING_NOUNS } from "../../vocabulary/calendarWords";
import { defineWords } from "../../vocabulary/defineWords";
import { NOUN_MARKERS, PREPOSITIONS } from "../../vocabulary/functionWords";
import { FREQUENT_VERBS, PLAIN_VERBS, SHOPPING_VERBS } from "../../vocabulary/verbs";
import { mergeReadings } from "../readings";
import type { SchedulePart } from "../types";

/** These may belong to the noun after the phrase: "beef for Sunday lunch". */
const OBJECT_PREPOSITIONS = defineWords("for to from");
const POSSESSIVE_DAY = /(?:day|tomorrow|night|morning|afternoon|evening)'s$|^to(?:day|morrow)s$/;
/** With no noun after it, this is a misspelled plural: "in two week's". */
const POSSESSIVE_PERIOD = /^(?:week|month)'s$/;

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
  if (POSSESSIVE_PERIOD.test(next.previous.word)) return true;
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
