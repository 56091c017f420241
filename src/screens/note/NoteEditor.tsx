import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConvertSheet } from "./ConvertSheet";
import { FormatToolbar } from "./FormatToolbar";
import { useNoteBody } from "./useNoteBody";
import { Button } from "../../components/base/Button";
import { Text } from "../../components/base/Text";
import { TitleInput } from "../../components/inputs/TitleInput";
import { KeyboardInset } from "../../components/layout/KeyboardInset";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ConfirmSheet } from "../../components/overlays/ConfirmSheet";
import { type ActiveFormats, RichTextInput } from "../../components/richText/RichTextInput";
import { useDateFormatter } from "../../components/useDateFormatter";
import { getLocalDate, getLocalTime } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import { getNoteTitle } from "../../domain/notes/notePreview";
import { optionalTitleSchema } from "../../domain/text/textFields";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import { useSaveNote } from "../../hooks/notes/useNotes";
import { useAutosavedText } from "../../hooks/useAutosavedText";
import { spacing } from "../../theme";
import type { Instant, Note, NoteBlock } from "../../types/entities";
import { AttachButton } from "../attachment/AttachButton";
import { AttachmentSection } from "../attachment/AttachmentSection";
import { createDeleteAction } from "../common/createDeleteAction";
import { OptionsButton } from "../common/OptionsButton";

/** A longer title is set smaller, so that it leaves room for the text while the keyboard is up. */
const MAX_LARGE_TITLE_LENGTH = 36;

function describeEdit(updatedAt: Instant, formatter: DateFormatter): string {
  const instant = new Date(updatedAt);
  const dayAndTime = formatter.formatDue(getLocalDate(instant), getLocalTime(instant));
  return `Edited ${dayAndTime.replace(/^(Today|Yesterday)/, (day) => day.toLowerCase())}`;
}

type Props = {
  noteId: string;
  /** Null until a new note has been saved for the first time. */
  note: Note | null;
};

export function NoteEditor({ noteId, note }: Props): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const saveNote = useSaveNote(noteId);
  const deleteNote = useDeleteItem("note");
  const title = useAutosavedText(note?.title ?? "", optionalTitleSchema, (text) => saveNote({ title: text }));
  const body = useNoteBody(note?.blocks ?? [], (blocks) => saveNote({ blocks }));
  const [activeFormats, setActiveFormats] = useState<ActiveFormats | null>(null);
  const [blocksToConvert, setBlocksToConvert] = useState<NoteBlock[] | null>(null);

  async function deleteAndLeave(): Promise<void> {
    const blocks = (await body.saveNow()) ?? [];
    navigation.goBack();
    deleteNote(noteId, getNoteTitle({ title: title.inputProps.value, blocks }));
  }

  const headerActions = (
    <>
      <Button
        variant="pill"
        icon="albums-outline"
        label="Convert"
        onPress={() => void body.saveNow().then(setBlocksToConvert)}
      />
      <OptionsButton
        label="Note options"
        title={note ? getNoteTitle(note) : "New note"}
        actions={[createDeleteAction(() => void deleteAndLeave(), "Delete note")]}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader actions={headerActions} />
      <KeyboardInset minInset={insets.bottom}>
        <View style={styles.heading}>
          <TitleInput
            label="Title"
            variant={title.inputProps.value.length > MAX_LARGE_TITLE_LENGTH ? "heading" : "display"}
            autoFocus={note === null}
            enterKeyHint="next"
            {...title.inputProps}
            error={title.error}
            onSubmitEditing={() => body.inputProps.editorRef.current?.focus()}
          />
          <Text variant="detail" color="textSecondary">
            {note ? describeEdit(note.updatedAt, formatter) : "Saves as you type"}
          </Text>
        </View>
        <RichTextInput label="Note text" {...body.inputProps} onChangeFormats={setActiveFormats} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={[styles.attachments, isKeyboardVisible && styles.collapsed]}
        >
          <AttachmentSection ownerType="note" ownerId={noteId} />
        </ScrollView>
        <FormatToolbar editorRef={body.inputProps.editorRef} activeFormats={activeFormats}>
          <AttachButton ownerType="note" ownerId={noteId} variant="plain" />
        </FormatToolbar>
      </KeyboardInset>
      {blocksToConvert && (
        <ConvertSheet
          noteId={noteId}
          title={title.inputProps.value}
          blocks={blocksToConvert}
          onClose={() => setBlocksToConvert(null)}
        />
      )}
      {body.failedExit && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your latest changes couldn’t be saved. Free up some storage and try again."
          confirmLabel="Leave anyway"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={body.failedExit.leave}
          onClose={body.failedExit.dismiss}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  attachments: {
    flexGrow: 0,
    maxHeight: "35%",
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  // With display "none", iOS would also remove the sheet that renames an attachment.
  collapsed: { maxHeight: 0, marginBottom: 0 },
});
