import { findEvent, findVerb, isQuestion } from "./classify";
import { readWords, selectTitleTokens, type Words } from "./words";
import type { CalendarDate } from "../../../types/entities";
import { isAbsence } from "../events/absences";
import { EVENT_INTRODUCTION, OTHER_EVENT, readEvent } from "../events/readEvent";
import type { EventReading } from "../events/types";
import type { Reference } from "../matching/defineRule";
import { createRange, getYear } from "../schedule/calendar";
import { canCombine, mergeReadings } from "../schedule/readings";
import { selectParts } from "../schedule/selectParts";
import type { Reading, SchedulePart } from "../schedule/types";
import type { Segment } from "../splitting/splitItems";
import type { ListPhrase, PriorityPhrase, Token } from "../tokens/token";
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

/** True for "this week" and "for 3 days", which date an absence and nothing else. */
function isOnlyForAbsence({ reading }: SchedulePart): boolean {
  return !reading.date && (reading.absence ?? reading.duration) !== undefined;
}

function draftQuestion({ leadIn }: Segment, words: Words): Draft {
  const { list, rejectedRanges } = words;
  const selection = selectParts(words.schedules, { head: leadIn.head, verb: null, rejectedRanges });
  // "Is it open on Sundays?" asks about no particular day.
  const isAboutRepeat = selection.parts.some(({ reading }) => reading.repeat);
  const parts = isAboutRepeat ? [] : selection.parts.filter((part) => !isOnlyForAbsence(part));
  const titleTokens = selectTitleTokens(words, {
    start: leadIn.questionHead,
    removedRanges: [],
    isStatement: false,
  });
  return {
    type: "question",
    titleTokens,
    verb: null,
    event: null,
    parts,
    reading: mergeReadings(parts),
    priority: null,
    list,
  };
}

/** True for a date before last year, which records a fact: "passport issued 12/03/2019". */
function isHistorical({ reading }: SchedulePart, today: CalendarDate): boolean {
  const year = reading.dayQuery?.year;
  return year !== undefined && year < getYear(today) - 1;
}

/** Drops the parts that mean nothing for the item, so that their words stay in its title. */
function selectUsableParts(
  parts: SchedulePart[],
  { repeat, endDate }: Reading,
  event: EventReading | null,
  today: CalendarDate,
): SchedulePart[] {
  return parts.filter((part) => {
    const { reading } = part;
    if (!event && isHistorical(part, today)) return false;
    if (reading.repeat) return !(event && endDate);
    // The "until Friday" of a repeat is its end, and not its first occurrence.
    const endsRepeat =
      repeat !== undefined && reading.absence !== undefined && reading.absence.endDate === reading.date;
    return isAbsence(event) || !(endsRepeat || isOnlyForAbsence(part));
  });
}

/** A task has no last day and an event no repeat, so those words stay in the title. */
function isShownInFields({ reading }: SchedulePart, event: EventReading | null): boolean {
  return event ? !reading.repeat || event.kind === "birthday" : !reading.endDate;
}

/** Returns `reading` with the days of an absence: "next week" is Monday to Sunday. */
function extendAbsence(reading: Reading, { today }: Reference): Reading {
  const extended = reading.absence ? { ...reading, ...reading.absence } : reading;
  const { date = today, endDate, duration } = extended;
  return duration && !endDate ? { ...extended, ...createRange(date, duration) } : extended;
}

function draftStatement(
  segment: Segment,
  words: Words,
  forcedType: CaptureItemType | undefined,
  reference: Reference,
): Draft {
  const { head, openingPhrase } = segment.leadIn;
  const { priority, list, rejectedRanges } = words;
  const verb = findVerb(segment);
  const { parts: allParts, discardedRanges } = selectParts(words.schedules, { head, verb, rejectedRanges });
  const selectTitle = (start: Token, removedParts: SchedulePart[]): Token[] =>
    selectTitleTokens(words, {
      start,
      removedRanges: discardedRanges.concat(removedParts),
      isStatement: true,
    });

  // "Friday is Mom's birthday" starts after its "is", and an event after "I have a".
  const taskStart = openingPhrase && LINKING_VERBS.has(head.word) ? head.next : head;
  const eventStart = EVENT_INTRODUCTION.match(taskStart, reference)?.next ?? taskStart;
  const eventTokens = selectTitle(eventStart, allParts);
  const fullReading = mergeReadings(allParts);
  let event = forcedType === "task" ? null : findEvent(eventTokens, verb, fullReading);
  if (forcedType === "event") event ??= (verb ? null : readEvent(eventTokens, false)) ?? OTHER_EVENT;

  const parts = selectUsableParts(allParts, fullReading, event, reference.today);
  const removedParts = parts.filter((part) => isShownInFields(part, event));
  const start = event ? eventStart : taskStart;
  const isSameTitle = start === eventStart && removedParts.length === allParts.length;
  const titleTokens = isSameTitle ? eventTokens : selectTitle(start, removedParts);

  const usedReading = parts.length === allParts.length ? fullReading : mergeReadings(parts);
  const reading = isAbsence(event) ? extendAbsence(usedReading, reference) : usedReading;
  return { type: event ? "event" : "task", titleTokens, verb, event, parts, reading, priority, list };
}

/** Decides the segment's type, and which of its words are its title, its schedule, its priority and its list. */
export function draftItem(segment: Segment, context: CaptureContext, reference: Reference): Draft {
  const { forcedType, rejectedRanges = [] } = context;
  const words = readWords(segment, rejectedRanges);
  const asksQuestion = forcedType ? forcedType === "question" : isQuestion(segment);
  return asksQuestion ? draftQuestion(segment, words) : draftStatement(segment, words, forcedType, reference);
}

/** Gives `draft` the date that opened its sentence. A clock time or a range belongs to the first item alone. */
export function carryDate(draft: Draft, openingParts: readonly SchedulePart[]): void {
  const carriedParts = openingParts.filter(({ reading }) => {
    const isDay = !reading.endDate && (reading.date !== undefined || !reading.clock);
    return isDay && canCombine(draft.reading, reading);
  });
  if (carriedParts.length === 0) return;
  draft.parts = [...carriedParts, ...draft.parts];
  draft.reading = mergeReadings(draft.parts);
}
