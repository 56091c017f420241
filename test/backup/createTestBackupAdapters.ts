import { createHash } from "node:crypto";

import {
  createMemorySource,
  createMemoryWriter,
  createSimulatedDestination,
  type MemoryFile,
} from "../../dev/backup/simulatedDestination";

export function createTestBackupAdapters() {
  const exportedFiles: MemoryFile[] = [];
  /** The picker returns the next of these, and is canceled when there is none. */
  const filesToPick: Uint8Array[] = [];
  return {
    exportedFiles,
    filesToPick,
    destination: createSimulatedDestination(),
    computeSha256: async (bytes: Uint8Array) => new Uint8Array(createHash("sha256").update(bytes).digest()),
    createExport: async (fileName: string) =>
      createMemoryWriter((bytes) => void exportedFiles.push({ fileName, bytes })),
    pickFile: async () => {
      const bytes = filesToPick.shift();
      return bytes === undefined ? null : createMemorySource(bytes);
    },
  };
}
