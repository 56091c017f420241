import type { NoteBlock } from "../../types/entities";

/** Returns the lines that Convert turns into tasks: bullets and checklist lines that are not blank. */
export function getConvertibleLines(blocks: NoteBlock[]): NoteBlock[] {
  return blocks.filter(({ type, text }) => (type === "bullet" || type === "check") && text.trim() !== "");
}
