import type { CalendarDate, CalendarEvent, Task } from "../../types/entities";
import { addDays } from "../calendarDates";

/** Widgets and the assistant get this many days at once, so that they roll over while the app is closed. */
const AGENDA_DAY_COUNT = 14;

/** Past this many open tasks the agenda stops counting, so that its cost has a bound. */
export const MAX_COUNTED_TASK_COUNT = 99;

export type AgendaTask = Pick<Task, "id" | "title" | "status" | "dueTime"> & {
  dueDate: CalendarDate;
  revision: number;
  openSubtaskCount: number;
};

export type Agenda = {
  today: CalendarDate;
  /** Due by the last day, oldest first; at most one more than MAX_COUNTED_TASK_COUNT. */
  openTasks: AgendaTask[];
  /** Were due and have been completed today. */
  doneTasks: AgendaTask[];
  events: CalendarEvent[];
};

export type AgendaDay = {
  date: CalendarDate;
  openTasks: AgendaTask[];
  /** Whether more tasks are due than `openTasks` holds. */
  isCountCapped: boolean;
  doneTasks: AgendaTask[];
  events: CalendarEvent[];
};

export function getLastAgendaDate(today: CalendarDate): CalendarDate {
  return addDays(today, AGENDA_DAY_COUNT - 1);
}

/** Returns what each day will hold if nothing is edited: an open task stays on every day from its due date. */
export function splitAgendaByDay({ today, openTasks, doneTasks, events }: Agenda): AgendaDay[] {
  return Array.from({ length: AGENDA_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const dueTasks = openTasks.filter((task) => task.dueDate <= date);
    return {
      date,
      openTasks: dueTasks.slice(0, MAX_COUNTED_TASK_COUNT),
      isCountCapped: dueTasks.length > MAX_COUNTED_TASK_COUNT,
      doneTasks: date === today ? doneTasks : [],
      events: events.filter(({ schedule }) => schedule.startDate <= date && date <= schedule.endDate),
    };
  });
}
