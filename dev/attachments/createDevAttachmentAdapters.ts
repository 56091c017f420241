import type { AttachmentAdapters } from "../../src/types/adapters/attachments";
import type { LaunchOptions } from "../launchOptions";

export function createDevAttachmentAdapters(
  device: AttachmentAdapters,
  _options: LaunchOptions,
): AttachmentAdapters {
  return device;
}
