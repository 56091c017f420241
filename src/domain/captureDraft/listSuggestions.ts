import type { List } from "../../types/entities";
import { INBOX_ID } from "../newEntities";
import { normalizeText } from "../text/normalizeText";

const MAX_SUGGESTION_COUNT = 6;

export type ListSuggestion = { list: List; completedText: string };

/** Returns the lists that complete the "#name" ending at `caretIndex`, each with the text that choosing it gives. */
export function suggestLists(text: string, caretIndex: number, lists: List[]): ListSuggestion[] {
  const hashIndex = text.lastIndexOf("#", caretIndex - 1);
  if (hashIndex < 0 || hashIndex >= caretIndex || /\S/.test(text.charAt(hashIndex - 1))) return [];
  const prefix = normalizeText(text.slice(hashIndex + 1, caretIndex));
  return lists
    .filter(({ id, name }) => id !== INBOX_ID && ` ${normalizeText(name)}`.includes(` ${prefix}`))
    .filter(({ name }) => normalizeText(name) !== prefix)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((list) => ({
      list,
      completedText: `${text.slice(0, hashIndex)}#${list.name} ${text.slice(caretIndex).trimStart()}`,
    }));
}
