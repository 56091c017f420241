// The adapter under each preset, against a mock of expo-calendar's documented objects.
import * as expoCalendar from "expo-calendar";
import { Platform } from "react-native";

import { calendarStore } from "../../src/platform/calendar/calendarStore";
import { reminderStore } from "../../src/platform/calendar/reminderStore";

jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event", REMINDER: "reminder" },
  EventStatus: { CANCELED: "canceled" },
  Frequency: { YEARLY: "yearly" },
  ExpoCalendar: { get: jest.fn() },
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Lisbon" }] }));

const library = jest.mocked(expoCalendar);
const timing = { isAllDay: true, startDate: "2027-03-16", endDate: "2027-03-16" } as const;
const NATIVE_EVENT = {
  id: "7",
  calendarId: "1",
  allDay: true,
  startDate: "2027-03-16T12:00:00.000Z",
  endDate: "2027-03-16T12:00:00.000Z",
};

beforeEach(() => jest.clearAllMocks());

test("no calendar ids means no entries, not those of every calendar", async () => {
  expect(await calendarStore.listEntries([], new Date(), new Date())).toEqual([]);
  expect(library.listEvents).not.toHaveBeenCalled();
});

test.each([
  ["none", {}],
  ["yearly", { recurrenceRule: { frequency: "yearly", occurrence: null } }],
  ["yearly", { recurrenceRule: { frequency: "yearly", occurrence: 200 } }],
  ["other", { recurrenceRule: { frequency: "yearly", occurrence: 3 } }],
  ["other", { recurrenceRule: { frequency: "weekly" } }],
  ["other", { isDetached: true }],
])("the recurrence is %s for %j", async (recurrence, properties) => {
  library.listEvents.mockResolvedValue([{ ...NATIVE_EVENT, ...properties }]);

  expect(await calendarStore.listEntries(["1"], new Date(), new Date())).toMatchObject([{ recurrence }]);
});

test("an entry has the modification time that the calendar reports", async () => {
  const lastModifiedDate = "2027-01-13T10:00:00.000Z";
  library.listEvents.mockResolvedValue([{ ...NATIVE_EVENT, lastModifiedDate }, NATIVE_EVENT]);

  const entries = await calendarStore.listEntries(["1"], new Date(), new Date());

  expect(entries.map(({ modifiedAt }) => modifiedAt)).toEqual([lastModifiedDate, undefined]);
});

test("a yearly entry is in UTC and has a count on Android only", async () => {
  const createEvent = jest.fn().mockResolvedValue({ id: "7" });
  library.ExpoCalendar.get.mockResolvedValue({ createEvent });

  await calendarStore.createEntry("1", { title: "Mia", timing, recurrence: "yearly" }, "");

  const [{ timeZone, recurrenceRule }] = createEvent.mock.calls[0];
  expect([timeZone, recurrenceRule.occurrence]).toEqual(
    Platform.OS === "android" ? ["UTC", 200] : [undefined, undefined],
  );
});

test("deleting an entry deletes its later occurrences too", async () => {
  const deleteSeries = jest.fn();
  const getOccurrenceSync = ({ futureEvents }) => ({ delete: futureEvents ? deleteSeries : jest.fn() });
  library.ExpoCalendar.get.mockResolvedValue({
    listEvents: async () => [{ id: "6" }, { id: "7", getOccurrenceSync }],
  });

  await calendarStore.deleteEntry({ id: "7", calendarId: "1", timing });

  expect(deleteSeries).toHaveBeenCalledTimes(1);
});

test("a reminder that repeats on the first Monday has constraints", async () => {
  const recurrenceRule = { frequency: "monthly", daysOfTheWeek: [{ dayOfTheWeek: 2, weekNumber: 1 }] };
  library.getCalendars.mockResolvedValue([
    { id: "1", listReminders: async () => [{ title: "Rent", recurrenceRule }] },
  ]);

  expect(await reminderStore.listReminders("1")).toMatchObject([{ recurrence: { hasConstraints: true } }]);
});
