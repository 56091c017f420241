import { isImperative } from "../clauses/imperatives";
import type { LeadIn } from "../clauses/leadIn";
import { isQuestionWord, startsQuestion } from "../clauses/questions";
import { matchGrocery } from "../lists/groceries";
import type { SchedulePhrase, Token } from "../tokens/token";
import { isContentWord, isVerb, startsObject } from "../tokens/wordClasses";
import {
  AUXILIARIES,
  CONNECTORS,
  CONTRACTED_QUESTION_WORDS,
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
  PRODUCT_NOUNS,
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
  wordCount: number;
  /** Has a word other than verbs and their particles. */
  hasObject: boolean;
  hasDate: boolean;
  hasTime: boolean;
  opensWithDate: boolean;
  /** In an entry, the token after the last grocery term. */
  groceryEnd: Token | null;
};

const INTRODUCTIONS = /^(?:if|when|once|while|after|before|since|because|unless|at|in|during|for|on)$/;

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
  return (
    (!isClearVerb && PRODUCT_NOUNS.has(verb.next.word)) ||
    (NOUN_LIKE_VERBS.has(verb.word) && isContentWord(verb.next))
  );
}

export function openClause({ head, hasRequest, hasQuestionLabel, openingPhrase }: LeadIn): Clause {
  const isQuestion = hasQuestionLabel || (!hasRequest && startsQuestion(head));
  const isInfinitive = hasRequest && head.previous.word === "to" && isContentWord(head);
  const verb =
    !isQuestion &&
    (isInfinitive || isImperative(head) || (isContentWord(head) && /^(?:the|my|our)$/.test(head.next.word)))
      ? head
      : null;
  const clause: Clause = {
    head,
    verb,
    isQuestion,
    isEntry: head.listScope !== null && !isQuestion && (!verb || mayBeModifier(verb)),
    awaitsMainClause: !isQuestion && INTRODUCTIONS.test(head.word),
    awaitsAuxiliary: isQuestion && isQuestionWord(head),
    awaitsVerb: isQuestion,
    isEmbedding: false,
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

function updateEmbedding(clause: Clause, token: Token): void {
  const { word, next } = token;
  if (word === "that") {
    clause.isEmbedding ||= SUBJECT_PRONOUNS.has(next.word) || startsObject(next);
  } else if (SUBORDINATORS.has(word)) {
    clause.isEmbedding ||= token !== clause.head && next.word !== "to";
  } else if (REPORTING_VERBS.has(word) || (word === "have" && token === clause.verb)) {
    clause.isEmbedding = true;
  } else if (/^(?:about|for|to|re|with)$/.test(word)) {
    clause.isEmbedding = false;
  }
}

function updateQuestion(clause: Clause, token: Token): void {
  const { word } = token;
  const isLinking = LINKING_VERBS.has(word) || CONTRACTED_QUESTION_WORDS.has(word);
  if (isLinking || AUXILIARIES.has(word) || (clause.wordCount > 0 && clause.head.word === "who"))
    clause.awaitsAuxiliary = false;
  const followsSubject = SUBJECT_PRONOUNS.has(token.previous.word) || isContentWord(token.previous);
  const isMainVerb =
    clause.wordCount >= 2 &&
    followsSubject &&
    ((isVerb(token) && !NOUN_LIKE_VERBS.has(word)) ||
      STATIVE_VERBS.has(word) ||
      SUBJECT_PRONOUNS.has(token.previous.word));
  if (isLinking || (isMainVerb && !clause.awaitsAuxiliary) || (clause.head.word === "who" && /s$/.test(word)))
    clause.awaitsVerb = false;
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
