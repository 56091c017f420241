import type { Note } from "../../types/entities";
import type { NotePreview, NoteSummary } from "../../types/notes";
import { MAX_TITLE_LENGTH } from "../limits";
import { splitTitleOverflow } from "../text/textFields";

const PREVIEW_LINE_COUNT = 4;

function getFirstLines({ blocks }: Pick<Note, "blocks">): string[] {
  return blocks
    .filter((block) => block.text.trim() !== "")
    .slice(0, PREVIEW_LINE_COUNT)
    .map((block) => splitTitleOverflow(block.text.trim().slice(0, MAX_TITLE_LENGTH + 1)).title);
}

/** A note without a title goes by its first line. */
export function getNoteTitle(note: Pick<Note, "title" | "blocks">): string {
  return note.title || (getFirstLines(note)[0] ?? "Untitled note");
}

export function createNotePreview(note: NoteSummary): NotePreview {
  const checkBlocks = note.blocks.filter((block) => block.type === "check" && block.text.trim() !== "");
  return {
    id: note.id,
    title: getNoteTitle(note),
    text: getFirstLines(note)
      .slice(note.title === "" ? 1 : 0)
      .join("\n"),
    updatedAt: note.updatedAt,
    checkCount: checkBlocks.length,
    checkedCount: checkBlocks.filter((block) => block.checked).length,
    attachmentCount: note.attachmentCount,
  };
}
