import type { CaptureRow } from "./draft";
import type { CalendarDate, List } from "../../types/entities";
import { INBOX_ID } from "../newEntities";

/** The list or the day in which the text was typed. */
export type QuickAddDefaults = { listId?: string; dueDate?: CalendarDate };

/** Completes a row that is saved with no preview. A guess never sends it to a shared list. */
export function applyQuickAddDefaults(
  row: CaptureRow,
  defaults: QuickAddDefaults,
  lists: Pick<List, "id" | "sharedId">[],
): CaptureRow {
  const hasOwnDate = row.spans.some(({ kind }) => kind === "date" || kind === "repeat");
  const isListGuessed = row.listId !== defaults.listId && !row.spans.some(({ kind }) => kind === "list");
  const isListShared = lists.some(({ id, sharedId }) => id === row.listId && sharedId !== null);
  return {
    ...row,
    date: hasOwnDate ? row.date : (defaults.dueDate ?? row.date),
    listId: isListGuessed && isListShared ? INBOX_ID : row.listId,
  };
}
