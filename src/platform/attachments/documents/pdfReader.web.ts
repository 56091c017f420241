import type * as PdfJs from "pdfjs-dist";

import { createWhiteCanvas, encodeJpeg } from "./canvas.web";
import type { PageImage, PdfContent } from "../../../types/adapters/attachments";
import { readBlob } from "../readBlob.web";

/** scripts/copyVendorFiles.js fills this directory. Metro cannot bundle PDF.js or its worker. */
const ASSET_PATH = "/vendor/pdfjs";
const RENDER_JPEG_QUALITY = 0.9;
const UNREADABLE_ERROR_NAMES = ["InvalidPDFException", "PasswordException"];

/** One worker serves every document, since starting it takes longer than reading a page. */
let sharedWorker: PdfJs.PDFWorker | undefined;

async function withPdf<Result>(
  pdfUri: string,
  read: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const pdfJs = (await import(/* @metro-ignore */ `${ASSET_PATH}/pdf.min.mjs`)) as typeof PdfJs;
  const verbosity = pdfJs.VerbosityLevel.ERRORS;
  pdfJs.GlobalWorkerOptions.workerSrc = `${ASSET_PATH}/pdf.worker.min.mjs`;
  sharedWorker ??= pdfJs.PDFWorker.create({ verbosity });
  const loadingTask = pdfJs.getDocument({
    data: await (await readBlob(pdfUri)).arrayBuffer(),
    worker: sharedWorker,
    verbosity,
    isEvalSupported: false,
    cMapUrl: `${ASSET_PATH}/cmaps/`,
    standardFontDataUrl: `${ASSET_PATH}/standard_fonts/`,
    wasmUrl: `${ASSET_PATH}/wasm/`,
  });
  try {
    return await read(await loadingTask.promise);
  } finally {
    await loadingTask.destroy();
  }
}

async function extractContent(pdf: PdfJs.PDFDocumentProxy): Promise<PdfContent> {
  const pageTexts: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const textItems = items.filter((item) => "str" in item);
    pageTexts.push(textItems.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(""));
  }
  return { text: pageTexts.join("\n\n"), pageCount: pdf.numPages };
}

export async function readPdf(pdfUri: string): Promise<PdfContent | null> {
  try {
    return await withPdf(pdfUri, extractContent);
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
