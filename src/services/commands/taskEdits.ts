import { selectDescendants } from "../../database/queries/descendants";
import { getLocalDate } from "../../domain/calendarDates";
import { createChange } from "../../domain/changes";
import { editTaskSchedule, type TaskScheduleEdit } from "../../domain/tasks/taskSchedule";
import type { Change } from "../../types/changes";
import type { Task } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Command } from "../core";
import { requireEntity } from "./entityCommands";
import { createReopenChanges } from "./taskCompletion";
import { createEntityChange } from "../../domain/newEntities";
import { parseText, titleSchema } from "../../domain/text/textFields";
import { UserFacingError } from "../../domain/UserFacingError";

/** Adds an open subtask, which reopens a completed parent. */
export function addSubtask(parentTaskId: string, title: string): Command {
  return async ({ transaction, now, createId }) => {
    const parent = await requireEntity(transaction, "task", parentTaskId);
    if (parent.parentTaskId !== null) throw new UserFacingError("A subtask can’t have subtasks of its own.");
    const fields = { title: parseText(titleSchema, title), listId: parent.listId, parentTaskId };
    return [
      createEntityChange("task", createId(), fields, now),
      ...(parent.status === "done" ? await createReopenChanges(transaction, parent) : []),
    ];
  };
}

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

/** Returns the changes that move `task` with its subtasks and questions. A subtask that moves becomes a top-level task. */
export async function createMoveChanges(reader: SqlReader, task: Task, listId: string): Promise<Change[]> {
  const descendants = await selectDescendants(reader, { entityType: "task", entityId: task.id });
  return [
    createChange("task", task.id, { listId, ...(task.parentTaskId !== null && { parentTaskId: null }) }),
    ...descendants.flatMap(({ entityType, entityId }) =>
      entityType === "task" || entityType === "question"
        ? [createChange(entityType, entityId, { listId })]
        : [],
    ),
  ];
}

export function moveTask(taskId: string, listId: string): Command {
  return async ({ transaction }) => {
    const task = await requireEntity(transaction, "task", taskId);
    await requireEntity(transaction, "list", listId);
    return task.listId === listId ? [] : createMoveChanges(transaction, task, listId);
  };
}
