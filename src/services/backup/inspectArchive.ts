import type { ReportProgress } from "./activityTracker";
import type { BackupArchive } from "./openArchive";
import { selectStoredStates } from "../../database/backup/backupPages";
import { INBOX_ID } from "../../domain/newEntities";
import type { BackupSummary } from "../../types/backup";
import type { Core } from "../core";

/** Validates every record and file of `archive`, and writes nothing. */
export async function inspectArchive(
  core: Core,
  archive: BackupArchive,
  reportProgress: ReportProgress,
): Promise<BackupSummary> {
  const { createdAt, pages, files } = archive.manifest;
  const entityCounts = { list: 0, task: 0, event: 0, note: 0, question: 0, attachment: 0 };
  let storedCount = 0;
  let deletedCount = 0;
  const stepCount = pages.length + files.length;

  for (const [index, page] of pages.entries()) {
    const entityIds = (await archive.readRecords(page)).map(({ id }) => id).filter((id) => id !== INBOX_ID);
    const storedStates = await core.database.read((reader) =>
      selectStoredStates(reader, page.entityType, entityIds),
    );
    entityCounts[page.entityType] += entityIds.length;
    storedCount += storedStates.size;
    deletedCount += [...storedStates.values()].filter(({ deletedAt }) => deletedAt !== null).length;
    await reportProgress((index + 1) / stepCount);
  }
  for (const [index, file] of files.entries()) {
    await archive.readFile(file);
    await reportProgress((pages.length + index + 1) / stepCount);
  }

  return {
    createdAt,
    entityCounts,
    deletedCount,
    newCount: Object.values(entityCounts).reduce((sum, count) => sum + count) - storedCount,
    existingCount: storedCount - deletedCount,
    missingFileCount: Math.max(0, entityCounts.attachment - files.length),
  };
}
