import type { Scheduled } from "./occurrences";
import type { CalendarDate } from "../../types/entities";

export type EventMonth<Event> = { firstDate: CalendarDate; events: Event[] };

/** Groups sorted `events` by the month in which they start. One that began before `fromDate` is in its month. */
export function groupByMonth<Event extends Scheduled>(events: Event[], fromDate = ""): EventMonth<Event>[] {
  const months: EventMonth<Event>[] = [];
  for (const event of events) {
    const { startDate } = event.schedule;
    const firstDate = `${(startDate < fromDate ? fromDate : startDate).slice(0, 7)}-01`;
    const month = months.at(-1);
    if (month?.firstDate === firstDate) month.events.push(event);
    else months.push({ firstDate, events: [event] });
  }
  return months;
}
