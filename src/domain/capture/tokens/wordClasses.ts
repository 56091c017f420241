import { isFreeWord, type Token, TOKEN_CLASS } from "./token";
import { defineWords, type Terms } from "../vocabulary/defineWords";
import { DETERMINERS, FUNCTION_WORDS, OBJECT_PRONOUNS } from "../vocabulary/functionWords";
import { GIVEN_NAMES, PERSON_NOUNS } from "../vocabulary/people";
import { COMMON_VERBS, NOUN_LIKE_VERBS, PLAIN_VERBS } from "../vocabulary/verbs";

const VERBS = new Set([...PLAIN_VERBS, ...COMMON_VERBS, ...NOUN_LIKE_VERBS]);
const DERIVED_VERB = /^(?:re|un|de|pre)-?(.{3,})$|^.{4,}(?:ize|ify)$/;
/** Look like a prefix and a verb, and are nouns. */
const UNDERIVED_NOUNS = defineWords("recover resource resort retail detail demo depot denote preview");
const CAPITALIZED = /^[A-ZÀ-Þ](?![A-Z])/;
/** The "e" that is left of "berries", "tomatoes" and "boxes". */
const PLURAL_E = /(?:i|o|x|ch|sh|ss)e$/;
const INFLECTED_ENDINGS = defineWords("s y e");

/** True for "Sam" and "I", and false for "SAM", whose capitals say nothing about it. */
export function isCapitalized({ text, word }: Token): boolean {
  return text !== word && CAPITALIZED.test(text);
}

export function isNumeric(token: Token): boolean {
  return (
    token.key === TOKEN_CLASS.number || token.key === TOKEN_CLASS.ordinal || /^[$£€]?\d/.test(token.word)
  );
}

export function isSpelledNumber(token: Token): boolean {
  return (token.key === TOKEN_CLASS.number || token.key === TOKEN_CLASS.ordinal) && token.word >= "a";
}

export function isPossessive(token: Token): boolean {
  return token.word.endsWith("'s") && !FUNCTION_WORDS.has(token.word);
}

function removePossessive(word: string): string {
  return word.endsWith("'s") ? word.slice(0, -2) : word;
}

/** Returns a form that a word shares with its plural and its possessive. */
export function toStem(word: string): string {
  if (!INFLECTED_ENDINGS.has(word.at(-1) ?? "")) return word;
  const singular =
    word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, word.endsWith("'s") ? -2 : -1) : word;
  if (singular.endsWith("y")) return `${singular.slice(0, -1)}i`;
  return singular.endsWith("e") && PLURAL_E.test(singular) ? singular.slice(0, -1) : singular;
}

export function isPlural(token: Token): boolean {
  return /[^su'i]s$/.test(token.word) && !FUNCTION_WORDS.has(token.word);
}

/** True for a listed verb, and for one derived from it ("regrout") or by a verb suffix ("alphabetize"). */
export function isVerb({ word }: Token): boolean {
  if (VERBS.has(word)) return true;
  const match = DERIVED_VERB.exec(word);
  return match !== null && (match[1] === undefined || VERBS.has(match[1])) && !UNDERIVED_NOUNS.has(word);
}

export function isContentWord(token: Token): boolean {
  return isFreeWord(token) && !FUNCTION_WORDS.has(token.word);
}

/** True for a relative, a role or a common given name, possessive or not. */
export function isKnownPerson(token: Token): boolean {
  const word = removePossessive(token.word);
  return PERSON_NOUNS.has(word) || GIVEN_NAMES.has(word);
}

export function isPerson(token: Token): boolean {
  return (
    isFreeWord(token) && (isKnownPerson(token) || (isCapitalized(token) && !FUNCTION_WORDS.has(token.word)))
  );
}

/** True when `token` can only begin a noun phrase, so the word before it is likely a verb. */
export function startsObject(token: Token): boolean {
  return (
    isFreeWord(token) &&
    (DETERMINERS.has(token.word) || OBJECT_PRONOUNS.has(token.word) || isPossessive(token))
  );
}

/** Returns the token after the longest of `terms` that starts at `first`, or null when none does. */
export function matchTerm(first: Token, terms: Terms): Token | null {
  let term = first.word;
  let next = terms.has(term) ? first.next : null;
  for (let token = first.next; terms.prefixes.has(term) && token.kind === "word"; token = token.next) {
    term = `${term} ${token.word}`;
    if (terms.has(term)) next = token.next;
  }
  return next;
}
