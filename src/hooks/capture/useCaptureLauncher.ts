import type { CaptureItemType } from "../../domain/capture/types";

export type DictationTrigger = "hold" | "tap";

type CaptureLauncher = {
  isOpen: boolean;
  /** `text` is added to the draft. */
  openCapture: (options?: { text?: string; type?: CaptureItemType | "note" }) => void;
  startDictation: (trigger: DictationTrigger) => void;
  /** Ends a dictation that a hold started. */
  releaseHold: () => void;
};

const launcher = { isOpen: false, openCapture: () => {}, startDictation: () => {}, releaseHold: () => {} };

export function useCaptureLauncher(): CaptureLauncher {
  return launcher;
}
