import type { BackupAdapters } from "../../src/types/adapters/backup";
import type { LaunchOptions } from "../launchOptions";

export function createDevBackupAdapters(device: BackupAdapters, _options: LaunchOptions): BackupAdapters {
  return device;
}
