import { IS_DONE_TASK, IS_OPEN_TASK } from "./tasks";
import { addDays, toLocalInstant } from "../../../domain/calendarDates";
import {
  type Agenda,
  type AgendaTask,
  getLastAgendaDate,
  MAX_COUNTED_TASK_COUNT,
} from "../../../domain/system/agenda";
import { MAX_WIDGET_TASK_COUNT } from "../../../domain/system/widgetDay";
import type { CalendarDate } from "../../../types/entities";
import type { SqlReader } from "../../../types/sql";

const SELECT_AGENDA_TASKS = `
  SELECT id, title, status, dueDate, dueTime,
    (SELECT revision FROM entityVersions WHERE entityType = 'task' AND entityId = tasks.id) AS revision,
    (SELECT count(*) - count(subtasks.completedAt) FROM tasks AS subtasks
      WHERE subtasks.parentTaskId = tasks.id AND subtasks.deletedAt IS NULL) AS openSubtaskCount
  FROM tasks`;

/** Reads a bounded number of rows, in the Overview's order. */
export async function selectAgendaTasks(
  reader: SqlReader,
  today: CalendarDate,
): Promise<Pick<Agenda, "openTasks" | "doneTasks">> {
  const openTasks = await reader.selectRows<AgendaTask>(
    `${SELECT_AGENDA_TASKS} WHERE ${IS_OPEN_TASK} AND dueKey < ? ORDER BY dueKey, priorityRank, createdAt LIMIT ?`,
    [addDays(getLastAgendaDate(today), 1), MAX_COUNTED_TASK_COUNT + 1],
  );
  const doneTasks = await reader.selectRows<AgendaTask>(
    `${SELECT_AGENDA_TASKS} WHERE ${IS_DONE_TASK} AND completedAt >= ? AND dueDate <= ?
     ORDER BY completedAt DESC LIMIT ?`,
    [toLocalInstant(today).toISOString(), today, MAX_WIDGET_TASK_COUNT],
  );
  return { openTasks, doneTasks };
}
