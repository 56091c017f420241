import { useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { useCapturePreview } from "./useCapturePreview";
import type { DateOrder } from "../../domain/capture/types";
import type { CaptureDraft } from "../../domain/captureDraft/draft";
import type { CapturePreview } from "../../domain/captureDraft/previewDraft";
import { describeSavedRows } from "../../domain/captureDraft/rowChanges";
import { saveCaptureRows } from "../../services/capture/saveCaptureRows";
import { captureActions, type CaptureNotice, type CaptureView } from "../../store/captureSlice";
import { showToast } from "../../store/feedbackSlice";
import { useLists } from "../lists/useLists";
import { SAVE_FAILED_MESSAGE, useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";
import { useStoreSelector } from "../useStoreSelector";

export type { CaptureNotice };

export type Capture = {
  view: CaptureView;
  notice: CaptureNotice | null;
  draft: CaptureDraft;
  preview: CapturePreview;
  /** Why the last save failed. The sheet covers toasts, so it shows this itself. */
  saveError: string | null;
  setDraft: (draft: CaptureDraft) => void;
  save: () => Promise<void>;
  /** Keeps the draft. */
  close: () => void;
};

/** The state and actions of the open capture sheet. */
export function useCapture(dateOrder: DateOrder): Capture {
  const { executeCommand } = useRuntime();
  const dispatch = useDispatch();
  const { describeError } = useFeedback();
  const lists = useLists();
  const { view, notice, draft } = useStoreSelector((state) => state.capture);
  const preview = useCapturePreview(draft, dateOrder);
  const [saveError, setSaveError] = useState<string | null>(null);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isSavingRef = useRef(false);

  async function save(): Promise<void> {
    if (isSavingRef.current || preview.rows.length === 0) return;
    isSavingRef.current = true;
    try {
      const undoChanges = await executeCommand(saveCaptureRows(preview.rows));
      dispatch(captureActions.clearCapture());
      dispatch(showToast({ message: describeSavedRows(preview.rows, lists), undoChanges }));
    } catch (error) {
      isSavingRef.current = false;
      setSaveError(describeError(error, SAVE_FAILED_MESSAGE));
    }
  }

  function setDraft(nextDraft: CaptureDraft): void {
    setSaveError(null);
    dispatch(captureActions.setDraft(nextDraft));
  }

  return {
    view,
    notice,
    draft,
    preview,
    saveError,
    setDraft,
    save,
    close: () => dispatch(captureActions.closeCapture()),
  };
}
