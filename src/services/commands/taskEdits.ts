import { selectDescendants } from "../../database/queries/descendants";
import { getLocalDate } from "../../domain/calendarDates";
import { createChange } from "../../domain/changes";
import { editTaskSchedule, type TaskScheduleEdit } from "../../domain/tasks/taskSchedule";
import type { Command } from "../core";
import { requireEntity } from "./entityCommands";

/** Changes a task's date, time or repeat, and ends its snooze. Writes only the fields that differ. */
export function rescheduleTask(taskId: string, edit: TaskScheduleEdit): Command {
  return async ({ transaction, now }) => {
    const task = await requireEntity(transaction, "task", taskId);
    const { dueDate, dueTime, repeatRule } = editTaskSchedule(task, edit, getLocalDate(now));
    const isMoved = dueDate !== task.dueDate || dueTime !== task.dueTime;
    return [
      createChange("task", taskId, {
        ...(dueDate !== task.dueDate && { dueDate }),
        ...(dueTime !== task.dueTime && { dueTime }),
        ...(repeatRule !== task.repeatRule && { repeatRule }),
        ...(isMoved && { snoozedUntil: null }),
      }),
    ];
  };
}

/** Moves a task to another list with its subtasks and questions. A subtask that moves becomes a top-level task. */
export function moveTask(taskId: string, listId: string): Command {
  return async ({ transaction }) => {
    const task = await requireEntity(transaction, "task", taskId);
    await requireEntity(transaction, "list", listId);
    if (task.listId === listId) return [];
    const descendants = await selectDescendants(transaction, { entityType: "task", entityId: taskId });
    return [
      createChange("task", taskId, { listId, ...(task.parentTaskId !== null && { parentTaskId: null }) }),
      ...descendants.flatMap(({ entityType, entityId }) =>
        entityType === "task" || entityType === "question"
          ? [createChange(entityType, entityId, { listId })]
          : [],
      ),
    ];
  };
}
