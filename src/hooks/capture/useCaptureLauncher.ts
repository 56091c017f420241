import { useMemo } from "react";
import { useDispatch } from "react-redux";

import type { CaptureRowType } from "../../domain/captureDraft/draft";
import { captureActions, type DictationTrigger } from "../../store/captureSlice";
import { useFeedback } from "../useFeedback";
import { useStoreSelector } from "../useStoreSelector";

type CaptureLauncher = {
  /** `text` is added to the draft. */
  openCapture: (options?: { text?: string; type?: CaptureRowType }) => void;
  startDictation: (trigger: DictationTrigger) => void;
  /** Ends a dictation that a hold started. */
  releaseHold: () => void;
};

export function useCaptureLauncher(): CaptureLauncher {
  const dispatch = useDispatch();
  const { playHaptic } = useFeedback();
  return useMemo(
    () => ({
      openCapture: ({ text, type } = {}) => dispatch(captureActions.openTyping({ text, type })),
      startDictation: (trigger) => {
        playHaptic("hold");
        dispatch(captureActions.startDictation(trigger));
      },
      releaseHold: () => dispatch(captureActions.stopDictation("hold")),
    }),
    [dispatch, playHaptic],
  );
}

export function useIsCaptureOpen(): boolean {
  return useStoreSelector((state) => state.capture.view !== "closed");
}
