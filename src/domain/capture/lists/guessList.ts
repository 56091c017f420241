import type { TextRange } from "../../../types/entities";
import { normalizeText } from "../../text/normalizeText";
import { overlapsAny, type Token } from "../tokens/token";
import { toStem } from "../tokens/wordClasses";
import type { CaptureContext, CaptureItemType } from "../types";
import { asksForGroceries } from "./groceries";
import type { ListIndex } from "./listIndex";

type ListGuessInput = {
  type: CaptureItemType;
  title: string;
  titleTokens: readonly Token[];
  verb: Token | null;
};

/** Returns the list with most words of its name in the title; of several, the one matched first. */
function findByKeyword(
  { titleTokens, verb }: ListGuessInput,
  index: ListIndex,
  rejectedRanges: readonly TextRange[],
): string | null {
  const keywords = titleTokens.filter(
    (token) => token !== verb && index.entriesByKeyword.has(toStem(token.word)),
  );
  if (keywords.length === 0) return null;

  const matchesByListId = new Map<string, { stems: Set<string>; isDistinctive: boolean }>();
  for (const token of keywords) {
    if (overlapsAny({ first: token, next: token.next }, rejectedRanges)) continue;
    const stem = toStem(token.word);
    for (const { listId, isDistinctive } of index.entriesByKeyword.get(stem) ?? []) {
      const match = matchesByListId.get(listId) ?? { stems: new Set(), isDistinctive };
      match.stems.add(stem);
      match.isDistinctive ||= isDistinctive || match.stems.size > 1;
      matchesByListId.set(listId, match);
    }
  }
  let best: { listId: string; wordCount: number } | null = null;
  for (const [listId, { stems, isDistinctive }] of matchesByListId) {
    if (isDistinctive && stems.size > (best?.wordCount ?? 0)) best = { listId, wordCount: stems.size };
  }
  return best?.listId ?? null;
}

function findByEarlierTitle(title: string, { listIdsByTitle, lists }: CaptureContext): string | null {
  const listId = listIdsByTitle?.get(normalizeText(title));
  return listId !== undefined && lists.some(({ id }) => id === listId) ? listId : null;
}

/** Returns the list for an item that names none, or null for Inbox. */
export function guessList(input: ListGuessInput, index: ListIndex, context: CaptureContext): string | null {
  if (context.lists.length === 0) return null;
  const listId =
    findByKeyword(input, index, context.rejectedRanges ?? []) ?? findByEarlierTitle(input.title, context);
  if (listId !== null) return listId;
  const isGrocery =
    index.groceryListId !== null && input.type === "task" && asksForGroceries(input.titleTokens, input.verb);
  return isGrocery ? index.groceryListId : null;
}
