import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { computeSha256 } from "./computeSha256";
import { destination } from "./destination";
import { createTemporaryBackup, ZIP_MIME_TYPE } from "./temporaryBackup";
import type { BackupAdapters, BackupSource } from "../../types/adapters/backup";

async function pickFile(): Promise<BackupSource | null> {
  // Storage providers give a zip many different types, so the picker is not filtered.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (asset === undefined) return null;
  const file = new File(asset.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    readRange: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    release: () => {
      handle.close();
      if (file.exists) file.delete();
    },
  };
}

export function createBackupAdapters(): BackupAdapters {
  return {
    computeSha256,
    destination,
    pickFile,
    createExport: async (fileName) =>
      createTemporaryBackup("export", fileName, (file) =>
        shareAsync(file.uri, { mimeType: ZIP_MIME_TYPE, UTI: "public.zip-archive", dialogTitle: fileName }),
      ),
  };
}
