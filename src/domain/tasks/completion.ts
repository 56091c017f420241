import { v5 as createNameBasedId } from "uuid";

import type { Change, FieldTimestamps } from "../../types/changes";
import type { Task } from "../../types/entities";
import { getLocalDate } from "../calendarDates";
import { createChange } from "../changes";
import { createEntityChange } from "../newEntities";
import { getNextOccurrence } from "./repeats";

const SUCCESSOR_NAMESPACE = "7c0f3a52-6f0b-4d0e-9a55-3f1d2b8e4c61";

/** Every device derives the same id, so completing a repeating task twice leaves one successor. */
export function getSuccessorId(taskId: string): string {
  return createNameBasedId(taskId, SUCCESSOR_NAMESPACE);
}

/** The fields of a group get one timestamp at creation. The groups' differ when another member created the task. */
const CREATION_FIELD_GROUPS: (keyof Task)[][] = [
  ["createdAt", "parentTaskId", "title", "notes", "dueDate", "dueTime", "priority", "status", "repeatRule"],
  ["listId", "isFavorite", "snoozedUntil"],
];

export function isUneditedTask(timestamps: FieldTimestamps): boolean {
  return CREATION_FIELD_GROUPS.every((names) => new Set(names.map((name) => timestamps[name])).size === 1);
}

export function markTaskDone(task: Task, now: Date): Change {
  return createChange("task", task.id, {
    status: "done",
    completedAt: now.toISOString(),
    snoozedUntil: null,
  });
}

export function markTaskOpen(task: Task): Change {
  return createChange("task", task.id, { status: "open", completedAt: null });
}

function copyAsSuccessor(task: Task, overrides: Partial<Task>, now: Date): Change {
  const { listId, title, notes, dueTime, priority, isFavorite, repeatRule } = task;
  const fields = { listId, title, notes, dueTime, priority, isFavorite, repeatRule, ...overrides };
  return createEntityChange("task", getSuccessorId(task.id), fields, now);
}

/** Returns the next instance of `task` with its subtasks unchecked, or nothing when it does not repeat. */
export function createSuccessor(task: Task, subtasks: Task[], now: Date): Change[] {
  if (task.repeatRule === null || task.dueDate === null) return [];
  const today = getLocalDate(now);
  const dueDate = getNextOccurrence(task.repeatRule, task.dueDate > today ? task.dueDate : today);
  const subtaskOverrides = { parentTaskId: getSuccessorId(task.id), dueTime: null, repeatRule: null };
  return [
    copyAsSuccessor(task, { dueDate }, now),
    ...subtasks.map((subtask) =>
      copyAsSuccessor(subtask, { ...subtaskOverrides, createdAt: subtask.createdAt }, now),
    ),
  ];
}
