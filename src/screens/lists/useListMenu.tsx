import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { DeleteSharedListSheet } from "./DeleteSharedListSheet";
import { EditListSheet } from "./EditListSheet";
import type { MenuAction } from "../../components/overlays/ActionSheet";
import { INBOX_ID } from "../../domain/newEntities";
import { useListActions } from "../../hooks/lists/useListActions";
import { useLists } from "../../hooks/lists/useLists";
import type { List } from "../../types/entities";
import { createDeleteAction } from "../common/createDeleteAction";

type ListMenu = {
  /** Returns Edit, Share, `extraActions` and Delete. Inbox has only `extraActions`. */
  getActions: (list: List, extraActions: MenuAction[]) => MenuAction[];
  /** The sheet that an action opened. The screen renders it, since an edit can remove the list's row. */
  sheet: ReactElement | null;
};

export function useListMenu(onDelete?: () => void): ListMenu {
  const navigation = useNavigation();
  const { deleteList } = useListActions();
  const [openSheet, setOpenSheet] = useState<{ purpose: "edit" | "delete"; listId: string } | null>(null);
  const sheetList = useLists().find((list) => list.id === openSheet?.listId);
  const closeSheet = (): void => setOpenSheet(null);

  function runDeletion(list: List): void {
    onDelete?.();
    void deleteList(list);
  }

  function getActions(list: List, extraActions: MenuAction[]): MenuAction[] {
    if (list.id === INBOX_ID) return extraActions;
    const listId = list.id;
    return [
      {
        label: `Edit ${list.kind}`,
        icon: "create-outline",
        onPress: () => setOpenSheet({ purpose: "edit", listId }),
      },
      { label: "Share", icon: "person-add-outline", onPress: () => navigation.navigate("Share", { listId }) },
      ...extraActions,
      createDeleteAction(
        () => (list.sharedId === null ? runDeletion(list) : setOpenSheet({ purpose: "delete", listId })),
        `Delete ${list.kind}`,
      ),
    ];
  }

  function renderSheet(list: List): ReactElement {
    if (openSheet?.purpose === "edit") return <EditListSheet list={list} onClose={closeSheet} />;
    return <DeleteSharedListSheet list={list} onConfirm={() => runDeletion(list)} onClose={closeSheet} />;
  }

  return { getActions, sheet: sheetList ? renderSheet(sheetList) : null };
}
