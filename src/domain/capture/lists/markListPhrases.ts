import { matchGrocery } from "./groceries";
import { type ListIndex, matchListName } from "./listIndex";
import type { TextRange } from "../../../types/entities";
import { definePhrases, type Reference } from "../matching/defineRule";
import {
  isSentenceBoundary,
  type ListPhrase,
  markPhrase,
  overlapsAny,
  type Token,
  type TokenRange,
} from "../tokens/token";
import { isContentWord, isDescribedNoun, isVerb } from "../tokens/wordClasses";
import { defineWords } from "../vocabulary/defineWords";
import { CONNECTORS, DETERMINERS } from "../vocabulary/functionWords";

export type ListOptions = {
  listIndex: ListIndex;
  rejectedRanges: readonly TextRange[];
  reference: Reference;
};

const ADD_VERBS = defineWords("add put stick pop throw chuck");
const PREPOSITIONS = defineWords("to on onto in into under for");
const NAME_DETERMINERS = defineWords("my the our");
const MAX_HEADING_TOKEN_COUNT = 8;

/** Places to add something that are none of the user's lists. */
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
    const start = /^(?:for|my)$/.test(first.word) ? first.next : first;
    const name = startsClause(first) ? matchListName(start, listIndex) : null;
    let end = name?.next;
    if (end?.word === "list") end = end.next;
    if (end?.kind === "mark" && end !== colon) end = end.next;
    if (name && end === colon) return { kind: "list", first, next: colon.next, listId: name.listId };
    first = first.previous;
  }
  return null;
}

/** "On my work list", "to groceries" after `addVerb`, or "in Work" at the end of an item. */
function readDestination(
  first: Token,
  addVerb: Token | null,
  { listIndex, reference }: ListOptions,
): ListPhrase | null {
  const hasDeterminer = NAME_DETERMINERS.has(first.next.word);
  const nameStart = hasDeterminer ? first.next.next : first.next;
  const name = matchListName(nameStart, listIndex);
  if (!name) {
    const destination = addVerb && DEFAULT_DESTINATION.match(nameStart, reference);
    return destination && !isDescribedNoun(destination.next) && destination.next.word !== "of"
      ? { kind: "list", first, next: destination.next, listId: null }
      : null;
  }
  const phrase: ListPhrase = { kind: "list", first, ...name };
  if (name.next.word === "list") return { ...phrase, next: name.next.next };
  if (name.next.previous.word === "list") return phrase;

  const isGroceries = name.listId === listIndex.groceryListId;
  const isAddedTo = addVerb !== null && first.word !== "for" && (addVerb.word === "add" || isGroceries);
  if (isAddedTo && (!hasDeterminer || isGroceries)) {
    return first.previous === addVerb ||
      !isDescribedNoun(name.next) ||
      /^(?:today|tomorrow)$/.test(name.next.word)
      ? phrase
      : null;
  }
  // The "in" of "hand in thesis" belongs to the verb.
  const before = first.previous;
  const isParticle =
    isVerb(before) && !isContentWord(before.previous) && !DETERMINERS.has(before.previous.word);
  return /^(?:in|under)$/.test(first.word) && !hasDeterminer && !isParticle && endsClause(name.next)
    ? phrase
    : null;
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

/** Makes entries of the things before or after the tag in "tofu, rice #groceries". Returns the scope after it. */
function scopeGroceries(phrase: ListPhrase): Scope | null {
  if (isSentenceBoundary(phrase.first.previous)) return { phrase, reach: "sentence" };
  let first = phrase.first;
  while (!isSentenceBoundary(first.previous) && !first.previous.phrase) first = first.previous;
  if (matchGrocery(first) ?? (!isVerb(first) && isContentWord(first))) setScope(first, phrase.first, phrase);
  return null;
}

function readListPhrase(token: Token, addVerb: Token | null, options: ListOptions): ListPhrase | null {
  const { word } = token;
  if (PREPOSITIONS.has(word)) return readDestination(token, addVerb, options);
  if (word === ":" || (word === "-" && token.hasSpaceBefore)) return readHeading(token, options.listIndex);
  const isTag = token.kind === "word" && (word[0] === "#" || word === "hashtag");
  return isTag ? readTag(token, options.listIndex) : null;
}

/** Marks the phrases that name a list, and gives the entries that they cover a `listScope`. */
export function markListPhrases(range: TokenRange, options: ListOptions): void {
  let addVerb: Token | null = null;
  let scope: Scope | null = null;

  for (let token = range.first; token !== range.next; token = token.next) {
    // A heading that names no list ends the paragraph of the heading before it.
    const endsHeading = token.word === ":" && token.next.kind === "lineBreak";
    if (scope && (isScopeOver(scope, token) || endsHeading)) scope = null;
    token.listScope = scope?.phrase ?? null;
    if (isSentenceBoundary(token)) addVerb = null;
    if (token.phrase) continue;
    if (ADD_VERBS.has(token.word) && !(addVerb && token.previous === addVerb)) {
      const followsDestination = scope?.reach === "sentence" && !isContentWord(token.previous);
      if (followsDestination) markPhrase({ kind: "add", first: token, next: token.next });
      else if (token.word === "add" || !addVerb || addVerb.word !== "add") addVerb = token;
    }

    const phrase = readListPhrase(token, addVerb, options);
    if (!phrase || overlapsAny(phrase, options.rejectedRanges)) continue;
    markPhrase(phrase);
    if (token.kind === "mark") {
      scope = { phrase, reach: phrase.next.kind === "lineBreak" ? "paragraph" : "line" };
    } else if (PREPOSITIONS.has(token.word)) {
      if (token.previous === addVerb || startsClause(token)) scope = { phrase, reach: "sentence" };
      if (addVerb && !addVerb.phrase) {
        markPhrase({ kind: "add", first: addVerb, next: addVerb.next });
        setScope(addVerb, token, phrase);
      }
      addVerb = null;
    }
    if (
      token.kind === "word" &&
      !token.previous.listScope &&
      phrase.listId !== null &&
      phrase.listId === options.listIndex.groceryListId
    ) {
      scope = scopeGroceries(phrase) ?? scope;
    }
  }
}
