import type { AttachJob } from "./pendingAttachments";
import { requireValidSize, storeAttachment } from "./storeAttachment";
import { insertUnrecognizedScan } from "../../database/unrecognizedScans";
import { PDF_MIME_TYPE } from "../../domain/attachments/fileTypes";
import { toScanText } from "../../domain/attachments/searchableText";
import type { PageImage, RecognizedPage } from "../../types/adapters/attachments";
import type { AttachmentOwner } from "../../types/attachments";
import type { Core } from "../core";

/** Recognition takes the progress from the first value to the second. */
const START_PROGRESS = 0.05;
const RECOGNIZED_PROGRESS = 0.85;

async function recognizePages(
  { adapters }: Core,
  job: AttachJob,
  images: PageImage[],
): Promise<{ pages: RecognizedPage[]; failureCount: number }> {
  const pages: RecognizedPage[] = [];
  let failureCount = 0;
  for (const [index, image] of images.entries()) {
    const progress = START_PROGRESS + ((RECOGNIZED_PROGRESS - START_PROGRESS) * index) / images.length;
    const lines = await job.runStep(`Reading page ${index + 1} of ${images.length}…`, progress, () =>
      adapters.attachments.documents.recognizeLines(image).catch((error) => {
        adapters.logError(`Text recognition failed for page index ${index}.`, error);
        failureCount += 1;
        return [];
      }),
    );
    pages.push({ image, lines: lines.filter((line) => line.text.trim() !== "") });
  }
  return { pages, failureCount };
}

/**
 * Attaches `images` as one searchable PDF. The scan is kept when no text is recognized, and
 * retryRecognition tries again if recognition failed for every page.
 */
export async function storeScan(
  core: Core,
  job: AttachJob,
  owner: AttachmentOwner,
  { fileName, images }: { fileName: string; images: PageImage[] },
): Promise<void> {
  const { documents, storage } = core.adapters.attachments;
  const { pages, failureCount } = await recognizePages(core, job, images);
  const ocrText = toScanText(pages.map(({ lines }) => lines));
  const pdfUri = await job.runStep("Making the PDF…", RECOGNIZED_PROGRESS, () => documents.createPdf(pages));
  try {
    requireValidSize(fileName, await storage.getSourceSize(pdfUri));
    await storeAttachment(core, job, {
      ...owner,
      kind: "scan",
      fileName,
      mimeType: PDF_MIME_TYPE,
      sourceUri: pdfUri,
      progress: 1,
      readContent: async () => ({ ocrText, pageCount: pages.length }),
    });
  } finally {
    documents.deleteTemporaryFile(pdfUri);
  }
  if (failureCount === pages.length) {
    await core.database.transact((transaction) => insertUnrecognizedScan(transaction, job.attachmentId));
  }
}
