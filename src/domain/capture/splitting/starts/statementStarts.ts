import { isImperative } from "../../clauses/imperatives";
import { EVENT_INTRODUCTION, readEvent } from "../../events/readEvent";
import type { EventReading } from "../../events/types";
import { definePhrases, type Reference } from "../../matching/defineRule";
import type { SchedulePhrase, Token } from "../../tokens/token";
import {
  isContentWord,
  isKnownPerson,
  isPerson,
  isPossessive,
  isVerb,
  startsObject,
} from "../../tokens/wordClasses";
import { defineWords } from "../../vocabulary/defineWords";
import { CONNECTORS, PREPOSITIONS } from "../../vocabulary/functionWords";
import { MEALS, OCCASIONS, STANDALONE_OCCASIONS } from "../../vocabulary/occasions";
import { ARRANGING_VERBS, CONTACT_VERBS, PLAIN_VERBS, SHOPPING_VERBS } from "../../vocabulary/verbs";
import { type Clause, hasDate, hasTime } from "../clause";
import { isExplicit, type Link } from "../link";

/** Their object can be a meal, which is also an occasion. */
const MEAL_VERBS = defineWords("make cook pack");
/** Before a relative, these belong to the same subject: "my little brother". */
const KINSHIP_ADJECTIVES = defineWords("little baby big older younger best");

const MAX_WORD_COUNT = 9;
const PERSONAL_SUBJECT_STARTS = defineWords("my our i i'm im i'll i've we we're we'll we've");
const OTHER_SUBJECT_STARTS = defineWords("the a an there's it's he's she's they're will may off away");
const PREDICATE_STARTS = defineWords("is are will turns away off on out");
/** Make the words before a date a whole statement. */
const STATEMENT_VERBS = defineWords("is are am i'm im we're be turns has");
const INNER_MARKS = defineWords("' & @ ( ) /");

const SHORTAGE = definePhrases(true, [
  "we're|were|i'm|im also? all|almost|nearly|running|completely? out of",
  "we|i are|am also? all|almost|nearly|running|completely? out of",
  "we're|i'm? also? running low on",
  "we're|i'm also? low on",
  "we|i|we've|i've ran|run out of",
  "we|i also|still? need",
]);

/** The words from a possible item's start up to its date or time. */
type Statement = { words: Token[]; phrase: SchedulePhrase; event: EventReading | null; hasVerb: boolean };

/** True when a later item starts at `token`, so the date after it is not that of the words before it. */
function startsOtherItem(token: Token): boolean {
  const { word, previous } = token;
  if (!isContentWord(previous) || isPerson(previous) || isPossessive(previous)) return false;
  if (PERSONAL_SUBJECT_STARTS.has(word) || word === "don't") return true;
  if (isVerb(token))
    return (
      startsObject(token.next) ||
      isKnownPerson(token.next) ||
      (PLAIN_VERBS.has(word) && isContentWord(token.next))
    );
  const isRole = OCCASIONS.has(word) || /(?:er|or|ant)$/.test(word);
  return (
    isKnownPerson(token) &&
    !isRole &&
    (isPossessive(token) || PREDICATE_STARTS.has(token.next.word)) &&
    !KINSHIP_ADJECTIVES.has(previous.word)
  );
}

function isBreak(token: Token): boolean {
  const { word, previous, next } = token;
  if (token.kind !== "word") return !INNER_MARKS.has(word) && !(word === "," && next.phrase);
  const joinsPeople = word === "and" && isPerson(previous) && (isContentWord(next) || next.word === "i");
  return CONNECTORS.has(word) && !joinsPeople;
}

function readStatement(head: Token): Statement | null {
  const words: Token[] = [];
  let token = head;
  for (; !token.phrase; token = token.next) {
    if (words.length > MAX_WORD_COUNT || isBreak(token) || (token !== head && startsOtherItem(token)))
      return null;
    words.push(token);
  }
  const { phrase } = token;
  if (phrase.kind !== "schedule" || phrase.isCorrection) return null;
  const mayLastDays = phrase.parts.some(
    ({ reading }) => reading.endDate ?? reading.absence ?? reading.duration,
  );
  const hasVerb = phrase.first.word === "due" || words.some(({ word }) => STATEMENT_VERBS.has(word));
  return { words, phrase, event: readEvent(words, mayLastDays), hasVerb };
}

function hasRange({ phrase }: Statement): boolean {
  return phrase.parts.some(({ reading }) => reading.endDate ?? reading.absence);
}

function isComplete(clause: Clause): boolean {
  return clause.isQuestion || clause.hasDate || (clause.verb !== null && clause.hasObject);
}

