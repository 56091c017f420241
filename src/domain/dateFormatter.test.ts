import { createDateFormatter } from "./dateFormatter";

const american = createDateFormatter({ languageTag: "en-US", uses24HourClock: null }, "2027-01-13");
const british = createDateFormatter({ languageTag: "en-GB", uses24HourClock: null }, "2027-01-13");

test.each([
  ["2027-01-12", "Yesterday"],
  ["2027-01-14", "Tomorrow"],
  ["2027-01-19", "Tue"],
  ["2027-01-20", "Jan 20"],
  ["2028-01-20", "Jan 20, 2028"],
])("%s reads as %s", (date, expected) => {
  expect(american.formatRelativeDay(date)).toBe(expected);
});

test("the date order follows the locale", () => {
  expect([american.dateOrder, british.dateOrder]).toEqual(["MDY", "DMY"]);
});

test("a range within one month names the month once", () => {
  expect(american.formatRange("2027-12-03", "2027-12-05")).toBe("Dec 3 – 5");
  expect(british.formatRange("2027-12-03", "2027-12-05")).toBe("3 – 5 Dec");
});

test("the device's 24-hour setting overrides the locale", () => {
  const formatter = createDateFormatter({ languageTag: "en-US", uses24HourClock: true }, "2027-01-13");
  expect(formatter.formatTime("15:30")).toBe("15:30");
});
