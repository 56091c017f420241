import { useSyncExternalStore } from "react";

import { formatCount } from "../../domain/text/formatCount";
import type { AutomaticBackupSettings } from "../../services/backup/automaticBackup";
import { useGetBackupSettingsQuery } from "../../store/queries/backup";
import type { BackupDestination } from "../../types/adapters/backup";
import type { BackupActivity } from "../../types/backup";
import { SETTING_FAILED_MESSAGE, useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export { useGetBackupSettingsQuery };
export type { AutomaticBackupSettings };

type BackupActions = {
  exportBackup: () => void;
  /** Also chooses the directory again when automatic backup is on already. */
  enableAutomatic: () => void;
  disableAutomatic: () => void;
  backUpNow: () => void;
};

export function useBackupActivity(): BackupActivity | null {
  const { subscribeToActivity, getActivity } = useRuntime().backup;
  return useSyncExternalStore(subscribeToActivity, getActivity);
}

/** Returns null where the platform has no automatic backup. */
export function useBackupDestinationKind(): BackupDestination["kind"] | null {
  return useRuntime().adapters.backup.destination?.kind ?? null;
}

export function useBackupActions(): BackupActions {
  const { backup } = useRuntime();
  const { showError, showMessage } = useFeedback();

  function reportFailure(action: Promise<void>, message = SETTING_FAILED_MESSAGE): void {
    action.catch((error) => showError(error, message));
  }

  async function exportBackup(): Promise<void> {
    const missingFileCount = await backup.exportBackup();
    if (missingFileCount === 0) return;
    showMessage(`The backup lacks ${formatCount(missingFileCount, "file")} that this device no longer has.`);
  }

  return {
    exportBackup: () =>
      reportFailure(exportBackup(), "The backup couldn’t be made. Check your free storage."),
    enableAutomatic: () => reportFailure(backup.automatic.enable(), "That folder couldn’t be opened."),
    disableAutomatic: () => reportFailure(backup.automatic.disable()),
    backUpNow: () => reportFailure(backup.automatic.backUpNow()),
  };
}
