import { type ActivityTracker, createActivityTracker } from "./activityTracker";
import { type AutomaticBackup, createAutomaticBackup } from "./automaticBackup";
import { inspectArchive } from "./inspectArchive";
import { openArchive } from "./openArchive";
import { restoreArchive } from "./restoreArchive";
import { writeBackup } from "./writeBackup";
import { createExportFileName } from "../../domain/backup/backupFileNames";
import type { BackupSource } from "../../types/adapters/backup";
import type { BackupSummary } from "../../types/backup";
import type { FileCleanup } from "../attachments/fileCleanup";
import type { Core, Service } from "../core";

/** A backup that has passed validation. Call either `restore` or `discard`. */
export type CheckedBackup = { summary: BackupSummary; restore: () => Promise<void>; discard: () => void };

export type BackupService = Service &
  Omit<ActivityTracker, "runActivity"> & {
    automatic: AutomaticBackup;
    /** Resolves to the number of attachments whose file is missing on this device. */
    exportBackup: () => Promise<number>;
    /** Writes nothing. Rejects with an InvalidBackupError that names the cause. */
    checkBackup: (source: BackupSource) => Promise<CheckedBackup>;
  };

export function createBackupService(
  core: Core,
  { protectFiles }: Pick<FileCleanup, "protectFiles">,
): BackupService {
  const tracker = createActivityTracker();
  const { runActivity, ...activityState } = tracker;
  const automatic = createAutomaticBackup(core, tracker);

  function exportBackup(): Promise<number> {
    return runActivity("exporting", async (reportProgress) => {
      const writer = await core.adapters.backup.createExport(
        createExportFileName(core.adapters.clock.getNow()),
      );
      return (await writeBackup(core, writer, reportProgress)).missingFileCount;
    });
  }

  function checkBackup(source: BackupSource): Promise<CheckedBackup> {
    return runActivity("checking", async (reportCheckProgress) => {
      try {
        const archive = await openArchive(core, source);
        return {
          summary: await inspectArchive(core, archive, reportCheckProgress),
          discard: source.release,
          restore: () =>
            runActivity("restoring", (reportProgress) =>
              protectFiles(() => restoreArchive(core, archive, reportProgress)).finally(source.release),
            ),
        };
      } catch (error) {
        source.release();
        throw error;
      }
    });
  }

  return {
    ...activityState,
    automatic,
    exportBackup,
    checkBackup,
    onForeground: automatic.startTimer,
    stop: automatic.stopTimer,
  };
}
