import { useDeleteEntity } from "./deletion/useDeleteEntity";
import { useFeedback } from "./useFeedback";
import { useRuntime } from "./useRuntime";
import { loadItemTitle, loadTaskSummary } from "../services/loadItems";
import type { EntityReference } from "../types/entities";
import type { TaskSummary } from "../types/summaries";

type ItemActions = {
  /** Resolves to whether the item was deleted. */
  deleteItem: (entity: EntityReference) => Promise<boolean>;
  /** Calls `action` with the stored task, unless that has been deleted. */
  runWithTask: (taskId: string, action: (task: TaskSummary) => unknown) => Promise<void>;
};

/** Actions on an item that is known only by its id, such as the selection. Neither rejects. */
export function useItemActions(): ItemActions {
  const runtime = useRuntime();
  const deleteEntity = useDeleteEntity();
  const { showError } = useFeedback();

  function reportFailure(error: unknown): null {
    showError(error, "That item couldn’t be read. Try again.");
    return null;
  }

  return {
    deleteItem: async (entity) => {
      const title = await loadItemTitle(runtime, entity).catch(reportFailure);
      return title !== null && deleteEntity(entity.entityType, entity.entityId, title);
    },
    runWithTask: async (taskId, action) => {
      const task = await loadTaskSummary(runtime, taskId).catch(reportFailure);
      if (task !== null) action(task);
    },
  };
}
