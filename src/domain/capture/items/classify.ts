import { isImperative } from "../clauses/imperatives";
import { startsQuestion } from "../clauses/questions";
import { isAbsence } from "../events/absences";
import { OTHER_EVENT, readEvent } from "../events/readEvent";
import type { EventReading } from "../events/types";
import type { Reading } from "../schedule/types";
import type { Segment } from "../splitting/splitItems";
import type { Token } from "../tokens/token";
import { isContentWord } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { LINKING_VERBS, SUBJECT_PRONOUNS } from "../vocabulary/functionWords";

const INFINITIVE_MARKERS = defineWords("to gotta must should");
const APP_REQUEST_STARTS = defineWords("can could would will remind add put");

export function isQuestion({ leadIn, isAsked }: Segment): boolean {
  const { head, questionHead, hasRequest, hasQuestionLabel, openingPhrase } = leadIn;
  if (hasQuestionLabel) return true;
  // Dictation punctuates a request to the app as a question: "Can you remind me to …?"
  if (isAsked) return !hasRequest || !APP_REQUEST_STARTS.has(questionHead.word);
  // "Friday is Mom's birthday".
  if (openingPhrase && LINKING_VERBS.has(head.word)) return SUBJECT_PRONOUNS.has(head.next.word);
  return !hasRequest && startsQuestion(head);
}

/** Returns the imperative verb that the segment's title starts with. After "need to", any word is one. */
export function findVerb({ leadIn: { head, hasRequest }, next }: Segment): Token | null {
  let verb = head;
  while (verb !== next && verb.kind === "mark") verb = verb.next;
  const isInfinitive =
    hasRequest && INFINITIVE_MARKERS.has(verb.previous.word) && (isContentWord(verb) || verb.word === "be");
  return verb !== next && (isInfinitive || isImperative(verb)) ? verb : null;
}

/** Returns what kind of event a dated item is, or null when it is a task. */
export function findEvent(
  titleTokens: readonly Token[],
  verb: Token | null,
  reading: Reading,
): EventReading | null {
  const { date, endDate, clock, dayPart, repeat } = reading;
  const absence = reading.absence ?? reading.duration;
  if (endDate) return (verb ? readEventAfterVerb(titleTokens) : readEvent(titleTokens, true)) ?? OTHER_EVENT;
  if (verb || !(date ?? absence ?? clock ?? dayPart ?? repeat)) return null;
  const event = readEvent(titleTokens, absence !== undefined);
  // Only birthdays recur as events.
  if (repeat) return event?.kind === "birthday" && repeat === "yearly" ? event : null;
  return (date ?? clock ?? dayPart) || isAbsence(event) ? event : null;
}

/** "Take leave Dec 3-5" is still a vacation, but its verb is nobody's name. */
function readEventAfterVerb(titleTokens: readonly Token[]): EventReading | null {
  const event = readEvent(titleTokens, false);
  return event && { kind: event.kind, person: null };
}
