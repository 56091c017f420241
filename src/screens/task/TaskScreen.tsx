import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Subtasks } from "./Subtasks";
import { TaskProperties } from "./TaskProperties";
import { TaskTexts } from "./TaskTexts";
import { Chip, ChipGroup } from "../../components/base/Chip";
import { StarButton } from "../../components/base/StarButton";
import { Screen, ScreenScrollView } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { useLists } from "../../hooks/lists/useLists";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { type TaskDetail, useGetTaskDetailQuery, useTaskEditor } from "../../hooks/tasks/useTaskEditor";
import type { ScreenProps } from "../../types/navigation";
import type { TaskSummary } from "../../types/summaries";
import { AttachButton } from "../attachment/AttachButton";
import { AttachmentSection } from "../attachment/AttachmentSection";
import { createDeleteAction } from "../common/createDeleteAction";
import { OptionsButton } from "../common/OptionsButton";
import { TaskQuestions } from "../question/TaskQuestions";

function TaskHeaderActions({ task }: { task: TaskSummary }): ReactElement {
  const navigation = useNavigation();
  const { updateFields } = useTaskEditor(task.id);
  const { deleteTask } = useTaskActions();
  const actions: MenuAction[] = [
    {
      label: `Open ${task.listName}`,
      icon: "albums-outline",
      onPress: () => navigation.navigate("List", { listId: task.listId }),
    },
    createDeleteAction(() => {
      navigation.goBack();
      void deleteTask(task);
    }, "Delete task"),
  ];
  return (
    <>
      <StarButton
        name="this task"
        isStarred={task.isFavorite}
        onPress={() => void updateFields({ isFavorite: !task.isFavorite })}
      />
      <AttachButton ownerType="task" ownerId={task.id} />
      <OptionsButton label="Task options" title={task.title} actions={actions} />
    </>
  );
}

function TaskBody({ task, parent, subtasks }: TaskDetail): ReactElement {
  const navigation = useNavigation();
  const { updateFields, moveToList } = useTaskEditor(task.id);
  const { changeSchedule } = useTaskActions();
  const isTopLevel = task.parentTaskId === null;
  return (
    <ScreenScrollView>
      {parent && (
        <ChipGroup>
          <Chip
            icon="return-up-back"
            tone="primary"
            text={`Part of “${parent.title}”`}
            label={`Part of ${parent.title}`}
            onPress={() => navigation.navigate("Task", { taskId: parent.id })}
          />
        </ChipGroup>
      )}
      <TaskTexts task={task} />
      <TaskProperties
        values={task}
        lists={useLists()}
        canRepeat={isTopLevel}
        onScheduleChange={(edit) => void changeSchedule(task, edit)}
        onPriorityChange={(priority) => void updateFields({ priority })}
        onListChange={(listId) => void moveToList(listId)}
      />
      {isTopLevel && <Subtasks task={task} subtasks={subtasks} />}
      <TaskQuestions task={task} />
      <AttachmentSection ownerType="task" ownerId={task.id} />
    </ScreenScrollView>
  );
}

export function TaskScreen({ route }: ScreenProps<"Task">): ReactElement {
  const query = useGetTaskDetailQuery(route.params.taskId);
  return (
    <Screen>
      <ScreenHeader actions={query.data && <TaskHeaderActions task={query.data.task} />} />
      <QueryContent query={query}>
        {(detail) => (detail ? <TaskBody key={detail.task.id} {...detail} /> : <MissingItem noun="task" />)}
      </QueryContent>
    </Screen>
  );
}
