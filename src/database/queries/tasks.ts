import type { Task } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import { selectEntities } from "../entities";

/** The condition of the partial indexes on open tasks. A query must include it to use them. */
export const IS_OPEN_TASK = "tasks.status = 'open' AND tasks.deletedAt IS NULL";
export const IS_DONE_TASK = "tasks.status = 'done' AND tasks.deletedAt IS NULL";

export function selectSubtasks(reader: SqlReader, parentTaskId: string): Promise<Task[]> {
  return selectEntities(
    reader,
    "task",
    "WHERE parentTaskId = ? AND deletedAt IS NULL ORDER BY createdAt, rowid",
    [parentTaskId],
  );
}
