import type { List } from "../../types/entities";
import { getLocalDate, getLocalTime } from "../calendarDates";
import { type CaptureDraft, type CaptureRow, isEditOfRow } from "./draft";
import { parseCapture } from "../capture/parseCapture";
import type { CaptureContext, CaptureItem, CaptureItemType, DateOrder } from "../capture/types";
import { MAX_CAPTURE_LENGTH } from "../limits";
import { INBOX_ID } from "../newEntities";
import { splitTitleOverflow } from "../text/textFields";

export type PreviewContext = {
  now: Date;
  /** With Inbox. */
  lists: Pick<List, "id" | "name">[];
  dateOrder: DateOrder;
  /** Where an item goes when its text names no list. Defaults to Inbox. */
  defaultListId?: string;
} & Pick<CaptureContext, "listIdsByTitle" | "isPartial">;

export type CapturePreview = {
  rows: CaptureRow[];
  removedRowCount: number;
  /** Why the text as a whole cannot be read. */
  error: string | null;
};

function parseDraft(
  draft: CaptureDraft,
  forcedType: CaptureItemType | null,
  context: PreviewContext,
): CaptureItem[] {
  const { now, lists, dateOrder, listIdsByTitle, isPartial } = context;
  return parseCapture(draft.text, {
    referenceDateTime: `${getLocalDate(now)}T${getLocalTime(now)}`,
    lists: lists.filter(({ id }) => id !== INBOX_ID),
    dateOrder,
    listIdsByTitle,
    isPartial,
    forcedType: forcedType ?? undefined,
    rejectedRanges: draft.rejectedRanges,
    joinedIndexes: draft.joinedRanges.map(({ startIndex }) => startIndex),
  });
}

/** A note is the whole text: its first line is the title and the rest is the body. */
function createNoteRow(text: string): CaptureRow {
  const [firstLine = "", ...otherLines] = text.trim().split(/\r\n?|\n/);
  const { title, notes: overflow } = splitTitleOverflow(firstLine.trim());
  return {
    type: "note",
    title,
    notes: [overflow, ...otherLines].join("\n").trim(),
    date: null,
    endDate: null,
    time: null,
    endTime: null,
    repeat: null,
    priority: "none",
    listId: INBOX_ID,
    eventKind: "other",
    person: null,
    spans: [],
    sourceRange: { startIndex: 0, endIndex: text.length },
    ordinal: 0,
  };
}

function convertToRows(items: CaptureItem[], defaultListId: string | undefined): CaptureRow[] {
  let ordinal = 0;
  return items.map((item, index) => {
    ordinal = items[index - 1]?.sourceRange.startIndex === item.sourceRange.startIndex ? ordinal + 1 : 0;
    const hasNamedList = item.spans.some((span) => span.kind === "list");
    const listId = hasNamedList ? item.listId : (defaultListId ?? item.listId);
    return { ...item, ordinal, listId: listId ?? INBOX_ID, eventKind: item.eventKind ?? "other" };
  });
}

/** Repairs what an edit or a deleted list leaves inconsistent, so that the preview shows what is saved. */
function completeRow(row: CaptureRow, { now, lists }: PreviewContext): CaptureRow {
  const needsDate = row.type === "event" || row.time !== null || row.repeat !== null;
  const date = row.date ?? (needsDate ? getLocalDate(now) : null);
  const isEndAfterStart = date !== null && row.endDate !== null && row.endDate > date;
  return {
    ...row,
    date,
    endDate: isEndAfterStart ? row.endDate : null,
    listId: lists.some(({ id }) => id === row.listId) ? row.listId : INBOX_ID,
  };
}

export function previewDraft(draft: CaptureDraft, context: PreviewContext): CapturePreview {
  const { text, forcedType, rowEdits } = draft;
  if (text.length > MAX_CAPTURE_LENGTH) {
    const [length, limit] = [text.length, MAX_CAPTURE_LENGTH].map((count) => count.toLocaleString("en-US"));
    return {
      rows: [],
      removedRowCount: 0,
      error: `That’s ${length} characters. Add up to ${limit} at a time.`,
    };
  }
  if (text.trim() === "") return { rows: [], removedRowCount: 0, error: null };
  if (forcedType === "note") return { rows: [createNoteRow(text)], removedRowCount: 0, error: null };

  const parsedRows = convertToRows(parseDraft(draft, forcedType, context), context.defaultListId);
  const rows = parsedRows.flatMap((parsedRow) => {
    const edit = rowEdits.find((candidate) => isEditOfRow(candidate, parsedRow));
    const row = completeRow({ ...parsedRow, ...edit?.fields }, context);
    return edit?.removedTitle === row.title ? [] : [row];
  });
  return { rows, removedRowCount: parsedRows.length - rows.length, error: null };
}
