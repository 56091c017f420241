import { getContentType } from "../../domain/attachments/fileTypes";
import { UserFacingError } from "../../domain/UserFacingError";
import type { AttachmentAdapters } from "../../types/adapters/attachments";
import type { AttachmentSummary } from "../../types/attachments";

/** "none" means that the file exists and has no preview: it is of another type, damaged, or locked. */
export type Preview = { status: "missing" | "none" } | { status: "ready"; uri: string; release: () => void };

export type PreviewRequest = Pick<AttachmentSummary, "relativePath" | "mimeType"> & {
  /** Applies to a PDF. */
  pageIndex: number;
  /** Applies to a PDF, in pixels. */
  width: number;
};

export async function loadPreview(
  { storage, documents }: AttachmentAdapters,
  { relativePath, mimeType, pageIndex, width }: PreviewRequest,
): Promise<Preview> {
  if ((await storage.getSize(relativePath)) === null) return { status: "missing" };
  const fileUri = await storage.getUri(relativePath);
  switch (getContentType(mimeType)) {
    case "image":
      return { status: "ready", uri: fileUri, release: () => undefined };
    case "pdf":
      return documents.renderPdfPage(fileUri, pageIndex, width).then<Preview, Preview>(
        ({ uri }) => ({ status: "ready", uri, release: () => documents.deleteTemporaryFile(uri) }),
        () => ({ status: "none" }),
      );
    default:
      return { status: "none" };
  }
}

export async function exportAttachment(
  { storage, exporter }: AttachmentAdapters,
  { relativePath, fileName, mimeType }: AttachmentSummary,
): Promise<void> {
  if ((await storage.getSize(relativePath)) === null) {
    throw new UserFacingError(`“${fileName}” is no longer on this device.`);
  }
  await exporter.exportFile(await storage.getUri(relativePath), fileName, mimeType);
}
