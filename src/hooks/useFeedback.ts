import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { useRuntime } from "./useRuntime";
import { UserFacingError } from "../domain/UserFacingError";
import { showToast } from "../store/feedbackSlice";
import type { HapticEffect } from "../types/adapters/device";

type Feedback = {
  showMessage: (message: string) => void;
  /** Shows the message of a UserFacingError. Any other error is logged and shown as `fallbackMessage`. */
  showError: (error: unknown, fallbackMessage: string) => void;
  playHaptic: (effect: HapticEffect) => void;
};

export function useFeedback(): Feedback {
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      showMessage: (message) => dispatch(showToast({ message })),
      showError: (error, fallbackMessage) => {
        const isUserFacing = error instanceof UserFacingError;
        if (!isUserFacing) adapters.logError(fallbackMessage, error);
        dispatch(showToast({ message: isUserFacing ? error.message : fallbackMessage, isError: true }));
      },
      playHaptic: adapters.playHaptic,
    }),
    [adapters, dispatch],
  );
}
