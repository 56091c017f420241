import { useState } from "react";

import type { AttachmentPickers, Picker, SourceFile } from "../../types/adapters/attachments";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

/** Resolves to no files after telling the user why: the picker was canceled, denied or failed. */
export type RunPicker = (picker: Picker, canceledMessage: string) => Promise<SourceFile[]>;

type PickerState = {
  pickers: AttachmentPickers;
  runPicker: RunPicker;
  /** True from a refusal of camera access until it is dismissed. */
  isCameraDenied: boolean;
  dismissCameraDenial: () => void;
};

export function usePickers(): PickerState {
  const { pickers } = useRuntime().adapters.attachments;
  const { showMessage, showError } = useFeedback();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const runPicker: RunPicker = async (picker, canceledMessage) => {
    try {
      const result = await picker();
      if (result.status === "picked") return result.files;
      if (result.status === "cameraDenied") setIsCameraDenied(true);
      else showMessage(canceledMessage);
    } catch (error) {
      showError(error, "That didn’t open. Check your free storage and try again.");
    }
    return [];
  };

  return { pickers, runPicker, isCameraDenied, dismissCameraDenial: () => setIsCameraDenied(false) };
}
