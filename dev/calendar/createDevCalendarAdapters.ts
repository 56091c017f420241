import { createSampleCalendars, createSampleReminderLists } from "./sampleCalendarData";
import {
  type CalendarStoreState,
  createSimulatedCalendarStore,
  type SimulatedCalendarStore,
} from "./simulatedCalendarStore";
import { createSimulatedReminderStore, type SimulatedReminderStore } from "./simulatedReminderStore";
import { getLocalDate } from "../../src/domain/calendarDates";
import type { CalendarAdapters } from "../../src/types/adapters/calendar";
import type { LaunchOptions } from "../launchOptions";

type DevCalendarAdapters = { calendarStore: SimulatedCalendarStore; reminderStore: SimulatedReminderStore };

/** The simulated calendar is kept in localStorage, because a phone's calendar outlives a restart of the app. */
export function createDevCalendarAdapters(
  _device: CalendarAdapters,
  options: LaunchOptions,
): DevCalendarAdapters {
  const today = getLocalDate(options.startTime);
  const storageKey = `${options.profile}/simulatedCalendar`;
  const storedState = JSON.parse(localStorage.getItem(storageKey) ?? "null") as CalendarStoreState | null;
  const calendarStore = createSimulatedCalendarStore(storedState ?? createSampleCalendars(today));
  calendarStore.subscribe(() => localStorage.setItem(storageKey, JSON.stringify(calendarStore.getState())));
  return { calendarStore, reminderStore: createSimulatedReminderStore(createSampleReminderLists(today)) };
}
