import { createWhiteCanvas, encodeJpeg } from "../../src/platform/attachments/documents/canvas.web";
import type { SourceFile } from "../../src/types/adapters/attachments";

const JPEG_QUALITY = 0.85;
const PAGE = { width: 1240, height: 1754, margin: 130, lineHeight: 62 };
const PHOTO = { width: 1600, height: 1200 };
const HILLS = [
  { color: "#8FB59A", x: 350, y: 1250, radius: 620 },
  { color: "#4F8A68", x: 1250, y: 1500, radius: 820 },
];

/** Draws `text` as a printed page whose first line is its heading. Returns the image's URI. */
export async function drawPage(text: string, footer: string): Promise<string> {
  const context = createWhiteCanvas(PAGE.width, PAGE.height);
  const [heading = "", ...lines] = text.split("\n");
  const maxWidth = PAGE.width - 2 * PAGE.margin;
  context.fillStyle = "#1B1B1F";
  context.font = "bold 64px Georgia, serif";
  context.fillText(heading, PAGE.margin, 220, maxWidth);
  context.font = "38px Georgia, serif";
  lines.forEach((line, index) =>
    context.fillText(line, PAGE.margin, 340 + index * PAGE.lineHeight, maxWidth),
  );
  context.font = "28px Georgia, serif";
  context.fillText(footer, PAGE.margin, PAGE.height - PAGE.margin);
  return (await encodeJpeg(context.canvas, JPEG_QUALITY)).uri;
}

/** Draws a landscape. Returns the image's URI. */
export async function drawPhoto(caption: string): Promise<string> {
  const context = createWhiteCanvas(PHOTO.width, PHOTO.height);
  context.fillStyle = "#BFDCF2";
  context.fillRect(0, 0, PHOTO.width, PHOTO.height);
  for (const { color, x, y, radius } of [{ color: "#F2CF7B", x: 1000, y: 400, radius: 150 }, ...HILLS]) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  context.fillStyle = "#17223B";
  context.font = "44px sans-serif";
  context.fillText(caption, 60, 100);
  return (await encodeJpeg(context.canvas, JPEG_QUALITY)).uri;
}

export function toJpegFile(uri: string, name: string): SourceFile {
  return { uri, name, mimeType: "image/jpeg", sizeBytes: null };
}
