import { getEntityKey } from "../../domain/sharing/replica";
import type { SharedEntityType, SharedFields } from "../../domain/sharing/sharedChange";
import type { FieldTimestamps } from "../../types/changes";
import type { SqlReader } from "../../types/sql";
import { JSON_VALUES, selectEntitiesById } from "../entities";
import { ENTITY_TABLES } from "../entityTables";
import { selectFieldTimestamps } from "../entityVersions";

export type LocalRow = { fields: SharedFields; timestamps: FieldTimestamps };

/** Returns the shareable entities among `ids`, deleted or not, by entity key. */
export async function selectLocalRows(reader: SqlReader, ids: string[]): Promise<Map<string, LocalRow>> {
  const rows = new Map<string, LocalRow>();
  for (const entityType of ["list", "task", "event", "question"] satisfies SharedEntityType[]) {
    const entities = await selectEntitiesById(reader, entityType, ids);
    if (entities.length === 0) continue;
    const timestampsById = await selectFieldTimestamps(reader, entityType, ids);
    for (const entity of entities) {
      rows.set(getEntityKey(entityType, entity.id), {
        fields: entity,
        timestamps: timestampsById.get(entity.id) ?? {},
      });
    }
  }
  return rows;
}

/** Returns those of `ids` that an entity of any type has. */
export async function selectUsedIds(reader: SqlReader, ids: string[]): Promise<string[]> {
  const selections = Object.values(ENTITY_TABLES).map(
    ({ name }) => `SELECT id FROM ${name} WHERE id IN candidates`,
  );
  const sql = `WITH candidates AS ${JSON_VALUES} ${selections.join(" UNION ALL ")}`;
  return (await reader.selectRows<{ id: string }>(sql, [JSON.stringify(ids)])).map(({ id }) => id);
}

/** Returns those of `taskIds` that have an attachment, on the task itself or on a subtask. */
export async function selectTaskIdsWithAttachments(reader: SqlReader, taskIds: string[]): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT value AS id FROM json_each(?) AS task WHERE EXISTS (
       SELECT 1 FROM attachments WHERE deletedAt IS NULL
       AND ownerId IN (SELECT task.value UNION ALL SELECT id FROM tasks WHERE parentTaskId = task.value)
     )`,
    [JSON.stringify(taskIds)],
  );
  return rows.map(({ id }) => id);
}
