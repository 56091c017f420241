import { findEvent, findVerb, isQuestion } from "./classify";
import { trimTitleTokens } from "./title";
import type { TextRange } from "../../../types/entities";
import { EVENT_INTRODUCTION, type EventReading, isAbsence, readEvent } from "../clauses/events";
import type { Reference } from "../rules/defineRule";
import { createRange } from "../schedule/calendar";
import { canCombine, mergeReadings } from "../schedule/readings";
import { selectParts } from "../schedule/selectParts";
import type { Reading, SchedulePart } from "../schedule/types";
import type { Segment } from "../splitting/splitItems";
import {
  type ListPhrase,
  listTokens,
  overlapsAny,
  type PriorityPhrase,
  type SchedulePhrase,
  type Token,
  type TokenRange,
} from "../tokens/token";
import type { CaptureContext, CaptureItemType } from "../types";
import { LINKING_VERBS } from "../vocabulary/functionWords";

/** An item whose words are all assigned, before its dates are resolved and its list is guessed. */
export type Draft = {
  type: CaptureItemType;
  titleTokens: Token[];
  verb: Token | null;
  event: EventReading | null;
  parts: SchedulePart[];
  /** What `parts` say together. */
  reading: Reading;
  priority: PriorityPhrase | null;
  list: ListPhrase | null;
};

type Words = {
  tokens: Token[];
  schedules: SchedulePhrase[];
  priority: PriorityPhrase | null;
  list: ListPhrase | null;
  rejectedRanges: readonly TextRange[];
};

function readWords(segment: Segment, rejectedRanges: readonly TextRange[]): Words {
  const words: Words = {
    tokens: listTokens(segment),
    schedules: [],
    priority: null,
    list: null,
    rejectedRanges,
  };
  for (const token of words.tokens) {
    const { phrase } = token;
    if (phrase?.first !== token) continue;
    if (phrase.kind === "schedule") words.schedules.push(phrase);
    if (phrase.kind === "priority" && !overlapsAny(phrase, rejectedRanges)) words.priority ??= phrase;
    if (
      phrase.kind === "list" &&
      (!words.list || (phrase.first.word.startsWith("#") && !words.list.first.word.startsWith("#")))
    )
      words.list = phrase;
  }
  words.list ??= segment.leadIn.head.listScope;
  return words;
}

/** Returns the tokens from `start` on, and the unused phrases before it, less those in `removedRanges`. */
function selectTitleTokens(
  { tokens, list, priority, rejectedRanges }: Words,
  start: Token,
  removedRanges: readonly TokenRange[],
  isStatement: boolean,
): Token[] {
  const removedTokens = new Set(removedRanges.flatMap(listTokens));
  const kept = tokens.filter((token) => {
    const { phrase } = token;
    if (!phrase) return token.startIndex >= start.startIndex;
    if (phrase.kind === "priority")
      return !isStatement || phrase.priority !== priority?.priority || overlapsAny(phrase, rejectedRanges);
    return (
      phrase.kind !== "add" && phrase !== list && phrase !== start.listScope && !removedTokens.has(token)
    );
  });
  const titleTokens = trimTitleTokens(kept, isStatement);
  // With nothing left, the text is the title.
  return titleTokens.length > 0 ? titleTokens : tokens.filter(({ kind }) => kind !== "lineBreak");
}

function draftQuestion(segment: Segment, words: Words): Draft {
  const { head, questionHead } = segment.leadIn;
  const selection = selectParts(words.schedules, { head, verb: null, rejectedRanges: words.rejectedRanges });
  const isAboutRepeat = selection.parts.some(({ reading }) => reading.repeat);
  const parts = isAboutRepeat
    ? []
    : selection.parts.filter(({ reading }) => reading.date ?? !(reading.absence ?? reading.duration));
  const titleTokens = selectTitleTokens(words, questionHead, [], false);
  return {
    type: "question",
    titleTokens,
    verb: null,
    event: null,
    parts,
    reading: mergeReadings(parts),
    priority: null,
    list: words.list,
  };
}

/** Drops the parts that the item cannot hold, so that their words stay in its title. */
function selectUsableParts(parts: SchedulePart[], event: EventReading | null): SchedulePart[] {
  const hasRepeat = parts.some(({ reading }) => reading.repeat);
  return parts.filter(({ first, reading }) => {
    if (reading.repeat)
      return !event || event.kind === "birthday" || !parts.some((part) => part.reading.endDate);
    if (isAbsence(event) || !(reading.absence ?? reading.duration)) return true;
    return reading.date !== undefined && !(hasRepeat && /^(?:until|till|til|through|thru)$/.test(first.word));
  });
}

function draftStatement(
  segment: Segment,
  words: Words,
  forcedType: CaptureItemType | undefined,
  reference: Reference,
): Draft {
  const { head, openingPhrase } = segment.leadIn;
  const verb = findVerb(segment);
  const selection = selectParts(words.schedules, { head, verb, rejectedRanges: words.rejectedRanges });
  const selectTitle = (start: Token, parts: SchedulePart[]): Token[] =>
    selectTitleTokens(words, start, [...parts, ...selection.discardedRanges], true);

  const start = openingPhrase && LINKING_VERBS.has(head.word) ? head.next : head;
  const eventStart = EVENT_INTRODUCTION.match(start, reference)?.next ?? start;
  const eventTokens = selectTitle(eventStart, selection.parts);
  let event = forcedType === "task" ? null : findEvent(eventTokens, verb, mergeReadings(selection.parts));
  if (forcedType === "event")
    event ??= (verb ? null : readEvent(eventTokens, false)) ?? { kind: "other", person: null };

  const parts = selectUsableParts(selection.parts, event);
  // A task has no last day and an event no repeat, so those words stay in the title.
  const removedParts = parts.filter(({ reading }) =>
    event ? !reading.repeat || event.kind === "birthday" : !reading.endDate,
  );
  const isSameTitle = (event ?? eventStart === start) && removedParts.length === selection.parts.length;
  const titleTokens = isSameTitle ? eventTokens : selectTitle(event ? eventStart : start, removedParts);

  const reading = mergeReadings(parts);
  if (isAbsence(event)) Object.assign(reading, reading.absence);
  if (reading.duration && !reading.endDate)
    Object.assign(reading, createRange(reading.date ?? reference.today, reading.duration));
  return {
    type: event ? "event" : "task",
    titleTokens,
    verb,
    event,
    parts,
    reading,
    priority: words.priority,
    list: words.list,
  };
}

/** Decides the segment's type, and which of its words are its title, its schedule, its priority and its list. */
export function draftItem(segment: Segment, context: CaptureContext, reference: Reference): Draft {
  const { forcedType, rejectedRanges = [] } = context;
  const words = readWords(segment, rejectedRanges);
  const asksQuestion = forcedType ? forcedType === "question" : isQuestion(segment);
  return asksQuestion ? draftQuestion(segment, words) : draftStatement(segment, words, forcedType, reference);
}

/** Gives `draft` the date that opened its sentence. A clock time belongs to the first item alone. */
export function carryDate(draft: Draft, openingParts: readonly SchedulePart[]): void {
  const carriedParts = openingParts.filter(
    ({ reading }) =>
      (reading.date ?? !reading.clock) && !reading.endDate && canCombine(draft.reading, reading),
  );
  draft.parts = [...carriedParts, ...draft.parts];
  draft.reading = mergeReadings(draft.parts);
}
