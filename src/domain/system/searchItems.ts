import { createItemLink } from "./links";
import type { SystemSearchItem } from "../../types/adapters/system";
import type { List, Note, Task } from "../../types/entities";
import { toSingleLine } from "../text/toSingleLine";
import { truncateText } from "../text/truncateText";

const MAX_DESCRIPTION_LENGTH = 160;
const MAX_TEXT_LENGTH = 5_000;

function createItem(link: string, title: string, kindLabel: string, body: string): SystemSearchItem {
  const text = toSingleLine(truncateText(body, MAX_TEXT_LENGTH));
  return { link, title, description: truncateText(text, MAX_DESCRIPTION_LENGTH) || kindLabel, text };
}

/** Returns null for a completed task, since a repeat would otherwise fill the results with its history. */
export function createTaskSearchItem(task: Task): SystemSearchItem | null {
  if (task.status === "done") return null;
  return createItem(createItemLink("task", task.id), task.title, "Task", task.notes);
}

/** Returns null for an empty note. An untitled note goes by its first line. */
export function createNoteSearchItem(note: Note): SystemSearchItem | null {
  const lines = note.blocks.map((block) => block.text.trim()).filter(Boolean);
  const title = note.title || truncateText(lines[0] ?? "", MAX_DESCRIPTION_LENGTH);
  return title === "" ? null : createItem(createItemLink("note", note.id), title, "Note", lines.join(" "));
}

export function createListSearchItem(list: List): SystemSearchItem {
  return createItem(
    createItemLink("list", list.id),
    list.name,
    list.kind === "project" ? "Project" : "List",
    "",
  );
}
