import type { EntityReference, EntityType, Instant } from "../../types/entities";
import type { SqlReader } from "../../types/sql";

const TASK_FAMILY = "(SELECT ?1 UNION ALL SELECT id FROM tasks WHERE parentTaskId = ?1)";

/** For each parent type, the rows that belong to the parent with id ?1. */
const DESCENDANT_QUERIES: Partial<Record<EntityType, string>> = {
  list: `
    SELECT 'task' AS entityType, id, deletedAt FROM tasks WHERE listId = ?1
    UNION ALL SELECT 'event', id, deletedAt FROM events WHERE listId = ?1
    UNION ALL SELECT 'question', id, deletedAt FROM questions WHERE listId = ?1
    UNION ALL SELECT 'attachment', id, deletedAt FROM attachments
      WHERE ownerId IN (SELECT id FROM tasks WHERE listId = ?1)`,
  task: `
    SELECT 'task' AS entityType, id, deletedAt FROM tasks WHERE parentTaskId = ?1
    UNION ALL SELECT 'question', id, deletedAt FROM questions WHERE taskId IN ${TASK_FAMILY}
    UNION ALL SELECT 'attachment', id, deletedAt FROM attachments WHERE ownerId IN ${TASK_FAMILY}`,
  note: "SELECT 'attachment' AS entityType, id, deletedAt FROM attachments WHERE ownerId = ?1",
};

export type Descendant = EntityReference & { deletedAt: Instant | null };

/** Returns everything that belongs to `parent`, at any depth, deleted or not. */
export async function selectDescendants(reader: SqlReader, parent: EntityReference): Promise<Descendant[]> {
  const query = DESCENDANT_QUERIES[parent.entityType];
  if (query === undefined) return [];
  return reader.selectRows(`SELECT entityType, id AS entityId, deletedAt FROM (${query})`, [parent.entityId]);
}
