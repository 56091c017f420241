import { addPhrase, addWord, type Clause, hasDate, openClause } from "./clause";
import { isExplicit, type Link } from "./link";
import { startsWithQuestion } from "./questionStarts";
import { startsWithStatement } from "./statementStarts";
import { startsWithVerb } from "./verbStarts";
import { canStartLeadIn, type LeadIn, readLeadIn } from "../clauses/leadIn";
import { startsNextGrocery } from "../lists/groceries";
import type { Reference } from "../rules/defineRule";
import { isFreeWord, isQuestionMark, listTokens, type Token, type TokenRange } from "../tokens/token";
import { isContentWord, isNumeric, isPlural, isPossessive, matchTerm } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import {
  CONNECTORS,
  FUNCTION_WORDS,
  OBJECT_PRONOUNS,
  PARTICLES,
  PREPOSITIONS,
} from "../vocabulary/functionWords";
import { FIXED_PAIRS, PLURAL_MODIFIERS } from "../vocabulary/groceries";

/** The tokens of one item, or a retraction of the item before. */
export type Piece = TokenRange & { isRetraction: boolean };

const COMMAS = defineWords(", - … ... /");
const FINAL_ADVERBS = defineWords("again too now soon here there first already please asap due on in");
const MESSAGE_VERBS = defineWords("text email message whatsapp dm");

function isComma(token: Token): boolean {
  return token.word === "," || (COMMAS.has(token.word) && token.hasSpaceBefore && token.next.hasSpaceBefore);
}

function readLink(token: Token): Link {
  if (!token.phrase && (isComma(token) || CONNECTORS.has(token.word))) {
    const connector = isComma(token) ? token.next : token;
    const isAnd = connector.word === "and" || connector.word === "&" || connector.word === "+";
    if (CONNECTORS.has(isAnd ? connector.next.word : connector.word)) return "connector";
    return isAnd ? "and" : "comma";
  }
  return token.previous.phrase ? "phrase" : "none";
}

/** True when an item could end with the word before `token`. */
function canEndBefore(clause: Clause, token: Token, link: Link): boolean {
  const { previous } = token;
  // A dash after a noun phrase follows a topic: "Client notes - type up".
  if (token.word === "-" && !clause.verb && !clause.isQuestion && !clause.hasDate) return false;
  if (previous.phrase?.kind === "schedule" && previous.phrase.isAttribute) return false;
  if (link === "phrase") return clause.hasObject || clause.hasDate || clause.hasTime;
  const isFinalWord =
    !FUNCTION_WORDS.has(previous.word) ||
    OBJECT_PRONOUNS.has(previous.word) ||
    FINAL_ADVERBS.has(previous.word) ||
    (PARTICLES.has(previous.word) && !PREPOSITIONS.has(previous.word));
  if (isExplicit(link))
    return isFinalWord || link !== "connector" || token.word === "and" || isComma(token) || clause.isQuestion;
  if (
    !isFinalWord ||
    (previous.kind === "mark" && previous.word !== ")" && previous.word.length < 2) ||
    (/^(?:on|in)$/.test(previous.word) && !clause.isQuestion)
  )
    return false;
  if (isPossessive(previous) && !PREPOSITIONS.has(previous.previous.word)) return false;
  if (clause.isQuestion) return clause.wordCount >= 3;
  return (
    clause.hasObject &&
    (clause.verb !== null || clause.wordCount >= 2) &&
    !(isNumeric(previous) && clause.wordCount === 2)
  );
}

function isFixedPair(and: Token): boolean {
  return [and.previous, and.previous.previous].some(
    (first) => (matchTerm(first, FIXED_PAIRS)?.startIndex ?? 0) > and.next.startIndex,
  );
}

/** A plural is the last word of its noun phrase. */
function followsPlural(token: Token): boolean {
  const { previous } = token;
  return (
    isPlural(previous) && !PLURAL_MODIFIERS.has(previous.word) && isContentWord(token) && !isNumeric(token)
  );
}

function startsEntry(clause: Clause, token: Token, link: Link, sentence: Sentence): boolean {
  const isUnderHeading = token.listScope?.next.kind === "lineBreak";
  if (link === "and" && isUnderHeading && !sentence.hasCommas) return token === clause.groceryEnd;
  if (link !== "none") return isExplicit(link) && token.word !== "-";
  // Dictation leaves out the commas of "milk, eggs and bread". Lines under a heading are separated already.
  if (sentence.hasCommas || isUnderHeading) return false;
  if (token === clause.groceryEnd)
    return startsNextGrocery(token) || (sentence.hasAnd && followsPlural(token));
  return sentence.hasAnd && followsPlural(token);
}

