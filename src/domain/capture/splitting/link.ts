import type { Token } from "../tokens/token";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS } from "../vocabulary/functionWords";

/**
 * What stands between the item being read and a possible next one: "and", a comma, a connector that means
 * "another thing" ("then", "also", "oh and"), a marked phrase such as a date, or nothing.
 */
export type Link = "and" | "comma" | "connector" | "phrase" | "none";

/** With a space on each side, these pause as a comma does. */
const SPACED_PAUSES = defineWords("- … ... /");
const ANDS = defineWords("and & +");

export function isExplicit(link: Link): boolean {
  return link !== "phrase" && link !== "none";
}

export function isComma({ word, hasSpaceBefore, next }: Token): boolean {
  return word === "," || (SPACED_PAUSES.has(word) && hasSpaceBefore && next.hasSpaceBefore);
}

/** Returns the link that starts at `token`, or else the one that ends before it. */
export function readLink(token: Token): Link {
  const hasComma = token.kind === "mark" && isComma(token);
  if (token.phrase || !(hasComma || CONNECTORS.has(token.word)))
    return token.previous.phrase ? "phrase" : "none";
  const connector = hasComma ? token.next : token;
  const isAnd = ANDS.has(connector.word);
  if (CONNECTORS.has(isAnd ? connector.next.word : connector.word)) return "connector";
  return isAnd ? "and" : "comma";
}
