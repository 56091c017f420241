import { trimTitleTokens } from "./title";
import type { TextRange } from "../../../types/entities";
import type { Segment } from "../splitting/splitItems";
import {
  type ListPhrase,
  listTokens,
  overlapsAny,
  type PriorityPhrase,
  type SchedulePhrase,
  type Token,
  type TokenRange,
} from "../tokens/token";

/** A segment's tokens, with the phrases among them sorted by the field that they set. */
export type Words = {
  tokens: Token[];
  schedules: SchedulePhrase[];
  priority: PriorityPhrase | null;
  list: ListPhrase | null;
  rejectedRanges: readonly TextRange[];
};

export function readWords(segment: Segment, rejectedRanges: readonly TextRange[]): Words {
  const words: Words = {
    tokens: listTokens(segment),
    schedules: [],
    priority: null,
    list: null,
    rejectedRanges,
  };
  for (let token = segment.first; token !== segment.next; token = token.next) {
    const { phrase } = token;
    if (phrase?.first !== token) continue;
    if (phrase.kind === "schedule") words.schedules.push(phrase);
    if (phrase.kind === "priority" && !overlapsAny(phrase, rejectedRanges)) words.priority ??= phrase;
    if (phrase.kind === "list") words.list ??= phrase;
  }
  words.list ??= segment.leadIn.head.listScope;
  return words;
}

export type TitleOptions = {
  /** The free words before this one are the lead-in. */
  start: Token;
  /** The tokens of schedule phrases that leave the title. */
  removedRanges: readonly TokenRange[];
  /** False for a question, which keeps all its words. */
  isStatement: boolean;
};

function isInTitle(
  token: Token,
  words: Words,
  { start, isStatement }: TitleOptions,
  removedTokens: Set<Token>,
): boolean {
  const { phrase } = token;
  switch (phrase?.kind) {
    case undefined:
      return token.startIndex >= start.startIndex;
    case "schedule":
      return !removedTokens.has(token);
    case "priority":
      return (
        !isStatement ||
        phrase.priority !== words.priority?.priority ||
        overlapsAny(phrase, words.rejectedRanges)
      );
    case "list":
      return phrase !== words.list && phrase !== start.listScope;
    default:
      return false;
  }
}

/** Returns the tokens of the title. When none would be left, the text is the title. */
export function selectTitleTokens(words: Words, options: TitleOptions): Token[] {
  const removedTokens = new Set<Token>();
  for (const { first, next } of options.removedRanges) {
    for (let token = first; token !== next; token = token.next) removedTokens.add(token);
  }
  const keptTokens = words.tokens.filter((token) => isInTitle(token, words, options, removedTokens));
  const titleTokens = trimTitleTokens(keptTokens, options.isStatement);
  return titleTokens.length > 0 ? titleTokens : words.tokens.filter(({ kind }) => kind !== "lineBreak");
}