/** True for "dentist" and "lunch with" when they are not the end of the clause's own object. */
function isStandaloneOccasion(clause: Clause, head: Token): boolean {
  if (!STANDALONE_OCCASIONS.has(head.word) || !isComplete(clause)) return false;
  const verb = clause.verb?.word ?? "";
  const isArranged = ARRANGING_VERBS.has(verb) && !CONTACT_VERBS.has(verb);
  const isModified = PREPOSITIONS.has(head.previous.previous.word) || isPossessive(head.previous);
  return !isArranged && !isModified && (!MEALS.has(head.word) || head.next.word === "with");
}

/** With nothing before it, only somebody's event or a plain occasion starts an item. */
function startsUnlinkedEvent(clause: Clause, head: Token): boolean {
  const isOccasion = isStandaloneOccasion(clause, head);
  const isBeforePredicate = isContentWord(head) && PREDICATE_STARTS.has(head.next.word) && !head.next.phrase;
  const isPersonal = PERSONAL_SUBJECT_STARTS.has(head.word) || isPossessive(head) || isPerson(head);
  const statement =
    isOccasion || isPersonal || isBeforePredicate || head.word === "the" ? readStatement(head) : null;
  if (!statement?.event) return false;
  const { event, hasVerb } = statement;
  if (event.kind === "other") return isOccasion || (hasVerb && !isBeforePredicate && isComplete(clause));
  // Without a verb, "drop the parcel off" and "put the toys away" would have an absent person.
  return hasVerb || (isKnownPerson(head) && (hasRange(statement) || event.kind === "birthday"));
}

/** True for the haircut of "book the dentist and a haircut on Friday". */
function isSecondObject(clause: Clause, { words, phrase, hasVerb }: Statement): boolean {
  const verb = clause.verb?.word ?? "";
  const takesOccasions = ARRANGING_VERBS.has(verb) || SHOPPING_VERBS.has(verb) || MEAL_VERBS.has(verb);
  return takesOccasions && !clause.hasDate && words.length <= 2 && !hasVerb && !hasTime(phrase);
}

function startsLinkedStatement(clause: Clause, head: Token, link: Link): boolean {
  const statement = readStatement(head);
  if (!statement) return false;
  const { phrase, event, hasVerb } = statement;
  const hasSecondDate = hasDate(phrase) ? clause.hasDate : clause.hasTime && hasTime(phrase);
  const isOwnDate = phrase.first.word !== "for" && phrase.first.word !== "to";
  if (hasSecondDate && isOwnDate && !(clause.opensWithDate && link === "and")) return true;

  // "Sam and Priya away" and "Sam, Jo and Priya away" are one item each.
  const followsName = isPerson(head.previous.previous);
  if (!isComplete(clause) && (link === "and" ? clause.wordCount <= 3 : followsName && isPerson(head)))
    return false;
  if (event) return link !== "and" || event.kind !== "other" || !isSecondObject(clause, statement);
  if (hasVerb || link === "connector" || (clause.isQuestion && !clause.awaitsVerb && link === "comma"))
    return true;
  return statement.phrase.parts.some(({ reading }) => reading.endDate) && link === "comma" && !followsName;
}

function startsShortage(head: Token, link: Link, reference: Reference): boolean {
  if (head.word === "out") return link !== "none" && head.next.word === "of";
  const shortage = SHORTAGE.match(head, reference);
  // "The milk we need for the cake" has no object after "need".
  return (
    shortage !== null && (link !== "none" || isContentWord(shortage.next) || startsObject(shortage.next))
  );
}

/** True when an event, a dated noun phrase or a shortage ("we're out of milk") starts a new item at `head`. */
export function startsWithStatement(clause: Clause, head: Token, link: Link, reference: Reference): boolean {
  if (!isExplicit(link) && clause.isEmbedding) return false;
  if (startsShortage(head, link, reference)) return true;
  const introduction = EVENT_INTRODUCTION.match(head, reference);
  const introduced = introduction && readStatement(introduction.next);
  if (introduced && (link !== "none" || introduced.event)) return true;
  if (link === "none") return startsUnlinkedEvent(clause, head);

  const isSubject =
    isContentWord(head) || PERSONAL_SUBJECT_STARTS.has(head.word) || OTHER_SUBJECT_STARTS.has(head.word);
  const continuesVerb =
    clause.verb !== null && isImperative(head) && !isContentWord(head.next) && !head.next.phrase;
  return isSubject && !continuesVerb && startsLinkedStatement(clause, head, link);
}
