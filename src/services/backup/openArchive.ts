import { strFromU8 } from "fflate";

import { computeChecksum } from "./computeChecksum";
import { openZip } from "./zipReader";
import { InvalidBackupError } from "../../domain/backup/backupErrors";
import {
  type BackupManifest,
  type BackupRecord,
  getFilePath,
  MANIFEST_PATH,
  parseManifest,
  parseRecords,
} from "../../domain/backup/backupFormat";
import type { BackupSource } from "../../types/adapters/backup";
import type { Core } from "../core";

/** Both readers check the entry's SHA-256, and throw an InvalidBackupError. */
export type BackupArchive = {
  manifest: BackupManifest;
  readRecords: (page: BackupManifest["pages"][number]) => Promise<BackupRecord[]>;
  readFile: (file: BackupManifest["files"][number]) => Promise<Uint8Array>;
};

export async function openArchive(core: Core, source: BackupSource): Promise<BackupArchive> {
  const zip = await openZip(source);
  // Safari unpacks a download, and compressing the directory again puts its name before every path.
  const manifestPath = zip.paths.find((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`));
  if (manifestPath === undefined) throw new InvalidBackupError("foreign");
  const rootPath = manifestPath.slice(0, -MANIFEST_PATH.length);

  async function readVerified(path: string, sha256: string): Promise<Uint8Array> {
    const bytes = await zip.readEntry(rootPath + path);
    if ((await computeChecksum(core, bytes)) !== sha256) throw new InvalidBackupError("damaged");
    return bytes;
  }

  return {
    manifest: parseManifest(strFromU8(await zip.readEntry(manifestPath))),
    readRecords: async ({ entityType, path, sha256 }) =>
      parseRecords(entityType, strFromU8(await readVerified(path, sha256))),
    readFile: ({ relativePath, sha256 }) => readVerified(getFilePath(relativePath), sha256),
  };
}
