import { parseItem, parseText } from "../../../../../test/fixtures/capture/parseText";

describe("a repeat, at 10:00 on Wednesday 2027-01-13", () => {
  test.each([
    ["daily", "daily", "2027-01-13"],
    ["every morning", "daily", "2027-01-14"],
    ["each night", "daily", "2027-01-13"],
    ["on weekdays", "weekdays", "2027-01-13"],
    ["every Monday to Friday", "weekdays", "2027-01-13"],
    ["once a week", "weekly", "2027-01-13"],
    ["on Tuesdays", "weekly", "2027-01-19"],
    ["every Wednesday", "weekly", "2027-01-13"],
    ["every Wednesday at 9am", "weekly", "2027-01-20"],
    ["every 2 weeks", "biweekly", "2027-01-13"],
    ["every other Friday", "biweekly", "2027-01-15"],
    ["fortnightly starting Feb 1", "biweekly", "2027-02-01"],
    ["on the 1st of every month", "monthly", "2027-02-01"],
    ["monthly on the 20th", "monthly", "2027-01-20"],
    ["on the first day of every month", "monthly", "2027-02-01"],
    ["on June 2 each year", "yearly", "2027-06-02"],
    ["every 24 hours", "daily", "2027-01-13"],
    ["on week days", "weekdays", "2027-01-13"],
    ["bi weekly", "biweekly", "2027-01-13"],
    ["annually", "yearly", "2027-01-13"],
    ["every March 3", "yearly", "2027-03-03"],
  ])("%s is %s from %s", (phrase, repeat, date) => {
    expect(parseItem(`Feed the fish ${phrase}`)).toMatchObject({ title: "Feed the fish", repeat, date });
  });

  test("a weekday repeat said on a Saturday starts on Monday", () => {
    expect(parseItem("Feed the fish every weekday", { referenceDateTime: "2027-01-16T09:00" }).date).toBe(
      "2027-01-18",
    );
  });

  test("a frequency and its weekday may stand apart", () => {
    expect(parseItem("Set up a weekly call on Tuesdays")).toMatchObject({
      repeat: "weekly",
      date: "2027-01-19",
    });
  });

  test("several weekdays make one weekly task each", () => {
    expect(parseText("Feed the fish every Monday and Thursday")).toMatchObject([
      { title: "Feed the fish", repeat: "weekly", date: "2027-01-18" },
      { title: "Feed the fish", repeat: "weekly", date: "2027-01-14" },
    ]);
  });

  test.each([
    "every 3 days",
    "every other day at 8am",
    "twice daily",
    "every Feb 30",
    "the first Monday of every month",
  ])("%s cannot be stored, so it stays in the title", (phrase) => {
    const text = `Feed the fish ${phrase}`;
    expect(parseItem(text)).toMatchObject({ title: text, repeat: null, date: null });
  });
});

test("a time between the weekdays and the frequency applies to each day", () => {
  expect(parseText("Gym Mon and Thu 6am every week")).toMatchObject([
    { title: "Gym", date: "2027-01-18", time: "06:00", repeat: "weekly" },
    { title: "Gym", date: "2027-01-14", time: "06:00", repeat: "weekly" },
  ]);
});

test("a plural weekday before 'with' repeats", () => {
  expect(parseItem("Swimming Tuesdays with Ana")).toMatchObject({
    title: "Swimming with Ana",
    repeat: "weekly",
  });
});

test.each([
  ["Gym at 4 Mondays", "weekly"],
  ["Gym from 4 to 6 weekdays", "weekdays"],
])("a number before a plural day is a time in %s", (text, repeat) => {
  expect(parseItem(text)).toMatchObject({ title: "Gym", time: "16:00", repeat });
});
