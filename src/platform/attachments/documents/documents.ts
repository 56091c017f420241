import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { extractTextWithInfo } from "expo-pdf-text-extract";
import { printToFileAsync } from "expo-print";

import { createPrintHtml } from "./createPrintHtml";
import { getPageImageSize, PAGE_JPEG_QUALITY, PAPER_SIZE } from "./pageSizes";
import { PageReader } from "../../../../modules/page-reader";
import type { DocumentAdapter, PageImage, RecognizedPage } from "../../../types/adapters/attachments";

async function preparePage(imageUri: string): Promise<PageImage> {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const resized = await context.resize(getPageImageSize(original)).renderAsync();
  const { uri, width, height } = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: PAGE_JPEG_QUALITY,
  });
  // A decoded photo takes about 50 MB, which the garbage collector would free late.
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return { uri, width, height };
}

/** The web view that prints on iOS cannot load local files. */
async function inlineImage({ image, lines }: RecognizedPage): Promise<RecognizedPage> {
  const uri = `data:image/jpeg;base64,${await new File(image.uri).base64()}`;
  return { image: { ...image, uri }, lines };
}

export const documents: DocumentAdapter = {
  preparePage,
  recognizeLines: (image) => PageReader.recognizeLines(image.uri),
  createPdf: async (pages) => {
    const html = createPrintHtml(await Promise.all(pages.map(inlineImage)));
    const margins = { top: 0, right: 0, bottom: 0, left: 0 };
    return (await printToFileAsync({ html, margins, ...PAPER_SIZE })).uri;
  },
  readPdf: async (pdfUri) => {
    const { success, text, pageCount } = await extractTextWithInfo(pdfUri);
    return success ? { text, pageCount } : null;
  },
  renderPdfPage: (pdfUri, pageIndex, width) => PageReader.renderPdfPage(pdfUri, pageIndex, width),
  deleteTemporaryFile: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
