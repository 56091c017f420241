import { createSimulatedDestination, type SimulatedDestination } from "./simulatedDestination";
import type { BackupAdapters } from "../../src/types/adapters/backup";
import type { LaunchOptions } from "../launchOptions";

const STORAGE_KEY = "usesBrowserDirectory";

export function usesBrowserDirectory(): boolean {
  return sessionStorage.getItem(STORAGE_KEY) === "true";
}

export function setUsesBrowserDirectory(isUsed: boolean): void {
  sessionStorage.setItem(STORAGE_KEY, String(isUsed));
  location.reload();
}

/** Export and restore are the browser's own. By default, automatic backups go to a simulated iCloud Drive. */
export function createDevBackupAdapters(
  device: BackupAdapters,
  _options: LaunchOptions,
): BackupAdapters & { simulatedDestination: SimulatedDestination } {
  const simulatedDestination = createSimulatedDestination();
  return {
    ...device,
    simulatedDestination,
    destination: usesBrowserDirectory() ? device.destination : simulatedDestination,
  };
}
