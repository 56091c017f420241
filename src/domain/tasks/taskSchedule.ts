import type { CalendarDate, RepeatFrequency, Task, WallClockTime } from "../../types/entities";

/** An omitted property keeps the task's value. */
export type TaskScheduleEdit = {
  dueDate?: CalendarDate | null;
  dueTime?: WallClockTime | null;
  frequency?: RepeatFrequency | null;
};

export type TaskSchedule = Pick<Task, "dueDate" | "dueTime" | "repeatRule">;

export const EMPTY_TASK_SCHEDULE: TaskSchedule = { dueDate: null, dueTime: null, repeatRule: null };

/**
 * Applies `edit` to `schedule`. Removing the date removes the time and the repeat; a time or a repeat
 * on an undated task makes it due `today`; a new date or frequency moves the repeat's anchor.
 */
export function editTaskSchedule(
  schedule: TaskSchedule,
  edit: TaskScheduleEdit,
  today: CalendarDate,
): TaskSchedule {
  if (edit.dueDate === null) return EMPTY_TASK_SCHEDULE;
  const currentFrequency = schedule.repeatRule?.frequency ?? null;
  const { dueTime = schedule.dueTime, frequency = currentFrequency } = edit;
  const dueDate = edit.dueDate ?? schedule.dueDate ?? (dueTime || frequency ? today : null);
  if (dueDate === null || frequency === null) return { dueDate, dueTime, repeatRule: null };
  const keepsRule = dueDate === schedule.dueDate && frequency === currentFrequency;
  return {
    dueDate,
    dueTime,
    repeatRule: keepsRule ? schedule.repeatRule : { frequency, anchorDate: dueDate },
  };
}
