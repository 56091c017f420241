import { createSimulatedDestination, type SimulatedDestination } from "./simulatedDestination";
import type { BackupAdapters } from "../../src/types/adapters/backup";
import type { LaunchOptions } from "../launchOptions";

/** Export and restore are the browser's own. Automatic backups go to a simulated iCloud Drive. */
export function createDevBackupAdapters(
  device: BackupAdapters,
  _options: LaunchOptions,
): BackupAdapters & { destination: SimulatedDestination } {
  return { ...device, destination: createSimulatedDestination() };
}
