import type { Instant, Note } from "./entities";

export type NoteSummary = Note & { attachmentCount: number };

/** What the row of a note shows. */
export type NotePreview = {
  id: string;
  title: string;
  text: string;
  updatedAt: Instant;
  checkCount: number;
  checkedCount: number;
  attachmentCount: number;
};
