import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { SAVE_FAILED_MESSAGE, useFeedback } from "./useFeedback";
import { useRuntime } from "./useRuntime";
import type { Command } from "../services/core";
import { showToast } from "../store/feedbackSlice";

/**
 * Resolves to whether `command` was saved, and never rejects: a failure is shown as a toast.
 * With `undoMessage`, a success shows a toast with Undo.
 */
export type RunCommand = (command: Command, undoMessage?: string) => Promise<boolean>;

export function useRunCommand(): RunCommand {
  const { executeCommand } = useRuntime();
  const dispatch = useDispatch();
  const { showError } = useFeedback();
  return useCallback(
    async (command, undoMessage) => {
      try {
        const undoChanges = await executeCommand(command);
        if (undoMessage && undoChanges.length > 0) dispatch(showToast({ message: undoMessage, undoChanges }));
        return true;
      } catch (error) {
        showError(error, SAVE_FAILED_MESSAGE);
        return false;
      }
    },
    [executeCommand, dispatch, showError],
  );
}
