import { findWordBefore, isFreeWord, type Token, TOKEN_CLASS } from "./token";
import { defineWords, type Terms } from "../vocabulary/defineWords";
import {
  DETERMINERS,
  FUNCTION_WORDS,
  NOUN_MARKERS,
  OBJECT_PRONOUNS,
  PARTICLES,
} from "../vocabulary/functionWords";
import { OCCASIONS } from "../vocabulary/occasions";
import { GIVEN_NAMES, PERSON_NOUNS } from "../vocabulary/people";
import { COMMON_VERBS, NOUN_LIKE_VERBS, PLAIN_VERBS } from "../vocabulary/verbs";

/** The word before one of these is the subject of a new statement. */
const PREDICATE_STARTS = defineWords("is are turns away off");
/** Content words that follow a date without being described by it: "keep Friday free". */
const NON_NOUNS = defineWords("p1 p2 p3 urgent called named titled labeled labelled saying free clear");

const VERBS = new Set([...PLAIN_VERBS, ...COMMON_VERBS, ...NOUN_LIKE_VERBS]);
const DERIVED_VERB = /^(?:re|un|de|pre)-?(.{3,})$|^.{4,}(?:ize|ify)$/;
/** Look like a prefix and a verb, and are nouns. */
const UNDERIVED_NOUNS = defineWords("recover resource resort retail detail demo depot denote preview");
const CAPITALIZED = /^[A-ZÀ-Þ](?![A-Z])/;
/** The "e" that is left of "berries", "tomatoes" and "boxes". */
const PLURAL_E = /(?:i|o|x|ch|sh|ss)e$/;
const INFLECTED_ENDINGS = defineWords("s y e");
const MAX_VERB_DISTANCE = 5;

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
  if (!INFLECTED_ENDINGS.has(word[word.length - 1] ?? "")) return word;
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

/**
 * True when `token` looks like the noun that the number or date before it describes, and not like the rest of
 * the sentence or the start of another item.
 */
export function isDescribedNoun(token: Token): boolean {
  if (!isContentWord(token) || token.key !== token.word || token.word.startsWith("#")) return false;
  if (PLAIN_VERBS.has(token.word) || isKnownPerson(token) || isPossessive(token)) return false;
  if (token.isFragment && isSpelledNumber(token.previous)) return false;
  const { next } = token;
  if (next.word === "priority" || NON_NOUNS.has(token.word)) return false;
  if (isVerb(token) && isFreeWord(next) && (PARTICLES.has(next.word) || isPerson(next))) return false;
  if (COMMON_VERBS.has(token.word) && (isContentWord(next) || next.word === "to")) return false;
  if (OCCASIONS.has(token.word) && next.word === "with") return false;
  return !startsObject(next) && !PREDICATE_STARTS.has(next.word);
}

function continuesNounPhrase({ previous }: Token): boolean {
  return isContentWord(previous) || NOUN_MARKERS.has(previous.word);
}

/** True when `token` is a verb whose object has not begun: the "book" of "book Friday flight". */
export function awaitsObject(token: Token): boolean {
  return isVerb(token) && !OCCASIONS.has(token.word) && !continuesNounPhrase(token);
}

/** True when one of `verbs` opens the clause of `token`; the "Mark" of "call Mark" does not. */
export function followsVerb(token: Token, verbs: ReadonlySet<string>): boolean {
  const verb = findWordBefore(token, MAX_VERB_DISTANCE, ({ word }) => verbs.has(word));
  return verb !== null && !continuesNounPhrase(verb);
}
