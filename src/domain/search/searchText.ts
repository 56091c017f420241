import { normalizeText } from "../text/normalizeText";

export const MAX_SEARCH_LENGTH = 200;

/** Characters that a keyboard substitutes or that have no decomposition. Each maps to one code unit. */
const EQUIVALENTS: Record<string, string> = {
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
};
const HAS_EQUIVALENT = new RegExp(`[${Object.keys(EQUIVALENTS).join("")}]`, "g");
const PUNCTUATION_BEFORE_WORD = /([!-/:-@[-`{-~¡¿«…])(?=[^\s!-/:-@[-`{-~])/g;

/** Returns `text` without the differences that search ignores: case, accents and typographic punctuation. */
export function foldText(text: string): string {
  return normalizeText(text).replace(HAS_EQUIVALENT, (character) => EQUIVALENTS[character] ?? character);
}

/** Returns the distinct folded words of `query`. An item matches when it contains all of them. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(foldText(query).split(/\s+/))].filter((term) => term !== "");
}

/**
 * Puts a space before every word of `foldedText`, and a tab too after punctuation, so that SQL finds a word
 * start as a substring: "12-month" becomes " 12-\t month". The index and the terms both take this form, and
 * only the tab tells "12-month" from "12- month".
 */
export function markWordStarts(foldedText: string): string {
  return ` ${foldedText.replace(/\s+/g, " ").replace(PUNCTUATION_BEFORE_WORD, "$1\t ")}`;
}
