import { useSyncExternalStore } from "react";

import type { PendingAttachment } from "../../types/attachments";
import { useRuntime } from "../useRuntime";

export {
  useGetAttachmentQuery,
  useGetAttachmentTextQuery,
  useGetOwnerAttachmentsQuery,
} from "../../store/queries/content/attachments";

type PendingState = { entries: PendingAttachment[]; cancel: (attachmentId: string) => void };

/** Returns what is being attached to the task or note with `ownerId`. */
export function usePendingAttachments(ownerId: string): PendingState {
  const { subscribe, getAll, cancel } = useRuntime().attachments.pending;
  const entries = useSyncExternalStore(subscribe, getAll).filter((entry) => entry.ownerId === ownerId);
  return { entries, cancel };
}
