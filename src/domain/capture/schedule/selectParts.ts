import { NOON_HOUR } from "./calendar";
import { canCombine } from "./readings";
import type { SchedulePart } from "./types";
import type { TextRange } from "../../../types/entities";
import { overlapsAny, type SchedulePhrase, type Token, TOKEN_CLASS, type TokenRange } from "../tokens/token";
import { defineWords } from "../vocabulary/defineWords";
import { LINKING_VERBS } from "../vocabulary/functionWords";
import { RESCHEDULING_VERBS } from "../vocabulary/verbs";

const DEADLINE_PREPOSITIONS = defineWords("by due before");
const OBJECT_PREPOSITIONS = defineWords("for to from until till");
const RELATIVE_STARTS = defineWords("today tomorrow tmrw tmr tonight in");
/** The date in what these record is the item's own: "note that the party is on Friday". */
const NOTING_VERBS = defineWords("note remember record mark add");
const LIST_SEPARATORS = defineWords("or and & /");

type Selection = {
  parts: SchedulePart[];
  /** Corrected parts and the markers that corrected them. */
  discardedRanges: TokenRange[];
};

type SelectionOptions = {
  /** The first word of the item's title. */
  head: Token;
  /** The item's imperative verb. */
  verb: Token | null;
  rejectedRanges: readonly TextRange[];
};

/** Of two dates the one that says when to act wins; a higher rank is likelier to say that. */
const RANK = { opening: 5, deadline: 4, relative: 3, plain: 2, range: 1, object: 0 };

function rankPhrase({ first, parts }: SchedulePhrase, head: Token): number {
  if (first.startIndex < head.startIndex) return RANK.opening;
  if (DEADLINE_PREPOSITIONS.has(first.word)) return RANK.deadline;
  if (OBJECT_PREPOSITIONS.has(first.word)) return RANK.object;
  if (RELATIVE_STARTS.has(first.word)) return RANK.relative;
  return parts.some(({ reading }) => reading.endDate) ? RANK.range : RANK.plain;
}

/** True when the phrase is part of what the verb does: "move it to Friday", "tell Sam the party is on Friday". */
function belongsToObject({ first, parts }: SchedulePhrase, verb: Token | null): boolean {
  if (!verb) return false;
  if (LINKING_VERBS.has(first.previous.word) && first.word !== "due") return !NOTING_VERBS.has(verb.word);
  if (!RESCHEDULING_VERBS.has(verb.word)) return false;
  return (
    first.word === "to" ||
    (first.word === "from" && parts.some(({ reading }) => reading.endDate ?? reading.endClock))
  );
}

function areListedTogether(left: SchedulePhrase | undefined, right: SchedulePhrase | undefined): boolean {
  if (!left?.parts[0]?.reading.date || !right?.parts[0]?.reading.date || right.isCorrection) return false;
  const gap = left.next;
  if (gap === right.first) return gap.key === TOKEN_CLASS.weekday && gap.previous.key === TOKEN_CLASS.weekday;
  return gap.next === right.first && LIST_SEPARATORS.has(gap.word);
}

/** True for each day of "Monday or Tuesday", where picking one would be a guess. */
function isListedDay(phrase: SchedulePhrase, previous?: SchedulePhrase, next?: SchedulePhrase): boolean {
  return areListedTogether(previous, phrase) || areListedTogether(phrase, next);
}

/** "At 2pm, make that 3" keeps the pm. */
function inheritMeridiem(part: SchedulePart, replacedParts: SchedulePart[]): SchedulePart {
  const { clock } = part.reading;
  const oldClock = replacedParts.find(({ reading }) => reading.clock)?.reading.clock;
  if (!clock || clock.isExact || !oldClock?.isExact) return part;
  const morningHour = clock.hour % NOON_HOUR;
  const hour = Math.abs(morningHour - oldClock.hour) <= NOON_HOUR / 2 ? morningHour : morningHour + NOON_HOUR;
  return { ...part, reading: { ...part.reading, clock: { hour, minute: clock.minute, isExact: true } } };
}

function applyCorrection(selection: Selection, correction: SchedulePhrase): void {
  const newParts = correction.parts;
  const replacedParts = selection.parts.filter((old) =>
    newParts.some(({ reading }) => !canCombine(old.reading, reading)),
  );
  selection.parts = [
    ...selection.parts.filter((part) => !replacedParts.includes(part)),
    ...newParts.map((part) => inheritMeridiem(part, replacedParts)),
  ];
  selection.discardedRanges.push(...replacedParts, correction);
}

/** Picks the parts that make up an item's schedule. The words of every other part stay in its title. */
export function selectParts(
  phrases: SchedulePhrase[],
  { head, verb, rejectedRanges }: SelectionOptions,
): Selection {
  const candidates = phrases.filter(
    (phrase, index) =>
      !phrase.isCorrection &&
      !belongsToObject(phrase, verb) &&
      !isListedDay(phrase, phrases[index - 1], phrases[index + 1]),
  );
  if (candidates.length > 1)
    candidates.sort((left, right) => rankPhrase(right, head) - rankPhrase(left, head));

  const parts: SchedulePart[] = [];
  for (const phrase of candidates) {
    const newParts = phrase.parts.filter((part) => !overlapsAny(part, rejectedRanges));
    const isCompatible = parts.every((old) =>
      newParts.every(({ reading }) => canCombine(old.reading, reading)),
    );
    if (isCompatible) parts.push(...newParts);
  }
  const discardedRanges: TokenRange[] = [];
  const selection = { parts, discardedRanges };
  phrases.forEach((phrase) => {
    if (phrase.isCorrection && !overlapsAny(phrase, rejectedRanges)) applyCorrection(selection, phrase);
  });
  return selection;
}
