import { DEFAULT_TIMESTAMP } from "../../domain/defaultTimestamps";
import { getEntityKey } from "../../domain/sharing/replica";
import type { SharedEntityType, SharedFields } from "../../domain/sharing/sharedChange";
import type { FieldTimestamps } from "../../types/changes";
import type { Attachment } from "../../types/entities";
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

/**
 * Returns those of `eventIds` that calendar sync created from another install's entry, and that are in
 * no list. Such an event is a partial copy of the one with its id.
 */
export async function selectCalendarCopyIds(reader: SqlReader, eventIds: string[]): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM events JOIN entityVersions ON entityType = 'event' AND entityId = id
     WHERE id IN ${JSON_VALUES} AND listId IS NULL AND timestamps ->> 'createdAt' = ?`,
    [JSON.stringify(eventIds), DEFAULT_TIMESTAMP],
  );
  return rows.map(({ id }) => id);
}

/** Returns those of `taskIds` that have an attachment, live or deleted with its owner, on the task or a subtask. */
export async function selectTaskIdsWithAttachments(reader: SqlReader, taskIds: string[]): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT value AS id FROM json_each(?) AS task WHERE EXISTS (
       SELECT 1 FROM attachments JOIN tasks AS owner ON owner.id = ownerId
       WHERE (attachments.deletedAt IS NULL OR attachments.deletedAt = owner.deletedAt)
       AND ownerId IN (SELECT task.value UNION ALL SELECT id FROM tasks WHERE parentTaskId = task.value)
     )`,
    [JSON.stringify(taskIds)],
  );
  return rows.map(({ id }) => id);
}

/** Returns the attachments of `taskIds` that are live with their owner, or were deleted with it. */
export function selectAttachmentsInOwnerState(
  reader: SqlReader,
  taskIds: string[],
): Promise<Pick<Attachment, "id" | "ownerId">[]> {
  return reader.selectRows(
    `SELECT attachments.id, ownerId FROM attachments JOIN tasks AS owner ON owner.id = ownerId
     WHERE ownerId IN ${JSON_VALUES} AND attachments.deletedAt IS owner.deletedAt`,
    [JSON.stringify(taskIds)],
  );
}
