import type { SqlReader } from "../../types/sql";

type Child = { entityType: "task" | "question"; entityId: string; parentListId: string };

/** Returns the subtasks and questions that are not in the list of their live top-level task. */
export function selectChildrenInOtherList(reader: SqlReader): Promise<Child[]> {
  return reader.selectRows(
    `SELECT 'task' AS entityType, subtasks.id AS entityId, parents.listId AS parentListId
       FROM tasks AS subtasks JOIN tasks AS parents ON parents.id = subtasks.parentTaskId
       WHERE parents.deletedAt IS NULL AND subtasks.listId <> parents.listId
     UNION ALL SELECT 'question', questions.id, parents.listId
       FROM questions JOIN tasks ON tasks.id = questions.taskId
       JOIN tasks AS parents ON parents.id = coalesce(tasks.parentTaskId, tasks.id)
       WHERE parents.deletedAt IS NULL AND questions.listId <> parents.listId`,
  );
}
