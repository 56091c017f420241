import type { Attachment } from "./entities";

export type AttachmentOwner = Pick<Attachment, "ownerType" | "ownerId">;

/** An attachment without its text, which can be long. */
export type AttachmentSummary = Omit<Attachment, "ocrText"> & { isSearchable: boolean };

/** An attachment that is being added. It has no row until its file is complete. */
export type PendingAttachment = {
  id: string;
  ownerId: string;
  fileName: string;
  statusText: string;
  /** From 0 to 1. */
  progress: number;
};
