import { createAllDaySchedule } from "./eventSchedule";
import { layOutWeek, resolveWeekStart } from "./weekLayout";

const MONDAY = "2027-01-11";

function createEvent(startDate, endDate = startDate, startTime = null) {
  return { schedule: { ...createAllDaySchedule(startDate, endDate), startTime } };
}

test("a multi-day event is one bar across its days", () => {
  const { bars } = layOutWeek([createEvent("2027-01-12", "2027-01-15")], MONDAY);

  expect(bars).toMatchObject([{ startIndex: 1, endIndex: 4, rowIndex: 0 }]);
});

test("a bar is clipped to the week", () => {
  const { bars } = layOutWeek([createEvent("2026-12-28", "2027-02-01")], MONDAY);

  expect(bars).toMatchObject([{ startIndex: 0, endIndex: 6 }]);
});

test("bars share a row unless they share a day", () => {
  const events = [createEvent(MONDAY, "2027-01-13"), createEvent("2027-01-13"), createEvent("2027-01-14")];

  expect(layOutWeek(events, MONDAY).bars.map((bar) => bar.rowIndex)).toEqual([0, 1, 0]);
});

test("timed events are listed in their day, earliest first", () => {
  const evening = createEvent("2027-01-14", "2027-01-14", "18:30");
  const morning = createEvent("2027-01-14", "2027-01-14", "09:00");

  expect(layOutWeek([evening, morning], MONDAY).timedEventsByDay).toEqual([
    [],
    [],
    [],
    [morning, evening],
    [],
    [],
    [],
  ]);
});

test.each([
  ["2027-01-24", "2027-01-18"],
  [undefined, MONDAY],
  ["2027-02-30", MONDAY],
  ["soon", MONDAY],
])("the linked date %s opens the week of %s", (linkedDate, expected) => {
  expect(resolveWeekStart(linkedDate, "2027-01-13")).toBe(expected);
});
