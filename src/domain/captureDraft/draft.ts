import type { EventKind, TextRange } from "../../types/entities";
import type { CaptureItem, CaptureItemType } from "../capture/types";

export type CaptureRowType = CaptureItemType | "note";

/** What the user can edit in the preview. */
export type CaptureRowFields = Pick<
  CaptureItem,
  "title" | "date" | "endDate" | "time" | "endTime" | "repeat" | "priority" | "person"
> & { type: CaptureRowType; listId: string; eventKind: EventKind };

/** One item of the preview: what the parser read, with the user's edits on top. */
export type CaptureRow = CaptureRowFields &
  Pick<CaptureItem, "notes" | "spans" | "sourceRange"> & {
    /** Tells apart the rows that share a sourceRange. */
    ordinal: number;
  };

export type RowEdit = {
  /** The edit belongs to the row in whose source this range starts. */
  range: TextRange;
  ordinal: number;
  fields: Partial<CaptureRowFields>;
  /** The row is hidden while it has this title, so that words typed into it later are not lost. */
  removedTitle: string | null;
};

/** Everything that the user has put into the capture sheet. The rows are derived from it. */
export type CaptureDraft = {
  text: string;
  /** Null lets the parser decide. */
  forcedType: CaptureRowType | null;
  rejectedRanges: TextRange[];
  /** The sources of the rows that were joined to the one above. */
  joinedRanges: TextRange[];
  rowEdits: RowEdit[];
};

export const EMPTY_DRAFT: CaptureDraft = {
  text: "",
  forcedType: null,
  rejectedRanges: [],
  joinedRanges: [],
  rowEdits: [],
};

export function startsInRange({ startIndex }: TextRange, range: TextRange): boolean {
  return startIndex >= range.startIndex && startIndex < range.endIndex;
}

export function isEditOfRow(edit: RowEdit, { sourceRange, ordinal }: CaptureRow): boolean {
  return edit.ordinal === ordinal && startsInRange(edit.range, sourceRange);
}
