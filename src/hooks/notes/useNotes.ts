import { formatCount } from "../../domain/text/formatCount";
import { convertNote, type NoteContent, saveNote } from "../../services/notes/noteCommands";
import { useGetNotePreviewsInfiniteQuery } from "../../store/queries/content/notes";
import type { List } from "../../types/entities";
import type { NotePreview } from "../../types/notes";
import { selectPages } from "../resultSelectors";
import { type PagedRows, usePagedRows } from "../usePagedRows";
import { useRunCommand } from "../useRunCommand";
import { useRuntime } from "../useRuntime";

export { useGetNoteQuery } from "../../store/queries/content/notes";

export function useNotePreviews(): PagedRows<NotePreview> {
  return usePagedRows(useGetNotePreviewsInfiniteQuery(undefined, { selectFromResult: selectPages }));
}

/** Returns a function that gives the id for a new note. Nothing is stored until the note has content. */
export function useCreateNoteId(): () => string {
  return useRuntime().adapters.createId;
}

export function useSaveNote(noteId: string): (content: Partial<NoteContent>) => Promise<boolean> {
  const runCommand = useRunCommand();
  return (content) => runCommand(saveNote(noteId, content));
}

/** The returned function resolves to the id of the new list, or to null when it was not saved. */
export function useConvertNote(
  noteId: string,
): (list: Pick<List, "name" | "kind">, taskCount: number) => Promise<string | null> {
  const { createId } = useRuntime().adapters;
  const runCommand = useRunCommand();
  return async (list, taskCount) => {
    const id = createId();
    const message = `Made a ${list.kind} with ${formatCount(taskCount, "task")}`;
    return (await runCommand(convertNote(noteId, { ...list, id }), message)) ? id : null;
  };
}
