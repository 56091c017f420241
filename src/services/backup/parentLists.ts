import { selectChildrenInOtherList } from "../../database/backup/childrenInOtherList";
import { selectEntitiesById } from "../../database/entities";
import { selectFieldTimestamps } from "../../database/entityVersions";
import type { BackupRecord } from "../../domain/backup/backupFormat";
import { createChange } from "../../domain/changes";
import type { VersionedChange } from "../../types/changes";
import type { EntityType } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Command } from "../core";

function getParentTaskId({ fields }: BackupRecord): string | null {
  const parentTaskId = fields.parentTaskId ?? fields.taskId;
  return typeof parentTaskId === "string" ? parentTaskId : null;
}

/**
 * Returns changes that give each new subtask and question the listId of its stored task, with that field's
 * timestamp, so that a later move wins. Committed with `newRecords`, they keep them from being sent to the
 * members of the earlier list.
 */
export async function createParentListChanges(
  reader: SqlReader,
  entityType: EntityType,
  newRecords: BackupRecord[],
): Promise<VersionedChange[]> {
  if (entityType !== "task" && entityType !== "question") return [];
  const parentIds = newRecords.flatMap((record) => getParentTaskId(record) ?? []);
  const parents = await selectEntitiesById(reader, "task", parentIds);
  const listIdsByParentId = new Map(parents.map(({ id, listId }) => [id, listId]));
  const timestampsByParentId = await selectFieldTimestamps(reader, "task", parentIds);
  return newRecords.flatMap((record) => {
    const parentId = getParentTaskId(record) ?? "";
    const listId = listIdsByParentId.get(parentId);
    const timestamp = timestampsByParentId.get(parentId)?.listId;
    if (!listId || !timestamp || listId === record.fields.listId) return [];
    return { ...createChange(entityType, record.id, { listId }), timestamps: { listId: timestamp } };
  });
}

/** A backup can move a task that has subtasks or questions which the backup does not hold. */
export function moveChildrenToParentList(): Command {
  return async ({ transaction }) =>
    (await selectChildrenInOtherList(transaction)).map(({ entityType, entityId, parentListId }) =>
      createChange(entityType, entityId, { listId: parentListId }),
    );
}
