import { MAX_ATTACHMENT_BYTES } from "../limits";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "340 KB" or "2.5 MB". It rounds up, so that a file over a limit never reads as the limit. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 1000 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${(Math.ceil((sizeBytes * 10) / MEGABYTE) / 10).toLocaleString("en-US")} MB`;
}

/** Returns the message to show, or null when a file of `sizeBytes` can be attached. */
export function findSizeError(fileName: string, sizeBytes: number): string | null {
  if (sizeBytes === 0) return `“${fileName}” is empty, so it wasn’t attached.`;
  if (sizeBytes <= MAX_ATTACHMENT_BYTES) return null;
  return `“${fileName}” is ${formatFileSize(sizeBytes)}. Attachments can be up to ${formatFileSize(MAX_ATTACHMENT_BYTES)}.`;
}
