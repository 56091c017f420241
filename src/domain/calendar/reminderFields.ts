import type { DeviceReminder, ReminderRecurrence } from "../../types/adapters/calendar";
import type { CalendarDate, RepeatFrequency, Task } from "../../types/entities";
import { getLocalDate, getLocalTime, toLocalInstant } from "../calendarDates";
import { MAX_LIST_NAME_LENGTH, MAX_NOTES_LENGTH } from "../limits";
import { splitTitleOverflow } from "../text/textFields";
import { toSingleLine } from "../text/toSingleLine";
import { truncateText } from "../text/truncateText";

const UNTITLED_TASK_TITLE = "Untitled reminder";
const UNTITLED_LIST_NAME = "Reminders";
const MONDAY_TO_FRIDAY = "2,3,4,5,6";

/** By frequency and interval. */
const REPEAT_FREQUENCIES: Partial<Record<string, RepeatFrequency>> = {
  "daily/1": "daily",
  "daily/7": "weekly",
  "daily/14": "biweekly",
  "weekly/1": "weekly",
  "weekly/2": "biweekly",
  "monthly/1": "monthly",
  "monthly/12": "yearly",
  "yearly/1": "yearly",
};

export type ImportedTaskFields = Pick<Task, "title" | "notes" | "dueDate" | "dueTime" | "repeatRule">;

export type ConvertedReminder = { fields: ImportedTaskFields; losesRepeat: boolean; losesText: boolean };

export function toListName(reminderListName: string): string {
  return truncateText(toSingleLine(reminderListName), MAX_LIST_NAME_LENGTH).trim() || UNTITLED_LIST_NAME;
}

/** Ignores case and Unicode form. Accents count, because they can make a different word. */
export function getComparisonKey(text: string): string {
  return toSingleLine(text).normalize("NFC").toLowerCase();
}

export function getDuplicateKey({ title, dueDate }: Pick<Task, "title" | "dueDate">): string {
  return `${dueDate}/${getComparisonKey(title)}`;
}

/** Returns null when no repeat of the app gives the same dates. */
function toFrequency(recurrence: ReminderRecurrence, dueDate: CalendarDate): RepeatFrequency | null {
  if (recurrence.hasConstraints) return null;
  const frequency = REPEAT_FREQUENCIES[`${recurrence.frequency}/${recurrence.interval}`] ?? null;
  const weekdays = [...recurrence.weekdays].sort().join();
  if (weekdays === "") return frequency;
  if (recurrence.frequency !== "weekly") return null;
  if (weekdays === MONDAY_TO_FRIDAY) return frequency === "weekly" ? "weekdays" : null;
  return weekdays === String(toLocalInstant(dueDate, "12:00").getDay() + 1) ? frequency : null;
}

function getDue(dueAt: DeviceReminder["dueAt"]): Pick<Task, "dueDate" | "dueTime"> {
  if (dueAt === null) return { dueDate: null, dueTime: null };
  const instant = new Date(dueAt);
  const dueDate = getLocalDate(instant);
  const isStartOfDay = instant.getTime() === toLocalInstant(dueDate).getTime();
  return { dueDate, dueTime: isStartOfDay ? null : getLocalTime(instant) };
}

export function convertReminder(reminder: DeviceReminder): ConvertedReminder {
  const { title, notes: titleOverflow } = splitTitleOverflow(
    toSingleLine(reminder.title) || UNTITLED_TASK_TITLE,
  );
  const notes = [titleOverflow, reminder.notes].filter(Boolean).join("\n\n");
  const { dueDate, dueTime } = getDue(reminder.dueAt);
  const frequency = dueDate && reminder.recurrence && toFrequency(reminder.recurrence, dueDate);
  const repeatRule = dueDate && frequency ? { frequency, anchorDate: dueDate } : null;
  return {
    fields: { title, notes: truncateText(notes, MAX_NOTES_LENGTH), dueDate, dueTime, repeatRule },
    losesRepeat: reminder.recurrence !== null && repeatRule === null,
    losesText: notes.length > MAX_NOTES_LENGTH,
  };
}
