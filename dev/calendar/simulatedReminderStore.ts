import { createDeviceCalendar } from "./simulatedCalendarStore";
import { createSimulatedPermission, type PermissionState } from "./simulatedPermission";
import type { DeviceReminder, ReminderStore } from "../../src/types/adapters/calendar";
import { createObservableState, type ObservableState } from "../standIns/observableState";

export type SimulatedReminderList = { name: string; color?: string; reminders: Partial<DeviceReminder>[] };

type State = PermissionState & { lists: SimulatedReminderList[] };

export type SimulatedReminderStore = ReminderStore & ObservableState<State>;

const DEFAULT_REMINDER: DeviceReminder = {
  title: "",
  notes: "",
  isCompleted: false,
  dueAt: null,
  recurrence: null,
};

/** A list's id is its index in `lists`. */
export function createSimulatedReminderStore(lists: SimulatedReminderList[] = []): SimulatedReminderStore {
  const state = createObservableState<State>({ permission: "undetermined", lists });
  return {
    ...state,
    ...createSimulatedPermission(state),
    listReminderLists: async () =>
      state
        .getState()
        .lists.map(({ name, color }, index) => createDeviceCalendar(String(index), name, color)),
    listReminders: async (reminderListId) =>
      (state.getState().lists[Number(reminderListId)]?.reminders ?? []).map((reminder) => ({
        ...DEFAULT_REMINDER,
        ...reminder,
      })),
  };
}
