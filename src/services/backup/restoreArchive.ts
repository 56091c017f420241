import type { ReportProgress } from "./activityTracker";
import type { BackupArchive } from "./openArchive";
import { createParentListChanges, moveChildrenToParentList } from "./parentLists";
import { selectStoredStates } from "../../database/backup/backupPages";
import { selectEntities, selectEntitiesById } from "../../database/entities";
import { stampChanges } from "../../database/hybridClockState";
import { type BackupManifest, type BackupRecord, PARENTS_FIRST } from "../../domain/backup/backupFormat";
import { toRestoreChange } from "../../domain/backup/backupRecords";
import { createChange } from "../../domain/changes";
import { INBOX_ID } from "../../domain/newEntities";
import type { Change } from "../../types/changes";
import type { EntityType } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Core, MergeCommand } from "../core";

/**
 * Returns the changes that undelete `records`. One that was moved to a list deleted since returns to its
 * earlier list, or to Inbox if that is shared, because it may have gained private text.
 */
async function createUndeleteChanges(
  reader: SqlReader,
  entityType: EntityType,
  records: BackupRecord[],
): Promise<Change[]> {
  if (records.length === 0) return [];
  const lists = await selectEntities(reader, "list", "WHERE deletedAt IS NULL");
  const listIds = new Set(lists.map(({ id }) => id));
  const sharedListIds = new Set<unknown>(
    lists.filter(({ sharedId }) => sharedId !== null).map(({ id }) => id),
  );
  const fieldsById = new Map(records.map(({ id, fields }) => [id, fields]));
  const entities = await selectEntitiesById(reader, entityType, [...fieldsById.keys()]);
  return entities.map((entity) => {
    const isListDeleted = "listId" in entity && entity.listId !== null && !listIds.has(entity.listId);
    const earlierListId = fieldsById.get(entity.id)?.listId;
    const listId = sharedListIds.has(earlierListId) ? INBOX_ID : earlierListId;
    return createChange(entityType, entity.id, { deletedAt: null, ...(isListDeleted && { listId }) });
  });
}

/** Merges by the backup's own timestamps, except that a deletion made since is undone as a new edit. */
function mergeRecords(entityType: EntityType, records: BackupRecord[]): MergeCommand {
  return async ({ transaction, now }) => {
    const storedStates = await selectStoredStates(
      transaction,
      entityType,
      records.map(({ id }) => id),
    );
    const changes = records.map((record) => {
      const storedUpdatedAt = storedStates.get(record.id)?.updatedAt ?? "";
      return toRestoreChange(
        entityType,
        record,
        storedUpdatedAt > record.updatedAt ? storedUpdatedAt : record.updatedAt,
      );
    });
    const deletedRecords = records.filter(({ id }) => storedStates.get(id)?.deletedAt);
    const undeleteChanges = await createUndeleteChanges(transaction, entityType, deletedRecords);
    const newRecords = records.filter(({ id }) => !storedStates.has(id));
    return [
      ...changes,
      ...(await createParentListChanges(transaction, entityType, newRecords)),
      ...(await stampChanges(transaction, undeleteChanges, now)),
    ];
  };
}

/** A stored file never changes, so one that is present is kept. */
async function restoreFile(
  core: Core,
  archive: BackupArchive,
  file: BackupManifest["files"][number],
): Promise<void> {
  const { storage } = core.adapters.attachments;
  if ((await storage.getSize(file.relativePath)) !== null) return;
  const bytes = await archive.readFile(file);
  const writer = await storage.openWriter(file.relativePath);
  try {
    await writer.write(bytes);
  } catch (error) {
    await writer.abort();
    throw error;
  }
  await writer.close();
}

/**
 * Merges an archive that inspectArchive has accepted. Files come first, then one transaction per page with
 * parents first, so an interrupted restore leaves consistent data and can be repeated.
 */
export async function restoreArchive(
  core: Core,
  archive: BackupArchive,
  reportProgress: ReportProgress,
): Promise<void> {
  const { files } = archive.manifest;
  const pages = PARENTS_FIRST.flatMap((type) =>
    archive.manifest.pages.filter(({ entityType }) => entityType === type),
  );
  const stepCount = files.length + pages.length;
  for (const [index, file] of files.entries()) {
    await restoreFile(core, archive, file);
    await reportProgress((index + 1) / stepCount);
  }
  for (const [index, page] of pages.entries()) {
    await core.mergeChanges("local", mergeRecords(page.entityType, await archive.readRecords(page)));
    await reportProgress((files.length + index + 1) / stepCount);
  }
  await core.executeCommand(moveChildrenToParentList());
}
