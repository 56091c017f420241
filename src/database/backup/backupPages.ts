import type { BackupRecord } from "../../domain/backup/backupFormat";
import { toBackupRecord } from "../../domain/backup/backupRecords";
import { INBOX_ID } from "../../domain/newEntities";
import type { EntityType, Instant } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import { JSON_VALUES, selectEntities } from "../entities";
import { ENTITY_TABLES, ENTITY_TYPES } from "../entityTables";
import { selectFieldTimestamps } from "../entityVersions";

export type PageQuery = { entityType: EntityType; afterRowId: number; limit: number; startedAt: Instant };
export type RecordPage = { records: BackupRecord[]; lastRowId: number };

/** Includes what was deleted after `startedAt`, because an earlier page may hold its children. */
export async function selectRecordPage(reader: SqlReader, query: PageQuery): Promise<RecordPage> {
  const { entityType, afterRowId, limit, startedAt } = query;
  const entities = await selectEntities(
    reader,
    entityType,
    "NOT INDEXED WHERE rowid > ? AND (deletedAt IS NULL OR deletedAt > ?) ORDER BY rowid LIMIT ?",
    [afterRowId, startedAt, limit],
  );
  const entityIds = entities.map(({ id }) => id);
  const timestampsById = await selectFieldTimestamps(reader, entityType, entityIds);
  const [lastRow] = await reader.selectRows<{ rowId: number }>(
    `SELECT rowid AS rowId FROM ${ENTITY_TABLES[entityType].name} WHERE id = ?`,
    [entityIds.at(-1) ?? null],
  );
  return {
    records: entities.map((entity) =>
      toBackupRecord(entityType, entity, timestampsById.get(entity.id) ?? {}),
    ),
    lastRowId: lastRow?.rowId ?? afterRowId,
  };
}

/** `entityCount` leaves out Inbox, so it is 0 on a new install. */
export async function selectBackupSize(
  reader: SqlReader,
): Promise<{ entityCount: number; fileBytes: number }> {
  const counts = ENTITY_TYPES.map(
    (entityType) =>
      `(SELECT count(*) FROM ${ENTITY_TABLES[entityType].name} WHERE deletedAt IS NULL AND id <> ?1)`,
  );
  const [size] = await reader.selectRows<{ entityCount: number; fileBytes: number }>(
    `SELECT ${counts.join(" + ")} AS entityCount, total(sizeBytes) AS fileBytes FROM attachments WHERE deletedAt IS NULL`,
    [INBOX_ID],
  );
  return size ?? { entityCount: 0, fileBytes: 0 };
}

export type StoredState = { id: string; updatedAt: Instant; deletedAt: Instant | null };

/** Returns the state of each stored entity among `entityIds`, by id. */
export async function selectStoredStates(
  reader: SqlReader,
  entityType: EntityType,
  entityIds: string[],
): Promise<Map<string, StoredState>> {
  const rows = await reader.selectRows<StoredState>(
    `SELECT id, updatedAt, deletedAt FROM ${ENTITY_TABLES[entityType].name} WHERE id IN ${JSON_VALUES}`,
    [JSON.stringify(entityIds)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
