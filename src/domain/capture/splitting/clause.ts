import { isImperative } from "../clauses/imperatives";
import type { LeadIn } from "../clauses/leadIn";
import { isQuestionWord, startsQuestion } from "../clauses/questions";
import { matchGrocery } from "../lists/groceries";
import type { SchedulePhrase, Token } from "../tokens/token";
import { isContentWord, isPerson, isVerb, startsObject } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import {
  AUXILIARIES,
  CONNECTORS,
  CONTRACTED_QUESTION_WORDS,
  CONTRACTED_SUBJECTS,
  DEFINITE_DETERMINERS,
  DETERMINERS,
  FUNCTION_WORDS,
  LINKING_VERBS,
  PARTICLES,
  PREPOSITIONS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
} from "../vocabulary/functionWords";
import {
  FREQUENT_VERBS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
  REPORTING_VERBS,
  STATIVE_VERBS,
} from "../vocabulary/verbs";

/** What is known of the item that the splitter is reading. */
export type Clause = {
  head: Token;
  verb: Token | null;
  isQuestion: boolean;
  /** One of several entries named for a list, so that any comma or "and" ends it. */
  isEntry: boolean;
  /** Starts as "if it rains" or "after work" does, and its main clause is still to come. */
  awaitsMainClause: boolean;
  /** A question that has not reached its auxiliary ("what time …") or its verb ("does Sam …"). */
  awaitsAuxiliary: boolean;
  awaitsVerb: boolean;
  /** Inside a dependent clause, or after a verb that takes one: "tell Sam …", "check if …". */
  isEmbedding: boolean;
  /** `wordCount` at the start of that dependent clause, and whether it has had a verb since. */
  embeddingIndex: number;
  hasEmbeddedVerb: boolean;
  wordCount: number;
  /** Has a word other than verbs and their particles. */
  hasObject: boolean;
  hasDate: boolean;
  hasTime: boolean;
  opensWithDate: boolean;
  /** In an entry, the token after the last grocery term. */
  groceryEnd: Token | null;
};

const INTRODUCTIONS = defineWords("if when once while after before since because unless at in during for on");
/** Show that a reporting verb has a noun phrase after it, and not a clause: "ask Sam about the car". */
const TOPIC_PREPOSITIONS = defineWords("about for to re with");
const MIN_CLAUSE_WORD_COUNT = 4;
const MAX_WORD_COUNT_BEFORE_VERB = 6;

export function hasDate({ parts }: SchedulePhrase): boolean {
  return parts.some(({ reading }) => reading.date ?? reading.repeat ?? reading.absence);
}

export function hasTime({ parts }: SchedulePhrase): boolean {
  return parts.some(({ reading }) => reading.clock);
}

export function addPhrase(clause: Clause, phrase: SchedulePhrase): void {
  clause.hasDate ||= hasDate(phrase);
  clause.hasTime ||= hasTime(phrase);
}

/** True for the "pipe" of "pipe clips", which could be a verb outside a list of things. */
function mayBeModifier(verb: Token): boolean {
  const isClearVerb = PLAIN_VERBS.has(verb.word) || FREQUENT_VERBS.has(verb.word);
  return !isClearVerb && isContentWord(verb.next) && !isPerson(verb.next);
}

export function openClause({ head, hasRequest, hasQuestionLabel, openingPhrase }: LeadIn): Clause {
  const isQuestion = hasQuestionLabel || (!hasRequest && startsQuestion(head));
  const isInfinitive = hasRequest && head.previous.word === "to" && isContentWord(head);
  const verb =
    !isQuestion &&
    (isInfinitive || isImperative(head) || (isContentWord(head) && DEFINITE_DETERMINERS.has(head.next.word)))
      ? head
      : null;
  const clause: Clause = {
    head,
    verb,
    isQuestion,
    isEntry: head.listScope !== null && !isQuestion && (!verb || mayBeModifier(verb)),
    awaitsMainClause: !isQuestion && INTRODUCTIONS.has(head.word),
    awaitsAuxiliary: isQuestion && isQuestionWord(head),
    awaitsVerb: isQuestion,
    isEmbedding: false,
    embeddingIndex: 0,
    hasEmbeddedVerb: false,
    wordCount: 0,
    hasObject: false,
    hasDate: false,
    hasTime: false,
    opensWithDate: openingPhrase !== null,
    groceryEnd: null,
  };
  if (openingPhrase) addPhrase(clause, openingPhrase);
  return clause;
}

