import { createAttachmentStorage } from "./createAttachmentStorage";
import { documents } from "./documents/documents";
import { exporter } from "./exporter";
import { pickers } from "./pickers/pickers";
import { subscribeToDroppedFiles } from "./subscribeToDroppedFiles";
import type { AttachmentAdapters } from "../../types/adapters/attachments";

const DIRECTORY_NAME = "attachments";

export function createAttachmentAdapters(): AttachmentAdapters {
  return {
    storage: createAttachmentStorage(DIRECTORY_NAME),
    pickers,
    documents,
    exporter,
    subscribeToDroppedFiles,
  };
}
