import { addPhrase, addWord, type Clause, openClause } from "./clause";
import { canEndBefore, isTrailingPhrase } from "./itemEnds";
import { isExplicit, type Link, readLink } from "./link";
import { joinsFixedPair, readSeparators, type Separators, startsEntry } from "./starts/entryStarts";
import { startsWithQuestion } from "./starts/questionStarts";
import { startsWithStatement } from "./starts/statementStarts";
import { startsWithTaskVerb } from "./starts/verbStarts";
import { type LeadIn, readLeadIn } from "../clauses/leadIn";
import type { Reference } from "../matching/defineRule";
import { isFreeWord, isQuestionMark, type Token, type TokenRange } from "../tokens/token";
import { defineWords } from "../vocabulary/defineWords";
import { PREPOSITIONS } from "../vocabulary/functionWords";

/** The tokens of one item with their lead-in. `leadIn` is null for a retraction of the item before. */
export type Piece = TokenRange & { leadIn: LeadIn | null };

type Sentence = { range: TokenRange; reference: Reference; separators?: Separators };

/** The words after the recipient are the message: "text Sam I'm running late". */
const MESSAGE_VERBS = defineWords("text email message whatsapp dm");

function startsItem(clause: Clause, leadIn: LeadIn, link: Link, reference: Reference): boolean {
  const { head, hasRequest } = leadIn;
  const isInfinitive = head.previous.word === "to";
  // A request gets its row before its content arrives.
  const awaitsVerb = isInfinitive || head.previous.word === "i";
  if (!isFreeWord(head)) return hasRequest && (link === "and" || link === "connector" || awaitsVerb);
  // "Remind me to call Sam and to buy milk" has two items, and "ask Sam to call and to pay" one.
  if (isInfinitive && !hasRequest && clause.head.previous.word !== "to") return false;
  if (leadIn.hasQuestionLabel) return link !== "none" || head.previous.kind === "mark";

  const isMessage = link === "none" && clause.wordCount <= 2 && MESSAGE_VERBS.has(clause.head.word);
  if (hasRequest) return link !== "none" || !(clause.isEmbedding || isMessage || clause.awaitsVerb);
  if (head.listScope && head.listScope !== clause.head.listScope) return true;
  if (leadIn.openingPhrase && clause.hasDate && isExplicit(link) && !PREPOSITIONS.has(head.word)) return true;
  return (
    startsWithQuestion(clause, head, link) ||
    startsWithTaskVerb(clause, head, link) ||
    (!isMessage && startsWithStatement(clause, head, link, reference))
  );
}

/** Returns the lead-in of the item that starts at `token`, or null when `clause` goes on. */
function findItemStart(clause: Clause, token: Token, sentence: Sentence): LeadIn | null {
  if (clause.wordCount === 0) return null;
  const link = readLink(token);
  if (token.kind === "mark" && !isExplicit(link) && !token.phrase) return null;
  if (isTrailingPhrase(clause, token, link) || (link === "and" && joinsFixedPair(token))) return null;

  const { range, reference } = sentence;
  const isNextEntry =
    clause.isEntry && startsEntry(clause, token, link, (sentence.separators ??= readSeparators(range)));
  if (!isNextEntry && !token.phrase && !canEndBefore(clause, token, link)) return null;
  const leadIn = readLeadIn(token, range.next, reference);
  if (isNextEntry)
    return (isFreeWord(leadIn.head) && !leadIn.head.isFragment) || leadIn.hasRequest ? leadIn : null;

  // "Should we rent a car and drive the coast?" is one question.
  if (clause.isQuestion && !leadIn.hasRequest && isQuestionMark(range.next)) {
    return isExplicit(link) && startsWithQuestion(clause, leadIn.head, link) ? leadIn : null;
  }
  // A filler or an opening date marks a break as well as a closing date does.
  const hasFiller = link === "none" && leadIn.head !== token && !leadIn.hasRequest;
  return startsItem(clause, leadIn, hasFiller ? "phrase" : link, reference) ? leadIn : null;
}

/** Adds the word or the phrase at `token` to `clause`, and returns the token after it. */
function consumeToken(clause: Clause, token: Token): Token {
  const { phrase } = token;
  if (phrase?.kind === "schedule") addPhrase(clause, phrase);
  if (!phrase && token.kind === "word") addWord(clause, token);
  return (phrase ?? token).next;
}

/** Splits one sentence wherever a new item starts. */
export function splitSentence(range: TokenRange, reference: Reference): Piece[] {
  const sentence: Sentence = { range, reference };
  const pieces: Piece[] = [];
  let first = range.first;
  let leadIn = readLeadIn(first, range.next, reference);
  let clause = openClause(leadIn);

  for (let token = clause.head; token !== range.next;) {
    const retraction = token.phrase?.kind === "retraction" ? token.phrase : null;
    const nextLeadIn = retraction
      ? readLeadIn(retraction.next, range.next, reference)
      : findItemStart(clause, token, sentence);
    if (!nextLeadIn) {
      token = consumeToken(clause, token);
      continue;
    }
    if (retraction ?? !clause.awaitsMainClause) {
      if (clause.wordCount > 0) pieces.push({ first, next: token, leadIn });
      if (retraction) pieces.push({ first: token, next: retraction.next, leadIn: null });
      first = retraction?.next ?? (token.kind === "mark" && !token.phrase ? token.next : token);
      leadIn = nextLeadIn;
    }
    clause = openClause(nextLeadIn);
    token = clause.head;
  }
  if (first !== range.next) pieces.push({ first, next: range.next, leadIn });
  return pieces;
}
