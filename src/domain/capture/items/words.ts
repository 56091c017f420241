import { trimTitleTokens } from "./title";
import type { TextRange } from "../../../types/entities";
import type { Segment } from "../splitting/splitItems";
import {
  type ListPhrase,
  listTokens,
  overlapsAny,
  type Phrase,
  type PriorityPhrase,
  type SchedulePhrase,
  type Token,
  type TokenRange,
} from "../tokens/token";

/** A segment's tokens, with the phrases among them sorted by the field that they set. */
export type Words = {
  range: TokenRange;
  schedules: SchedulePhrase[];
  priority: PriorityPhrase | null;
  list: ListPhrase | null;
  rejectedRanges: readonly TextRange[];
};

export function readWords(segment: Segment, rejectedRanges: readonly TextRange[]): Words {
  const schedules: SchedulePhrase[] = [];
  let priority: PriorityPhrase | null = null;
  let list: ListPhrase | null = null;
  for (let token = segment.first; token !== segment.next; token = token.next) {
    const { phrase } = token;
    if (phrase?.first !== token) continue;
    if (phrase.kind === "schedule") schedules.push(phrase);
    if (phrase.kind === "priority" && !overlapsAny(phrase, rejectedRanges)) priority ??= phrase;
    if (phrase.kind === "list") list ??= phrase;
  }
  return { range: segment, schedules, priority, list: list ?? segment.leadIn.head.listScope, rejectedRanges };
}

type TitleOptions = {
  /** The free words before this one are the lead-in. */
  start: Token;
  /** The tokens of schedule phrases that leave the title. */
  removedRanges: readonly TokenRange[];
  /** False for a question, which keeps all its words. */
  isStatement: boolean;
};

function isPhraseInTitle(phrase: Phrase, words: Words, { start, isStatement }: TitleOptions): boolean {
  switch (phrase.kind) {
    case "schedule":
      return true;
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
  const { start, removedRanges, isStatement } = options;
  const removedTokens = new Set<Token>();
  removedRanges.forEach(({ first, next }) => {
    for (let token = first; token !== next; token = token.next) removedTokens.add(token);
  });
  const keptTokens: Token[] = [];
  for (let token = words.range.first; token !== words.range.next; token = token.next) {
    const isKept = token.phrase
      ? !removedTokens.has(token) && isPhraseInTitle(token.phrase, words, options)
      : token.startIndex >= start.startIndex;
    if (isKept && !(isStatement && token.word === "please")) keptTokens.push(token);
  }
  const titleTokens = trimTitleTokens(keptTokens, isStatement);
  return titleTokens.length > 0
    ? titleTokens
    : listTokens(words.range).filter(({ kind }) => kind !== "lineBreak");
}
