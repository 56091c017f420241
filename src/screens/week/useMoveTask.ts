import { useDateFormatter } from "../../components/useDateFormatter";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { CalendarDate, Task } from "../../types/entities";

/** Returns a function that changes a task's day, keeps its time, and offers Undo. */
export function useMoveTask(): (task: Task, dueDate: CalendarDate) => void {
  const { changeSchedule } = useTaskActions();
  const { formatWeekdayAndDate } = useDateFormatter();
  return (task, dueDate) => {
    if (dueDate === task.dueDate) return;
    void changeSchedule(task, { dueDate }, `Moved “${task.title}” to ${formatWeekdayAndDate(dueDate)}`);
  };
}
