import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState, useTransition } from "react";

import { Button } from "../../components/base/Button";
import { Chip, ChipGroup } from "../../components/base/Chip";
import { Text } from "../../components/base/Text";
import { TextField } from "../../components/inputs/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { getConvertibleLines } from "../../domain/notes/conversion";
import { formatCount } from "../../domain/text/formatCount";
import { findTextError, listNameSchema } from "../../domain/text/textFields";
import { useConvertNote } from "../../hooks/notes/useNotes";
import type { ListKind, NoteBlock } from "../../types/entities";

type Props = { noteId: string; title: string; blocks: NoteBlock[]; onClose: () => void };

export function ConvertSheet({ noteId, title, blocks, onClose }: Props): ReactElement {
  const navigation = useNavigation();
  const convertNote = useConvertNote(noteId);
  const [kind, setKind] = useState<ListKind>("list");
  const [name, setName] = useState(title);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isSaving, startSaving] = useTransition();
  const taskCount = getConvertibleLines(blocks).length;
  const nameError = findTextError(listNameSchema, name);

  function convert(): void {
    setHasTriedSaving(true);
    if (nameError !== null || isSaving) return;
    startSaving(async () => {
      const listId = await convertNote({ name, kind }, taskCount);
      if (listId === null) return;
      onClose();
      navigation.navigate("List", { listId });
    });
  }

  if (taskCount === 0) {
    return (
      <Sheet
        title="Nothing to convert yet"
        footer={<Button label="Back to the note" onPress={onClose} />}
        onClose={onClose}
      >
        <Text color="textSecondary">
          Each bullet or checklist line becomes a task, and this note has none. Add some with the toolbar.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Convert note"
      footer={<Button label={`Create ${kind}`} isBusy={isSaving} onPress={convert} />}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {formatCount(taskCount, "task")}, one for each bullet or checklist line. The note stays as it is.
      </Text>
      <ChipGroup role="radiogroup" aria-label="Convert to">
        <Chip text="List" icon="list-outline" isSelected={kind === "list"} onPress={() => setKind("list")} />
        <Chip
          text="Project"
          icon="pie-chart-outline"
          isSelected={kind === "project"}
          onPress={() => setKind("project")}
        />
      </ChipGroup>
      <TextField
        label="Name"
        value={name}
        error={hasTriedSaving ? nameError : null}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={convert}
      />
    </Sheet>
  );
}
