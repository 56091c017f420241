/** Decides a word's role from the words around it. */
import { findWordBefore, isFreeWord, type Token } from "./token";
import {
  isContentWord,
  isKnownPerson,
  isPerson,
  isPossessive,
  isSpelledNumber,
  isVerb,
  startsObject,
} from "./wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { NOUN_MARKERS, PARTICLES } from "../vocabulary/functionWords";
import { OCCASIONS } from "../vocabulary/occasions";
import { COMMON_VERBS, PLAIN_VERBS } from "../vocabulary/verbs";

/** The word before one of these is the subject of a new statement. */
const PREDICATE_STARTS = defineWords("is are turns away off");
/** Content words that follow a date without being described by it: "keep Friday free". */
const NON_NOUNS = defineWords("p1 p2 p3 urgent called named titled labeled labelled saying free clear");
const MAX_VERB_DISTANCE = 5;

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
