import type { ReactElement } from "react";

import { CardList } from "../../components/layout/CardList";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { useStarredTasks } from "../../hooks/tasks/useStarredTasks";
import { TaskItem } from "../common/TaskItem";

export function StarredScreen(): ReactElement {
  const starredTasks = useStarredTasks();
  return (
    <Screen>
      <ScreenHeader title="Starred" />
      <QueryContent query={starredTasks}>
        {(tasks) => (
          <CardList
            onEndReached={starredTasks.loadMore}
            sections={[
              {
                key: "tasks",
                rows: tasks.map((task) => (
                  <TaskItem key={task.id} task={task} context="anywhere" isSwipeable />
                )),
              },
              tasks.length === 0 && {
                key: "empty",
                header: (
                  <EmptyMessage
                    illustration="star"
                    title="Nothing starred"
                    message="Open a task and tap its star to keep it close at hand."
                  />
                ),
              },
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
