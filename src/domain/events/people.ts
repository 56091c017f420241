import { normalizeText } from "../text/normalizeText";

const MAX_SUGGESTION_COUNT = 6;

/** Returns the earlier names that contain `text`, without the one that is typed in full. */
export function suggestPeople(names: string[], text: string): string[] {
  const typedName = text.trim();
  const normalizedName = normalizeText(typedName);
  return names
    .filter((name) => name !== typedName && normalizeText(name).includes(normalizedName))
    .slice(0, MAX_SUGGESTION_COUNT);
}
