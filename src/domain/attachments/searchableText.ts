import { MAX_SEARCHABLE_TEXT_LENGTH } from "./limits";

/** Returns the value of `ocrText` for a file's text: null when it has none. SQLite ends a text at a NUL. */
export function toSearchableText(text: string): string | null {
  return text.replaceAll("\0", "").slice(0, MAX_SEARCHABLE_TEXT_LENGTH).trim() || null;
}
