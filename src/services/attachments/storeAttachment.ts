import { createAttachment } from "./attachmentCommands";
import type { AttachJob } from "./pendingAttachments";
import { createRelativePath } from "../../domain/attachments/fileNames";
import { findSizeError } from "../../domain/attachments/fileSizes";
import { UserFacingError } from "../../domain/UserFacingError";
import type { AttachmentOwner } from "../../types/attachments";
import type { Attachment } from "../../types/entities";
import type { Core } from "../core";

export type AttachmentContent = Pick<Attachment, "ocrText" | "pageCount">;

type StoreRequest = AttachmentOwner &
  Pick<Attachment, "kind" | "fileName" | "mimeType"> & {
    sourceUri: string;
    /** The job's progress when the copy starts. */
    progress: number;
    readContent: (relativePath: string) => Promise<AttachmentContent>;
  };

/** Returns `sizeBytes`, or throws the reason why the file cannot be attached. Null is an unreadable file. */
export function requireValidSize(fileName: string, sizeBytes: number | null): number {
  if (sizeBytes === null) {
    throw new UserFacingError(`“${fileName}” couldn’t be read. It may have been moved or deleted.`);
  }
  const message = findSizeError(fileName, sizeBytes);
  if (message !== null) throw new UserFacingError(message);
  return sizeBytes;
}

/** Copies the source and then writes the row. After a failure or a cancellation, neither exists. */
export async function storeAttachment(core: Core, job: AttachJob, request: StoreRequest): Promise<void> {
  const { storage } = core.adapters.attachments;
  const { sourceUri, progress, readContent, ...fields } = request;
  const { fileName } = fields;
  const relativePath = createRelativePath(job.attachmentId, fileName);
  try {
    const outcome = await job.runStep("Saving…", progress, () => storage.importFile(sourceUri, relativePath));
    if (outcome === "storageFull") {
      throw new UserFacingError(`There isn’t room for “${fileName}”. Free up some storage and try again.`);
    }
    // The size that the source reported may have been wrong.
    const sizeBytes = requireValidSize(
      fileName,
      outcome === "stored" ? await storage.getSize(relativePath) : null,
    );
    const content = await readContent(relativePath);
    job.finish();
    await core.executeCommand(
      createAttachment(job.attachmentId, { ...fields, ...content, relativePath, sizeBytes }),
    );
  } catch (error) {
    await storage.deleteFile(relativePath);
    throw error;
  }
}
