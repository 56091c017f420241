import { applyWidgetToggle } from "./applyWidgetToggle";
import { selectEventsInRange } from "../../database/queries/content/events";
import { selectAgendaTasks } from "../../database/queries/planning/agenda";
import { getLocalDate } from "../../domain/calendarDates";
import { createDateFormatter } from "../../domain/dateFormatter";
import { type Agenda, getLastAgendaDate, splitAgendaByDay } from "../../domain/system/agenda";
import { createSpokenSummary } from "../../domain/system/spokenSummary";
import { createWidgetDay } from "../../domain/system/widgetDay";
import type { WidgetToggle } from "../../types/adapters/system";
import type { CalendarDate, CalendarEvent } from "../../types/entities";
import type { Core } from "../core";

export type AgendaPublisher = {
  /** Applies the widgets' pending toggles, then updates the widgets and the assistant if the agenda changed. */
  publishAgenda: () => Promise<void>;
  /** Applies `toggles`, and makes the next publishAgenda redraw the widgets even if nothing changed. */
  handleWidgetToggles: (toggles: WidgetToggle[]) => Promise<void>;
};

export function createAgendaPublisher({
  adapters,
  database,
  executeCommand,
  commits,
}: Core): AgendaPublisher {
  const { widgets, assistant } = adapters.system;
  let publishedKey: string | null = null;
  let cachedEvents: { today: CalendarDate; events: CalendarEvent[] } | null = null;

  // Finding the events reads every birthday, so it is repeated only after an event changed.
  commits.subscribe(({ changes }) => {
    if (changes.some((change) => change.entityType === "event")) cachedEvents = null;
  });

  function readAgenda(today: CalendarDate): Promise<Agenda> {
    return database.read(async (reader) => {
      if (cachedEvents?.today !== today) {
        const range = { startDate: today, endDate: getLastAgendaDate(today) };
        cachedEvents = { today, events: await selectEventsInRange(reader, range) };
      }
      return { ...cachedEvents, ...(await selectAgendaTasks(reader, today)) };
    });
  }

  async function sendAgenda(agenda: Agenda): Promise<void> {
    const formatter = createDateFormatter(adapters.locale, agenda.today);
    const days = splitAgendaByDay(agenda);
    await widgets?.showDays(days.map((day) => createWidgetDay(day, formatter)));
    await assistant?.setAnswers(
      Object.fromEntries(days.map((day) => [day.date, createSpokenSummary(day, formatter)])),
    );
  }

  async function handleWidgetToggles(toggles: WidgetToggle[]): Promise<void> {
    for (const toggle of toggles) await executeCommand(applyWidgetToggle(toggle));
    publishedKey = null;
  }

  async function publishAgenda(): Promise<void> {
    if (widgets === null && assistant === null) return;
    const pendingToggles = (await widgets?.readPendingToggles()) ?? [];
    if (pendingToggles.length > 0) await handleWidgetToggles(pendingToggles);

    const now = adapters.clock.getNow();
    const agenda = await readAgenda(getLocalDate(now));
    // The time zone is part of the key because it moves midnight.
    const key = JSON.stringify([agenda, now.getTimezoneOffset()]);
    if (key === publishedKey) return;
    publishedKey = key;
    await sendAgenda(agenda).catch((error: unknown) => {
      publishedKey = null;
      throw error;
    });
  }

  return { publishAgenda, handleWidgetToggles };
}
