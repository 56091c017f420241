import { useEffect, useState } from "react";

import { loadPreview, type Preview } from "../../services/attachments/storedFiles";
import type { AttachmentSummary } from "../../types/attachments";
import { useRuntime } from "../useRuntime";

export type PreviewState = (Preview | { status: "loading" }) & {
  /** For an image that fails to decode. */
  reportFailure: () => void;
};

/** Returns an image of the attachment. After `pageIndex` changes, the earlier page stays until the next is ready. */
export function usePreview(attachment: AttachmentSummary, width: number, pageIndex = 0): PreviewState {
  const { attachments, logError } = useRuntime().adapters;
  const { relativePath, mimeType } = attachment;
  const [preview, setPreview] = useState<Preview | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const request = loadPreview(attachments, { relativePath, mimeType, pageIndex, width }).catch(
      (error): Preview => {
        logError(`The preview of ${relativePath} failed.`, error);
        return { status: "none" };
      },
    );
    void request.then((result) => isCurrent && setPreview(result));
    return () => {
      isCurrent = false;
      void request.then((result) => result.status === "ready" && result.release());
    };
  }, [attachments, logError, relativePath, mimeType, pageIndex, width]);

  return { ...(preview ?? { status: "loading" }), reportFailure: () => setPreview({ status: "none" }) };
}
