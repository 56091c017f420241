import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { Button } from "../../components/base/Button";
import { TextField } from "../../components/inputs/TextField";
import { Sheet } from "../../components/overlays/Sheet";
import { baseNameSchema, splitFileName } from "../../domain/attachments/fileNames";
import { findTextError } from "../../domain/text/textFields";

type Props = { fileName: string; onRename: (baseName: string) => Promise<boolean>; onClose: () => void };

export function RenameSheet({ fileName, onRename, onClose }: Props): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [baseName, setBaseName] = useState(splitFileName(fileName).baseName);
  const [error, setError] = useState<string | null>(null);

  async function saveName(): Promise<void> {
    const message = findTextError(baseNameSchema, baseName);
    setError(message);
    if (message === null && (await onRename(baseName))) onClose();
  }

  return (
    <Sheet
      title="Rename"
      initialFocusRef={inputRef}
      footer={<Button label="Save" onPress={() => void saveName()} />}
      onClose={onClose}
    >
      <TextField
        selectTextOnFocus
        ref={inputRef}
        label="Name"
        returnKeyType="done"
        value={baseName}
        error={error}
        onChangeText={setBaseName}
        onSubmitEditing={() => void saveName()}
      />
    </Sheet>
  );
}
