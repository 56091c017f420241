import { claimAction } from "../../database/handledActions";
import { selectSubtasks } from "../../database/queries/planning/tasks";
import type { WidgetToggle } from "../../types/adapters/system";
import { completeTask, reopenTask } from "../commands/taskCompletion";
import type { Command } from "../core";

/** Completes or reopens a task for a tap on a widget. A tap that is delivered again changes nothing. */
export function applyWidgetToggle({ actionId, taskId, isDone, tappedAtMs }: WidgetToggle): Command {
  return async (context) => {
    const subtasks = await selectSubtasks(context.transaction, taskId);
    // A widget cannot ask "Complete all?", and a subtask may have been added since it was drawn.
    if (isDone && subtasks.some((subtask) => subtask.status === "open")) return [];
    if (!(await claimAction(context.transaction, actionId, context.now))) return [];
    // iOS may deliver a tap days later. A repeat continues from the day of the tap, so that it skips none.
    const command = isDone ? completeTask(taskId) : reopenTask(taskId);
    return command({ ...context, now: new Date(tappedAtMs) });
  };
}
