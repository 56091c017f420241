import { selectQuestionSummaries, selectTaskSummaries } from "../summaries";
import { IS_DONE_TASK, IS_OPEN_TASK } from "./tasks";
import { addDays, toLocalInstant } from "../../../domain/calendarDates";
import type { CalendarDate } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { QuestionSummary, TaskSummary } from "../../../types/summaries";

const MAX_SECONDARY_ROW_COUNT = 50;

export type DaySummary = {
  dueTaskCount: number;
  openQuestionCount: number;
  /** Tasks that were due and have been completed today. */
  doneTasks: TaskSummary[];
  dueQuestions: QuestionSummary[];
};

/** Returns the open tasks that are due on or before `today`, oldest first. */
export function selectDueTasks(
  reader: SqlReader,
  today: CalendarDate,
  page: PageRange,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE ${IS_OPEN_TASK} AND dueKey < ? ORDER BY dueKey, priorityRank, tasks.createdAt LIMIT ? OFFSET ?`,
    [addDays(today, 1), page.limit, page.offset],
  );
}

export async function selectDaySummary(reader: SqlReader, today: CalendarDate): Promise<DaySummary> {
  const [counts] = await reader.selectRows<{ dueTaskCount: number; openQuestionCount: number }>(
    `SELECT (SELECT count(*) FROM tasks WHERE ${IS_OPEN_TASK} AND dueKey < ?) AS dueTaskCount,
       (SELECT count(*) FROM questions WHERE status = 'open' AND deletedAt IS NULL) AS openQuestionCount`,
    [addDays(today, 1)],
  );
  const doneTasks = await selectTaskSummaries(
    reader,
    `WHERE ${IS_DONE_TASK} AND tasks.completedAt >= ? AND tasks.dueDate <= ? ORDER BY tasks.completedAt DESC LIMIT ?`,
    [toLocalInstant(today).toISOString(), today, MAX_SECONDARY_ROW_COUNT],
  );
  const dueQuestions = await selectQuestionSummaries(
    reader,
    `WHERE questions.status = 'open' AND questions.deletedAt IS NULL AND questions.dueDate <= ?
     ORDER BY questions.dueDate LIMIT ?`,
    [today, MAX_SECONDARY_ROW_COUNT],
  );
  return { dueTaskCount: 0, openQuestionCount: 0, ...counts, doneTasks, dueQuestions };
}
