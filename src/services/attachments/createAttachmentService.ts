import { createFileCleanup, type FileCleanup } from "./fileCleanup";
import {
  type AttachJob,
  type AttachOutcome,
  createPendingAttachments,
  type PendingAttachments,
} from "./pendingAttachments";
import { retryRecognition } from "./retryRecognition";
import { storeFile } from "./storeFile";
import { storeScan } from "./storeScan";
import { addExtension, normalizeFileName } from "../../domain/attachments/fileNames";
import type { PageImage, SourceFile } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";
import type { Core, Service } from "../core";

/** Both attach methods reject with a UserFacingError that names the cause, and then leave nothing behind. */
export type AttachmentService = Service &
  FileCleanup & {
    attachFile: (owner: AttachmentOwner, source: SourceFile) => Promise<AttachOutcome>;
    /** `images` are results of preparePage. The caller releases them. */
    attachScan: (owner: AttachmentOwner, name: string, images: PageImage[]) => Promise<AttachOutcome>;
    pending: Omit<PendingAttachments, "enqueue">;
  };

export function createAttachmentService(core: Core): AttachmentService {
  const cleanup = createFileCleanup(core);
  const { enqueue, ...pending } = createPendingAttachments();
  let launchRemoval: Promise<void> | undefined;

  function startJob(
    { ownerId }: AttachmentOwner,
    fileName: string,
    work: (job: AttachJob) => Promise<void>,
  ): Promise<AttachOutcome> {
    return enqueue({ id: core.adapters.createId(), ownerId, fileName }, (job) =>
      cleanup.protectFiles(() => work(job)),
    );
  }

  // The removal lists every stored file, and only a crash leaves one that nothing else removes.
  async function onForeground(): Promise<void> {
    launchRemoval ??= cleanup.removeOrphanedFiles();
    await launchRemoval;
    await retryRecognition(core);
  }

  return {
    ...cleanup,
    pending,
    onForeground,
    attachFile: (owner, source) => {
      const name = normalizeFileName(source.name);
      return startJob(owner, name, (job) => storeFile(core, job, owner, { ...source, name }));
    },
    attachScan: (owner, name, images) => {
      const fileName = normalizeFileName(addExtension(name, ".pdf"));
      return startJob(owner, fileName, (job) => storeScan(core, job, owner, { fileName, images }));
    },
  };
}
