import type { AttachmentAdapters } from "../../types/adapters/attachments";

export const subscribeToDroppedFiles: AttachmentAdapters["subscribeToDroppedFiles"] = null;
