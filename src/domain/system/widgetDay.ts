import type { AgendaDay, AgendaTask } from "./agenda";
import { createItemLink } from "./links";
import type { WidgetDay, WidgetTask } from "../../types/adapters/system";
import type { CalendarDate } from "../../types/entities";
import { addDays, toLocalInstant } from "../calendarDates";
import type { DateFormatter } from "../dateFormatter";

export const MAX_WIDGET_TASK_COUNT = 10;

type DayContext = { date: CalendarDate; previousDate: CalendarDate; formatter: DateFormatter };

function formatDueLabel(task: AgendaTask, { date, previousDate, formatter }: DayContext): string {
  if (task.status === "done") return "";
  if (task.dueDate === date) return task.dueTime === null ? "" : formatter.formatTime(task.dueTime);
  return task.dueDate === previousDate ? "From yesterday" : `From ${formatter.formatDate(task.dueDate)}`;
}

function createWidgetTask(task: AgendaTask, context: DayContext): WidgetTask {
  return {
    id: task.id,
    title: task.title,
    dueLabel: formatDueLabel(task, context),
    isOverdue: task.dueDate < context.date,
    isDone: task.status === "done",
    hasOpenSubtasks: task.openSubtaskCount > 0,
    actionId: `widget/${task.id}/${task.revision}`,
    link: createItemLink("task", task.id),
  };
}

export function createWidgetDay(day: AgendaDay, formatter: DateFormatter): WidgetDay {
  const { date, openTasks, doneTasks, isCountCapped } = day;
  const context = { date, previousDate: addDays(date, -1), formatter };
  return {
    startsAtMs: toLocalInstant(date).getTime(),
    endsAtMs: toLocalInstant(addDays(date, 1)).getTime(),
    dateLabel: formatter.formatParts(date, { weekday: "short", month: "short", day: "numeric" }),
    openTaskCount: openTasks.length,
    isCountCapped,
    tasks: [...openTasks, ...doneTasks]
      .slice(0, MAX_WIDGET_TASK_COUNT)
      .map((task) => createWidgetTask(task, context)),
  };
}
