import { JSON_VALUES } from "./entities";
import type { FieldTimestamps } from "../types/changes";
import type { EntityReference, EntityType } from "../types/entities";
import type { SqlReader, SqlTransaction } from "../types/sql";

export type EntityRevision = EntityReference & { revision: number };

/** Returns the field timestamps of each stored entity among `entityIds`, by id. */
export async function selectFieldTimestamps(
  reader: SqlReader,
  entityType: EntityType,
  entityIds: string[],
): Promise<Map<string, FieldTimestamps>> {
  const rows = await reader.selectRows<{ entityId: string; timestamps: string }>(
    `SELECT entityId, timestamps FROM entityVersions WHERE entityType = ? AND entityId IN ${JSON_VALUES}`,
    [entityType, JSON.stringify(entityIds)],
  );
  return new Map(rows.map((row) => [row.entityId, JSON.parse(row.timestamps) as FieldTimestamps]));
}

/** Stores the timestamps and gives each entity a new, higher revision. */
export function writeFieldTimestamps(
  transaction: SqlTransaction,
  entityType: EntityType,
  entries: [entityId: string, timestamps: FieldTimestamps][],
): Promise<void> {
  return transaction.runStatement(
    `INSERT OR REPLACE INTO entityVersions (entityType, entityId, timestamps)
     SELECT ?, value ->> 0, value ->> 1 FROM json_each(?)`,
    [entityType, JSON.stringify(entries)],
  );
}

/** Returns 0 when no entity is stored. A later write always gets a higher revision. */
export async function selectLatestRevision(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ revision: number | null }>(
    "SELECT max(revision) AS revision FROM entityVersions",
  );
  return row?.revision ?? 0;
}

/** Returns the entities written after `afterRevision`, oldest first, so that a mirror can follow incrementally. */
export function selectRevisionsAfter(
  reader: SqlReader,
  afterRevision: number,
  limit: number,
): Promise<EntityRevision[]> {
  return reader.selectRows(
    "SELECT revision, entityType, entityId FROM entityVersions WHERE revision > ? ORDER BY revision LIMIT ?",
    [afterRevision, limit],
  );
}
