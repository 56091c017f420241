import { useMemo } from "react";
import { useDispatch } from "react-redux";

import { useRuntime } from "./useRuntime";
import { UserFacingError } from "../domain/UserFacingError";
import { showToast } from "../store/feedbackSlice";
import type { HapticEffect } from "../types/adapters/device";

export const SAVE_FAILED_MESSAGE = "That couldn’t be saved. Check your free storage and try again.";
export const SETTING_FAILED_MESSAGE = "That setting couldn’t be saved.";

type Feedback = {
  showMessage: (message: string) => void;
  /** Returns the message of a UserFacingError. Any other error is logged and gives `fallbackMessage`. */
  describeError: (error: unknown, fallbackMessage: string) => string;
  /** Shows the result of describeError as a toast. */
  showError: (error: unknown, fallbackMessage: string) => void;
  playHaptic: (effect: HapticEffect) => void;
};

export function useFeedback(): Feedback {
  const { adapters } = useRuntime();
  const dispatch = useDispatch();
  return useMemo(() => {
    function describeError(error: unknown, fallbackMessage: string): string {
      if (error instanceof UserFacingError) return error.message;
      adapters.logError(fallbackMessage, error);
      return fallbackMessage;
    }

    return {
      showMessage: (message) => dispatch(showToast({ message })),
      describeError,
      showError: (error, fallbackMessage) =>
        dispatch(showToast({ message: describeError(error, fallbackMessage), isError: true })),
      playHaptic: adapters.playHaptic,
    };
  }, [adapters, dispatch]);
}
