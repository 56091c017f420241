import { readEvent } from "../clauses/events";
import { definePhrases, type Reference } from "../rules/defineRule";
import type { SchedulePhrase, Token } from "../tokens/token";
import { isContentWord, isKnownPerson, isPerson, isPossessive } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS, PREPOSITIONS } from "../vocabulary/functionWords";
import { STANDALONE_OCCASIONS } from "../vocabulary/occasions";
import { ARRANGING_VERBS, CONTACT_VERBS } from "../vocabulary/verbs";
import { type Clause, hasDate, hasTime } from "./clause";
import { isExplicit, type Link } from "./link";

const MAX_WORD_COUNT = 9;
const SUBJECT_STARTS = defineWords(
  "the a an my our i i'm im i've i'll we we're we've we'll there's it's he's she's they're",
);
const PERSONAL_SUBJECT_STARTS = defineWords("my our i i'm im i'll we we're we'll");
const PREDICATE_STARTS = defineWords("is are will turns away off on out");

/** "I have a" and the like, which introduce an event and are left out of its title. */
export const EVENT_INTRODUCTION = definePhrases(true, [
  "i|we also|still? have got? a|an?",
  "i've|ive|we've also? got? a|an?",
  "i|we? got a|an",
  "there's|theres also? a|an?",
  "there is a|an",
  "it's",
]);

const SHORTAGE = definePhrases(true, [
  "we're|were|i'm|im also? all|almost|nearly|running|completely? out of",
  "we|i are|am also? all|almost|nearly|running|completely? out of",
  "we're|i'm? also? running low on",
  "we're|i'm also? low on",
  "we|i|we've|i've ran|run out of",
  "we|i also|still? need",
]);

type DatedWords = { words: Token[]; phrase: SchedulePhrase };

/** Returns the words from `head` up to their date or time, when that comes before any break. */
function readDatedWords(head: Token): DatedWords | null {
  const words: Token[] = [];
  for (let token = head; words.length <= MAX_WORD_COUNT; token = token.next) {
    if (token.phrase)
      return token.phrase.kind === "schedule" && !token.phrase.isCorrection
        ? { words, phrase: token.phrase }
        : null;
    const joinsNames = token.word === "and" && isPerson(token.previous) && isPerson(token.next);
    const isBreak =
      token.kind !== "word" && !(token.word === "," && token.next.phrase) && !/^['&@()/]$/.test(token.word);
    if (isBreak || (CONNECTORS.has(token.word) && !joinsNames)) return null;
    words.push(token);
  }
  return null;
}

function mayLastDays({ parts }: SchedulePhrase): boolean {
  return parts.some(({ reading }) => reading.endDate ?? reading.absence ?? reading.duration);
}

/** With nothing before it, only a person's absence or birthday, or a plain occasion, starts an item. */
function startsUnlinkedEvent(clause: Clause, head: Token): boolean {
  const isOccasion = STANDALONE_OCCASIONS.has(head.word);
  const isSubject =
    PERSONAL_SUBJECT_STARTS.has(head.word) ||
    isPossessive(head) ||
    isPerson(head) ||
    (isContentWord(head) && PREDICATE_STARTS.has(head.next.word) && !head.next.phrase);
  const dated = isOccasion || isSubject ? readDatedWords(head) : null;
  const event = dated && readEvent(dated.words, mayLastDays(dated.phrase));
  if (!event) return false;
  if (event.kind !== "other") {
    // "Drop the parcel off", "put the toys away" and "give Sam the day off" have no absent person.
    const isStated = dated.words.some(({ word }) => /^(?:is|are|am|i'm|im|we're|turns|be)$/.test(word));
    return isStated || (isKnownPerson(head) && (mayLastDays(dated.phrase) || event.kind === "birthday"));
  }
  const verb = clause.verb?.word ?? "";
  const isObject =
    (ARRANGING_VERBS.has(verb) && !CONTACT_VERBS.has(verb)) ||
    PREPOSITIONS.has(head.previous.previous.word) ||
    isPossessive(head.previous);
  const isMeal = /^(?:lunch|dinner|brunch|coffee|drinks)$/.test(head.word);
  const isComplete = clause.verb !== null || clause.isQuestion || clause.hasDate;
  return isOccasion && isComplete && !isObject && (!isMeal || head.next.word === "with");
}

function startsLinkedStatement(clause: Clause, head: Token, link: Link): boolean {
  const dated = readDatedWords(head);
  if (!dated) return false;
  const { words, phrase } = dated;
  const hasSecondDate = hasDate(phrase) ? clause.hasDate : clause.hasTime && hasTime(phrase);
  if (hasSecondDate && !(clause.opensWithDate && link === "and") && !/^(?:for|to)$/.test(phrase.first.word))
    return true;

  // "Sam and Priya away" and "book the dentist and a haircut" are one item each.
  const isComplete =
    clause.isQuestion ||
    clause.hasDate ||
    (clause.verb !== null && clause.hasObject) ||
    link !== "and" ||
    clause.wordCount > 3;
  if (!isComplete) return false;
  const event = readEvent(words, mayLastDays(phrase));
  const isStated = phrase.first.word === "due" || words.some(({ word }) => /^(?:is|are)$/.test(word));
  if (!event)
    return (
      isStated ||
      link === "connector" ||
      (phrase.parts.some(({ reading }) => reading.endDate) &&
        link === "comma" &&
        !isPerson(head.previous.previous))
    );
  const verb = clause.verb?.word ?? "";
  const isSecondObject =
    link === "and" &&
    !clause.hasDate &&
    (ARRANGING_VERBS.has(verb) || /^(?:buy|get|order|make|cook|pack)$/.test(verb)) &&
    words.length <= 2 &&
    !isStated &&
    !hasTime(phrase);
  return event.kind !== "other"
    ? clause.verb !== null || clause.hasDate || clause.isQuestion || !isPerson(head.previous.previous)
    : !isSecondObject;
}

/** True when an event, a dated noun phrase or a shortage ("we're out of milk") starts a new item at `head`. */
export function startsWithStatement(clause: Clause, head: Token, link: Link, reference: Reference): boolean {
  if (!isExplicit(link) && clause.isEmbedding) return false;
  if (
    SHORTAGE.match(head, reference) ||
    (link !== "none" && head.word === "out" && head.next.word === "of")
  ) {
    // "The milk we need for the cake" has no object after "need".
    return (
      link !== "none" ||
      head.next.word !== "need" ||
      isContentWord(head.next.next) ||
      /^(?:more|some|a)$/.test(head.next.next.word)
    );
  }
  const introduction = EVENT_INTRODUCTION.match(head, reference);
  if (introduction) {
    const dated = readDatedWords(introduction.next);
    if (dated && (link !== "none" || readEvent(dated.words, mayLastDays(dated.phrase)))) return true;
  }
  if (link === "none") return startsUnlinkedEvent(clause, head);
  const canBeSubject =
    isContentWord(head) || SUBJECT_STARTS.has(head.word) || /^(?:will|may)$/.test(head.word);
  return canBeSubject && startsLinkedStatement(clause, head, link);
}