/** True when the phrase after a link is an afterthought to the item before it: "call Sam, tomorrow, and …". */
function isAfterthought(clause: Clause, token: Token, link: Link): boolean {
  const phrase = link === "comma" ? token.next.phrase : token.phrase;
  if (!phrase || phrase.kind === "add" || (isExplicit(link) && link !== "comma")) return false;
  if (phrase.kind === "list") return phrase.next.previous.word !== ":";
  if (phrase.kind !== "schedule") return phrase.next.word !== ":";
  if (phrase.isCorrection) return true;
  const isSecondDate = clause.hasDate && hasDate(phrase);
  if (link === "comma")
    return (
      !isSecondDate && (!isFreeWord(phrase.next) || CONNECTORS.has(phrase.next.word) || !hasDate(phrase))
    );
  // A second date opens the next item: "call Sam today tomorrow pay rent", "tomorrow call Sam Friday pay rent".
  return !isSecondDate || phrase.first.word === "for" || (link === "none" && !clause.opensWithDate);
}

function startsItem(clause: Clause, leadIn: LeadIn, link: Link, reference: Reference): boolean {
  const { head } = leadIn;
  const isMessage = link === "none" && clause.wordCount <= 2 && MESSAGE_VERBS.has(clause.head.word);
  if (!isFreeWord(head))
    return leadIn.hasRequest && (link === "and" || link === "connector" || head.previous.word === "to");
  // "Remind me to call Sam and to buy milk", but not "ask Sam to call and to pay".
  if (head.previous.word === "to" && !leadIn.hasRequest && clause.head.previous.word !== "to") return false;
  if (leadIn.hasQuestionLabel) return link !== "none" || head.previous.word === ":";
  if (leadIn.hasRequest) return link !== "none" || !(clause.isEmbedding || isMessage || clause.awaitsVerb);
  if (head.listScope && head.listScope !== clause.head.listScope) return true;
  if (leadIn.openingPhrase && clause.hasDate && isExplicit(link) && !PREPOSITIONS.has(head.word)) return true;
  return (
    startsWithQuestion(clause, head, link) ||
    startsWithVerb(clause, head, link) ||
    (!isMessage && startsWithStatement(clause, head, link, reference))
  );
}

type Sentence = TokenRange & { hasCommas: boolean; hasAnd: boolean; isAsked: boolean };

/** Returns the lead-in of the item that starts at `token`, or null when `clause` goes on. */
function findItemStart(
  clause: Clause,
  token: Token,
  sentence: Sentence,
  reference: Reference,
): LeadIn | null {
  const link = readLink(token);
  if (clause.wordCount === 0 || (token.kind === "mark" && !isExplicit(link) && !token.phrase)) return null;
  if (isAfterthought(clause, token, link) || (link === "and" && isFixedPair(token))) return null;
  const isNextEntry = clause.isEntry && startsEntry(clause, token, link, sentence);
  if (!isNextEntry && !token.phrase && !canEndBefore(clause, token, link)) return null;

  const leadIn = readLeadIn(token, sentence.next, reference);
  if (isNextEntry) return isFreeWord(leadIn.head) ? leadIn : null;
  // "Should we rent a car and drive the coast?" is one question.
  const isInsideQuestion = clause.isQuestion && sentence.isAsked && !leadIn.hasRequest;
  if (isInsideQuestion)
    return startsWithQuestion(clause, leadIn.head, link) && isExplicit(link) ? leadIn : null;
  const hasFiller =
    link === "none" &&
    leadIn.head !== token &&
    !leadIn.hasRequest &&
    (token.phrase !== null || canStartLeadIn(token));
  return startsItem(clause, leadIn, hasFiller ? "phrase" : link, reference) ? leadIn : null;
}

/** Returns the token after the one at `token`, or after its phrase or its run of connectors. */
function consumeToken(clause: Clause, token: Token): Token {
  const { phrase } = token;
  if (phrase) {
    if (phrase.kind === "schedule") addPhrase(clause, phrase);
    return phrase.next;
  }
  if (token.kind === "word") addWord(clause, token);
  return token.next;
}

/** Splits one sentence wherever a new item starts. */
export function splitSentence(range: TokenRange, reference: Reference): Piece[] {
  const entryTokens = listTokens(range).filter(({ listScope }) => listScope);
  const sentence: Sentence = {
    ...range,
    hasCommas: entryTokens.some(isComma),
    hasAnd: entryTokens.some(({ word }) => word === "and"),
    isAsked: isQuestionMark(range.next),
  };
  const pieces: Piece[] = [];
  let first = range.first;
  let clause = openClause(readLeadIn(first, range.next, reference));
  let token = clause.head;

  while (token !== range.next) {
    if (token.phrase?.kind === "retraction") {
      if (clause.wordCount > 0) pieces.push({ first, next: token, isRetraction: false });
      pieces.push({ first: token, next: token.phrase.next, isRetraction: true });
      first = token.phrase.next;
      clause = openClause(readLeadIn(first, range.next, reference));
      token = clause.head;
      continue;
    }
    const leadIn = findItemStart(clause, token, sentence, reference);
    if (!leadIn) {
      token = consumeToken(clause, token);
      continue;
    }
    if (!clause.awaitsMainClause) {
      pieces.push({ first, next: token, isRetraction: false });
      first = token.kind === "mark" && !token.phrase ? token.next : token;
    }
    clause = openClause(leadIn);
    token = clause.head;
  }
  if (first !== range.next) pieces.push({ first, next: range.next, isRetraction: false });
  return pieces;
}
