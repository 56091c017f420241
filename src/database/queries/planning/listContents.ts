import {
  selectEventSummaries,
  selectListSummaries,
  selectQuestionSummaries,
  selectTaskSummaries,
} from "../summaries";
import { IS_DONE_TASK, IS_OPEN_TASK, PRIORITY_ORDER } from "./tasks";
import { compareEventStarts, getOccurrenceFrom } from "../../../domain/events/occurrences";
import type { CalendarDate } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { EventSummary, ListSummary, QuestionSummary, TaskSummary } from "../../../types/summaries";

const IS_TOP_LEVEL_IN_LIST = "tasks.listId = ? AND tasks.parentTaskId IS NULL";
const IS_EVENT_IN_LIST = "events.listId = ?1 AND events.deletedAt IS NULL";
/** A birthday recurs, so it is never past. */
const IS_PAST_EVENT = "(events.endDate < ?2 AND events.kind <> 'birthday')";

export type ListOnDate = { listId: string; today: CalendarDate };

/** A list with everything in it but its tasks and its past events, which are paged. */
export type ListContents = {
  list: ListSummary;
  upcomingEvents: EventSummary[];
  pastEventCount: number;
  /** Those that belong to no task. A task shows its own. */
  openQuestions: QuestionSummary[];
};

/** Returns null when the list does not exist or is deleted. */
export async function selectListContents(
  reader: SqlReader,
  { listId, today }: ListOnDate,
): Promise<ListContents | null> {
  const [list] = await selectListSummaries(reader, "WHERE id = ? AND deletedAt IS NULL", [listId]);
  if (!list) return null;
  const events = await selectEventSummaries(reader, `WHERE ${IS_EVENT_IN_LIST} AND NOT ${IS_PAST_EVENT}`, [
    listId,
    today,
  ]);
  const [pastEvents] = await reader.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM events WHERE ${IS_EVENT_IN_LIST} AND ${IS_PAST_EVENT}`,
    [listId, today],
  );
  const openQuestions = await selectQuestionSummaries(
    reader,
    `WHERE questions.listId = ? AND questions.taskId IS NULL AND questions.status = 'open'
     AND questions.deletedAt IS NULL ORDER BY questions.createdAt, questions.rowid`,
    [listId],
  );
  return {
    list,
    upcomingEvents: events.map((event) => getOccurrenceFrom(event, today)).sort(compareEventStarts),
    pastEventCount: pastEvents?.rowCount ?? 0,
    openQuestions,
  };
}

/** Returns a list's open top-level tasks by priority, then by due date. */
export function selectOpenListTasks(
  reader: SqlReader,
  listId: string,
  page: PageRange,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE ${IS_TOP_LEVEL_IN_LIST} AND ${IS_OPEN_TASK} ORDER BY ${PRIORITY_ORDER} LIMIT ? OFFSET ?`,
    [listId, page.limit, page.offset],
  );
}

/** Returns a list's completed top-level tasks, latest first. */
export function selectDoneListTasks(
  reader: SqlReader,
  listId: string,
  page: PageRange,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE ${IS_TOP_LEVEL_IN_LIST} AND ${IS_DONE_TASK} ORDER BY tasks.completedAt DESC, tasks.rowid DESC LIMIT ? OFFSET ?`,
    [listId, page.limit, page.offset],
  );
}

/** Returns a list's past events, latest first. */
export function selectPastListEvents(
  reader: SqlReader,
  { listId, today }: ListOnDate,
  page: PageRange,
): Promise<EventSummary[]> {
  return selectEventSummaries(
    reader,
    `WHERE ${IS_EVENT_IN_LIST} AND ${IS_PAST_EVENT} ORDER BY events.endDate DESC, events.rowid DESC LIMIT ?3 OFFSET ?4`,
    [listId, today, page.limit, page.offset],
  );
}
