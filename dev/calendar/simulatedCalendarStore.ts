import { createSimulatedPermission, type PermissionState } from "./simulatedPermission";
import { toSchedule } from "../../src/domain/calendar/entryContent";
import { getLocalDate } from "../../src/domain/calendarDates";
import type { CalendarEntry, CalendarStore, DeviceCalendar } from "../../src/types/adapters/calendar";
import { createObservableState, type ObservableState } from "../standIns/observableState";

export type CalendarStoreState = PermissionState & {
  calendars: DeviceCalendar[];
  /** A series is stored once, as its first occurrence. */
  entries: CalendarEntry[];
  nextId: number;
};

export type SimulatedCalendarStore = CalendarStore &
  ObservableState<CalendarStoreState> & {
    /** Edits an entry as the user does in the system's calendar app. */
    editEntry: (entryId: string, values: Partial<CalendarEntry>) => void;
    removeCalendar: (calendarId: string) => void;
  };

export function createDeviceCalendar(id: string, name: string, color = "#4A83B4"): DeviceCalendar {
  return { id, name, accountName: "iCloud", color, isWritable: true, isVisible: true };
}

function expandOccurrences(entry: CalendarEntry, lastYear: number): CalendarEntry[] {
  const { timing } = entry;
  if (entry.recurrence !== "yearly" || !timing.isAllDay) return [entry];
  const addYears = (date: string, yearCount: number): string =>
    `${Number(date.slice(0, 4)) + yearCount}${date.slice(4)}`;
  return Array.from({ length: lastYear - Number(timing.startDate.slice(0, 4)) + 1 }, (_, yearCount) => ({
    ...entry,
    timing: {
      ...timing,
      startDate: addYears(timing.startDate, yearCount),
      endDate: addYears(timing.endDate, yearCount),
    },
  }));
}

export function createSimulatedCalendarStore(
  initialState: Partial<CalendarStoreState> = {},
): SimulatedCalendarStore {
  const state = createObservableState<CalendarStoreState>({
    permission: "undetermined",
    calendars: [],
    entries: [],
    nextId: 1,
    ...initialState,
  });
  const { getState, setState } = state;

  function createId(): string {
    setState({ nextId: getState().nextId + 1 });
    return `simulated-${getState().nextId}`;
  }

  function editEntry(entryId: string, values: Partial<CalendarEntry>): void {
    setState({
      entries: getState().entries.map((entry) => (entry.id === entryId ? { ...entry, ...values } : entry)),
    });
  }

  return {
    ...state,
    ...createSimulatedPermission(state),
    editEntry,
    removeCalendar: (calendarId) =>
      setState({
        calendars: getState().calendars.filter(({ id }) => id !== calendarId),
        entries: getState().entries.filter((entry) => entry.calendarId !== calendarId),
      }),
    listCalendars: async () => getState().calendars,
    createCalendar: async (name) => {
      const calendar = createDeviceCalendar(createId(), name);
      setState({ calendars: [...getState().calendars, calendar] });
      return calendar.id;
    },
    listEntries: async (calendarIds, startsAt, endsAt) => {
      const { calendars, entries } = getState();
      const visibleIds = calendars
        .filter(({ id, isVisible }) => isVisible && calendarIds.includes(id))
        .map(({ id }) => id);
      return entries
        .filter(({ calendarId }) => visibleIds.includes(calendarId))
        .flatMap((entry) => expandOccurrences(entry, endsAt.getFullYear()))
        .map((entry) => ({ entry, ...toSchedule(entry.timing) }))
        .filter(
          ({ startDate, endDate }) => endDate >= getLocalDate(startsAt) && startDate < getLocalDate(endsAt),
        )
        .sort((first, second) => first.startDate.localeCompare(second.startDate))
        .map(({ entry }) => entry);
    },
    createEntry: async (calendarId, content, notes) => {
      const entry = { ...content, id: createId(), calendarId, notes };
      setState({ entries: [...getState().entries, entry] });
      return entry.id;
    },
    updateEntry: async (entry, content) => {
      editEntry(entry.id, content);
      return getState().entries.some(({ id }) => id === entry.id);
    },
    deleteEntry: async (entry) =>
      setState({ entries: getState().entries.filter(({ id }) => id !== entry.id) }),
  };
}
