import type { SqlReader, SqlValue } from "../../types/sql";
import type { EventSummary, ListSummary, QuestionSummary, TaskSummary } from "../../types/summaries";
import { decodeRow, formatColumns, type SqlRow } from "../entityTables";

/** `clauses` follows the FROM clause and is a constant; values belong in `parameters`. */
type SummarySelector<Summary> = (
  reader: SqlReader,
  clauses: string,
  parameters?: SqlValue[],
) => Promise<Summary[]>;

function createSelector<Summary>(
  entityType: "list" | "task" | "event" | "question",
  extraColumnsAndTables: string,
): SummarySelector<Summary> {
  const select = `SELECT ${formatColumns(entityType)}, ${extraColumnsAndTables}`;
  return async (reader, clauses, parameters = []) => {
    const rows = await reader.selectRows<SqlRow>(`${select} ${clauses}`, parameters);
    return rows.map((row) => decodeRow<Summary>(entityType, row));
  };
}

export const selectListSummaries = createSelector<ListSummary>(
  "list",
  `coalesce((SELECT taskCount FROM taskCounts WHERE listId = lists.id AND status = 'open'), 0) AS openCount,
   coalesce((SELECT taskCount FROM taskCounts WHERE listId = lists.id AND status = 'done'), 0) AS doneCount
   FROM lists`,
);

// CROSS JOIN keeps the first table in the outer loop, so that its index gives the order.
export const selectTaskSummaries = createSelector<TaskSummary>(
  "task",
  `lists.name AS listName, lists.color AS listColor,
   (SELECT count(*) FROM tasks AS subtasks
     WHERE subtasks.parentTaskId = tasks.id AND subtasks.deletedAt IS NULL) AS subtaskCount,
   (SELECT count(subtasks.completedAt) FROM tasks AS subtasks
     WHERE subtasks.parentTaskId = tasks.id AND subtasks.deletedAt IS NULL) AS doneSubtaskCount,
   (SELECT count(*) FROM attachments
     WHERE attachments.ownerId = tasks.id AND attachments.deletedAt IS NULL) AS attachmentCount,
   (SELECT count(*) FROM questions INDEXED BY questionsByTask
     WHERE questions.taskId = tasks.id AND questions.status = 'open' AND questions.deletedAt IS NULL
   ) AS openQuestionCount
   FROM tasks CROSS JOIN lists ON lists.id = tasks.listId`,
);

export const selectEventSummaries = createSelector<EventSummary>(
  "event",
  "lists.name AS listName, lists.color AS listColor FROM events LEFT JOIN lists ON lists.id = events.listId",
);

export const selectQuestionSummaries = createSelector<QuestionSummary>(
  "question",
  `lists.name AS listName, lists.color AS listColor, tasks.title AS taskTitle
   FROM questions CROSS JOIN lists ON lists.id = questions.listId
   LEFT JOIN tasks ON tasks.id = questions.taskId AND tasks.deletedAt IS NULL`,
);
