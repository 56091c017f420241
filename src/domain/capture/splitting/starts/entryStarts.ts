import { startsNextGrocery } from "../../lists/groceries";
import { listTokens, type Token, type TokenRange } from "../../tokens/token";
import { isContentWord, isNumeric, isPlural, matchTerm } from "../../tokens/wordClasses";
import { FIXED_PAIRS, PLURAL_MODIFIERS } from "../../vocabulary/groceries";
import type { Clause } from "../clause";
import { isComma, isExplicit, type Link } from "../link";

/** How a sentence separates the entries that it names for a list. */
export type Separators = { hasComma: boolean; hasAnd: boolean };

export function readSeparators(sentence: TokenRange): Separators {
  const entryTokens = listTokens(sentence).filter(({ listScope }) => listScope);
  return { hasComma: entryTokens.some(isComma), hasAnd: entryTokens.some(({ word }) => word === "and") };
}

/** True for the "and" of "mac and cheese". */
export function joinsFixedPair(and: Token): boolean {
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

/** True when the next of the entries named for a list starts at `token`. */
export function startsEntry(
  clause: Clause,
  token: Token,
  link: Link,
  { hasComma, hasAnd }: Separators,
): boolean {
  // Under a heading each line is an entry already, so "Meg and Pete" stays whole.
  const isUnderHeading = token.listScope?.next.kind === "lineBreak";
  if (link === "and" && isUnderHeading && !hasComma) return token === clause.groceryEnd;
  if (link !== "none") return isExplicit(link) && token.word !== "-";
  if (hasComma || isUnderHeading) return false;
  // Dictation leaves out the comma of "milk, eggs and bread".
  return (token === clause.groceryEnd && startsNextGrocery(token)) || (hasAnd && followsPlural(token));
}
