import { type Token, TOKEN_CLASS } from "../../tokens/token";
import { followsVerb } from "../../tokens/wordContext";
import { defineWords } from "../../vocabulary/defineWords";
import { NOUN_MARKERS } from "../../vocabulary/functionWords";
import { MOTION_VERBS } from "../../vocabulary/verbs";
import type { Reading } from "../types";

/** The "to" after one of these belongs to a request: "need to". */
const REQUEST_ENDINGS = defineWords("need have got me");
const DATE_PREPOSITIONS = defineWords("on by for from to before due at @ sometime later");
const TIME_PREPOSITIONS = defineWords(`
  at @ by for from to before after around due until till about like approx approximately exactly roughly ~ starting sometime`);
const REPEAT_PREPOSITIONS = defineWords("on for at by due repeat repeats repeating recurring");
/** "On" before one of these belongs to the verb: "put the heating on tomorrow". */
const UNPREPOSITIONED_WORDS = defineWords(
  "today tomorrow tmrw tmr tonight in every each daily weekly monthly at next",
);
/** Removed only as part of "at about", "at like" and so on. */
const APPROXIMATIONS = defineWords("like exactly roughly");
/** The "in" of "in between 2 and 4" is the particle of these: "let the plumber in". */
const VERBS_WITH_IN = defineWords("let come hand bring check drop pop sign clock log");
const MAX_PREPOSITION_COUNT = 3;

function getPrepositions({ repeat, clock, dayPart, date }: Reading): ReadonlySet<string> {
  if (repeat) return REPEAT_PREPOSITIONS;
  return (clock ?? dayPart) && !date ? TIME_PREPOSITIONS : DATE_PREPOSITIONS;
}

function isPreposition(token: Token, prepositions: ReadonlySet<string>): boolean {
  const { word, previous, next } = token;
  if (token.phrase || !prepositions.has(word)) return false;
  // The "till" of "count the till" is a noun.
  if (word === "till") return !NOUN_MARKERS.has(previous.word);
  if (word === "on") return !UNPREPOSITIONED_WORDS.has(next.word) && !prepositions.has(next.word);
  if (word === "by") return !MOTION_VERBS.has(previous.word) || next.key === TOKEN_CLASS.number;
  if (word === "to")
    return (
      !prepositions.has(next.word) &&
      !UNPREPOSITIONED_WORDS.has(next.word) &&
      !REQUEST_ENDINGS.has(previous.word)
    );
  if (word === "for") return !prepositions.has(next.word) || next.word === "around" || next.word === "about";
  return !APPROXIMATIONS.has(word) || prepositions.has(previous.word);
}

/** Returns the first of the prepositions that introduce the reading at `first`, or `first` if there is none. */
export function includePrepositions(first: Token, reading: Reading): Token {
  const prepositions = getPrepositions(reading);
  let start = first;
  for (
    let count = 0;
    count < MAX_PREPOSITION_COUNT && isPreposition(start.previous, prepositions);
    count += 1
  ) {
    start = start.previous;
  }
  const { previous } = start;
  const twoBefore = previous.previous;
  if (previous.phrase) return start;
  if (previous.word === "in" && start.word === "between")
    return followsVerb(previous, VERBS_WITH_IN) ? start : previous;
  if (previous.word === "day" && twoBefore.word === "all") return twoBefore;
  if (previous.word === "than" && twoBefore.word === "later" && twoBefore.previous.word === "no")
    return twoBefore.previous;
  if (previous.word === "or" && twoBefore.word === "on" && !twoBefore.phrase) return twoBefore;
  return start;
}
