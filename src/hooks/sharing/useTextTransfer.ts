import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

type TextTransfer = {
  copyText: (text: string, successMessage: string) => void;
  pasteText: (onText: (text: string) => void) => void;
  /** Null where the host has no system share sheet. */
  sendText: ((text: string) => void) | null;
};

/** The clipboard and the system share sheet. A failure is shown as a toast. */
export function useTextTransfer(): TextTransfer {
  const { adapters } = useRuntime();
  const { openShareSheet, readClipboard } = adapters.sharing;
  const { showMessage, showError } = useFeedback();
  return {
    copyText: (text, successMessage) => {
      adapters.copyText(text).then(
        () => showMessage(successMessage),
        (error: unknown) => showError(error, "That couldn’t be copied."),
      );
    },
    pasteText: (onText) => {
      readClipboard().then(onText, (error: unknown) =>
        showError(error, "Paste the link into the field instead."),
      );
    },
    sendText:
      openShareSheet &&
      ((text) => {
        openShareSheet(text).catch((error: unknown) =>
          showError(error, "That couldn’t be sent. Copy the link instead."),
        );
      }),
  };
}
