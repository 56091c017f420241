import type { PageRange, SqlReader } from "../../../types/sql";
import type { QuestionSummary } from "../../../types/summaries";
import { selectQuestionSummaries } from "../summaries";

const IS_OPEN = "questions.status = 'open' AND questions.deletedAt IS NULL";
const IS_ANSWERED = "questions.status = 'answered' AND questions.deletedAt IS NULL";

export async function selectOpenQuestionCount(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ openCount: number }>(
    `SELECT count(*) AS openCount FROM questions WHERE ${IS_OPEN}`,
  );
  return row?.openCount ?? 0;
}

/** Dated questions come first, by date; then the rest, newest first. */
export function selectOpenQuestions(
  reader: SqlReader,
  _argument: void,
  page: PageRange,
): Promise<QuestionSummary[]> {
  return selectQuestionSummaries(
    reader,
    `WHERE ${IS_OPEN} ORDER BY questions.dueDate NULLS LAST, questions.rowid DESC LIMIT ? OFFSET ?`,
    [page.limit, page.offset],
  );
}

/** The most recently answered comes first. */
export function selectAnsweredQuestions(
  reader: SqlReader,
  _argument: void,
  page: PageRange,
): Promise<QuestionSummary[]> {
  return selectQuestionSummaries(
    reader,
    `WHERE ${IS_ANSWERED} ORDER BY questions.answeredAt DESC LIMIT ? OFFSET ?`,
    [page.limit, page.offset],
  );
}

/** Open questions come first. */
export function selectTaskQuestions(reader: SqlReader, taskId: string): Promise<QuestionSummary[]> {
  return selectQuestionSummaries(
    reader,
    `WHERE questions.taskId = ? AND questions.deletedAt IS NULL
     ORDER BY questions.status = 'answered', questions.rowid`,
    [taskId],
  );
}

export async function selectQuestion(reader: SqlReader, questionId: string): Promise<QuestionSummary | null> {
  const [question] = await selectQuestionSummaries(
    reader,
    "WHERE questions.id = ? AND questions.deletedAt IS NULL",
    [questionId],
  );
  return question ?? null;
}
