import { normalizeText } from "../../text/normalizeText";
import type { Token } from "../tokens/token";
import { toStem } from "../tokens/wordClasses";
import type { CaptureList } from "../types";
import { defineWords } from "../vocabulary/defineWords";
import { FUNCTION_WORDS } from "../vocabulary/functionWords";
import { GENERIC_LIST_WORDS, GROCERY_LIST_WORDS } from "../vocabulary/groceries";

export type ListIndex = {
  /** Keyed by the stem of the name's words run together, so that "#footballclub" matches. */
  idsByName: ReadonlyMap<string, string>;
  /** Keyed by the stem of each word of a name. */
  entriesByKeyword: ReadonlyMap<string, readonly { listId: string; isDistinctive: boolean }[]>;
  /** Every prefix of each key of `idsByName`, so that a search stops early. */
  namePrefixes: ReadonlySet<string>;
  groceryListId: string | null;
};

const SEPARATORS = /[^0-9a-z'\u00c0-\u1fff\u3040-\ud7ff]+/;
const NON_LETTERS = /[^0-9a-z\u00c0-\u1fff\u3040-\ud7ff]/g;
const NAME_MARKS = defineWords("& ' -");
const MAX_NAME_TOKEN_COUNT = 16;
const GENERIC_STEMS = new Set([...GENERIC_LIST_WORDS].map(toStem));
const GROCERY_LIST_STEMS = new Set([...GROCERY_LIST_WORDS].map(toStem));

/** The parser runs on every keystroke with equal lists. */
let cache: { lists: readonly CaptureList[]; index: ListIndex } | null = null;

function toNameKey(words: string): string {
  return toStem(words.replace(NON_LETTERS, ""));
}

function listPrefixes(text: string): string[] {
  return Array.from({ length: text.length }, (_value, index) => text.slice(0, index + 1));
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
      // "Groceries" takes precedence over an earlier "Christmas shopping".
      if (
        GROCERY_LIST_STEMS.has(stem) &&
        (groceryListId === null || (stems.size === 1 && stem !== "shopping"))
      )
        groceryListId = id;
    }
  }
  const namePrefixes = new Set([...idsByName.keys()].flatMap(listPrefixes));
  return { idsByName, entriesByKeyword, namePrefixes, groceryListId };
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

function matchWholeName(first: Token, { idsByName, namePrefixes }: ListIndex): NameMatch | null {
  if (!namePrefixes.has(first.word.charAt(first.word[0] === "#" ? 1 : 0))) return null;
  let match = null;
  let letters = "";
  for (let token = first, count = 0; count < MAX_NAME_TOKEN_COUNT; token = token.next, count += 1) {
    if (NAME_MARKS.has(token.word)) continue;
    if (token.kind !== "word") break;
    letters += token.word.replace(NON_LETTERS, "");
    const listId = idsByName.get(toStem(letters));
    if (listId) match = { listId, next: token.next };
    if (letters && !namePrefixes.has(letters)) break;
  }
  return match;
}

/** Returns the list whose whole name starts at `first`, preferring the longest name. */
export function matchListName(first: Token, index: ListIndex): NameMatch | null {
  const match = matchWholeName(first, index);
  // Any name for the shopping list means the one that the user has.
  const isGroceryAlias = !match && first.next.word === "list" && GROCERY_LIST_STEMS.has(toStem(first.word));
  return isGroceryAlias && index.groceryListId ? { listId: index.groceryListId, next: first.next } : match;
}
