import { CommonActions } from "@react-navigation/native";
import { useContext } from "react";

import type { CommandContext } from "./commands";
import {
  findItem,
  findNextItem,
  focusDetails,
  getFocusedItem,
  getItemEntity,
  listMainItems,
} from "./elements.web";
import type { Direction } from "./findNeighbor";
import { SelectionContext } from "../../components/selection/selectionStore";
import { useDateFormatter } from "../../components/useDateFormatter";
import { addDays } from "../../domain/calendarDates";
import { DAYS_PER_WEEK, resolveWeekStart } from "../../domain/events/weekLayout";
import { useCaptureLauncher } from "../../hooks/capture/useCaptureLauncher";
import { useTaskActions } from "../../hooks/tasks/useTaskActions";
import { useItemActions } from "../../hooks/useItemActions";
import { useToast } from "../../hooks/useToast";
import { useMoveTask } from "../../screens/week/useMoveTask";
import type { CalendarDate, EntityReference, Task } from "../../types/entities";
import type { RootParamList } from "../../types/navigation";
import { useRootNavigation } from "../useRootNavigation";
import { getOpenDetailRoutes, getRouteEntity, isDetailRoute, type StackRoute } from "../wide/routeLayout";
import { useOpenSection } from "../wide/sections";

type Dialogs = {
  showShortcuts: () => void;
  showMoveSheet: (task: Task, firstDate: CalendarDate) => void;
};

/** Returns a function that reads the context when a key is pressed or a menu opens, since it depends on focus. */
export function useCommandContext({ showShortcuts, showMoveSheet }: Dialogs): () => CommandContext {
  const navigation = useRootNavigation();
  const openSection = useOpenSection();
  const { today } = useDateFormatter();
  const { openCapture, startDictation } = useCaptureLauncher();
  const { getSelection } = useContext(SelectionContext);
  const { deleteItem, runWithTask } = useItemActions();
  const { toggleTask } = useTaskActions();
  const moveTask = useMoveTask();
  const { undo } = useToast();

  function getWeekStart(weekRoute: StackRoute): CalendarDate {
    return resolveWeekStart((weekRoute.params as RootParamList["Week"])?.date, today);
  }

  function createWeekActions(weekRoute: StackRoute): CommandContext["week"] {
    const showWeek = (date: CalendarDate | undefined): void =>
      navigation.dispatch({ ...CommonActions.setParams({ date }), source: weekRoute.key });
    return {
      showCurrent: () => showWeek(undefined),
      moveByWeeks: (weekCount) => showWeek(addDays(getWeekStart(weekRoute), weekCount * DAYS_PER_WEEK)),
    };
  }

  function createTaskActions(taskId: string, firstDate: CalendarDate): CommandContext["selectedTask"] {
    return {
      toggle: () => void runWithTask(taskId, toggleTask),
      moveByDays: (dayCount) =>
        void runWithTask(taskId, (task) =>
          moveTask(task, task.dueDate ? addDays(task.dueDate, dayCount) : today),
        ),
      chooseDay: () => void runWithTask(taskId, (task) => showMoveSheet(task, firstDate)),
    };
  }

  /** A selection that is no longer on screen is not acted on. */
  function findTarget(detailEntity: EntityReference | null): EntityReference | null {
    const item = getFocusedItem() ?? findItem(getSelection());
    return item ? getItemEntity(item) : detailEntity;
  }

  return () => {
    const routes = navigation.getRootState()?.routes ?? [];
    const mainRoute = routes.findLast((route) => !isDetailRoute(route));
    const weekRoute = mainRoute?.name === "Week" ? mainRoute : null;
    const detailRoute = getOpenDetailRoutes(routes).at(-1);
    const detailEntity = detailRoute ? getRouteEntity(detailRoute) : null;
    const target = findTarget(detailEntity);
    const selectedItem = findItem(getSelection());

    function moveSelection(direction: Direction): void {
      const item = findNextItem(getSelection(), direction);
      item?.focus();
      // An open pane follows the selection.
      if (item && detailEntity && getItemEntity(item)) item.click();
    }

    async function deleteTarget(entity: EntityReference): Promise<void> {
      const isDeleted = await deleteItem(entity);
      if (isDeleted && entity.entityId === detailEntity?.entityId) navigation.goBack();
    }

    return {
      openCapture: (type) => openCapture({ type }),
      startDictation: () => startDictation("tap"),
      openSection,
      openScreen: (name) => navigation.navigate(name),
      showShortcuts,
      // Without items the arrow keys are left to scroll.
      moveSelection: listMainItems().length > 0 ? moveSelection : null,
      undo,
      openSelection: selectedItem ? () => selectedItem.click() : null,
      // Deleting a list can end its sharing, so that is left to its own menu, which asks first.
      deleteSelection: target && target.entityType !== "list" ? () => void deleteTarget(target) : null,
      selectedTask:
        target?.entityType === "task"
          ? createTaskActions(target.entityId, weekRoute ? getWeekStart(weekRoute) : today)
          : null,
      details: detailRoute ? { focus: focusDetails, close: () => navigation.goBack() } : null,
      week: weekRoute && createWeekActions(weekRoute),
    };
  };
}
