import { extractText, getDocumentProxy } from "unpdf";

import { createWhiteCanvas, encodeJpeg } from "./canvas.web";
import type { DocumentAdapter, PageImage } from "../../../types/adapters/attachments";
import { readBlob } from "../readBlob.web";

const RENDER_JPEG_QUALITY = 0.9;
const UNREADABLE_ERROR_NAMES = ["InvalidPDFException", "PasswordException"];
/** PDF.js logs a warning for each irregularity in a file unless it is limited to errors. */
const ERRORS_ONLY_VERBOSITY = 0;

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

async function withPdf<Result>(pdfUri: string, read: (pdf: Pdf) => Promise<Result>): Promise<Result> {
  const bytes = new Uint8Array(await (await readBlob(pdfUri)).arrayBuffer());
  const pdf = await getDocumentProxy(bytes, { verbosity: ERRORS_ONLY_VERBOSITY });
  try {
    return await read(pdf);
  } finally {
    await pdf.destroy();
  }
}

export async function readPdf(pdfUri: string): ReturnType<DocumentAdapter["readPdf"]> {
  try {
    const { text: pageTexts, totalPages } = await withPdf(pdfUri, (pdf) => extractText(pdf));
    return { text: pageTexts.join("\n\n"), pageCount: totalPages };
  } catch (error) {
    if (error instanceof Error && UNREADABLE_ERROR_NAMES.includes(error.name)) return null;
    throw error;
  }
}

export function renderPdfPage(pdfUri: string, pageIndex: number, width: number): Promise<PageImage> {
  return withPdf(pdfUri, async (pdf) => {
    const page = await pdf.getPage(pageIndex + 1);
    const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
    const { canvas } = createWhiteCanvas(width, Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return encodeJpeg(canvas, RENDER_JPEG_QUALITY);
  });
}
