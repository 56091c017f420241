import type { Priority, TextRange } from "../../../types/entities";
import type { SchedulePart } from "../schedule/types";

/** The `key` of tokens that rules match by class and not by spelling. */
export const TOKEN_CLASS = {
  number: "<number>",
  decimal: "<decimal>",
  ordinal: "<ordinal>",
  /** "3:30", "8.30", "15h30". */
  clock: "<clock>",
  /** "3/4", "25.12.2027", "2027-03-04". */
  numericDate: "<numericDate>",
  month: "<month>",
  weekday: "<weekday>",
  pluralWeekday: "<pluralWeekday>",
} as const;

export type Token = {
  /** A "stop" ends a sentence, an "edge" lies beyond either end of the input, and a "mark" is any other symbol. */
  kind: "word" | "mark" | "stop" | "lineBreak" | "edge";
  /** As written. */
  text: string;
  /** In lower case, without accents, and with plain apostrophes and hyphens. */
  word: string;
  /** What rules match: a TOKEN_CLASS, or else `word`. */
  key: string;
  /** The value of a number, month or weekday; otherwise 0. */
  value: number;
  startIndex: number;
  endIndex: number;
  hasSpaceBefore: boolean;
  /** The last word of partial text, when it is probably a prefix of another word, so no item starts because of it. */
  isFragment: boolean;
  previous: Token;
  next: Token;
  /** The interpreted phrase that contains this token. */
  phrase: Phrase | null;
  /** The phrase that names a list for the entries around this token: "Groceries:", "add … to groceries". */
  listScope: ListPhrase | null;
};

/** The tokens from `first` up to, and not including, `next`. */
export type TokenRange = { first: Token; next: Token };

export type SchedulePhrase = TokenRange & {
  kind: "schedule";
  parts: SchedulePart[];
  /** Starts with a marker such as "no wait", and replaces earlier parts. */
  isCorrection: boolean;
  /** Describes the noun after it, as in "schedule a 4pm meeting". */
  isAttribute: boolean;
};

export type PriorityPhrase = TokenRange & { kind: "priority"; priority: Priority };

/** `listId` is null for a destination that is no list of the user's: "to my calendar". */
export type ListPhrase = TokenRange & { kind: "list"; listId: string | null };

/** The "add" of "add … to groceries". */
type AddPhrase = TokenRange & { kind: "add" };

/** "Scratch that", which removes the item before it. */
type RetractionPhrase = TokenRange & { kind: "retraction" };

export type Phrase = SchedulePhrase | PriorityPhrase | ListPhrase | AddPhrase | RetractionPhrase;

export function listTokens({ first, next }: TokenRange): Token[] {
  const tokens: Token[] = [];
  for (let token = first; token !== next; token = token.next) tokens.push(token);
  return tokens;
}

export function markPhrase(phrase: Phrase): void {
  for (let token = phrase.first; token !== phrase.next; token = token.next) token.phrase = phrase;
}

export function isUnmarked({ first, next }: TokenRange): boolean {
  for (let token = first; token !== next; token = token.next) if (token.phrase) return false;
  return true;
}

export function unmarkTokens({ first, next }: TokenRange): void {
  for (let token = first; token !== next; token = token.next) token.phrase = null;
}

export function toTextRange({ first, next }: TokenRange): TextRange {
  return { startIndex: first.startIndex, endIndex: next.previous.endIndex };
}

export function overlapsAny({ first, next }: TokenRange, ranges: readonly TextRange[]): boolean {
  return (
    ranges.length > 0 &&
    ranges.some((range) => range.startIndex < next.previous.endIndex && range.endIndex > first.startIndex)
  );
}

export function isSentenceBoundary(token: Token): boolean {
  return token.kind !== "word" && token.kind !== "mark";
}

export function isQuestionMark({ kind, word }: Token): boolean {
  return kind === "stop" && /[?？]/.test(word);
}

/** True for a word outside every interpreted phrase. */
export function isFreeWord(token: Token): boolean {
  return token.kind === "word" && token.phrase === null;
}

/** Returns the nearest of the `maxCount` words before `token` that satisfies `isMatch`. Punctuation ends the search. */
export function findWordBefore(
  token: Token,
  maxCount: number,
  isMatch: (word: Token) => boolean,
): Token | null {
  let word = token.previous;
  for (let count = 0; count < maxCount && word.kind === "word"; count += 1, word = word.previous) {
    if (isMatch(word)) return word;
  }
  return null;
}
