import { createSerialQueue } from "../../domain/createSerialQueue";
import type { Unsubscribe } from "../../types/adapters/device";
import type { PendingAttachment } from "../../types/attachments";
import { createEmitter } from "../createEmitter";

export type AttachOutcome = "attached" | "canceled";

class CanceledError extends Error {}

/** The work that adds one attachment. */
export type AttachJob = {
  attachmentId: string;
  /** Shows `statusText` and runs `step`. Throws instead when the job has been canceled. */
  runStep: <Result>(statusText: string, progress: number, step: () => Promise<Result>) => Promise<Result>;
  /** Removes the job from the pending list, after which it cannot be canceled. Throws when it has been. */
  finish: () => void;
};

export type PendingAttachments = {
  /** Returns the same array until it changes. */
  getAll: () => PendingAttachment[];
  subscribe: (listener: () => void) => Unsubscribe;
  /** Removes the entry at once. Its job stops, and cleans up, when the current step ends. */
  cancel: (attachmentId: string) => void;
  /** Lists `entry` and runs `work` after the earlier jobs, since one job can hold a large file in memory. */
  enqueue: (
    entry: Pick<PendingAttachment, "id" | "ownerId" | "fileName">,
    work: (job: AttachJob) => Promise<void>,
  ) => Promise<AttachOutcome>;
};

export function createPendingAttachments(): PendingAttachments {
  const { subscribe, emit } = createEmitter<void>();
  let entries: PendingAttachment[] = [];
  const enqueueJob = createSerialQueue();

  function setEntries(nextEntries: PendingAttachment[]): void {
    entries = nextEntries;
    emit();
  }

  function removeEntry(attachmentId: string): void {
    setEntries(entries.filter((entry) => entry.id !== attachmentId));
  }

  function createJob(attachmentId: string): AttachJob {
    function throwIfCanceled(): void {
      if (!entries.some((entry) => entry.id === attachmentId)) throw new CanceledError();
    }
    return {
      attachmentId,
      runStep: async (statusText, progress, step) => {
        throwIfCanceled();
        setEntries(
          entries.map((entry) => (entry.id === attachmentId ? { ...entry, statusText, progress } : entry)),
        );
        return step();
      },
      finish: () => {
        throwIfCanceled();
        removeEntry(attachmentId);
      },
    };
  }

  return {
    getAll: () => entries,
    subscribe,
    cancel: removeEntry,
    enqueue: async (entry, work) => {
      setEntries([...entries, { ...entry, statusText: "Waiting…", progress: 0 }]);
      try {
        await enqueueJob(() => work(createJob(entry.id)));
        return "attached";
      } catch (error) {
        if (error instanceof CanceledError) return "canceled";
        removeEntry(entry.id);
        throw error;
      }
    },
  };
}
