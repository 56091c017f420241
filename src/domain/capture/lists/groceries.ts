import { isFreeWord, type Token } from "../tokens/token";
import { isContentWord, isPlural, startsObject, toStem } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { PREPOSITIONS } from "../vocabulary/functionWords";
import {
  GROCERIES,
  GROCERY_HEADS,
  GROCERY_MODIFIERS,
  NON_GROCERY_MODIFIERS,
  STANDALONE_GROCERIES,
} from "../vocabulary/groceries";
import { SHOPPING_VERBS } from "../vocabulary/verbs";

/** What is bought comes after the shop: "go to the store for milk". */
const ERRAND_VERBS = defineWords("go stop pop nip run");

const GROCERY_STEMS = new Set([...GROCERIES].map(toStem));
const HEAD_STEMS = new Set([...GROCERY_HEADS].map(toStem));

/** Returns the token after the longest grocery term that starts at `first`, or null. */
export function matchGrocery(first: Token): Token | null {
  let next: Token | null = null;
  let prefix = "";
  for (let token = first; isFreeWord(token); token = token.next) {
    if (GROCERY_STEMS.has(prefix + toStem(token.word))) next = token.next;
    if (!GROCERIES.prefixes.has(prefix + token.word)) break;
    prefix += `${token.word} `;
  }
  return next;
}

/** True when `token`, which directly follows a grocery, starts another: "milk eggs", but not "apple juice". */
export function startsNextGrocery(token: Token): boolean {
  const { previous } = token;
  const next = matchGrocery(token);
  const canModify = !isPlural(previous) && !STANDALONE_GROCERIES.has(previous.word);
  if (canModify && next === token.next && HEAD_STEMS.has(toStem(token.word))) return false;
  return next !== null || (GROCERY_MODIFIERS.has(token.word) && isContentWord(token.next));
}

/** True when a grocery is the head of the noun phrase at `token`: "oat milk", but not "coffee table". */
function isGroceryHead(token: Token, titleEnd: Token | undefined): boolean {
  const next = NON_GROCERY_MODIFIERS.has(token.previous.word) ? null : matchGrocery(token);
  return (
    next !== null &&
    (next === titleEnd ||
      !isContentWord(next) ||
      HEAD_STEMS.has(toStem(next.word)) ||
      /^x?\d/.test(next.word))
  );
}

/** True when the title asks for food or household supplies: "Milk", "Buy eggs", "We're out of soap". */
export function asksForGroceries(titleTokens: readonly Token[], verb: Token | null): boolean {
  const [first] = titleTokens;
  if (!first) return false;
  const isErrand = verb !== null && ERRAND_VERBS.has(verb.word);
  if (verb ? !SHOPPING_VERBS.has(verb.word) && !isErrand : isContentWord(first) && startsObject(first.next))
    return false;
  if (verb?.word === "pick" && !titleTokens.some(({ word }) => word === "up")) return false;

  for (const token of titleTokens) {
    if (token !== verb && isGroceryHead(token, titleTokens.at(-1)?.next)) return true;
    // What follows "for" or "from" is not what is bought.
    if (!isErrand && PREPOSITIONS.has(token.word) && token.word !== "of" && token.word !== "on") return false;
  }
  return false;
}
