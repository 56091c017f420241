import type { Change } from "../../types/changes";
import type { CalendarDate, EventSchedule, List } from "../../types/entities";
import { getLocalDate } from "../calendarDates";
import { isEndBeforeStart } from "../events/eventSchedule";
import { createEntityChange } from "../newEntities";
import type { CaptureRow } from "./draft";
import { createBlocksFromText } from "../notes/plainText";
import { editTaskSchedule, EMPTY_TASK_SCHEDULE } from "../tasks/taskSchedule";
import { joinWords } from "../text/joinWords";
import { parseText, personSchema, titleSchema } from "../text/textFields";

export function getRowSchedule(row: CaptureRow, today: CalendarDate): EventSchedule {
  const startDate = row.date ?? today;
  const endTime = row.time === null ? null : row.endTime;
  const schedule = { startDate, endDate: row.endDate ?? startDate, startTime: row.time, endTime };
  return isEndBeforeStart(schedule) ? { ...schedule, endTime: null } : schedule;
}

/**
 * Returns the changes that store `row`. An event or a question has no notes, so what overflows
 * its title is stored as a note of its own.
 */
export function createRowChanges(row: CaptureRow, createId: () => string, now: Date): Change[] {
  const { notes, listId } = row;
  const title = parseText(titleSchema, row.title);
  const today = getLocalDate(now);
  const createNote = (): Change =>
    createEntityChange(
      "note",
      createId(),
      { title, blocks: notes === "" ? [] : createBlocksFromText(notes) },
      now,
    );
  const createOverflowNotes = (): Change[] => (notes === "" ? [] : [createNote()]);

  switch (row.type) {
    case "note":
      return [createNote()];
    case "task": {
      const edit = { dueDate: row.date, dueTime: row.time, frequency: row.repeat };
      const schedule = editTaskSchedule(EMPTY_TASK_SCHEDULE, edit, today);
      return [
        createEntityChange(
          "task",
          createId(),
          { listId, title, notes, priority: row.priority, ...schedule },
          now,
        ),
      ];
    }
    case "event": {
      const person = parseText(personSchema, row.person ?? "") || null;
      const fields = { listId, title, kind: row.eventKind, person, schedule: getRowSchedule(row, today) };
      return [createEntityChange("event", createId(), fields, now), ...createOverflowNotes()];
    }
    case "question":
      return [
        createEntityChange("question", createId(), { listId, text: title, dueDate: row.date }, now),
        ...createOverflowNotes(),
      ];
  }
}

const MAX_NAMED_DESTINATIONS = 3;

/** "Saved “Buy milk” to Groceries", or "Saved 4 items to Groceries and Inbox". */
export function describeSavedRows(rows: CaptureRow[], lists: Pick<List, "id" | "name">[]): string {
  const getDestination = (row: CaptureRow): string =>
    row.type === "note" ? "Notes" : (lists.find(({ id }) => id === row.listId)?.name ?? "Inbox");
  const names = [...new Set(rows.map(getDestination))];
  const subject = rows.length === 1 ? `“${rows[0]?.title}”` : `${rows.length} items`;
  if (names.length > MAX_NAMED_DESTINATIONS) return `Saved ${subject} to ${names.length} lists`;
  return `Saved ${subject} to ${joinWords(names)}`;
}
