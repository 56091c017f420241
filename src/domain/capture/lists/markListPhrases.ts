import { matchGrocery } from "./groceries";
import { type ListIndex, matchListName } from "./listIndex";
import type { TextRange } from "../../../types/entities";
import { definePhrases, type Reference } from "../matching/defineRule";
import { POSSESSIVE_DAY } from "../schedule/rules/dates/dateRules";
import {
  isSentenceBoundary,
  type ListPhrase,
  markPhrase,
  overlapsAny,
  type Token,
  type TokenRange,
} from "../tokens/token";
import { isContentWord, isVerb } from "../tokens/wordClasses";
import { isDescribedNoun } from "../tokens/wordContext";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS, DEFINITE_DETERMINERS, DETERMINERS } from "../vocabulary/functionWords";

type ListOptions = {
  listIndex: ListIndex;
  rejectedRanges: readonly TextRange[];
  reference: Reference;
};

const ADD_VERBS = defineWords("add put");
/** Also nouns, so they count only at the start of a clause. */
const INFORMAL_ADD_VERBS = defineWords("stick pop throw chuck");
const DESTINATION_PREPOSITIONS = defineWords("to on onto in into under for");
/** Outside a scope, no other word starts or prepares a list phrase. */
const TRIGGER_WORDS = new Set([...ADD_VERBS, ...INFORMAL_ADD_VERBS, ...DESTINATION_PREPOSITIONS, "hashtag"]);
/** After a list's name, these are no noun that the name describes. */
const RELATIVE_DAYS = defineWords("today tomorrow tonight next");
const MAX_HEADING_TOKEN_COUNT = 8;

/** Destinations that are none of the user's lists. */
const DEFAULT_DESTINATION = definePhrases(true, [
  "list|calendar|diary|reminders|tasks|inbox|to-dos|todos",
  "to-do|todo|task|reminder list",
  "to do list",
]);

function startsClause(token: Token): boolean {
  return (
    isSentenceBoundary(token.previous) || token.previous.word === "," || CONNECTORS.has(token.previous.word)
  );
}

function endsClause(token: Token): boolean {
  return token.kind !== "word" || CONNECTORS.has(token.word);
}

/** True when the list's name before `next` describes it: "add a tab to the calendar app". */
function modifiesNoun(next: Token): boolean {
  const startsDate = RELATIVE_DAYS.has(next.word) && !(next.word === "next" && next.next.word === "to");
  return !startsDate && isDescribedNoun(next);
}

/** "#work", "#football club", or "hashtag work" when dictated. */
function readTag(first: Token, listIndex: ListIndex): ListPhrase | null {
  const name = matchListName(first.word === "hashtag" ? first.next : first, listIndex);
  return name && { kind: "list", first, ...name };
}

/** "Work:" or "Shopping list:", found from its colon. */
function readHeading(colon: Token, listIndex: ListIndex): ListPhrase | null {
  let first = colon.previous;
  for (
    let count = 0;
    count < MAX_HEADING_TOKEN_COUNT && !isSentenceBoundary(first) && !first.phrase;
    count += 1
  ) {
    const start = first.word === "for" || first.word === "my" ? first.next : first;
    const name = startsClause(first) ? matchListName(start, listIndex) : null;
    let end = name?.next;
    if (end?.word === "list") end = end.next;
    if (end?.kind === "mark" && end !== colon) end = end.next;
    if (name && end === colon) return { kind: "list", first, next: colon.next, listId: name.listId };
    first = first.previous;
  }
  return null;
}

/**
 * "To my calendar", which needs "add" and names none of the user's lists. In "to Friday's calendar" the phrase
 * is only the noun, because the words before it are a date.
 */
function readDefaultDestination(first: Token, nameStart: Token, reference: Reference): ListPhrase | null {
  const takesDay = nameStart === first.next && (first.word === "to" || first.word === "on");
  const day = takesDay ? POSSESSIVE_DAY.match(nameStart, reference) : null;
  const next = DEFAULT_DESTINATION.match(day?.next ?? nameStart, reference)?.next;
  return next && !modifiesNoun(next) && next.word !== "of"
    ? { kind: "list", first: day?.next ?? first, next, listId: null }
    : null;
}

/** True for the "in" of "hand in thesis". */
function isParticle({ previous: verb }: Token): boolean {
  return isVerb(verb) && !isContentWord(verb.previous) && !DETERMINERS.has(verb.previous.word);
}

/** "On my work list", "to groceries" after `addVerb`, or "in Work" at the end of an item. */
function readDestination(
  first: Token,
  addVerb: Token | null,
  { listIndex, reference }: ListOptions,
): ListPhrase | null {
  const hasDeterminer = DEFINITE_DETERMINERS.has(first.next.word);
  const nameStart = hasDeterminer ? first.next.next : first.next;
  const name = matchListName(nameStart, listIndex);
  if (!name) return addVerb && readDefaultDestination(first, nameStart, reference);

  const { listId, next } = name;
  if (next.word === "list") return { kind: "list", first, next: next.next, listId };
  const phrase: ListPhrase = { kind: "list", first, next, listId };
  if (next.previous.word === "list") return phrase;

  // "Add compost to the garden" is a chore, and "put eggs on the groceries" an entry.
  const isAddedTo = listId === listIndex.groceryListId || (addVerb?.word === "add" && !hasDeterminer);
  if (addVerb && isAddedTo && first.word !== "for") {
    return first.previous === addVerb || !modifiesNoun(next) ? phrase : null;
  }
  const isLocation = (first.word === "in" || first.word === "under") && !hasDeterminer && !isParticle(first);
  return isLocation && endsClause(next) ? phrase : null;
}

