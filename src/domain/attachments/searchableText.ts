import { MAX_SEARCHABLE_TEXT_LENGTH } from "./limits";
import type { RecognizedLine } from "../../types/adapters/attachments";

/** Up to 2,000 characters that end at a line break, else at a space, else anywhere. */
const PASSAGE_PATTERN = /.{1,2000}$|.{1,2000}\n|.{1,2000} |.{1,2000}/gsu;

/** Returns the value of `ocrText` for a file's text: null when it has none. SQLite ends a text at a NUL. */
export function toSearchableText(text: string): string | null {
  return text.replaceAll("\0", "").trim().slice(0, MAX_SEARCHABLE_TEXT_LENGTH) || null;
}

/** Returns the value of `ocrText` for a scan. A blank line separates its pages. */
export function toScanText(linesByPage: RecognizedLine[][]): string | null {
  return toSearchableText(linesByPage.map((lines) => lines.map(({ text }) => text).join("\n")).join("\n\n"));
}

/** Splits `text` into the rows of a virtualized list. The end of a row stands for the line break there. */
export function splitIntoPassages(text: string): string[] {
  return (text.match(PASSAGE_PATTERN) ?? []).map((passage) => passage.replace(/\r?\n$/, ""));
}
