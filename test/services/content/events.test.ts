import {
  selectEventsInRange,
  selectPastEvents,
  selectUpcomingEvents,
} from "../../../src/database/queries/content/events";
import { createAllDaySchedule } from "../../../src/domain/events/eventSchedule";
import type { EventKind } from "../../../src/types/entities";
import { TODAY } from "../../support/createTestAdapters";
import { createTestDevice, type TestDevice } from "../../support/createTestDevice";

const FIRST_PAGE = { limit: 10, offset: 0 };

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
});

function addEvent(kind: EventKind, startDate: string, endDate = startDate) {
  return device.add("event", { title: "Event", kind, schedule: createAllDaySchedule(startDate, endDate) });
}

async function selectStartDates(select: typeof selectUpcomingEvents, page = FIRST_PAGE) {
  const events = await device.runtime.database.read((reader) => select(reader, TODAY, page));
  return events.map((event) => event.schedule.startDate);
}

test("an event is upcoming through its last day", async () => {
  await addEvent("trip", "2027-01-10", TODAY);

  expect(await selectStartDates(selectUpcomingEvents)).toEqual(["2027-01-10"]);
  expect(await selectStartDates(selectPastEvents)).toEqual([]);
});

test("a birthday recurs every year, and is never past", async () => {
  await addEvent("birthday", "2019-01-02");

  expect(await selectStartDates(selectUpcomingEvents)).toEqual(["2028-01-02"]);
  expect(await selectStartDates(selectPastEvents)).toEqual([]);
});

test("a birthday on 29 February shows on the 28th", async () => {
  await addEvent("birthday", "2024-02-29");

  expect(await selectStartDates(selectUpcomingEvents)).toEqual(["2027-02-28"]);
});

test.each([
  ["across the new year", ["2019-01-02"], { startDate: "2027-12-28", endDate: "2028-01-03" }, "2028-01-02"],
  [
    "that ends on the first of a month",
    ["2019-03-01"],
    { startDate: "2027-01-31", endDate: "2027-03-01" },
    "2027-03-01",
  ],
  [
    "in the month before its last day",
    ["2019-01-31", "2019-02-01"],
    { startDate: "2027-01-25", endDate: "2027-01-31" },
    "2027-01-31",
  ],
])("a birthday is found by a range %s", async (_description, dates, range, expectedDate) => {
  await addEvent("birthday", ...dates);

  const events = await device.runtime.database.read((reader) => selectEventsInRange(reader, range));

  expect(events).toMatchObject([{ schedule: { startDate: expectedDate } }]);
});

test("pages keep birthdays in order among other events", async () => {
  await addEvent("other", "2027-04-01");
  await addEvent("birthday", "2020-03-01");
  await addEvent("other", "2027-02-01");

  expect([
    await selectStartDates(selectUpcomingEvents, { limit: 2, offset: 0 }),
    await selectStartDates(selectUpcomingEvents, { limit: 2, offset: 2 }),
  ]).toEqual([["2027-02-01", "2027-03-01"], ["2027-04-01"]]);
});

test("past events are listed latest first", async () => {
  await addEvent("other", "2026-11-01");
  await addEvent("other", "2027-01-12");

  expect(await selectStartDates(selectPastEvents)).toEqual(["2027-01-12", "2026-11-01"]);
});
