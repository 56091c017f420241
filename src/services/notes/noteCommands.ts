import { selectEntitiesById } from "../../database/entities";
import { createChange } from "../../domain/changes";
import { createEntityChange } from "../../domain/newEntities";
import { getConvertibleLines } from "../../domain/notes/conversion";
import { createTasksFromLines } from "../../domain/tasks/tasksFromLines";
import { UserFacingError } from "../../domain/UserFacingError";
import type { List, Note } from "../../types/entities";
import { requireEntity } from "../commands/entityCommands";
import { createListChange } from "../commands/listCommands";
import type { Command } from "../core";

export type NoteContent = Pick<Note, "title" | "blocks">;

/** Writes `content`, and creates the note if this is its first save. With `{}` it only creates the note. */
export function saveNote(noteId: string, content: Partial<NoteContent>): Command {
  return async ({ transaction, now }) => {
    const [note] = await selectEntitiesById(transaction, "note", [noteId]);
    return [note ? createChange("note", noteId, content) : createEntityChange("note", noteId, content, now)];
  };
}

/** Creates a list with one task per bullet or checklist line. The note is kept. */
export function convertNote(noteId: string, list: Pick<List, "id" | "name" | "kind">): Command {
  return async (context) => {
    const { transaction, now } = context;
    const lines = getConvertibleLines((await requireEntity(transaction, "note", noteId)).blocks);
    if (lines.length === 0)
      throw new UserFacingError("This note has no bullet or checklist line to convert.");
    return [
      await createListChange(transaction, list.id, { name: list.name, kind: list.kind }, now),
      ...createTasksFromLines(lines, list.id, context),
    ];
  };
}
