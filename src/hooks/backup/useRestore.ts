import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import type { CheckedBackup } from "../../services/backup/createBackupService";
import type { BackupSummary } from "../../types/backup";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export type RestoreOutcome =
  { status: "restored"; summary: BackupSummary } | { status: "rejected" | "interrupted"; message: string };

type Restore = {
  /** Set while the user is asked to confirm. */
  summary: BackupSummary | null;
  outcome: RestoreOutcome | null;
  pickBackup: () => Promise<void>;
  confirmRestore: () => Promise<void>;
  cancelRestore: () => void;
};

/** A restore continues when the user leaves the screen, and then reports its outcome as a toast. */
export function useRestore(): Restore {
  const { adapters, backup } = useRuntime();
  const navigation = useNavigation();
  const { describeError, showMessage } = useFeedback();
  const [checkedBackup, setCheckedBackup] = useState<CheckedBackup | null>(null);
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);

  async function pickBackup(): Promise<void> {
    try {
      const source = await adapters.backup.pickFile();
      if (source === null) return;
      setOutcome(null);
      setCheckedBackup(await backup.checkBackup(source));
    } catch (error) {
      setOutcome({
        status: "rejected",
        message: describeError(error, "That file couldn’t be opened. Choose it again."),
      });
    }
  }

  async function confirmRestore(): Promise<void> {
    if (checkedBackup === null) return;
    setCheckedBackup(null);
    try {
      await checkedBackup.restore();
      setOutcome({ status: "restored", summary: checkedBackup.summary });
      if (!navigation.isFocused()) showMessage("Backup restored");
    } catch (error) {
      const message = describeError(
        error,
        "Check your free storage, then restore again. Nothing is added twice.",
      );
      setOutcome({ status: "interrupted", message });
      if (!navigation.isFocused()) showMessage(`The restore stopped partway. ${message}`);
    }
  }

  function cancelRestore(): void {
    checkedBackup?.discard();
    setCheckedBackup(null);
  }

  return { summary: checkedBackup?.summary ?? null, outcome, pickBackup, confirmRestore, cancelRestore };
}
