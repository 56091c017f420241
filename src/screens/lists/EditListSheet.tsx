import type { ReactElement } from "react";

import { ListDetailsFields } from "./ListDetailsFields";
import { Button } from "../../components/base/Button";
import { Sheet } from "../../components/overlays/Sheet";
import { listNameSchema } from "../../domain/text/textFields";
import { useListActions } from "../../hooks/lists/useListActions";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import type { List } from "../../types/entities";

type Props = { list: List; onClose: () => void };

/** Saves each edit as it is made. */
export function EditListSheet({ list, onClose }: Props): ReactElement {
  const { editList } = useListActions();
  const name = useAutosavedText(list.name, listNameSchema, (text) => editList(list, { name: text }));

  function closeIfValid(): void {
    if (name.error === null) onClose();
  }

  return (
    <Sheet
      title={`Edit ${list.kind}`}
      footer={<Button label="Done" onPress={closeIfValid} />}
      onClose={onClose}
    >
      <ListDetailsFields
        kind={list.kind}
        color={list.color}
        onChange={(fields) => void editList(list, fields)}
        nameProps={{ ...name.inputProps, error: name.error, onSubmitEditing: closeIfValid }}
      />
    </Sheet>
  );
}
