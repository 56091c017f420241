import { createDeviceCalendar } from "../../../dev/calendar/simulatedCalendarStore";
import { createAllDayTiming } from "../../calendar/calendarTestSupport";
import { createTestDevice } from "../../support/createTestDevice";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

async function createDeviceWithCalendars() {
  const device = await createTestDevice();
  const store = device.adapters.calendar.calendarStore;
  store.setState({
    permission: "granted",
    calendars: [createDeviceCalendar("work", "Work"), createDeviceCalendar("gym", "Gym")],
  });
  for (const [calendarId, title, date] of [
    ["work", "Offsite", "2027-01-31"],
    ["work", "Review", "2027-02-01"],
    ["gym", "Spin", "2027-01-20"],
  ]) {
    await store.createEntry(calendarId, { title, timing: createAllDayTiming(date), recurrence: "none" }, "");
  }
  return device;
}

test("only the chosen calendars' events within the range are listed", async () => {
  const { calendar } = (await createDeviceWithCalendars()).runtime;

  await calendar.setShownCalendars(["work"]);

  expect(await calendar.listExternalEvents(JANUARY)).toMatchObject([
    { title: "Offsite", calendarName: "Work" },
  ]);
});

test("none is listed until a calendar is chosen", async () => {
  const { calendar } = (await createDeviceWithCalendars()).runtime;

  expect(await calendar.listExternalEvents(JANUARY)).toEqual([]);
});

test("sync copies none of them into the app", async () => {
  const device = await createDeviceWithCalendars();
  await device.runtime.calendar.setShownCalendars(["work"]);

  await device.runtime.calendar.setSyncEnabled(true);

  expect(await device.getAll("event")).toEqual([]);
});
