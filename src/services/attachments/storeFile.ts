import type { AttachJob } from "./pendingAttachments";
import { type AttachmentContent, requireValidSize, storeAttachment } from "./storeAttachment";
import { type ContentType, getContentType, resolveMimeType } from "../../domain/attachments/fileTypes";
import { MAX_SEARCHABLE_TEXT_LENGTH } from "../../domain/attachments/limits";
import { toSearchableText } from "../../domain/attachments/searchableText";
import type { AttachmentAdapters, SourceFile } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";
import type { Core } from "../core";

const MAX_BYTES_PER_CODE_UNIT = 3;
const NO_CONTENT: AttachmentContent = { ocrText: null, pageCount: null };

async function extractContent(
  { storage, documents }: AttachmentAdapters,
  contentType: ContentType,
  relativePath: string,
): Promise<AttachmentContent> {
  if (contentType === "text") {
    const byteLimit = MAX_SEARCHABLE_TEXT_LENGTH * MAX_BYTES_PER_CODE_UNIT;
    const text = new TextDecoder().decode(await storage.readChunk(relativePath, 0, byteLimit));
    return { ocrText: toSearchableText(text), pageCount: null };
  }
  if (contentType === "pdf") {
    const pdf = await documents.readPdf(await storage.getUri(relativePath));
    return pdf === null ? NO_CONTENT : { ocrText: toSearchableText(pdf.text), pageCount: pdf.pageCount };
  }
  return NO_CONTENT;
}

/** Attaches a copy of `source`. A file whose text cannot be read is attached without it. */
export async function storeFile(
  core: Core,
  job: AttachJob,
  owner: AttachmentOwner,
  source: SourceFile,
): Promise<void> {
  const { attachments, logError } = core.adapters;
  // Some Android content providers report 0 for a size that they do not know.
  requireValidSize(source.name, source.sizeBytes || (await attachments.storage.getSourceSize(source.uri)));
  const mimeType = resolveMimeType(source.name, source.mimeType);
  const contentType = getContentType(mimeType);
  await storeAttachment(core, job, {
    ...owner,
    kind: contentType === "image" ? "photo" : "file",
    fileName: source.name,
    mimeType,
    sourceUri: source.uri,
    progress: 0.2,
    readContent: (relativePath) =>
      job.runStep("Reading the text…", 0.6, () =>
        extractContent(attachments, contentType, relativePath).catch((error) => {
          logError(`Text extraction failed for ${relativePath}.`, error);
          return NO_CONTENT;
        }),
      ),
  });
}
