import type { ReactElement } from "react";

import { NoteEditor } from "./NoteEditor";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { MissingItem } from "../../components/states/MissingItem";
import { QueryContent } from "../../components/states/QueryContent";
import { useGetNoteQuery } from "../../hooks/notes/useNotes";
import type { ScreenProps } from "../../types/navigation";

export function NoteScreen({ route }: ScreenProps<"Note">): ReactElement {
  const { noteId, isNew = false } = route.params;
  const query = useGetNoteQuery(noteId);
  const note = query.currentData;
  // Once the note has loaded, a failed refresh must not unmount the editor with its unsaved text.
  if (note === null ? isNew : note?.deletedAt === null) {
    return <NoteEditor key={noteId} noteId={noteId} note={note ?? null} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <QueryContent query={{ ...query, data: note }}>{() => <MissingItem noun="note" />}</QueryContent>
    </Screen>
  );
}
