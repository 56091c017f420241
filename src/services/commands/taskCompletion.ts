import { selectEntitiesById, selectEntity } from "../../database/entities";
import { selectFieldTimestamps } from "../../database/entityVersions";
import { selectDescendants } from "../../database/queries/descendants";
import { selectSubtasks } from "../../database/queries/planning/tasks";
import { DISCARDED_AT } from "../../domain/changes";
import {
  createSuccessor,
  getSuccessorId,
  isUneditedTask,
  markTaskDone,
  markTaskOpen,
} from "../../domain/tasks/completion";
import type { Change } from "../../types/changes";
import type { Task } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Command } from "../core";
import { createDeletionChanges } from "./entityCommands";

/** Completes a task with its open subtasks and creates its next instance. Does nothing unless the task is open. */
export function completeTask(taskId: string): Command {
  return async ({ transaction, now }) => {
    const task = await selectEntity(transaction, "task", taskId);
    if (task?.status !== "open") return [];
    const subtasks = await selectSubtasks(transaction, taskId);
    const openTasks = [task, ...subtasks.filter((subtask) => subtask.status === "open")];
    const needsSuccessor =
      task.repeatRule !== null && (await selectEntity(transaction, "task", getSuccessorId(taskId))) === null;
    return [
      ...openTasks.map((openTask) => markTaskDone(openTask, now)),
      ...(needsSuccessor ? createSuccessor(task, subtasks, now) : []),
    ];
  };
}

/** A successor is unedited while it has exactly the copied subtasks, and no field was written after its creation. */
async function isUneditedSuccessor(reader: SqlReader, task: Task): Promise<boolean> {
  const successorId = getSuccessorId(task.id);
  const copiedIds = new Set(
    (await selectSubtasks(reader, task.id)).map((subtask) => getSuccessorId(subtask.id)),
  );
  const descendants = await selectDescendants(reader, { entityType: "task", entityId: successorId });
  if (descendants.some(({ entityId, deletedAt }) => (deletedAt === null) !== copiedIds.has(entityId))) {
    return false;
  }
  const timestampsById = await selectFieldTimestamps(reader, "task", [successorId, ...copiedIds]);
  return [...timestampsById.values()].every(isUneditedTask);
}

/** Returns the changes that reopen `task` and discard its next instance, unless somebody has edited that. */
export async function createReopenChanges(reader: SqlReader, task: Task): Promise<Change[]> {
  const successor = await selectEntity(reader, "task", getSuccessorId(task.id));
  if (successor === null || task.parentTaskId !== null || !(await isUneditedSuccessor(reader, task))) {
    return [markTaskOpen(task)];
  }
  const reference = { entityType: "task", entityId: successor.id } as const;
  return [markTaskOpen(task), ...(await createDeletionChanges(reader, reference, DISCARDED_AT))];
}

/** Reopens a task and its completed parent, and removes a next instance that nobody has edited. */
export function reopenTask(taskId: string): Command {
  return async ({ transaction }) => {
    const task = await selectEntity(transaction, "task", taskId);
    if (task?.status !== "done") return [];
    const changes = await createReopenChanges(transaction, task);
    const [parent] = await selectEntitiesById(
      transaction,
      "task",
      task.parentTaskId ? [task.parentTaskId] : [],
    );
    return parent?.status === "done"
      ? [...changes, ...(await createReopenChanges(transaction, parent))]
      : changes;
  };
}
