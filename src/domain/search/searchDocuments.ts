import type { Attachment, CalendarEvent, List, Note, Question, Task } from "../../types/entities";
import type { SearchGroupName } from "../../types/search";
import { getPlainText } from "../notes/plainText";

export type SearchableEntity = Task | List | CalendarEvent | Question | Note;

/** The text by which an entity is found. */
export type SearchDocument = { groupName: SearchGroupName; title: string; body: string; isDone: boolean };

export function createSearchDocument(entity: SearchableEntity): SearchDocument {
  if ("notes" in entity) {
    return { groupName: "task", title: entity.title, body: entity.notes, isDone: entity.status === "done" };
  }
  if ("blocks" in entity) {
    return { groupName: "note", title: entity.title, body: getPlainText(entity.blocks), isDone: false };
  }
  if ("schedule" in entity) {
    return { groupName: "event", title: entity.title, body: entity.person ?? "", isDone: false };
  }
  if ("answer" in entity) {
    const groupName = entity.status === "answered" ? "answer" : "question";
    return { groupName, title: entity.text, body: entity.answer ?? "", isDone: false };
  }
  return { groupName: "list", title: entity.name, body: "", isDone: false };
}

export function getAttachmentText({ fileName, ocrText }: Attachment): string {
  return ocrText === null ? fileName : `${ocrText}\n${fileName}`;
}
