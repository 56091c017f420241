import { useEffect, useEffectEvent, useState } from "react";

import { formatCount } from "../../domain/text/formatCount";
import { UserFacingError } from "../../domain/UserFacingError";
import type { SourceFile } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export const ATTACH_FAILED_MESSAGE = "That couldn’t be attached. Check your free storage and try again.";

/** One toast shows at a time, so it gives the first cause and the number of other failures. */
function combineErrors([firstError, ...otherErrors]: unknown[]): unknown {
  if (!(firstError instanceof UserFacingError) || otherErrors.length === 0) return firstError;
  const otherFiles = formatCount(otherErrors.length, "other file");
  return new UserFacingError(`${firstError.message} ${otherFiles} couldn’t be attached either.`);
}

/** Returns a function that attaches each file that it can, and reports the result as a toast. */
export function useAttachFiles(owner: AttachmentOwner): (files: SourceFile[]) => Promise<void> {
  const { attachments } = useRuntime();
  const { showMessage, showError } = useFeedback();
  return async (files) => {
    const results = await Promise.allSettled(files.map((file) => attachments.attachFile(owner, file)));
    const errors = results.flatMap((result): unknown[] =>
      result.status === "rejected" ? [result.reason] : [],
    );
    const attached = results.filter((result) => result.status === "fulfilled" && result.value === "attached");
    if (errors.length > 0) showError(combineErrors(errors), ATTACH_FAILED_MESSAGE);
    else if (attached.length > 0) showMessage(`Attached ${formatCount(attached.length, "file")}`);
  };
}

/** While `isEnabled`, attaches files that are dropped or pasted. Returns whether files are over the window. */
export function useFileDrop(owner: AttachmentOwner, isEnabled: boolean): boolean {
  const { subscribeToDroppedFiles } = useRuntime().adapters.attachments;
  const attachFiles = useAttachFiles(owner);
  const handleFiles = useEffectEvent((files: SourceFile[]) => void attachFiles(files));
  const [isDragging, setIsDragging] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    return subscribeToDroppedFiles?.({ onDragChange: setIsDragging, onFiles: (files) => handleFiles(files) });
  }, [isEnabled, subscribeToDroppedFiles]);
  return isEnabled && isDragging;
}
