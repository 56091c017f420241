import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { useRunCommand } from "./useRunCommand";
import { useStoreSelector } from "./useStoreSelector";
import { undoCommand } from "../services/commands/undoCommand";
import { hideToast, showToast, type Toast } from "../store/feedbackSlice";

type ToastState = {
  toast: Toast | null;
  dismiss: () => void;
  /** Null when there is nothing to undo. */
  undo: (() => void) | null;
};

export function useToast(): ToastState {
  const toast = useStoreSelector((state) => state.feedback.toast);
  const dispatch = useDispatch();
  const runCommand = useRunCommand();

  const dismiss = useCallback(() => {
    if (toast) dispatch(hideToast(toast.id));
  }, [dispatch, toast]);

  async function undo(): Promise<void> {
    const undoChanges = toast?.undoChanges ?? [];
    dismiss();
    const isUndone = await runCommand(undoCommand(undoChanges));
    if (!isUndone) dispatch(showToast({ message: "That couldn’t be undone.", isError: true, undoChanges }));
  }

  return { toast, dismiss, undo: toast?.undoChanges ? () => void undo() : null };
}
