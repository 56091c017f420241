import { useState } from "react";

import { useAutosave } from "./useAutosave";
import { findTextError, parseText, type TextSchema } from "../domain/text/textFields";

type AutosavedText = {
  /** Spread these on a TextInput or TextField. */
  inputProps: { value: string; onChangeText: (text: string) => void; onBlur: () => void };
  error: string | null;
};

/**
 * Edits `storedText`, calling `save` with each valid value. Invalid or unsaved text stays in the input.
 * Once the input has lost focus and its text is stored, it follows `storedText` again.
 */
export function useAutosavedText(
  storedText: string,
  schema: TextSchema,
  save: (text: string) => unknown,
): AutosavedText {
  const [draft, setDraft] = useState<{ text: string; isEditing: boolean } | null>(null);
  const { scheduleSave, flushSave } = useAutosave();
  if (draft && !draft.isEditing && schema.safeParse(draft.text).data === storedText) setDraft(null);

  function onChangeText(text: string): void {
    setDraft({ text, isEditing: true });
    if (findTextError(schema, text) === null) scheduleSave(() => save(parseText(schema, text)));
  }

  function onBlur(): void {
    flushSave();
    setDraft((current) => current && { ...current, isEditing: false });
  }

  return {
    inputProps: { value: draft?.text ?? storedText, onChangeText, onBlur },
    error: draft && findTextError(schema, draft.text),
  };
}
