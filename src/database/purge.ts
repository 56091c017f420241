import { JSON_VALUES } from "./entities";
import { ENTITY_TABLES } from "./entityTables";
import type { EntityType, Instant } from "../types/entities";
import type { SqlTransaction } from "../types/sql";

/** Removes up to `limit` entities deleted at or before `cutoff`, with their field timestamps. Returns how many. */
export async function purgeEntities(
  transaction: SqlTransaction,
  entityType: EntityType,
  cutoff: Instant,
  limit: number,
): Promise<number> {
  const tableName = ENTITY_TABLES[entityType].name;
  const rows = await transaction.selectRows<{ id: string }>(
    `DELETE FROM ${tableName} WHERE rowid IN (SELECT rowid FROM ${tableName} WHERE deletedAt <= ? LIMIT ?) RETURNING id`,
    [cutoff, limit],
  );
  if (rows.length === 0) return 0;
  await transaction.runStatement(
    `DELETE FROM entityVersions WHERE entityType = ? AND entityId IN ${JSON_VALUES}`,
    [entityType, JSON.stringify(rows.map((row) => row.id))],
  );
  return rows.length;
}

export function purgeHandledActions(transaction: SqlTransaction, cutoff: Instant): Promise<void> {
  return transaction.runStatement("DELETE FROM handledActions WHERE handledAt <= ?", [cutoff]);
}
