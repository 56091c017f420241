import { pickDocuments } from "./pickDocuments";
import type { AttachmentPickers } from "../../../types/adapters/attachments";

/** A desktop browser has no camera interface, so a scan starts from image files. */
export const pickers: AttachmentPickers = {
  takePhoto: null,
  scanPages: null,
  pickPhotos: () => pickDocuments("image/*"),
  pickFiles: () => pickDocuments("*/*"),
};
