import { JSON_VALUES } from "./entities";
import { ENTITY_TABLES, ENTITY_TYPES } from "./entityTables";
import type { EntityType, Instant } from "../types/entities";
import type { SqlReader, SqlTransaction } from "../types/sql";

/** Returns the types that have an entity deleted at or before `cutoff`. */
export async function selectExpiredTypes(reader: SqlReader, cutoff: Instant): Promise<EntityType[]> {
  const selections = ENTITY_TYPES.map(
    (entityType) =>
      `SELECT '${entityType}' AS entityType WHERE EXISTS (SELECT 1 FROM ${ENTITY_TABLES[entityType].name} WHERE deletedAt <= ?1)`,
  );
  const rows = await reader.selectRows<{ entityType: EntityType }>(selections.join(" UNION ALL "), [cutoff]);
  return rows.map(({ entityType }) => entityType);
}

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
