import { MAX_SEARCHABLE_TEXT_LENGTH } from "./limits";

/** Up to 2,000 characters that end at a line break, else at a space, else anywhere. */
const PASSAGE_PATTERN = /.{1,2000}$|.{1,2000}\n|.{1,2000} |.{1,2000}/gsu;

/** Returns the value of `ocrText` for a file's text: null when it has none. SQLite ends a text at a NUL. */
export function toSearchableText(text: string): string | null {
  return text.replaceAll("\0", "").trim().slice(0, MAX_SEARCHABLE_TEXT_LENGTH) || null;
}

/** Splits `text` into the rows of a virtualized list. The end of a row stands for the line break there. */
export function splitIntoPassages(text: string): string[] {
  return (text.match(PASSAGE_PATTERN) ?? []).map((passage) => passage.replace(/\r?\n$/, ""));
}
