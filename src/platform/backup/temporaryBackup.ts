import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { BackupWriter } from "../../types/adapters/backup";

export const ZIP_MIME_TYPE = "application/zip";

/** Writes a file to the cache, replacing the previous one for `purpose`, and passes it to `deliver` on close. */
export function createTemporaryBackup<Result>(
  purpose: "export" | "automatic",
  fileName: string,
  deliver: (file: File) => Promise<Result>,
): BackupWriter<Result> {
  const directory = new Directory(Paths.cache, `${purpose}Backup`);
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (chunk) => handle.writeBytes(chunk),
    close: async () => {
      handle.close();
      try {
        return await deliver(file);
      } finally {
        // An export stays, because the receiving app may read it after the share sheet has closed.
        if (purpose === "automatic") file.delete();
      }
    },
    abort: async () => {
      handle.close();
      file.delete();
    },
  };
}
