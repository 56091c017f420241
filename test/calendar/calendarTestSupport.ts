import { createAllDaySchedule } from "../../src/domain/events/eventSchedule";
import type { NewEntityFields } from "../../src/domain/newEntities";
import { createTestDevice, type TestDevice } from "../support/createTestDevice";

export const TRIP = {
  title: "Dad away",
  kind: "trip",
  schedule: createAllDaySchedule("2027-12-03", "2027-12-05"),
} as const;

export const BIRTHDAY = {
  title: "Mia’s birthday",
  kind: "birthday",
  schedule: createAllDaySchedule("2019-03-16"),
} as const;

export function createAllDayTiming(startDate: string, endDate = startDate) {
  return { isAllDay: true as const, startDate, endDate };
}

export function getEntries(device: TestDevice) {
  return device.adapters.calendar.calendarStore.getState().entries;
}

/** A device with sync on and one synced event. */
export async function createSyncedDevice(fields: NewEntityFields<"event"> = TRIP) {
  const device = await createTestDevice();
  const eventId = await device.add("event", fields);
  await device.runtime.calendar.setSyncEnabled(true);
  await device.runtime.reconcile();
  const [entry] = getEntries(device);
  return {
    device,
    eventId,
    entry,
    store: device.adapters.calendar.calendarStore,
    calendar: device.runtime.calendar,
  };
}

export async function syncCalendars(...devices: TestDevice[]) {
  for (const { runtime } of devices) {
    await runtime.calendar.sync();
    await runtime.reconcile();
  }
}
