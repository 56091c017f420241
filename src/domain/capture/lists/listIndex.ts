import { normalizeText } from "../../text/normalizeText";
import type { Token } from "../tokens/token";
import { toStem } from "../tokens/wordClasses";
import type { CaptureList } from "../types";
import { FUNCTION_WORDS } from "../vocabulary/functionWords";
import { GENERIC_LIST_WORDS, GROCERY_LIST_WORDS } from "../vocabulary/groceries";

export type ListIndex = {
  /** Keyed by the stem of the name's words run together, so that "#footballclub" matches. */
  idsByName: ReadonlyMap<string, string>;
  /** Keyed by the stem of each word of a name. */
  entriesByKeyword: ReadonlyMap<string, readonly { listId: string; isDistinctive: boolean }[]>;
  /** The first character of each key of `idsByName`. */
  initials: ReadonlySet<string>;
  groceryListId: string | null;
  /** No longer run of words can be a name, even with "#", punctuation and a plural ending. */
  maxNameLength: number;
};

const SEPARATORS = /[^0-9a-z'\u00c0-\u1fff\u3040-\ud7ff]+/;
const NON_LETTERS = /[^0-9a-z\u00c0-\u1fff\u3040-\ud7ff]/g;
const MAX_NAME_TOKEN_COUNT = 16;
const NAME_LENGTH_MARGIN = 4;
const GENERIC_STEMS = new Set([...GENERIC_LIST_WORDS].map(toStem));
const GROCERY_STEMS = new Set([...GROCERY_LIST_WORDS].map(toStem));

/** The parser runs on every keystroke with equal lists. */
let cache: { lists: readonly CaptureList[]; index: ListIndex } | null = null;

function toNameKey(words: string): string {
  return toStem(words.replace(NON_LETTERS, ""));
}

function createListIndex(lists: readonly CaptureList[]): ListIndex {
  const idsByName = new Map<string, string>();
  const entriesByKeyword = new Map<string, { listId: string; isDistinctive: boolean }[]>();
  let groceryListId: string | null = null;

  for (const { id, name } of lists) {
    const words = normalizeText(name).replace(/’/g, "'").split(SEPARATORS).filter(Boolean);
    for (const key of [toNameKey(words.join("")), toNameKey(words.join(" ").replace(/ list$/, ""))]) {
      if (key && !idsByName.has(key)) idsByName.set(key, id);
    }
    const stems = new Set(
      words.filter((word) => !FUNCTION_WORDS.has(word) && !/^\d+$/.test(word)).map(toStem),
    );
    for (const stem of stems) {
      const isDistinctive = stems.size === 1 || !GENERIC_STEMS.has(stem);
      entriesByKeyword.set(stem, [...(entriesByKeyword.get(stem) ?? []), { listId: id, isDistinctive }]);
      // "Groceries" is a better home for food than an earlier "Christmas shopping".
      if (GROCERY_STEMS.has(stem) && (groceryListId === null || (stems.size === 1 && stem !== "shopping")))
        groceryListId = id;
    }
  }
  const maxNameLength = Math.max(0, ...lists.map(({ name }) => name.length)) + NAME_LENGTH_MARGIN;
  const initials = new Set([...idsByName.keys()].map((key) => key.charAt(0)));
  return { idsByName, entriesByKeyword, initials, groceryListId, maxNameLength };
}

function areEqualLists(left: readonly CaptureList[], right: readonly CaptureList[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ id, name }, index) => id === right[index]?.id && name === right[index].name)
  );
}

export function getListIndex(lists: readonly CaptureList[]): ListIndex {
  if (!cache || (cache.lists !== lists && !areEqualLists(cache.lists, lists)))
    cache = { lists, index: createListIndex(lists) };
  return cache.index;
}

type NameMatch = { listId: string; next: Token };

function matchWholeName(first: Token, index: ListIndex): NameMatch | null {
  if (!index.initials.has(first.word.charAt(first.word.startsWith("#") ? 1 : 0))) return null;
  let match = null;
  let words = "";
  let token = first;
  for (
    let count = 0;
    count < MAX_NAME_TOKEN_COUNT && (token.kind === "word" || /^[&'-]$/.test(token.word));
    count += 1
  ) {
    words += token.word;
    if (words.length > index.maxNameLength) break;
    const listId = token.kind === "word" ? index.idsByName.get(toNameKey(words)) : undefined;
    token = token.next;
    if (listId) match = { listId, next: token };
  }
  return match;
}

/** Returns the list whose whole name starts at `first`, preferring the longest name. */
export function matchListName(first: Token, index: ListIndex): NameMatch | null {
  const match = matchWholeName(first, index);
  // Any name for the shopping list means the one that the user has.
  const isGroceryAlias = !match && first.next.word === "list" && GROCERY_STEMS.has(toStem(first.word));
  return isGroceryAlias && index.groceryListId ? { listId: index.groceryListId, next: first.next } : match;
}
