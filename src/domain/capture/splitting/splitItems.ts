import { splitSentence } from "./splitSentence";
import { type LeadIn, readLeadIn } from "../clauses/leadIn";
import type { Reference } from "../matching/defineRule";
import { isQuestionMark, isSentenceBoundary, listTokens, type Token, type TokenRange } from "../tokens/token";
import type { CaptureContext } from "../types";
import { defineWords } from "../vocabulary/defineWords";

/** The tokens of one item. */
export type Segment = TokenRange & {
  leadIn: LeadIn;
  /** Ends in a question mark. */
  isAsked: boolean;
  /** Follows another segment in its sentence, so a date that opened the sentence may carry over. */
  carriesDate: boolean;
};

/** These end a capture, so no partial item follows one of them. */
const CLOSING_WORDS = defineWords("thanks you please it all everything now ok okay");
/** May be the prefix of a hesitation or of a line's number: "u", "2". */
const FIRST_KEYSTROKE = /^(?:[uehx]|\d\d?)$/;

/** A stop inside a phrase ("Tuesday. No, Wednesday") or before a closing parenthesis ends no sentence. */
function findSentenceEnd(first: Token): Token {
  let token = first;
  while (!isSentenceBoundary(token) || token.phrase || (token.kind === "stop" && token.next.word === ")")) {
    token = token.next;
  }
  return token;
}

/** True when the segment says nothing by itself, as "okay", "thanks" and "#work" do. */
function isEmpty({ first, next, leadIn }: Segment): boolean {
  if (leadIn.openingPhrase || leadIn.hasRequest || (leadIn.head !== next && leadIn.head.kind === "word"))
    return false;
  const rest = listTokens({ first: leadIn.head, next });
  const isEmoji = leadIn.head === first && first.word.length > 1;
  return !isEmoji && !rest.some(({ kind }) => kind === "word");
}

function isTag({ phrase }: Token): boolean {
  return phrase?.kind === "priority" || (phrase?.kind === "list" && phrase.next.previous.word !== ":");
}

/** True for "Urgent." or "#work" standing alone after an item on the same line. */
function isTrailingTag(segment: Segment): boolean {
  return segment.first.previous.kind === "stop" && isEmpty(segment) && listTokens(segment).some(isTag);
}

/** With `isPartial`, the last segment gets a row from its second character on, even when it is only a lead-in: "Also". */
function makesRow(segment: Segment, isPartial: boolean): boolean {
  const { first, next } = segment;
  if (!isPartial || next.kind !== "edge") return !isEmpty(segment);
  if (first.next === next && FIRST_KEYSTROKE.test(first.word)) return false;
  const last = next.previous.word === "," ? next.previous.previous : next.previous;
  return !isEmpty(segment) || (last.kind === "word" && !CLOSING_WORDS.has(last.word));
}

function createSegment({ first, next }: TokenRange, leadIn: LeadIn, carriesDate: boolean): Segment {
  return { first, next, leadIn, isAsked: isQuestionMark(next), carriesDate };
}

/** Splits the whole input into the segments that become items. */
export function splitItems(range: TokenRange, reference: Reference, context: CaptureContext): Segment[] {
  const { joinedIndexes = [], isPartial = false } = context;
  const segments: Segment[] = [];
  let hasRetraction = false;

  for (let first = range.first; first.kind !== "edge";) {
    const next = findSentenceEnd(first);
    for (const piece of first === next ? [] : splitSentence({ first, next }, reference)) {
      if (!piece.leadIn) {
        hasRetraction = segments.pop() !== undefined || hasRetraction;
        continue;
      }
      const segment = createSegment(piece, piece.leadIn, piece.first !== first);
      const previous = segments.at(-1);
      if (previous && (joinedIndexes.includes(piece.first.startIndex) || isTrailingTag(segment))) {
        previous.next = segment.next;
        previous.isAsked ||= segment.isAsked;
      } else if (makesRow(segment, isPartial)) {
        segments.push(segment);
      }
    }
    first = next.kind === "edge" ? next : next.next;
  }
  if (segments.length > 0 || hasRetraction) return segments;

  // When nothing is left ("okay", "Groceries:"), the text is the title.
  const words = listTokens(range).filter(({ kind }) => kind === "word");
  const isFirstKeystroke = isPartial && words.every(({ word }) => FIRST_KEYSTROKE.test(word));
  return words.length === 0 || isFirstKeystroke
    ? []
    : [createSegment(range, readLeadIn(range.first, range.next, reference), false)];
}