function setScope(first: Token, next: Token, phrase: ListPhrase): void {
  for (let token = first; token !== next; token = token.next) token.listScope = phrase;
}

/** How far a phrase that comes before its entries reaches. */
type Scope = { phrase: ListPhrase; reach: "sentence" | "line" | "paragraph" };

function isScopeOver({ phrase, reach }: Scope, token: Token): boolean {
  if (reach === "sentence") return isSentenceBoundary(token);
  if (token.kind !== "lineBreak") return false;
  return reach === "line" || (token.previous.kind === "lineBreak" && token.previous !== phrase.next);
}

/** Makes entries of the words before or after the tag in "tofu, rice #groceries". Returns the scope after it. */
function scopeGroceries(phrase: ListPhrase): Scope | null {
  if (isSentenceBoundary(phrase.first.previous)) return { phrase, reach: "sentence" };
  let first = phrase.first;
  while (!isSentenceBoundary(first.previous) && !first.previous.phrase) first = first.previous;
  if (matchGrocery(first) ?? (!isVerb(first) && isContentWord(first))) setScope(first, phrase.first, phrase);
  return null;
}

function readListPhrase(token: Token, addVerb: Token | null, options: ListOptions): ListPhrase | null {
  const { word } = token;
  if (DESTINATION_PREPOSITIONS.has(word)) return readDestination(token, addVerb, options);
  if (word === ":" || (word === "-" && token.hasSpaceBefore)) return readHeading(token, options.listIndex);
  const isTag = token.kind === "word" && (word[0] === "#" || word === "hashtag");
  return isTag ? readTag(token, options.listIndex) : null;
}

function isAddVerb({ word, previous, next }: Token): boolean {
  // In "add put the bins out to my list", the second verb is the entry's.
  const isCandidate =
    ADD_VERBS.has(word) ||
    (INFORMAL_ADD_VERBS.has(word) &&
      !isContentWord(previous) &&
      !DESTINATION_PREPOSITIONS.has(next.word) &&
      !endsClause(next));
  return isCandidate && !DETERMINERS.has(previous.word) && !ADD_VERBS.has(previous.word);
}

/** Scopes the entries before `phrase`, which was found at `trigger`, and returns its scope when entries come after it. */
function applyPhrase(
  phrase: ListPhrase,
  trigger: Token,
  addVerb: Token | null,
  { groceryListId }: ListIndex,
): Scope | null {
  const { first, next, listId } = phrase;
  if (next.previous.kind === "mark")
    return { phrase, reach: next.kind === "lineBreak" ? "paragraph" : "line" };
  const isDestination = DESTINATION_PREPOSITIONS.has(trigger.word);
  if (isDestination && addVerb) {
    markPhrase({ kind: "add", first: addVerb, next: addVerb.next });
    // Split into entries, "milk and eggs to tomorrow's list" would date only the last.
    if (first === trigger) setScope(addVerb, first, phrase);
  }
  if (isDestination && (first.previous === addVerb || startsClause(first)))
    return { phrase, reach: "sentence" };
  return listId !== null && listId === groceryListId && !first.previous.listScope
    ? scopeGroceries(phrase)
    : null;
}

/** Marks the phrases that name a list, and gives the entries that they cover a `listScope`. */
export function markListPhrases(range: TokenRange, options: ListOptions): void {
  let addVerb: Token | null = null;
  let scope: Scope | null = null;

  for (let token = range.first; token !== range.next; token = token.next) {
    if (!scope && token.kind === "word" && !TRIGGER_WORDS.has(token.word) && token.word[0] !== "#") continue;
    // Any heading ends the paragraph of the heading before it.
    const endsHeading = token.word === ":" && token.next.kind === "lineBreak";
    if (scope && (isScopeOver(scope, token) || endsHeading)) scope = null;
    token.listScope = scope?.phrase ?? null;
    if (isSentenceBoundary(token)) addVerb = null;
    if (token.phrase) continue;

    // "On my grocery list add oranges".
    const followsDestination =
      scope?.reach === "sentence" && ADD_VERBS.has(token.word) && !isContentWord(token.previous);
    if (followsDestination) markPhrase({ kind: "add", first: token, next: token.next });
    else if (isAddVerb(token)) addVerb = token;

    const phrase = readListPhrase(token, addVerb, options);
    if (!phrase || overlapsAny(phrase, options.rejectedRanges)) continue;
    markPhrase(phrase);
    scope = applyPhrase(phrase, token, addVerb, options.listIndex) ?? scope;
    if (DESTINATION_PREPOSITIONS.has(token.word)) addVerb = null;
  }
}
