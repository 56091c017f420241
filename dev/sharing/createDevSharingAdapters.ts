import type { SharingAdapters } from "../../src/types/adapters/sharing";
import type { LaunchOptions } from "../launchOptions";

export function createDevSharingAdapters(device: SharingAdapters, _options: LaunchOptions): SharingAdapters {
  return device;
}
