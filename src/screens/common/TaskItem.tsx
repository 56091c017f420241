import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { createDeleteAction } from "./createDeleteAction";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { SwipeableRow } from "../../components/rows/SwipeableRow";
import { TaskRow, type TaskRowContext } from "../../components/rows/TaskRow";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { TaskSummary } from "../../types/summaries";

type Props = {
  task: TaskSummary;
  context: TaskRowContext;
  /** Leave it off on a tab's page, where a swipe turns the page. */
  isSwipeable?: boolean;
};

/** A task's row with its actions: open, complete and delete. */
export function TaskItem({ task, context, isSwipeable = false }: Props): ReactElement {
  const navigation = useNavigation();
  const { toggleTask, deleteTask } = useTaskActions();
  const isDone = task.status === "done";
  const toggleAction: MenuAction = {
    label: isDone ? "Reopen" : "Complete",
    icon: isDone ? "arrow-undo-outline" : "checkmark",
    onPress: () => void toggleTask(task),
  };
  const deleteAction = createDeleteAction(() => void deleteTask(task));

  function openTask(): void {
    navigation.navigate("Task", { taskId: task.id });
  }

  function renderRow(onPress: () => void): ReactElement {
    return (
      <TaskRow
        task={task}
        context={context}
        actions={[toggleAction, deleteAction]}
        onToggle={() => toggleTask(task)}
        onPress={onPress}
      />
    );
  }

  if (!isSwipeable) return renderRow(openTask);
  return (
    <SwipeableRow
      itemId={task.id}
      swipeRightAction={{ ...toggleAction, color: "success", onSwipe: toggleAction.onPress }}
      swipeLeftAction={{ ...deleteAction, color: "danger", onSwipe: deleteAction.onPress }}
    >
      {(guardPress) => renderRow(guardPress(openTask))}
    </SwipeableRow>
  );
}
