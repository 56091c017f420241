import type { Task } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { TaskSummary } from "../../../types/summaries";
import { selectEntities, selectEntity } from "../../entities";
import { selectTaskSummaries } from "../summaries";

/** The condition of the partial indexes on open tasks. A query must include it to use them. */
export const IS_OPEN_TASK = "tasks.status = 'open' AND tasks.deletedAt IS NULL";
export const IS_DONE_TASK = "tasks.status = 'done' AND tasks.deletedAt IS NULL";
/** The order of the openTasksByList and starredTasks indexes. */
export const PRIORITY_ORDER = "priorityRank, dueKey, tasks.createdAt, tasks.rowid";

const IS_STARRED_TASK = `tasks.isFavorite = 1 AND ${IS_OPEN_TASK}`;
const SUBTASK_CLAUSES =
  "WHERE tasks.parentTaskId = ? AND tasks.deletedAt IS NULL ORDER BY tasks.createdAt, tasks.rowid";

export type TaskDetail = { task: TaskSummary; parent: Task | null; subtasks: TaskSummary[] };

export function selectSubtasks(reader: SqlReader, parentTaskId: string): Promise<Task[]> {
  return selectEntities(reader, "task", SUBTASK_CLAUSES, [parentTaskId]);
}

/** Returns null when the task does not exist or is deleted. */
export async function selectTaskDetail(reader: SqlReader, taskId: string): Promise<TaskDetail | null> {
  const [task] = await selectTaskSummaries(reader, "WHERE tasks.id = ? AND tasks.deletedAt IS NULL", [
    taskId,
  ]);
  if (!task) return null;
  return {
    task,
    parent: task.parentTaskId === null ? null : await selectEntity(reader, "task", task.parentTaskId),
    subtasks: await selectTaskSummaries(reader, SUBTASK_CLAUSES, [taskId]),
  };
}

/** Returns the open starred tasks by priority, then by due date. */
export function selectStarredTasks(reader: SqlReader, page: PageRange): Promise<TaskSummary[]> {
  return selectTaskSummaries(reader, `WHERE ${IS_STARRED_TASK} ORDER BY ${PRIORITY_ORDER} LIMIT ? OFFSET ?`, [
    page.limit,
    page.offset,
  ]);
}

export async function selectStarredTaskCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM tasks WHERE ${IS_STARRED_TASK}`,
  );
  return row?.rowCount ?? 0;
}
