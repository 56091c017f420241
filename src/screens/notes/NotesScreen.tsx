import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "../../components/base/IconButton";
import { CardList } from "../../components/layout/CardList";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { NoteRow } from "../../components/rows/NoteRow";
import { SwipeableRow } from "../../components/rows/SwipeableRow";
import { EmptyMessage } from "../../components/states/EmptyMessage";
import { QueryContent } from "../../components/states/QueryContent";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import { useCreateNoteId, useNotePreviews } from "../../hooks/notes/useNotes";
import type { NotePreview } from "../../types/notes";
import { createDeleteAction } from "../common/createDeleteAction";
import { SearchButton } from "../common/SearchButton";

/** Only a left swipe belongs to the row; a right swipe turns the page. */
function NoteItem({ note }: { note: NotePreview }): ReactElement {
  const navigation = useNavigation();
  const deleteNote = useDeleteItem("note");
  const deleteAction = createDeleteAction(() => deleteNote(note.id, note.title));
  return (
    <SwipeableRow
      itemId={note.id}
      swipeLeftAction={{ ...deleteAction, color: "danger", onSwipe: deleteAction.onPress }}
    >
      {(guardPress) => (
        <NoteRow
          note={note}
          actions={[deleteAction]}
          onPress={guardPress(() => navigation.navigate("Note", { noteId: note.id }))}
        />
      )}
    </SwipeableRow>
  );
}

export function NotesScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useNotePreviews();
  const createNoteId = useCreateNoteId();

  function openNewNote(): void {
    navigation.navigate("Note", { noteId: createNoteId(), isNew: true });
  }

  const emptyMessage = (
    <EmptyMessage
      illustration="note"
      title="A blank page"
      message="Ideas, plans and checklists. Any note can become a list later."
      action={{ label: "Write a note", onPress: openNewNote }}
    />
  );
  return (
    <Screen>
      <ScreenHeader
        title="Notes"
        actions={
          <>
            <SearchButton />
            <IconButton label="New note" icon="add" onPress={openNewNote} />
          </>
        }
      />
      <QueryContent query={query}>
        {(notes) => (
          <CardList
            onEndReached={query.loadMore}
            sections={[
              notes.length === 0 && { key: "empty", header: emptyMessage },
              { key: "notes", rows: notes.map((note) => <NoteItem key={note.id} note={note} />) },
            ]}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
