import { CloudStorage, CloudStorageScope } from "react-native-cloud-storage";

import { createTemporaryBackup, ZIP_MIME_TYPE } from "./temporaryBackup";
import type { BackupDestination } from "../../types/adapters/backup";

/** The app's directory in iCloud Drive, which the Files app shows. */
const SCOPE = CloudStorageScope.Documents;

export const destination: BackupDestination | null = {
  kind: "iCloud",
  connect: async () => "iCloud Drive",
  isAvailable: () => CloudStorage.isCloudAvailable(),
  createFile: async (fileName) =>
    createTemporaryBackup("automatic", fileName, async (file) => {
      // uploadFile takes a path, not a URI.
      const localPath = decodeURIComponent(new URL(file.uri).pathname);
      await CloudStorage.uploadFile(fileName, localPath, { mimeType: ZIP_MIME_TYPE }, SCOPE);
      return fileName;
    }),
  deleteFile: async (fileName) => {
    // iOS replaces a file that it has evicted from the device with a placeholder.
    for (const path of [fileName, `.${fileName}.icloud`]) {
      if (await CloudStorage.exists(path, SCOPE)) await CloudStorage.unlink(path, SCOPE);
    }
  },
};
