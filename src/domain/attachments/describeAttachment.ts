import { splitFileName } from "./fileNames";
import { formatFileSize } from "./fileSizes";
import type { AttachmentSummary } from "../../types/attachments";
import { formatCount } from "../text/formatCount";

function describeLength({ fileName, pageCount, sizeBytes }: AttachmentSummary): string {
  if (pageCount !== null) return formatCount(pageCount, "page");
  const format = splitFileName(fileName).extension.slice(1).toUpperCase() || "File";
  return `${format} · ${formatFileSize(sizeBytes)}`;
}

/** Returns "4 pages · searchable" or "JPG · 1.2 MB". */
export function describeAttachment(attachment: AttachmentSummary): string {
  const length = describeLength(attachment);
  if (attachment.isSearchable) return `${length} · searchable`;
  return attachment.kind === "scan" ? `${length} · not searchable` : length;
}
