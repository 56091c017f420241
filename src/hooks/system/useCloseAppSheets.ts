import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { captureActions } from "../../store/captureSlice";
import { setPendingCompletion } from "../../store/feedbackSlice";

/**
 * Returns a function that closes the sheets that belong to no screen: the capture sheet, which keeps its
 * draft, and the "complete all?" prompt. Call it before the system opens a screen, which they would cover.
 */
export function useCloseAppSheets(): () => void {
  const dispatch = useDispatch();
  return useCallback(() => {
    dispatch(captureActions.closeCapture());
    dispatch(setPendingCompletion(null));
  }, [dispatch]);
}
