import { createWhiteCanvas, encodeJpeg } from "./canvas.web";
import { getPageImageSize, PAGE_JPEG_QUALITY } from "./pageSizes";
import { readPdf, renderPdfPage } from "./pdfReader.web";
import { recognizeLines } from "./recognizeLines.web";
import type { DocumentAdapter, PageImage } from "../../../types/adapters/attachments";
import { readBlob } from "../readBlob.web";

async function preparePage(imageUri: string): Promise<PageImage> {
  const bitmap = await createImageBitmap(await readBlob(imageUri));
  const { width, height } = getPageImageSize(bitmap);
  const context = createWhiteCanvas(width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return encodeJpeg(context.canvas, PAGE_JPEG_QUALITY);
}

/** The PDF and recognition libraries are large, so each loads on first use. */
export const documents: DocumentAdapter = {
  preparePage,
  recognizeLines,
  createPdf: async (pages) => {
    const { createSearchablePdf } = await import("./createSearchablePdf.web");
    return URL.createObjectURL(await createSearchablePdf(pages));
  },
  readPdf,
  renderPdfPage,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
