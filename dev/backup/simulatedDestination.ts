import { concatBytes } from "@noble/hashes/utils.js";

import type { BackupDestination, BackupSource, BackupWriter } from "../../src/types/adapters/backup";
import { createObservableState, type ObservableState } from "../standIns/observableState";

export type MemoryFile = { fileName: string; bytes: Uint8Array };

type State = { isConnected: boolean; isFull: boolean; files: MemoryFile[] };

export type SimulatedDestination = BackupDestination & ObservableState<State>;

export function createMemoryWriter<Result>(deliver: (bytes: Uint8Array) => Result): BackupWriter<Result> {
  const chunks: Uint8Array[] = [];
  return {
    write: async (chunk) => void chunks.push(chunk),
    close: async () => deliver(concatBytes(...chunks)),
    abort: async () => undefined,
  };
}

export function createMemorySource(bytes: Uint8Array): BackupSource {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
    release: () => undefined,
  };
}

/** Cloud storage in memory. */
export function createSimulatedDestination(kind: BackupDestination["kind"] = "iCloud"): SimulatedDestination {
  const state = createObservableState<State>({ isConnected: true, isFull: false, files: [] });
  const { getState, setState } = state;
  return {
    ...state,
    kind,
    connect: async () => (kind === "iCloud" ? "iCloud Drive" : "Backups"),
    isAvailable: async () => getState().isConnected,
    createFile: async (fileName) =>
      createMemoryWriter((bytes) => {
        if (getState().isFull) throw new Error("The simulated storage is full.");
        setState({ files: [...getState().files, { fileName, bytes }] });
        return fileName;
      }),
    deleteFile: async (fileId) =>
      setState({ files: getState().files.filter(({ fileName }) => fileName !== fileId) }),
  };
}
