import type { ScheduledNotification } from "../../types/adapters/notifications";
import type { CalendarDate, CalendarEvent, Task, WallClockTime } from "../../types/entities";
import type { TaskSummary } from "../../types/summaries";
import { toLocalInstant } from "../calendarDates";
import type { DateFormatter } from "../dateFormatter";
import { hashText } from "../text/hashText";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_SCHEDULED_COUNT = 60;
export const DEFAULT_REMINDER_TIME: WallClockTime = "09:00";
export const SNOOZE_DURATION_MS = 60 * 60_000;
export const EVENT_LEAD_TIME_MS = 30 * 60_000;

export type ReminderTask = Pick<
  TaskSummary,
  "id" | "title" | "dueDate" | "dueTime" | "snoozedUntil" | "listName"
>;

/** The id starts with the fire time and changes with the content, so equal ids mean nothing to reschedule. */
function addId(reminder: Omit<ScheduledNotification, "id">): ScheduledNotification {
  const { fireAt, target, title, body } = reminder;
  return { ...reminder, id: `${fireAt.getTime()}_${target.entityId}_${hashText(`${title}\n${body}`)}` };
}

export function getFireTime(reminderId: string): number {
  return Number.parseInt(reminderId, 10);
}

function getDueInstant(dueDate: CalendarDate, dueTime: WallClockTime | null): Date {
  return toLocalInstant(dueDate, dueTime ?? DEFAULT_REMINDER_TIME);
}

/** Whether a reminder that is shown for `task` still applies. */
export function isTaskDue({ status, dueDate, dueTime }: Task, now: Date): boolean {
  return status === "open" && dueDate !== null && getDueInstant(dueDate, dueTime) <= now;
}

function planTaskReminder(task: ReminderTask, now: Date, formatter: DateFormatter): ScheduledNotification[] {
  if (task.dueDate === null) return [];
  const snoozedUntil =
    task.snoozedUntil !== null && task.snoozedUntil > now.toISOString() ? new Date(task.snoozedUntil) : null;
  const dueText = task.dueTime === null ? "Due today" : `Due at ${formatter.formatTime(task.dueTime)}`;
  return [
    addId({
      title: task.title,
      body: `${snoozedUntil ? "Snoozed" : dueText} · ${task.listName}`,
      target: { entityType: "task", entityId: task.id },
      fireAt: snoozedUntil ?? getDueInstant(task.dueDate, task.dueTime),
      followsTimeZone: snoozedUntil === null,
    }),
  ];
}

function planEventReminder(
  { id, title, schedule }: CalendarEvent,
  formatter: DateFormatter,
): ScheduledNotification[] {
  if (schedule.startTime === null) return [];
  return [
    addId({
      title,
      body: `Starts at ${formatter.formatTime(schedule.startTime)}`,
      target: { entityType: "event", entityId: id },
      fireAt: new Date(toLocalInstant(schedule.startDate, schedule.startTime).getTime() - EVENT_LEAD_TIME_MS),
      followsTimeZone: true,
    }),
  ];
}

export type ReminderSources = { tasks: ReminderTask[]; events: CalendarEvent[] };

/** Returns the nearest reminders that are still ahead of `now`. */
export function planReminders(
  { tasks, events }: ReminderSources,
  now: Date,
  formatter: DateFormatter,
): ScheduledNotification[] {
  return [
    ...tasks.flatMap((task) => planTaskReminder(task, now, formatter)),
    ...events.flatMap((event) => planEventReminder(event, formatter)),
  ]
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}
