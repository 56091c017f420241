import { useDispatch } from "react-redux";

import { SAVE_FAILED_MESSAGE, useFeedback } from "./useFeedback";
import { useRuntime } from "./useRuntime";
import type { Command } from "../services/core";
import { showToast } from "../store/feedbackSlice";
import type { Change } from "../types/changes";

/**
 * Resolves to whether `command` was saved, and never rejects: a failure is shown as a toast.
 * With `undoMessage`, a success shows a toast with Undo.
 */
export type RunCommand = (command: Command, undoMessage?: string) => Promise<boolean>;

export function useRunCommand(): RunCommand {
  const { executeCommand } = useRuntime();
  const dispatch = useDispatch();
  const { showError } = useFeedback();

  function offerUndo(undoChanges: Change[], message: string | undefined): void {
    if (message && undoChanges.length > 0) dispatch(showToast({ message, undoChanges }));
  }

  return async (command, undoMessage) => {
    try {
      offerUndo(await executeCommand(command), undoMessage);
      return true;
    } catch (error) {
      showError(error, SAVE_FAILED_MESSAGE);
      return false;
    }
  };
}
