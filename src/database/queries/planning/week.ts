import { selectTaskSummaries } from "../summaries";
import { IS_DONE_TASK, IS_OPEN_TASK } from "./tasks";
import { addDays } from "../../../domain/calendarDates";
import type { CalendarDate } from "../../../types/entities";
import type { PageRange, SqlReader } from "../../../types/sql";
import type { TaskSummary } from "../../../types/summaries";

/** The dueKey of a task with neither date nor time. */
const UNDATED_DUE_KEY = "ZZ";

/** Returns the tasks due on `date`: the open ones by time and priority, then the completed ones. */
export function selectDayTasks(
  reader: SqlReader,
  date: CalendarDate,
  page: PageRange,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE tasks.rowid IN (
       SELECT rowid FROM tasks WHERE ${IS_OPEN_TASK} AND dueKey >= ?1 AND dueKey < ?2
       UNION ALL SELECT rowid FROM tasks WHERE ${IS_DONE_TASK} AND dueKey >= ?1 AND dueKey < ?2)
     ORDER BY tasks.status = 'done', dueKey, priorityRank, tasks.createdAt, tasks.rowid LIMIT ?3 OFFSET ?4`,
    [date, addDays(date, 1), page.limit, page.offset],
  );
}

/** Returns the open tasks due before `today`, oldest first, except those that the week from `weekStart` shows. */
export function selectOverdueTasks(
  reader: SqlReader,
  { today, weekStart }: { today: CalendarDate; weekStart: CalendarDate },
  page: PageRange,
): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE ${IS_OPEN_TASK} AND dueKey < ? AND tasks.dueDate NOT BETWEEN ? AND ?
     ORDER BY dueKey, priorityRank, tasks.createdAt LIMIT ? OFFSET ?`,
    [today, weekStart, addDays(weekStart, 6), page.limit, page.offset],
  );
}

/** Returns the open top-level tasks without a date, highest priority first. */
export function selectUndatedTasks(reader: SqlReader, page: PageRange): Promise<TaskSummary[]> {
  return selectTaskSummaries(
    reader,
    `WHERE ${IS_OPEN_TASK} AND dueKey = ? AND +tasks.parentTaskId IS NULL
     ORDER BY priorityRank, tasks.createdAt LIMIT ? OFFSET ?`,
    [UNDATED_DUE_KEY, page.limit, page.offset],
  );
}
