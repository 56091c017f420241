import { createSerialQueue } from "../../domain/createSerialQueue";
import type { Unsubscribe } from "../../types/adapters/device";
import type { BackupActivity } from "../../types/backup";
import { createEmitter } from "../createEmitter";

const YIELD_INTERVAL_MS = 50;

/** Takes a fraction from 0 to 1. Awaiting it lets the interface draw and respond during long work. */
export type ReportProgress = (fraction: number) => Promise<void>;

export type ActivityTracker = {
  /** Returns the same object until it changes. */
  getActivity: () => BackupActivity | null;
  subscribeToActivity: (listener: () => void) => Unsubscribe;
  /** Runs `work` after any earlier activity has ended. */
  runActivity: <Result>(
    kind: BackupActivity["kind"],
    work: (reportProgress: ReportProgress) => Promise<Result>,
  ) => Promise<Result>;
};

export function createActivityTracker(): ActivityTracker {
  const { subscribe, emit } = createEmitter<void>();
  let activity: BackupActivity | null = null;
  const enqueue = createSerialQueue();
  let lastYieldTime = 0;

  function setActivity(nextActivity: BackupActivity | null): void {
    activity = nextActivity;
    emit();
  }

  async function reportProgress(fraction: number): Promise<void> {
    const percent = Math.min(100, Math.floor(fraction * 100));
    if (activity !== null && percent > activity.percent) setActivity({ ...activity, percent });
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    lastYieldTime = performance.now();
  }

  return {
    getActivity: () => activity,
    subscribeToActivity: subscribe,
    runActivity: (kind, work) =>
      enqueue(() => {
        setActivity({ kind, percent: 0 });
        lastYieldTime = performance.now();
        return work(reportProgress).finally(() => setActivity(null));
      }),
  };
}
