import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { useCardDrag } from "./drag/useCardDrag";
import { MoveTaskSheet } from "./MoveTaskSheet";
import {
  type CardVariant,
  getCardDetail,
  TaskCardCheckbox,
  TaskCardText,
  useCardStyles,
} from "./TaskCardContent";
import { ActionSheet, type MenuAction } from "../../components/overlays/ActionSheet";
import { ItemTouchable } from "../../components/selection/ItemTouchable";
import { useIsSelected } from "../../components/selection/selectionStore";
import { useHover } from "../../components/selection/useHover";
import { useDateFormatter } from "../../components/useDateFormatter";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import type { CalendarDate } from "../../types/entities";
import type { TaskSummary } from "../../types/summaries";
import { createDeleteAction } from "../common/createDeleteAction";

type Props = { task: TaskSummary; variant: CardVariant; weekStart: CalendarDate };

/** A task in the planner: press to open it, drag to move it, hold for its menu. */
export const TaskCard = memo(function TaskCard({ task, variant, weekStart }: Props): ReactElement {
  const styles = useCardStyles();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { toggleTask, deleteTask } = useTaskActions();
  const [overlay, setOverlay] = useState<"menu" | "move" | null>(null);
  const openMenu = useCallback(() => setOverlay("menu"), []);
  const { gesture, isLifted } = useCardDrag(task, openMenu);
  const { isHovered, hoverProps } = useHover();
  const isSelected = useIsSelected(task.id);
  const isDone = task.status === "done";

  const actions: MenuAction[] = [
    { label: "Move to…", icon: "arrow-redo-outline", onPress: () => setOverlay("move") },
    {
      label: isDone ? "Reopen" : "Complete",
      icon: isDone ? "arrow-undo-outline" : "checkmark",
      onPress: () => void toggleTask(task),
    },
    createDeleteAction(() => void deleteTask(task)),
  ];

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          {...hoverProps}
          collapsable={false}
          aria-disabled={isLifted}
          style={[
            styles.card,
            isHovered && styles.hovered,
            isSelected && styles.selected,
            isLifted && styles.lifted,
          ]}
        >
          <ItemTouchable
            label={`${task.title}, ${getCardDetail(task, variant, formatter)}`}
            menuTitle={task.title}
            entity={{ entityType: "task", entityId: task.id }}
            actions={actions}
            // A hold lifts the card, and useCardDrag opens the menu if it is let go in place.
            onLongPress={undefined}
            onPress={() => !isLifted && navigation.navigate("Task", { taskId: task.id })}
            style={styles.body}
          >
            <TaskCardText task={task} variant={variant} />
          </ItemTouchable>
          <TaskCardCheckbox task={task} onToggle={async () => !isLifted && toggleTask(task)} />
        </View>
      </GestureDetector>
      {overlay === "menu" && (
        <ActionSheet title={task.title} actions={actions} onClose={() => setOverlay(null)} />
      )}
      {overlay === "move" && (
        <MoveTaskSheet task={task} firstDate={weekStart} onClose={() => setOverlay(null)} />
      )}
    </>
  );
});
