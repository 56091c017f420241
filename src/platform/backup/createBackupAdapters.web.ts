import { getDocumentAsync } from "expo-document-picker";

import { computeSha256 } from "./computeSha256";
import { destination } from "./destination";
import type { BackupAdapters, BackupSource, BackupWriter } from "../../types/adapters/backup";

/** The browser has started the download long before this. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Each chunk becomes a Blob, which the browser holds outside the page's memory and can move to disk. */
function createDownload(fileName: string): BackupWriter<void> {
  const parts: Blob[] = [];
  return {
    write: async (chunk) => void parts.push(new Blob([new Uint8Array(chunk)])),
    close: async () => {
      const url = URL.createObjectURL(new Blob(parts, { type: "application/zip" }));
      Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
    },
    abort: async () => void parts.splice(0),
  };
}

async function pickFile(): Promise<BackupSource | null> {
  const asset = (await getDocumentAsync({ type: ".zip", base64: false })).assets?.[0];
  if (asset?.file === undefined) return null;
  const { file, uri } = asset;
  return {
    sizeBytes: file.size,
    readRange: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

export function createBackupAdapters(): BackupAdapters {
  return { computeSha256, destination, pickFile, createExport: async (fileName) => createDownload(fileName) };
}
