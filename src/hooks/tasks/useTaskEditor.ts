import { updateEntity } from "../../services/commands/entityCommands";
import { addSubtask, moveTask } from "../../services/commands/taskEdits";
import type { Task } from "../../types/entities";
import { useRunCommand } from "../useRunCommand";

export { type TaskDetail, useGetTaskDetailQuery } from "../../store/queries/planning/tasks";

/** Each action resolves to whether it was saved. */
type TaskEditor = {
  updateFields: (
    fields: Partial<Pick<Task, "title" | "notes" | "priority" | "isFavorite">>,
  ) => Promise<boolean>;
  moveToList: (listId: string) => Promise<boolean>;
  addSubtask: (title: string) => Promise<boolean>;
};

export function useTaskEditor(taskId: string): TaskEditor {
  const runCommand = useRunCommand();
  return {
    updateFields: (fields) => runCommand(updateEntity("task", taskId, fields)),
    moveToList: (listId) => runCommand(moveTask(taskId, listId)),
    addSubtask: (title) => runCommand(addSubtask(taskId, title)),
  };
}