function opensEmbedding(clause: Clause, token: Token): boolean {
  const { word, next } = token;
  if (word === "that") return SUBJECT_PRONOUNS.has(next.word) || startsObject(next);
  if (SUBORDINATORS.has(word)) return token !== clause.head && next.word !== "to";
  return REPORTING_VERBS.has(word) || (word === "have" && token === clause.verb);
}

function updateEmbedding(clause: Clause, token: Token): void {
  const { word } = token;
  if (opensEmbedding(clause, token)) {
    clause.isEmbedding = true;
    clause.embeddingIndex = clause.wordCount;
    clause.hasEmbeddedVerb = false;
  } else if (clause.isEmbedding) {
    const isComplete =
      clause.hasEmbeddedVerb && clause.wordCount - clause.embeddingIndex >= MIN_CLAUSE_WORD_COUNT;
    clause.isEmbedding = !isComplete && !TOPIC_PREPOSITIONS.has(word);
    clause.hasEmbeddedVerb ||=
      AUXILIARIES.has(word) || CONTRACTED_SUBJECTS.has(word) || isVerb(token) || /..(?:ed|es)$/.test(word);
  }
}

function isMainVerb(clause: Clause, token: Token): boolean {
  const { word, previous } = token;
  if (clause.awaitsAuxiliary || clause.wordCount < 2) return false;
  if (SUBJECT_PRONOUNS.has(previous.word))
    return !FUNCTION_WORDS.has(word) || word === "have" || word === "do";
  return (
    !DETERMINERS.has(previous.word) &&
    (STATIVE_VERBS.has(word) || (isVerb(token) && !NOUN_LIKE_VERBS.has(word)))
  );
}

function updateQuestion(clause: Clause, token: Token): void {
  const { word } = token;
  // "Who" is its own subject, so the word after it is a verb.
  const isAfterWho = clause.wordCount === 1 && clause.head.word === "who";
  const isLinking = LINKING_VERBS.has(word) || CONTRACTED_QUESTION_WORDS.has(word);
  const isPastVerb = clause.wordCount >= MAX_WORD_COUNT_BEFORE_VERB;
  if (isLinking || isPastVerb || isMainVerb(clause, token) || (isAfterWho && word.endsWith("s")))
    clause.awaitsVerb = false;
  if (isLinking || isPastVerb || isAfterWho || AUXILIARIES.has(word)) clause.awaitsAuxiliary = false;
}

/** Updates `clause` with its next free word. */
export function addWord(clause: Clause, token: Token): void {
  const { word, previous } = token;
  updateEmbedding(clause, token);
  if (clause.isQuestion) updateQuestion(clause, token);
  if (!clause.hasObject && token !== clause.verb) {
    const isJoinedVerb = (previous.word === "and" || previous.word === ",") && isVerb(token);
    clause.hasObject = !isJoinedVerb && !PARTICLES.has(word) && !CONNECTORS.has(word);
  }
  if (clause.isEntry) {
    // "Lunch with Sam and Priya" is one entry, and so is "a bag of salt and vinegar crisps".
    if (PREPOSITIONS.has(word) && word !== "of" && word !== "for") clause.isEntry = false;
    if (!clause.groceryEnd || clause.groceryEnd.startIndex <= token.startIndex)
      clause.groceryEnd = matchGrocery(token);
  }
  clause.wordCount += 1;
}
