import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import { LIST_COLORS, ListDetailsFields } from "./ListDetailsFields";
import { Button } from "../../components/base/Button";
import type { TextInputHandle } from "../../components/inputs/TextInput";
import { Sheet } from "../../components/overlays/Sheet";
import { findTextError, listNameSchema } from "../../domain/text/textFields";
import { type ListDetails, useListActions } from "../../hooks/lists/useListActions";
import { useLists } from "../../hooks/lists/useLists";
import type { ListKind } from "../../types/entities";

type Props = {
  details: ListDetails;
  onChange: (details: ListDetails) => void;
  onCreated: (listId: string) => void;
  onClose: () => void;
};

function NewListSheet({ details, onChange, onCreated, onClose }: Props): ReactElement {
  const { createList } = useListActions();
  const nameRef = useRef<TextInputHandle>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const error = findTextError(listNameSchema, details.name);

  async function submit(): Promise<void> {
    setHasSubmitted(true);
    if (error !== null || isSaving) return;
    setIsSaving(true);
    const listId = await createList(details);
    setIsSaving(false);
    if (listId !== null) onCreated(listId);
  }

  return (
    <Sheet
      title={`New ${details.kind}`}
      initialFocusRef={nameRef}
      footer={<Button label={`Create ${details.kind}`} isBusy={isSaving} onPress={() => void submit()} />}
      onClose={onClose}
    >
      <ListDetailsFields
        kind={details.kind}
        color={details.color}
        onChange={(fields) => onChange({ ...details, ...fields })}
        nameProps={{
          ref: nameRef,
          value: details.name,
          placeholder: details.kind === "list" ? "Groceries" : "Kitchen makeover",
          error: hasSubmitted ? error : null,
          onChangeText: (name) => onChange({ ...details, name }),
          onSubmitEditing: () => void submit(),
        }}
      />
    </Sheet>
  );
}

/** Render `sheet`. Closing it keeps what was typed for the next time; creating a list opens that list. */
export function useNewListSheet(kind: ListKind): { sheet: ReactElement | false; openSheet: () => void } {
  const navigation = useNavigation();
  const lists = useLists();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<ListDetails | null>(null);
  const unusedColor = LIST_COLORS.find((color) => !lists.some((list) => list.color === color));

  function openCreatedList(listId: string): void {
    setIsOpen(false);
    setDraft(null);
    navigation.navigate("List", { listId });
  }

  return {
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <NewListSheet
        details={draft ?? { name: "", kind, color: unusedColor ?? "blue" }}
        onChange={setDraft}
        onCreated={openCreatedList}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
