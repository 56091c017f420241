import { execFileSync } from "node:child_process";

/** Jest cannot change its own time zone, so each case plans in a process of its own. Returns the fire times. */
function planIn(timeZone: string, dueDate: string, dueTime: string) {
  const script = `
    const { planReminders } = require("./src/domain/reminders/planReminders.ts");
    const task = { id: "a", title: "A", listName: "Inbox", snoozedUntil: null, dueDate: "${dueDate}", dueTime: "${dueTime}" };
    const reminders = planReminders({ tasks: [task], events: [] }, new Date("2027-01-01"), { formatTime: String });
    console.log(JSON.stringify(reminders.map(({ fireAt }) => fireAt)));`;
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    env: { ...process.env, TZ: timeZone },
  });
  return JSON.parse(output.toString());
}

test("08:00 is 08:00 in whichever time zone the device is", () => {
  expect(planIn("America/New_York", "2027-02-01", "08:00")).toEqual(["2027-02-01T13:00:00.000Z"]);
  expect(planIn("Asia/Tokyo", "2027-02-01", "08:00")).toEqual(["2027-01-31T23:00:00.000Z"]);
});

test("08:00 stays 08:00 after daylight saving starts", () => {
  expect(planIn("America/New_York", "2027-03-15", "08:00")).toEqual(["2027-03-15T12:00:00.000Z"]);
});

test("a time in the skipped hour fires once", () => {
  expect(planIn("America/New_York", "2027-03-14", "02:30")).toEqual(["2027-03-14T07:30:00.000Z"]);
});

test("a time in the repeated hour fires once", () => {
  expect(planIn("America/New_York", "2027-11-07", "01:30")).toEqual(["2027-11-07T05:30:00.000Z"]);
});
