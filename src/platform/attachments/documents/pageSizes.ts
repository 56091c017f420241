type Size = { width: number; height: number };

/** A4, in PDF points. */
export const PAPER_SIZE: Size = { width: 595, height: 842 };

export const PAGE_JPEG_QUALITY = 0.7;

/** About 190 dots per inch on A4: enough to recognize small print, at about 0.5 MB a page. */
const MAX_PAGE_IMAGE_SIDE = 2200;

/** Returns the size at which an image is kept as a page. It never enlarges. */
export function getPageImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PAGE_IMAGE_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
