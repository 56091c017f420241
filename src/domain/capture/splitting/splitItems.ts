import { type LeadIn, readLeadIn } from "../clauses/leadIn";
import type { Reference } from "../rules/defineRule";
import {
  isQuestionMark,
  isSentenceBoundary,
  listTokens,
  type SchedulePhrase,
  type Token,
  type TokenRange,
} from "../tokens/token";
import type { CaptureContext } from "../types";
import { splitSentence } from "./splitSentence";

/** The tokens of one item. */
export type Segment = TokenRange & {
  leadIn: LeadIn;
  /** Ends in a question mark. */
  isAsked: boolean;
  /** The date that opened the segment's sentence, when an earlier segment has it. */
  carriedPhrase: SchedulePhrase | null;
};

/** A stop inside a phrase ("Tuesday. No, Wednesday") or inside parentheses ends no sentence. */
function findSentenceEnd(first: Token): Token {
  let token = first;
  while (!isSentenceBoundary(token) || token.phrase || (token.kind === "stop" && token.next.word === ")"))
    token = token.next;
  return token;
}

/** True when the segment says nothing by itself, as "okay", "thanks" or "#work" do. */
function isEmpty({ first, next, leadIn }: Segment): boolean {
  if (leadIn.openingPhrase || leadIn.hasRequest) return false;
  for (let token = leadIn.head; token !== next; token = token.next) if (token.kind === "word") return false;
  return leadIn.head !== first || first.word.length < 2;
}

/** True for "Urgent." or "#work" standing alone after an item on the same line. */
function isAfterthought(segment: Segment): boolean {
  const hasTag = ({ phrase }: Token): boolean =>
    phrase?.kind === "priority" || (phrase?.kind === "list" && phrase.next.previous.word !== ":");
  return segment.first.previous.kind === "stop" && listTokens(segment).some(hasTag);
}

/** A last segment such as "Also" may be the start of an item whose row is already showing. */
function isUnfinished({ next }: Segment): boolean {
  return (
    next.kind === "edge" &&
    !/^(?:thanks|you|please|it|all|everything|now|ok|okay|:)$/.test(next.previous.word)
  );
}

/** Splits the whole input into the segments that become items. */
export function splitItems(range: TokenRange, reference: Reference, context: CaptureContext): Segment[] {
  const joinedIndexes = new Set(context.joinedIndexes);
  const segments: Segment[] = [];
  let hasRetraction = false;

  for (let first = range.first; first.kind !== "edge";) {
    const next = findSentenceEnd(first);
    let openingPhrase: SchedulePhrase | null = null;
    for (const piece of first === next ? [] : splitSentence({ first, next }, reference)) {
      if (piece.isRetraction) {
        hasRetraction = segments.pop() !== undefined || hasRetraction;
        continue;
      }
      const leadIn = readLeadIn(piece.first, piece.next, reference);
      const segment = {
        first: piece.first,
        next: piece.next,
        leadIn,
        isAsked: isQuestionMark(piece.next),
        carriedPhrase: openingPhrase,
      };
      if (piece.first === first) openingPhrase = leadIn.openingPhrase;
      const previous = segments[segments.length - 1];
      if (
        previous &&
        (joinedIndexes.has(piece.first.startIndex) || (isEmpty(segment) && isAfterthought(segment)))
      ) {
        previous.next = piece.next;
        previous.isAsked ||= segment.isAsked;
      } else if (!isEmpty(segment) || (context.isPartial && isUnfinished(segment))) {
        segments.push(segment);
      }
    }
    first = next.kind === "edge" ? next : next.next;
  }

  const hasWords =
    segments.length > 0 || hasRetraction || !listTokens(range).some(({ kind }) => kind === "word");
  return hasWords
    ? segments
    : [
        {
          ...range,
          leadIn: readLeadIn(range.first, range.next, reference),
          isAsked: false,
          carriedPhrase: null,
        },
      ];
}
