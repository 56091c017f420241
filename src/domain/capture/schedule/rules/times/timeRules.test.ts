import { parseItem } from "../../../../../../test/fixtures/capture/parseText";

const TODAY = "2027-01-13";
const TOMORROW = "2027-01-14";

describe("a time, at 10:00 on Wednesday 2027-01-13", () => {
  test.each([
    ["@ 4pm", TODAY, "16:00"],
    ["4:40 p.m.", TODAY, "16:40"],
    ["16:40", TODAY, "16:40"],
    ["9.20pm", TODAY, "21:20"],
    ["7p", TODAY, "19:00"],
    ["16h40", TODAY, "16:40"],
    ["four forty pm", TODAY, "16:40"],
    ["half past four", TODAY, "16:30"],
    ["quarter to five", TODAY, "16:45"],
    ["at ten to five", TODAY, "16:50"],
    ["5 o'clock", TODAY, "17:00"],
    ["at 1030", TODAY, "10:30"],
    ["at 1500 hours", TODAY, "15:00"],
    ["at fifteen hundred", TODAY, "15:00"],
    ["at fifteen thirty", TODAY, "15:30"],
    ["half-past three", TODAY, "15:30"],
    ["tomorrow at 15", TOMORROW, "15:00"],
    ["tomorrow afternoon about 4", TOMORROW, "16:00"],
    ["tomorrow@9", TOMORROW, "09:00"],
    ["2027-01-14T09:00", TOMORROW, "09:00"],
    ["by the end of tomorrow", TOMORROW, "17:00"],
    ["on the morning of the 14th", TOMORROW, "09:00"],
    ["7-9 tonight", TODAY, "19:00"],
    ["within the next 30 minutes", TODAY, "10:30"],
    ["within the hour", TODAY, "11:00"],
    ["in 1 1/2 hours", TODAY, "11:30"],
    ["around 7", TODAY, "19:00"],
    ["11ish", TODAY, "11:00"],
    ["by noon", TODAY, "12:00"],
    ["by midnight", TODAY, "23:59"],
    ["by EOD Friday", "2027-01-15", "17:00"],
    ["at 2", TODAY, "14:00"],
    ["at 8", TODAY, "20:00"],
    ["tomorrow at 8", TOMORROW, "08:00"],
    ["at 8am", TOMORROW, "08:00"],
    ["at 6 in the morning", TOMORROW, "06:00"],
    ["tomorrow morning", TOMORROW, "09:00"],
    ["this afternoon", TODAY, "14:00"],
    ["Friday evening", "2027-01-15", "18:00"],
    ["tonight", TODAY, "20:00"],
    ["11 at night", TODAY, "23:00"],
    ["tonight at 1", TOMORROW, "01:00"],
    ["in 20 minutes", TODAY, "10:20"],
    ["in an hour and a half", TODAY, "11:30"],
    ["in 15 hours", TOMORROW, "01:00"],
  ])("%s is %s %s", (phrase, date, time) => {
    expect(parseItem(`Ring the bank ${phrase}`)).toMatchObject({ title: "Ring the bank", date, time });
  });

  test.each([
    ["2-3pm", "14:00", "15:00"],
    ["11-1pm", "11:00", "13:00"],
    ["from 10 to 11:30", "10:00", "11:30"],
    ["9-5", "09:00", "17:00"],
  ])("an event %s runs from %s to %s", (phrase, time, endTime) => {
    expect(parseItem(`Workshop Friday ${phrase}`)).toMatchObject({
      title: "Workshop",
      time,
      endTime,
      endDate: null,
    });
  });

  test("an event that passes midnight ends on the next day", () => {
    expect(parseItem("Party Saturday 9pm-1am")).toMatchObject({ endDate: "2027-01-17", endTime: "01:00" });
  });

  test("a task keeps only the start of a time range", () => {
    expect(parseItem("Ring the bank 2-3pm")).toMatchObject({ time: "14:00", endTime: null });
  });

  test.each([
    ["Dinner with Ana tomorrow at 8", "20:00"],
    ["Breakfast with Ana tomorrow at 6", "06:00"],
  ])("the title decides between am and pm in %s", (text, time) => {
    expect(parseItem(text).time).toBe(time);
  });
});

test.each([
  ["Let the plumber in between 2 and 4", "Let the plumber in"],
  ["Ring the bank in between 2 and 4", "Ring the bank"],
])("the verb decides whether 'in' belongs to the time range in %s", (text, title) => {
  expect(parseItem(text)).toMatchObject({ title, time: "14:00" });
});

test("'first thing' and 'morning' around a day are one phrase", () => {
  expect(parseItem("Email Raj first thing Monday morning")).toMatchObject({
    title: "Email Raj",
    date: "2027-01-18",
    time: "09:00",
  });
});
