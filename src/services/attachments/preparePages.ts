import { findSizeError } from "../../domain/attachments/fileSizes";
import { MAX_SCAN_PAGE_COUNT } from "../../domain/attachments/limits";
import type { DocumentAdapter, PageImage, SourceFile } from "../../types/adapters/attachments";

/** `error` explains the first file that was left out, if one was. */
type PreparedPages = { images: PageImage[]; error: string | null };

/** Turns `files` into the next pages of a scan that has `pageCount` pages. A bad file does not stop the rest. */
export async function preparePages(
  documents: DocumentAdapter,
  files: SourceFile[],
  pageCount: number,
): Promise<PreparedPages> {
  const images: PageImage[] = [];
  const errors: string[] = [];
  for (const { uri, name, sizeBytes } of files) {
    if (pageCount + images.length >= MAX_SCAN_PAGE_COUNT) {
      errors.push(`A scan holds up to ${MAX_SCAN_PAGE_COUNT} pages. Save this one and start another.`);
      break;
    }
    const sizeError = sizeBytes ? findSizeError(name, sizeBytes) : null;
    const image = sizeError === null ? await documents.preparePage(uri).catch(() => null) : null;
    if (image !== null) images.push(image);
    else errors.push(sizeError ?? `“${name}” couldn’t be opened as a picture.`);
  }
  return { images, error: errors[0] ?? null };
}
