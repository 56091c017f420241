import { matchGrocery } from "../lists/groceries";
import { isFreeWord, type Token } from "../tokens/token";
import { isContentWord, isVerb, matchTerm } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { PARTICLES } from "../vocabulary/functionWords";
import { GROCERY_MODIFIERS } from "../vocabulary/groceries";
import {
  BIRTHDAY_WORDS,
  LEAVE_NOUNS,
  MODIFIED_OCCASIONS,
  OCCASIONS,
  SHARED_ACTIVITIES,
  TRAVEL_NOUNS,
} from "../vocabulary/occasions";
import { VERB_LIKE_NAMES } from "../vocabulary/people";
import {
  ARRANGING_VERBS,
  COMPOUND_NOUNS,
  NOUN_LIKE_VERBS,
  PLAIN_VERBS,
  PRODUCT_NOUNS,
} from "../vocabulary/verbs";

/** Make the verb before them an occasion: "interview with Acme". */
const OCCASION_PREPOSITIONS = defineWords("at @ with in vs against for");
const UTILITY_NOUNS = defineWords("bill bills heater tank");
/** The word before one of these is a subject. */
const PREDICATE_STARTS = defineWords("is are was were has isn't turns turning starts ends expires needs due");
const NAME_LIKE_PHRASAL_VERBS = new Set(["chip in", "chip away", "max out", "mark out"]);
const ABSENCE_STARTS = defineWords("away off on in out pto ooo traveling travelling abroad");

function isEventNoun({ word }: Token): boolean {
  return OCCASIONS.has(word) || TRAVEL_NOUNS.has(word) || LEAVE_NOUNS.has(word) || BIRTHDAY_WORDS.has(word);
}

function isNounLikeUse(token: Token): boolean {
  const { next } = token;
  if (!isFreeWord(next) || next.word === "and" || next.word === "for" || next.word === "of") return true;
  if (PARTICLES.has(next.word)) return false;
  const isCompound = PRODUCT_NOUNS.has(next.word) || isEventNoun(next) || UTILITY_NOUNS.has(next.word);
  if (GROCERY_MODIFIERS.has(token.word) && matchGrocery(next)) return true;
  const grocery = matchGrocery(token);
  return isCompound || (grocery !== null && grocery !== next);
}

/** True when `token`, at the start of a clause, is a verb in the imperative and not a noun or a name. */
export function isImperative(token: Token): boolean {
  const { word, next } = token;
  if (!isFreeWord(token) || !isVerb(token) || PREDICATE_STARTS.has(next.word)) return false;
  if (PLAIN_VERBS.has(word)) return word !== "meet" || next.word !== "and";
  if (matchTerm(token, COMPOUND_NOUNS)) return false;
  if (VERB_LIKE_NAMES.has(word) && (ABSENCE_STARTS.has(next.word) || isEventNoun(next))) {
    return NAME_LIKE_PHRASAL_VERBS.has(`${word} ${next.word}`);
  }
  if (SHARED_ACTIVITIES.has(word) && next.word === "with") return false;
  if (OCCASIONS.has(word) && (!isFreeWord(next) || OCCASION_PREPOSITIONS.has(next.word))) return false;
  if (MODIFIED_OCCASIONS.has(next.word) && !ARRANGING_VERBS.has(word) && !isContentWord(next.next))
    return false;
  if (!NOUN_LIKE_VERBS.has(word)) return true;
  // "Sand and prime the boards".
  return (
    (next.word === "and" && isVerb(next.next) && !NOUN_LIKE_VERBS.has(next.next.word)) ||
    !isNounLikeUse(token)
  );
}
