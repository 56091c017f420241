import { decodeRow, ENTITY_TABLES, formatColumns, getColumnNames, type SqlRow } from "./entityTables";
import type { Entity, EntityByType, EntityType } from "../types/entities";
import type { SqlReader, SqlTransaction, SqlValue } from "../types/sql";

/** An SQL list of the values in one JSON array parameter: `WHERE id IN ${JSON_VALUES}`. */
export const JSON_VALUES = "(SELECT value FROM json_each(?))";

/** `clauses` follows the table name and is a constant; values belong in `parameters`. */
export async function selectEntities<Type extends EntityType>(
  reader: SqlReader,
  entityType: Type,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<EntityByType[Type][]> {
  const rows = await reader.selectRows<SqlRow>(
    `SELECT ${formatColumns(entityType)} FROM ${ENTITY_TABLES[entityType].name} ${clauses}`,
    parameters,
  );
  return rows.map((row) => decodeRow(entityType, row));
}

/** Includes deleted entities. */
export function selectEntitiesById<Type extends EntityType>(
  reader: SqlReader,
  entityType: Type,
  entityIds: string[],
): Promise<EntityByType[Type][]> {
  return selectEntities(reader, entityType, `WHERE id IN ${JSON_VALUES}`, [JSON.stringify(entityIds)]);
}

/** Returns null when the entity does not exist or is deleted. */
export async function selectEntity<Type extends EntityType>(
  reader: SqlReader,
  entityType: Type,
  entityId: string,
): Promise<EntityByType[Type] | null> {
  const [entity] = await selectEntities(reader, entityType, "WHERE id = ? AND deletedAt IS NULL", [entityId]);
  return entity ?? null;
}

/** Inserts or replaces `entities` in one statement. Only applyChanges calls this. */
export async function upsertEntities(
  transaction: SqlTransaction,
  entityType: EntityType,
  entities: Entity[],
): Promise<void> {
  const columnNames = getColumnNames(entityType);
  const assignments = columnNames.filter((name) => name !== "id").map((name) => `${name} = excluded.${name}`);
  // "WHERE true" tells SQLite's parser that ON CONFLICT is not a join constraint.
  await transaction.runStatement(
    `INSERT INTO ${ENTITY_TABLES[entityType].name} (${columnNames.join(", ")})
     SELECT ${columnNames.map((name) => `value ->> '${name}'`).join(", ")} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(", ")}`,
    [JSON.stringify(entities)],
  );
}
