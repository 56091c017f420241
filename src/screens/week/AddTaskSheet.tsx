import { type ReactElement, useRef, useState } from "react";

import { Button } from "../../components/base/Button";
import { TextField } from "../../components/inputs/TextField";
import type { TextInputHandle } from "../../components/inputs/TextInput";
import { Sheet } from "../../components/overlays/Sheet";
import { useDateFormatter } from "../../components/useDateFormatter";
import { useQuickAdd } from "../../hooks/capture/useQuickAdd";
import type { CalendarDate } from "../../types/entities";

type Props = {
  /** Null while the sheet is closed. It stays mounted, so that closing it keeps the text. */
  date: CalendarDate | null;
  onClose: () => void;
};

export function AddTaskSheet({ date, onClose }: Props): ReactElement | null {
  const { formatParts } = useDateFormatter();
  const addTask = useQuickAdd();
  const inputRef = useRef<TextInputHandle>(null);
  const [text, setText] = useState("");
  const [isSaving, setIsSaving] = useState(false);
  const isEmpty = text.trim() === "";
  if (date === null) return null;

  async function save(dueDate: CalendarDate): Promise<void> {
    if (isEmpty || isSaving) return;
    setIsSaving(true);
    const isSaved = await addTask(text, { dueDate });
    setIsSaving(false);
    if (!isSaved) return;
    setText("");
    onClose();
  }

  return (
    <Sheet
      title={formatParts(date, { weekday: "long", month: "long", day: "numeric" })}
      initialFocusRef={inputRef}
      footer={
        <Button label="Add task" disabled={isEmpty} isBusy={isSaving} onPress={() => void save(date)} />
      }
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label="New task"
        placeholder="Call the dentist at 3pm"
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void save(date)}
      />
    </Sheet>
  );
}
