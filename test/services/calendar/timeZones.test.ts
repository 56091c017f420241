import { execFileSync } from "node:child_process";

import { createAllDayTiming } from "../../calendar/calendarTestSupport";

const DECEMBER_TRIP = createAllDayTiming("2027-12-03", "2027-12-05");

/** Jest cannot change the time zone of its own process. */
function convertInTimeZone(timeZone: string, input: object) {
  const scriptPath = require.resolve("../../calendar/convertInTimeZone.ts");
  const output = execFileSync(process.execPath, ["--import", "tsx", scriptPath, JSON.stringify(input)], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

test("on Android, Dec 3–5 written in Auckland is Dec 3–5 in Los Angeles", () => {
  const nativeDates = convertInTimeZone("Pacific/Auckland", { convention: "android", timing: DECEMBER_TRIP });

  expect(nativeDates).toEqual({
    allDay: true,
    startDate: "2027-12-03T00:00:00.000Z",
    endDate: "2027-12-06T00:00:00.000Z",
  });
  expect(convertInTimeZone("America/Los_Angeles", { convention: "android", nativeDates })).toEqual(
    DECEMBER_TRIP,
  );
});

test.each([
  ["Pacific/Auckland", "2027-12-02T11:00:00.000Z", "2027-12-05T10:59:59.000Z"],
  ["America/Los_Angeles", "2027-12-03T08:00:00.000Z", "2027-12-06T07:59:59.000Z"],
])("on iOS, Dec 3–5 is the same three local days in %s", (timeZone, startDate, endDate) => {
  const nativeDates = convertInTimeZone(timeZone, { convention: "ios", timing: DECEMBER_TRIP });

  expect(nativeDates).toEqual({ allDay: true, startDate, endDate });
  expect(convertInTimeZone(timeZone, { convention: "ios", nativeDates })).toEqual(DECEMBER_TRIP);
});
