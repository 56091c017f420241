import { parseItem } from "../../../../test/fixtures/capture/parseText";

describe("of two dates, the one that says when to act wins", () => {
  test.each([
    ["Book a table for Saturday tomorrow", "Book a table for Saturday", "2027-01-14"],
    ["Email Jo the March 3 agenda by Friday", "Email Jo the March 3 agenda", "2027-01-15"],
    ["On Monday ask about the gala on Feb 6", "Ask about the gala on Feb 6", "2027-01-18"],
  ])("%s", (text, title, date) => {
    expect(parseItem(text)).toMatchObject({ title, date });
  });
});

describe("a correction replaces the date or time before it", () => {
  test.each([
    ["call mom tuesday no wait thursday", "2027-01-14", null],
    ["Call mom Tuesday. Sorry, Thursday.", "2027-01-14", null],
    ["call mom friday at 2 I mean saturday", "2027-01-16", "14:00"],
    ["call mom friday at 7pm make that 8", "2027-01-15", "20:00"],
    ["call mom March 4, actually the 5th", "2027-03-05", null],
    ["call mom monday no tuesday no thursday", "2027-01-14", null],
  ])("%s", (text, date, time) => {
    expect(parseItem(text)).toMatchObject({ title: "Call mom", date, time });
  });
});
