import { get, set } from "idb-keyval";

import type { BackupDestination } from "../../types/adapters/backup";

const DIRECTORY_HANDLE_KEY = "backupDirectory";

// The File System Access API, which Chromium has and TypeScript's DOM types lack.
type DirectoryHandle = FileSystemDirectoryHandle & {
  queryPermission: (options: { mode: "readwrite" }) => Promise<PermissionState>;
};
type DirectoryPicker = {
  showDirectoryPicker: (options: { id: string; mode: "readwrite" }) => Promise<DirectoryHandle>;
};

function ignoreError(name: string): (error: unknown) => null {
  return (error) => {
    if (error instanceof DOMException && error.name === name) return null;
    throw error;
  };
}

async function openDirectory(): Promise<DirectoryHandle> {
  const directory = await get<DirectoryHandle>(DIRECTORY_HANDLE_KEY);
  if (directory === undefined) throw new Error("No backup directory has been chosen.");
  return directory;
}

async function checkAccess(): Promise<boolean> {
  const directory = await openDirectory();
  if ((await directory.queryPermission({ mode: "readwrite" })) !== "granted") return false;
  // Rejects when the directory has been moved or deleted.
  await directory.keys().next();
  return true;
}

const directoryDestination: BackupDestination = {
  kind: "directory",
  connect: async () => {
    const directory = await (window as Window & typeof globalThis & DirectoryPicker)
      .showDirectoryPicker({ id: DIRECTORY_HANDLE_KEY, mode: "readwrite" })
      .catch(ignoreError("AbortError"));
    if (directory !== null) await set(DIRECTORY_HANDLE_KEY, directory);
    return directory?.name ?? null;
  },
  isAvailable: () => checkAccess().catch(() => false),
  createFile: async (fileName) => {
    const directory = await openDirectory();
    const stream = await (await directory.getFileHandle(fileName, { create: true })).createWritable();
    return {
      write: (chunk) => stream.write(new Uint8Array(chunk)),
      close: async () => {
        await stream.close();
        return fileName;
      },
      abort: async () => {
        await stream.abort();
        await directory.removeEntry(fileName);
      },
    };
  },
  deleteFile: async (fileName) => {
    await (await openDirectory()).removeEntry(fileName).catch(ignoreError("NotFoundError"));
  },
};

export const destination: BackupDestination | null =
  "showDirectoryPicker" in window ? directoryDestination : null;
