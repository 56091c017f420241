import type { NoteBlock } from "../../types/entities";

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
/** "[ ] ", "[]", "- [x] " or a ballot box. */
const CHECK_MARKER = /^(?:[-*+•]\s*)?(?:\[([ xX]?)\](?!\()|([☐☑☒]))\s*/;
/** A dash needs a space after it, so that "-5 degrees" stays text. */
const BULLET_MARKER = /^(?:[-–—*+](?:\s+|$)|[•◦▪‣·]\s*)/;

export function createBlock(type: NoteBlock["type"], text: string, checked = false): NoteBlock {
  return { type, text, boldRanges: [], checked };
}

function createBlockFromLine(line: string): NoteBlock {
  const text = line.trim();
  const checkMatch = CHECK_MARKER.exec(text);
  if (checkMatch) {
    const isChecked = /[xX☑☒]/.test(checkMatch[0]);
    return createBlock("check", text.slice(checkMatch[0].length), isChecked);
  }
  return createBlock(BULLET_MARKER.test(text) ? "bullet" : "paragraph", text.replace(BULLET_MARKER, ""));
}

/** Returns one block per line. A line that starts with "- " becomes a bullet, and "[ ]" a checklist line. */
export function createBlocksFromText(text: string): NoteBlock[] {
  const trimmedText = text.trim();
  return trimmedText === "" ? [] : trimmedText.split(LINE_BREAK).map(createBlockFromLine);
}

/** Returns the text of `blocks`, one line each, without formatting. */
export function getPlainText(blocks: NoteBlock[]): string {
  return blocks.map((block) => block.text).join("\n");
}
