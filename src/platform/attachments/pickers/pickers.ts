import { pickDocuments } from "./pickDocuments";
import { pickPhotos, takePhoto } from "./pickImages";
import { scanPages } from "./scanPages";
import type { AttachmentPickers } from "../../../types/adapters/attachments";

export const pickers: AttachmentPickers = {
  takePhoto,
  scanPages,
  pickPhotos,
  pickFiles: () => pickDocuments("*/*"),
};
