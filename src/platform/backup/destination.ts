import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File } from "expo-file-system";

import { createTemporaryBackup } from "./temporaryBackup";
import type { BackupDestination } from "../../types/adapters/backup";

const DIRECTORY_URI_KEY = "backupDirectoryUri";
/** A directory in the device's own storage has an id such as "primary:Documents/Backups". Other ids are opaque. */
const READABLE_ID_PATTERN = /^content:\/\/com\.android\.externalstorage\.documents\/.*[:/]([^:/]+)\/?$/;

function isCancellation(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED";
}

async function openDirectory(): Promise<Directory> {
  const uri = await AsyncStorage.getItem(DIRECTORY_URI_KEY);
  if (uri === null) throw new Error("No backup directory has been chosen.");
  return new Directory(uri);
}

/** Returns the URI of the copy. `copy` does not report it, and a content URI need not contain the file's name. */
async function copyToDirectory(file: File): Promise<string> {
  const directory = await openDirectory();
  const earlierUris = new Set(directory.list().map(({ uri }) => uri));
  await file.copy(directory);
  const copy = directory.list().find((entry) => !earlierUris.has(entry.uri) && entry.size === file.size);
  if (copy === undefined) throw new Error(`The backup directory has no complete copy of ${file.name}.`);
  return copy.uri;
}

/** Android: a directory of any storage provider. The picker makes its permission persistent. */
export const destination: BackupDestination | null = {
  kind: "directory",
  connect: async () => {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      await AsyncStorage.setItem(DIRECTORY_URI_KEY, uri);
      return READABLE_ID_PATTERN.exec(decodeURIComponent(uri))?.[1] ?? "Your chosen folder";
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
  isAvailable: () =>
    openDirectory()
      .then((directory) => directory.exists)
      .catch(() => false),
  createFile: async (fileName) => createTemporaryBackup("automatic", fileName, copyToDirectory),
  deleteFile: async (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
