import type { Change } from "../../types/changes";
import type { NoteBlock } from "../../types/entities";
import { createEntityChange } from "../newEntities";
import { notesSchema, parseText, splitTitleOverflow } from "../text/textFields";
import { toSingleLine } from "../text/toSingleLine";

type Context = { now: Date; createId: () => string };

/** Returns the changes that create one task per line. A ticked line becomes a completed task. */
export function createTasksFromLines(lines: NoteBlock[], listId: string, context: Context): Change[] {
  const { now, createId } = context;
  return lines.map(({ text, checked }) => {
    const { title, notes } = splitTitleOverflow(toSingleLine(text));
    const completion = checked ? ({ status: "done", completedAt: now.toISOString() } as const) : {};
    const fields = { listId, title, notes: parseText(notesSchema, notes), ...completion };
    return createEntityChange("task", createId(), fields, now);
  });
}
