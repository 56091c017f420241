import { strToU8 } from "fflate";

import type { ReportProgress } from "./activityTracker";
import { computeChecksum } from "./computeChecksum";
import { checkZipLimits, createZipWriter, type ZipWriter } from "./zipWriter";
import { selectBackupSize, selectRecordPage } from "../../database/backup/backupPages";
import {
  type BackupManifest,
  type BackupRecord,
  FORMAT_NAME,
  FORMAT_VERSION,
  getFilePath,
  MANIFEST_PATH,
  PARENTS_FIRST,
} from "../../domain/backup/backupFormat";
import type { BackupWriter } from "../../types/adapters/backup";
import type { EntityType } from "../../types/entities";
import type { Core } from "../core";

/** Fewer records per page where one record can hold a lot of text. */
const PAGE_SIZES: Record<EntityType, number> = {
  list: 500,
  task: 500,
  event: 500,
  question: 500,
  note: 50,
  attachment: 20,
};
/** For the progress bar: writing one record takes about as long as copying this many bytes of a file. */
const BYTES_PER_RECORD = 4_000;

type BackupJob = {
  core: Core;
  zip: ZipWriter;
  manifest: BackupManifest;
  missingFileCount: number;
  advanceProgress: (byteCount: number) => Promise<void>;
};

async function addFiles(job: BackupJob, attachmentRecords: BackupRecord[]): Promise<void> {
  const { storage } = job.core.adapters.attachments;
  for (const relativePath of attachmentRecords.map(({ fields }) => String(fields.relativePath))) {
    const sizeBytes = await storage.getSize(relativePath);
    if (sizeBytes === null) {
      job.missingFileCount += 1;
      continue;
    }
    const bytes = await storage.readChunk(relativePath, 0, sizeBytes);
    job.manifest.files.push({ relativePath, sha256: await computeChecksum(job.core, bytes) });
    // Photos and PDFs are compressed already.
    await job.zip.addEntry(getFilePath(relativePath), bytes, { isCompressed: false });
  }
}

async function addPages(job: BackupJob, entityType: EntityType): Promise<void> {
  const query = {
    entityType,
    afterRowId: 0,
    limit: PAGE_SIZES[entityType],
    startedAt: job.manifest.createdAt,
  };
  for (let pageNumber = 1; ; pageNumber += 1) {
    const { records, lastRowId } = await job.core.database.read((reader) => selectRecordPage(reader, query));
    if (records.length === 0) return;
    query.afterRowId = lastRowId;
    const path = `records/${entityType}-${pageNumber}.json`;
    const bytes = strToU8(JSON.stringify(records));
    job.manifest.pages.push({ entityType, path, sha256: await computeChecksum(job.core, bytes) });
    await job.zip.addEntry(path, bytes, { isCompressed: true });
    if (entityType === "attachment") await addFiles(job, records);
    await job.advanceProgress(records.length * BYTES_PER_RECORD);
  }
}

/** Writes a backup to `writer` and closes it, or aborts it on a failure. */
export async function writeBackup<Result>(
  core: Core,
  writer: BackupWriter<Result>,
  reportProgress: ReportProgress,
): Promise<{ result: Result; missingFileCount: number }> {
  let completedBytes = 0;
  let totalBytes = 1;
  const job: BackupJob = {
    core,
    missingFileCount: 0,
    manifest: {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt: core.adapters.clock.getNow().toISOString(),
      pages: [],
      files: [],
    },
    zip: createZipWriter(async (chunk) => {
      await writer.write(chunk);
      await job.advanceProgress(chunk.length);
    }),
    advanceProgress: (byteCount) => {
      completedBytes += byteCount;
      return reportProgress(completedBytes / totalBytes);
    },
  };
  try {
    const { entityCount, fileBytes } = await core.database.read(selectBackupSize);
    checkZipLimits(fileBytes);
    totalBytes = (entityCount + 1) * BYTES_PER_RECORD + fileBytes;
    // Edits go on meanwhile. With children read first, the parent of every record is in the backup.
    for (const entityType of [...PARENTS_FIRST].reverse()) await addPages(job, entityType);
    await job.zip.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(job.manifest)), { isCompressed: true });
    await job.zip.finish();
  } catch (error) {
    await writer
      .abort()
      .catch((abortError) => core.adapters.logError("A partial backup was not removed.", abortError));
    throw error;
  }
  return { result: await writer.close(), missingFileCount: job.missingFileCount };
}
