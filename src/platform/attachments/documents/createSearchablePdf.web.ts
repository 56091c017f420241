import {
  PDFDocument,
  type PDFFont,
  type PDFPage,
  setCharacterSqueeze,
  setTextRenderingMode,
  StandardFonts,
  TextRenderingMode,
} from "@cantoo/pdf-lib";

import { PAPER_SIZE } from "./pageSizes";
import type { RecognizedLine, RecognizedPage } from "../../../types/adapters/attachments";
import { readBlob } from "../readBlob.web";

/** The share of a line's height that lies above its baseline. */
const ASCENT_RATIO = 0.8;

/** `scale` is in points per pixel. A PDF's origin is its bottom left corner. */
function drawInvisibleLine(page: PDFPage, font: PDFFont, line: RecognizedLine, scale: number): void {
  // The standard fonts have no ligatures.
  const text = line.text.normalize("NFKC");
  const size = line.height * scale;
  const stretchPercent = (100 * line.width * scale) / font.widthOfTextAtSize(text, size);
  page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible), setCharacterSqueeze(stretchPercent));
  page.drawText(text, {
    font,
    size,
    x: line.left * scale,
    y: page.getHeight() - line.top * scale - size * ASCENT_RATIO,
  });
}

/** Each page has the proportions of its image. */
export async function createSearchablePdf(pages: RecognizedPage[]): Promise<Blob> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { image, lines } of pages) {
    const scale = PAPER_SIZE.height / Math.max(image.width, image.height);
    const page = pdf.addPage([image.width * scale, image.height * scale]);
    const jpeg = await pdf.embedJpg(await (await readBlob(image.uri)).arrayBuffer());
    page.drawImage(jpeg, page.getSize());
    lines.forEach((line) => drawInvisibleLine(page, font, line, scale));
  }
  return new Blob([new Uint8Array(await pdf.save())], { type: "application/pdf" });
}
