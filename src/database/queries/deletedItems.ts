import type { EntityReference, Instant } from "../../types/entities";
import type { PageRange, SqlReader } from "../../types/sql";

export type DeletedItem = EntityReference & { title: string; deletedAt: Instant };

/** The condition that the row `item` was not deleted together with the parent that `column` names. */
function isDeletedApartFrom(parentTable: string, column: string): string {
  return `NOT EXISTS (SELECT 1 FROM ${parentTable} AS parent WHERE parent.id = item.${column} AND parent.deletedAt = item.deletedAt)`;
}

const DELETED_ITEMS = `
  SELECT 'list' AS entityType, id AS entityId, name AS title, deletedAt FROM lists WHERE deletedAt > ?1
  UNION ALL SELECT 'note', id, coalesce(nullif(title, ''), nullif(blocks ->> '$[0].text', ''), 'Untitled note'), deletedAt
    FROM notes WHERE deletedAt > ?1
  UNION ALL SELECT 'task', id, title, deletedAt FROM tasks AS item
    WHERE deletedAt > ?1 AND ${isDeletedApartFrom("lists", "listId")} AND ${isDeletedApartFrom("tasks", "parentTaskId")}
  UNION ALL SELECT 'event', id, title, deletedAt FROM events AS item
    WHERE deletedAt > ?1 AND ${isDeletedApartFrom("lists", "listId")}
  UNION ALL SELECT 'question', id, text, deletedAt FROM questions AS item
    WHERE deletedAt > ?1 AND ${isDeletedApartFrom("lists", "listId")} AND ${isDeletedApartFrom("tasks", "taskId")}
  UNION ALL SELECT 'attachment', id, fileName, deletedAt FROM attachments AS item
    WHERE deletedAt > ?1 AND ${isDeletedApartFrom("tasks", "ownerId")} AND ${isDeletedApartFrom("notes", "ownerId")}`;

/** Returns what was deleted after `cutoff`, latest first. An entity stands for the children deleted with it. */
export function selectDeletedItems(
  reader: SqlReader,
  cutoff: Instant,
  page: PageRange,
): Promise<DeletedItem[]> {
  return reader.selectRows(`${DELETED_ITEMS} ORDER BY deletedAt DESC, entityId LIMIT ?2 OFFSET ?3`, [
    cutoff,
    page.limit,
    page.offset,
  ]);
}
