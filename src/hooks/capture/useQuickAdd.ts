import { getLocalDate } from "../../domain/calendarDates";
import { EMPTY_DRAFT } from "../../domain/captureDraft/draft";
import { previewDraft } from "../../domain/captureDraft/previewDraft";
import { applyQuickAddDefaults, type QuickAddDefaults } from "../../domain/captureDraft/quickAdd";
import { describeSavedRows } from "../../domain/captureDraft/rowChanges";
import { createDateFormatter } from "../../domain/dateFormatter";
import { UserFacingError } from "../../domain/UserFacingError";
import { saveCaptureRows } from "../../services/capture/saveCaptureRows";
import { useLists } from "../lists/useLists";
import { SAVE_FAILED_MESSAGE, useFeedback } from "../useFeedback";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

/** Parses and saves `text` with no preview, and resolves to whether it was saved. */
export type QuickAdd = (text: string, defaults: QuickAddDefaults) => Promise<boolean>;

export function useQuickAdd(): QuickAdd {
  const { clock, locale } = useRuntime().adapters;
  const lists = useLists();
  const runCommand = useRunCommand();
  const { showError } = useFeedback();

  return async (text, { listId, dueDate }) => {
    const now = clock.getNow();
    const { dateOrder } = createDateFormatter(locale, getLocalDate(now));
    const preview = previewDraft({ ...EMPTY_DRAFT, text }, { now, lists, dateOrder, defaultListId: listId });
    if (preview.error !== null) showError(new UserFacingError(preview.error), SAVE_FAILED_MESSAGE);
    if (preview.rows.length === 0) return false;

    const rows = preview.rows.map((row) => applyQuickAddDefaults(row, { listId, dueDate }, lists));
    // One task that appears where it was typed needs no confirmation.
    const [row] = rows;
    const isInView =
      rows.length === 1 && row?.type === "task" && (row.listId === listId || row.date === dueDate);
    return runCommand(saveCaptureRows(rows), isInView ? undefined : describeSavedRows(rows, lists));
  };
}
