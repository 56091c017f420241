import { definePhrases, type Reference } from "../../matching/defineRule";
import { markPhrase, type SchedulePhrase, type Token, TOKEN_CLASS } from "../../tokens/token";
import { isContentWord } from "../../tokens/wordClasses";
import { isDescribedNoun } from "../../tokens/wordContext";
import { defineWords } from "../../vocabulary/defineWords";
import { findDay, getMonth } from "../calendar";
import { mergeReadings } from "../readings";
import { DAY_NUMBER } from "../rules/terminals";
import { CLOCK } from "../rules/times/clockRules";
import type { Reading, SchedulePart } from "../types";

const FIRST_PERSON_SUBJECTS = defineWords("i we");

/** Says that what follows replaces the date or time before it. */
const MARKER = definePhrases(true, [
  "no|nope|wait|sorry|actually|oops|whoops|correction",
  "or? rather",
  "i mean|meant",
  "let's|better? make that|it",
  "change that|it to",
  "scratch that",
  "hang|hold on",
  "let's say",
]);
const PAUSES = new Set([",", ".", "-", "...", "…", "!", ":", "oh", "or"]);
/** How many tokens after a phrase its correction may begin. */
const MAX_DISTANCE = 8;
const MAX_MARKER_STEP_COUNT = 10;

/** Returns the token after a run of markers and pauses such as ", no wait,", or null when it has no marker. */
function skipMarkers(first: Token, reference: Reference): Token | null {
  if (!MARKER.firstKeys.has(first.key) && !PAUSES.has(first.word)) return null;
  let token = first;
  let hasMarker = false;
  for (let count = 0; count < MAX_MARKER_STEP_COUNT && !token.phrase; count += 1) {
    const marker = MARKER.match(token, reference);
    if (!marker && !PAUSES.has(token.word)) break;
    hasMarker ||= marker !== null;
    token = marker ? marker.next : token.next;
  }
  return hasMarker ? token : null;
}

/** Reads the bare number of "at 2, make that 3" or "March 4, sorry, the 5th" as the kind of part it corrects. */
function readBareNumber(first: Token, corrected: SchedulePhrase, reference: Reference): SchedulePart | null {
  const number = first.word === "the" ? first.next : first;
  const hasClock = corrected.parts.some(({ reading }) => reading.clock);
  const clock = hasClock && number.key !== TOKEN_CLASS.ordinal ? CLOCK.match(first, reference) : null;
  if (clock) return { first, next: clock.next, reading: { clock: clock.value } };

  const oldDate = corrected.parts.find(({ reading }) => reading.dayQuery?.day)?.reading.date;
  const day = DAY_NUMBER.match(number, reference);
  const date = oldDate && day && findDay({ day: day.value, month: getMonth(oldDate) }, reference.today);
  return date && day ? { first, next: day.next, reading: { date } } : null;
}

/** "March 4, sorry, the 5th" stays in March. */
function inheritMonth(reading: Reading, corrected: SchedulePhrase, { today }: Reference): void {
  const day = reading.dayQuery?.month ? undefined : reading.dayQuery?.day;
  const month = mergeReadings(corrected.parts).dayQuery?.month;
  if (day && month) reading.date = findDay({ day, month }, today) ?? reading.date;
}

function readReplacement(
  first: Token,
  corrected: SchedulePhrase,
  reference: Reference,
): SchedulePhrase | null {
  if (first.phrase) {
    if (first.phrase.kind !== "schedule") return null;
    for (const { reading } of first.phrase.parts) inheritMonth(reading, corrected, reference);
    return first.phrase;
  }
  const part = readBareNumber(first, corrected, reference);
  if (!part || part.next.previous.phrase || isDescribedNoun(part.next)) return null;
  return { kind: "schedule", first, next: part.next, parts: [part], isCorrection: true, isAttribute: false };
}

function markCorrection(corrected: SchedulePhrase, reference: Reference): SchedulePhrase | null {
  let token = corrected.next;
  for (let distance = 0; distance < MAX_DISTANCE && !token.phrase; distance += 1, token = token.next) {
    if (token.kind === "lineBreak" || token.kind === "edge") return null;
    const afterMarkers = skipMarkers(token, reference);
    const replacement = afterMarkers && readReplacement(afterMarkers, corrected, reference);
    // In "… on Monday. Actually tomorrow I have to …", the second date opens another item.
    const opensItem =
      replacement &&
      (distance > 0 || token.kind === "stop") &&
      (isContentWord(replacement.next) || FIRST_PERSON_SUBJECTS.has(replacement.next.word));
    if (replacement && !opensItem) {
      replacement.first = token;
      replacement.isCorrection = true;
      if (replacement.next.word === "instead") replacement.next = replacement.next.next;
      markPhrase(replacement);
      return replacement;
    }
    if (token.kind === "stop") return null;
  }
  return null;
}

/** Marks the phrases that correct `phrase`, as "no wait Wednesday" does in "Tuesday no wait Wednesday". */
export function markCorrections(phrase: SchedulePhrase, reference: Reference): void {
  if (phrase.isCorrection) return;
  let corrected: SchedulePhrase | null = phrase;
  while (corrected) corrected = markCorrection(corrected, reference);
}
