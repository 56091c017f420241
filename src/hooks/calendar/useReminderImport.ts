import { useState } from "react";

import { importReminders } from "../../services/calendar/importReminders";
import { type ReminderSource, useGetReminderSourceQuery } from "../../store/queries/calendar";
import type { ImportResult, ReminderListSummary } from "../../types/calendar";
import { useFeedback } from "../useFeedback";
import { useRuntime } from "../useRuntime";

export { useGetReminderSourceQuery };
export type { ReminderSource };

export type ImportProgress = { finishedCount: number; listCount: number };

export type ReminderImport = {
  /** Null unless an import is running. */
  progress: ImportProgress | null;
  result: ImportResult | null;
  requestAccess: () => void;
  startImport: (lists: ReminderListSummary[]) => void;
};

export function useReminderImport(): ReminderImport {
  const runtime = useRuntime();
  const { reminderStore } = runtime.adapters.calendar;
  const { showError } = useFeedback();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  function requestAccess(): void {
    reminderStore
      ?.requestPermission()
      .then(() => runtime.invalidations.emit(["calendar"]))
      .catch((error) => showError(error, "Reminders couldn’t be opened. Try again."));
  }

  function startImport(lists: ReminderListSummary[]): void {
    if (reminderStore === null) return;
    const reportProgress = (finishedCount: number): void =>
      setProgress({ finishedCount, listCount: lists.length });
    reportProgress(0);
    importReminders(runtime, reminderStore, lists, reportProgress)
      .then(setResult)
      .catch((error) => showError(error, "The import stopped partway. Try again: nothing is added twice."))
      .finally(() => setProgress(null));
  }

  return { progress, result, requestAccess, startImport };
}
