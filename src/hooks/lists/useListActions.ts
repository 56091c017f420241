import { updateEntity } from "../../services/commands/entityCommands";
import { createList, editList, type ListDetails, reorderLists } from "../../services/commands/listCommands";
import type { List } from "../../types/entities";
import { useDeleteEntity } from "../deletion/useDeleteEntity";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

export type { ListDetails };

type ListActions = {
  /** Resolves to the new list's id, or to null when it was not saved. */
  createList: (details: ListDetails) => Promise<string | null>;
  editList: (list: List, details: Partial<ListDetails>) => Promise<boolean>;
  toggleFavorite: (list: List) => Promise<boolean>;
  reorderLists: (orderedLists: List[]) => Promise<boolean>;
  deleteList: (list: List) => Promise<boolean>;
};

export function useListActions(): ListActions {
  const runCommand = useRunCommand();
  const deleteEntity = useDeleteEntity();
  const { createId } = useRuntime().adapters;
  return {
    createList: async (details) => {
      const listId = createId();
      return (await runCommand(createList(listId, details))) ? listId : null;
    },
    editList: (list, details) => runCommand(editList(list.id, details)),
    toggleFavorite: (list) => runCommand(updateEntity("list", list.id, { isFavorite: !list.isFavorite })),
    reorderLists: (orderedLists) => runCommand(reorderLists(orderedLists.map((list) => list.id))),
    deleteList: (list) => deleteEntity("list", list.id, list.name),
  };
}
