import { useState } from "react";

import { getRetentionCutoff } from "../../domain/retention";
import { discardEntity, restoreEntity } from "../../services/deletion/restoreEntity";
import { type DeletedItem, useGetDeletedItemsInfiniteQuery } from "../../store/queries/deletedItems";
import { selectPages } from "../resultSelectors";
import { useFeedback } from "../useFeedback";
import { type PagedRows, usePagedRows } from "../usePagedRows";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

export type { DeletedItem };

export function useDeletedItems(now: Date): PagedRows<DeletedItem> {
  // A new cutoff would be a new query, which starts again at the first page.
  const [cutoff] = useState(() => getRetentionCutoff(now));
  return usePagedRows(useGetDeletedItemsInfiniteQuery(cutoff, { selectFromResult: selectPages }));
}

type DeletedItemActions = {
  restoreItem: (item: DeletedItem) => Promise<boolean>;
  deleteForever: (item: DeletedItem) => Promise<void>;
};

export function useDeletedItemActions(): DeletedItemActions {
  const { purge } = useRuntime();
  const runCommand = useRunCommand();
  const { showError } = useFeedback();
  return {
    restoreItem: (item) => runCommand(restoreEntity(item), `Restored “${item.title}”`),
    deleteForever: async (item) => {
      if (!(await runCommand(discardEntity(item)))) return;
      await purge
        .purgeExpired()
        .catch((error) => showError(error, "That will be removed the next time you open Offhand."));
    },
  };
}
