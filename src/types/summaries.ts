import type { CalendarEvent, List, ListColor, Question, Task } from "./entities";

/** The counts cover top-level tasks that are not deleted. */
export type ListSummary = List & { openCount: number; doneCount: number };

/** A task with everything that its row shows. */
export type TaskSummary = Task & {
  listName: string;
  listColor: ListColor;
  subtaskCount: number;
  doneSubtaskCount: number;
  attachmentCount: number;
  openQuestionCount: number;
};

/** An event with its list. For a birthday, `schedule` is that of the occurrence shown. */
export type EventSummary = CalendarEvent & { listName: string | null; listColor: ListColor | null };

export type QuestionSummary = Question & { listName: string; listColor: ListColor; taskTitle: string | null };
