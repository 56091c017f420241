import { splitFileName } from "./fileNames";

export const PDF_MIME_TYPE = "application/pdf";
const UNKNOWN_MIME_TYPE = "application/octet-stream";

/** The types that the app can show or search. The extension decides, since sources misreport these. */
const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  ".csv": "text/csv",
  ".gif": "image/gif",
  ".heic": "image/heic",
  ".jpeg": "image/jpeg",
  ".jpg": "image/jpeg",
  ".json": "application/json",
  ".log": "text/plain",
  ".md": "text/markdown",
  ".pdf": PDF_MIME_TYPE,
  ".png": "image/png",
  ".txt": "text/plain",
  ".webp": "image/webp",
};

/** How the app shows a file and reads its text. */
export type ContentType = "image" | "pdf" | "text" | "other";

export function resolveMimeType(fileName: string, reportedMimeType: string | null): string {
  const extension = splitFileName(fileName).extension.toLowerCase();
  return MIME_TYPES_BY_EXTENSION[extension] ?? (reportedMimeType || UNKNOWN_MIME_TYPE);
}

export function getContentType(mimeType: string): ContentType {
  if (mimeType === PDF_MIME_TYPE) return "pdf";
  if (mimeType.startsWith("image/")) return "image";
  if (mimeType.startsWith("text/") || mimeType === "application/json") return "text";
  return "other";
}
