import { useDispatch } from "react-redux";

import type { TaskScheduleEdit } from "../../domain/tasks/taskSchedule";
import { completeTask, reopenTask } from "../../services/commands/taskCompletion";
import { rescheduleTask } from "../../services/commands/taskEdits";
import { type PendingCompletion, setPendingCompletion } from "../../store/feedbackSlice";
import type { Task } from "../../types/entities";
import type { TaskSummary } from "../../types/summaries";
import { useDeleteEntity } from "../deletion/useDeleteEntity";
import { useFeedback } from "../useFeedback";
import { useRunCommand } from "../useRunCommand";
import { useStoreSelector } from "../useStoreSelector";

/** Each action resolves to whether it changed the task. */
type TaskActions = {
  /** Completes or reopens `task`. With open subtasks it asks "complete all?" and resolves to false. */
  toggleTask: (task: TaskSummary) => Promise<boolean>;
  deleteTask: (task: Task) => Promise<boolean>;
  changeSchedule: (task: Task, edit: TaskScheduleEdit, undoMessage?: string) => Promise<boolean>;
};

function describeCompletion(title: string): string {
  return `Completed “${title}”`;
}

export function useTaskActions(): TaskActions {
  const dispatch = useDispatch();
  const runCommand = useRunCommand();
  const deleteEntity = useDeleteEntity();
  const { playHaptic } = useFeedback();
  return {
    toggleTask: async (task) => {
      playHaptic("tick");
      if (task.status === "done") return runCommand(reopenTask(task.id));
      const openSubtaskCount = task.subtaskCount - task.doneSubtaskCount;
      if (openSubtaskCount === 0) return runCommand(completeTask(task.id), describeCompletion(task.title));
      dispatch(setPendingCompletion({ taskId: task.id, title: task.title, openSubtaskCount }));
      return false;
    },
    deleteTask: (task) => deleteEntity("task", task.id, task.title),
    changeSchedule: (task, edit, undoMessage) => runCommand(rescheduleTask(task.id, edit), undoMessage),
  };
}

type CompletionPrompt = PendingCompletion & { confirm: () => void; cancel: () => void };

/** Returns the unanswered "complete all?" prompt, if there is one. */
export function useCompletionPrompt(): CompletionPrompt | null {
  const pendingCompletion = useStoreSelector((state) => state.feedback.pendingCompletion);
  const dispatch = useDispatch();
  const runCommand = useRunCommand();
  if (pendingCompletion === null) return null;
  return {
    ...pendingCompletion,
    confirm: () =>
      void runCommand(completeTask(pendingCompletion.taskId), describeCompletion(pendingCompletion.title)),
    cancel: () => dispatch(setPendingCompletion(null)),
  };
}
