import type { AttachJob } from "./pendingAttachments";
import { requireValidSize, storeAttachment } from "./storeAttachment";
import { PDF_MIME_TYPE } from "../../domain/attachments/fileTypes";
import { toSearchableText } from "../../domain/attachments/searchableText";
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
): Promise<RecognizedPage[]> {
  const pages: RecognizedPage[] = [];
  for (const [index, image] of images.entries()) {
    const progress = START_PROGRESS + ((RECOGNIZED_PROGRESS - START_PROGRESS) * index) / images.length;
    const lines = await job.runStep(`Reading page ${index + 1} of ${images.length}…`, progress, () =>
      adapters.attachments.documents.recognizeLines(image).catch((error) => {
        adapters.logError(`Text recognition failed for page index ${index}.`, error);
        return [];
      }),
    );
    pages.push({ image, lines: lines.filter((line) => line.text.trim() !== "") });
  }
  return pages;
}

/** Attaches `images` as one searchable PDF. The scan is kept when no text is recognized. */
export async function storeScan(
  core: Core,
  job: AttachJob,
  owner: AttachmentOwner,
  { fileName, images }: { fileName: string; images: PageImage[] },
): Promise<void> {
  const { documents, storage } = core.adapters.attachments;
  const pages = await recognizePages(core, job, images);
  const text = pages.map(({ lines }) => lines.map((line) => line.text).join("\n")).join("\n\n");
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
      readContent: async () => ({ ocrText: toSearchableText(text), pageCount: pages.length }),
    });
  } finally {
    documents.deleteTemporaryFile(pdfUri);
  }
}
