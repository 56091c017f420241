import type { PageImage } from "../../../types/adapters/attachments";

/** The canvas is white, since JPEG would turn transparent pixels black. */
export function createWhiteCanvas(width: number, height: number): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement("canvas"), { width, height }).getContext("2d");
  if (context === null) throw new Error(`No 2D context is available for a ${width}×${height} canvas.`);
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  return context;
}

export async function encodeJpeg(canvas: HTMLCanvasElement, quality: number): Promise<PageImage> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
  if (blob === null) throw new Error(`A ${width}×${height} canvas could not be encoded.`);
  return { uri: URL.createObjectURL(blob), width, height };
}
