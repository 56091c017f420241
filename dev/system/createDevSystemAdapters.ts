import type { SystemAdapters } from "../../src/types/adapters/system";
import type { LaunchOptions } from "../launchOptions";

export function createDevSystemAdapters(device: SystemAdapters, _options: LaunchOptions): SystemAdapters {
  return device;
}
