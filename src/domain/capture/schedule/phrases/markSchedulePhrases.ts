import { markCorrections } from "./corrections";
import { includePrepositions } from "./prepositions";
import { joinTimedRange } from "./timedRanges";
import { defineChoice, definePhrases, type Match, type Reference } from "../../matching/defineRule";
import {
  isUnmarked,
  markPhrase,
  type SchedulePhrase,
  type Token,
  type TokenRange,
  unmarkTokens,
} from "../../tokens/token";
import { defineWords } from "../../vocabulary/defineWords";
import { canCombine } from "../readings";
import { DATE_RULES } from "../rules/dates/dateRules";
import { REPEAT_RULES } from "../rules/repeatRules";
import { TIME_AFTER_DATE, TIME_RULES } from "../rules/times/timeRules";
import type { Reading, SchedulePart } from "../types";
import { describesNoun, isAttribute } from "../wording/attributes";
import { isSurname } from "../wording/properNames";
import { isTitleWording } from "../wording/titleWording";

/** The "t" is that of "2027-03-04T09:00". */
const PART_SEPARATORS = defineWords(", - of t");

const READING = defineChoice([...REPEAT_RULES, ...DATE_RULES, ...TIME_RULES]);
const CLOCK_SUFFIX = definePhrases(true, [
  "sharp|ish|approximately|approx|exactly",
  "-? ish",
  "on the dot",
  "or so",
  "at the latest",
  "est|edt|pst|pdt|cst|cdt|mst|mdt|et|pt|ct|gmt|bst|utc|cet|cest|ist|aest|aedt",
]);
const DATE_SUFFIX = definePhrases(true, ["at the latest", "all day"]);

function matchReading(
  token: Token,
  lastPart: SchedulePart | undefined,
  reference: Reference,
): Match<Reading> | null {
  if (isSurname(token)) return null;
  const match = READING.match(token, reference);
  if (lastPart?.next !== token) return match;
  const weakMatch = TIME_AFTER_DATE.match(token, reference);
  if (!weakMatch || !canCombine(lastPart.reading, weakMatch.value)) return match;
  return match && match.next.startIndex >= weakMatch.next.startIndex ? match : weakMatch;
}

function findParts(range: TokenRange, reference: Reference): SchedulePart[] {
  const parts: SchedulePart[] = [];
  let lastPart: SchedulePart | undefined;
  for (let token = range.first; token !== range.next;) {
    const canMatch = token.phrase === null && (READING.firstKeys.has(token.key) || lastPart?.next === token);
    const match = canMatch ? matchReading(token, lastPart, reference) : null;
    if (!match || !isUnmarked({ first: token, next: match.next })) {
      token = token.next;
      continue;
    }
    const reading = match.value;
    const start = includePrepositions(token, reading);
    const first = lastPart && start.startIndex < lastPart.next.startIndex ? lastPart.next : start;
    const suffix = (reading.clock ? CLOCK_SUFFIX : DATE_SUFFIX).match(match.next, reference);
    lastPart = { first, next: suffix?.next ?? match.next, reading };
    parts.push(lastPart);
    token = lastPart.next;
  }
  return parts;
}

function continuesPhrase(phrase: SchedulePhrase, part: SchedulePart): boolean {
  const gap = phrase.next;
  const isAdjacent = gap === part.first || (gap.next === part.first && PART_SEPARATORS.has(gap.word));
  return isAdjacent && phrase.parts.every(({ reading }) => canCombine(reading, part.reading));
}

function groupParts(parts: SchedulePart[]): SchedulePhrase[] {
  const phrases: SchedulePhrase[] = [];
  let phrase: SchedulePhrase | undefined;
  for (const part of parts) {
    if (phrase && continuesPhrase(phrase, part)) {
      if (phrase.next.kind === "word") part.first = phrase.next;
      phrase.parts.push(part);
      phrase.next = part.next;
    } else {
      phrase = {
        kind: "schedule",
        first: part.first,
        next: part.next,
        parts: [part],
        isCorrection: false,
        isAttribute: false,
      };
      phrases.push(phrase);
    }
  }
  return phrases;
}

function joinRanges(phrases: SchedulePhrase[]): SchedulePhrase[] {
  const joined: SchedulePhrase[] = [];
  for (const phrase of phrases) {
    const previous = joined.at(-1);
    const range = previous && joinTimedRange(previous, phrase);
    if (range) joined.pop();
    joined.push(range ?? phrase);
  }
  return joined;
}

/** Drops a last part that turns out to describe the next word, as in "tomorrow weekly report". */
function trimAmbiguousPart(phrase: SchedulePhrase): void {
  const last = phrase.parts.at(-1);
  const previous = phrase.parts.at(-2);
  if (!previous || !last || !describesNoun(last)) return;
  phrase.parts.pop();
  phrase.next = previous.next;
  unmarkTokens({ first: previous.next, next: last.next });
}

/** Marks the date, time and repeat phrases in `range` on their tokens. Adjacent parts make one phrase. */
export function markSchedulePhrases(range: TokenRange, reference: Reference): void {
  const parts = findParts(range, reference);
  if (parts.length === 0) return;
  const candidates = joinRanges(groupParts(parts));
  // All are marked first, because each is judged by whether free words surround it.
  candidates.forEach(markPhrase);
  const phrases = candidates.filter((phrase) => {
    trimAmbiguousPart(phrase);
    phrase.isAttribute = isAttribute(phrase);
    const isKept = !isTitleWording(phrase, reference.today);
    if (!isKept) unmarkTokens(phrase);
    return isKept;
  });
  for (const phrase of phrases) markCorrections(phrase, reference);
}
