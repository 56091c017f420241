import { deleteUnrecognizedScan, selectUnrecognizedScans } from "../../database/unrecognizedScans";
import { toScanText } from "../../domain/attachments/searchableText";
import { createChange } from "../../domain/changes";
import type { AttachmentAdapters, RecognizedLine } from "../../types/adapters/attachments";
import type { Attachment } from "../../types/entities";
import type { Core } from "../core";

/** In pixels: about 200 dots per inch on A4. */
const PAGE_IMAGE_WIDTH = 1650;

async function recognizeStoredScan(
  { storage, documents }: AttachmentAdapters,
  { relativePath, pageCount }: Attachment,
): Promise<string | null> {
  if ((await storage.getSize(relativePath)) === null) return null;
  const pdfUri = await storage.getUri(relativePath);
  const linesByPage: RecognizedLine[][] = [];
  for (let pageIndex = 0; pageIndex < (pageCount ?? 0); pageIndex += 1) {
    const image = await documents.renderPdfPage(pdfUri, pageIndex, PAGE_IMAGE_WIDTH);
    try {
      linesByPage.push(await documents.recognizeLines(image));
    } finally {
      documents.deleteTemporaryFile(image.uri);
    }
  }
  return toScanText(linesByPage);
}

/** Recognizes the scans that were made while the engine could not load. Their stored files do not change. */
export async function retryRecognition({ adapters, database, executeCommand }: Core): Promise<void> {
  for (const scan of await database.read(selectUnrecognizedScans)) {
    try {
      const ocrText = await recognizeStoredScan(adapters.attachments, scan);
      await executeCommand(async ({ transaction }) => {
        await deleteUnrecognizedScan(transaction, scan.id);
        return ocrText === null ? [] : [createChange("attachment", scan.id, { ocrText })];
      });
    } catch (error) {
      adapters.logError(`Text recognition failed again for ${scan.relativePath}.`, error);
    }
  }
}
