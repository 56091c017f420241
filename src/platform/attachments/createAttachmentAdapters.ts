import type { AttachmentAdapters } from "../../types/adapters/attachments";

export function createAttachmentAdapters(): AttachmentAdapters {
  return {};
}
