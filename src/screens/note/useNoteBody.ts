import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";

import type { RichTextHandle, RichTextInputProps } from "../../components/richText/RichTextInput";
import { formatEditorHtml } from "../../domain/notes/formatEditorHtml";
import { parseEditorHtml } from "../../domain/notes/parseEditorHtml";
import { useAutosave } from "../../hooks/useAutosave";
import { useFeedback } from "../../hooks/useFeedback";
import type { NoteBlock } from "../../types/entities";

type NoteBody = {
  inputProps: Pick<RichTextInputProps, "editorRef" | "initialHtml" | "onChangeText" | "onChangeHtml">;
  /** Resolves to the editor's blocks once they are stored, or to null when they could not be. */
  saveNow: () => Promise<NoteBlock[] | null>;
  /** Set when the user tried to leave and the last save failed. */
  failedExit: { leave: () => void; dismiss: () => void } | null;
};

/**
 * Saves the editor's content when edits pause and before the screen closes. The editor serializes the whole
 * note for each HTML event, so that event is off during typing and reports only checkbox and format changes.
 */
export function useNoteBody(
  storedBlocks: NoteBlock[],
  saveBlocks: (blocks: NoteBlock[]) => Promise<boolean>,
): NoteBody {
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const { scheduleSave } = useAutosave();
  const editorRef = useRef<RichTextHandle>(null);
  const [initialHtml] = useState(() => formatEditorHtml(storedBlocks));
  const savedHtmlRef = useRef(initialHtml);
  const editCountRef = useRef(0);
  const [isTyping, setIsTyping] = useState(false);
  const [hasUnsavedEdits, setHasUnsavedEdits] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function readBlocks(): Promise<NoteBlock[] | null> {
    if (editorRef.current === null) return null;
    try {
      return parseEditorHtml(await editorRef.current.getHTML());
    } catch (error) {
      if (editorRef.current) showError(error, "This note couldn’t be saved. Try again.");
      return null;
    }
  }

  async function saveNow(): Promise<NoteBlock[] | null> {
    const editCount = editCountRef.current;
    setIsTyping(false);
    const blocks = await readBlocks();
    if (blocks === null) return null;
    const html = formatEditorHtml(blocks);
    if (html !== savedHtmlRef.current && !(await saveBlocks(blocks))) return null;
    savedHtmlRef.current = html;
    if (editCount === editCountRef.current) setHasUnsavedEdits(false);
    return blocks;
  }

  // The handlers keep their identity, because rendering the editor also costs a pass over the whole note.
  const saveNowRef = useRef(saveNow);
  useEffect(() => {
    saveNowRef.current = saveNow;
  });

  const recordEdit = useCallback(() => {
    editCountRef.current += 1;
    setHasUnsavedEdits(true);
    scheduleSave(() => void saveNowRef.current());
  }, [scheduleSave]);

  const recordTyping = useCallback(() => {
    setIsTyping(true);
    recordEdit();
  }, [recordEdit]);

  // Reading a phone's editor is asynchronous, so it has to happen before the editor unmounts.
  usePreventRemove(hasUnsavedEdits, ({ data: { action } }) => {
    void saveNow().then((blocks) => (blocks ? navigation.dispatch(action) : setBlockedAction(action)));
  });

  return {
    inputProps: {
      editorRef,
      initialHtml,
      onChangeText: recordTyping,
      onChangeHtml: isTyping ? undefined : recordEdit,
    },
    saveNow,
    failedExit: blockedAction && {
      leave: () => navigation.dispatch(blockedAction),
      dismiss: () => setBlockedAction(null),
    },
  };
}
