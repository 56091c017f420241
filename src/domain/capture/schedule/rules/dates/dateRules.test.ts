import { parseItem } from "../../../../../../test/fixtures/capture/parseText";

describe("a range of days, on Wednesday 2027-01-13", () => {
  test.each([
    ["Dec 3–5", "2027-12-03", "2027-12-05"],
    ["december third to fifth", "2027-12-03", "2027-12-05"],
    ["3-5 December", "2027-12-03", "2027-12-05"],
    ["from the 3rd to the 5th of December", "2027-12-03", "2027-12-05"],
    ["28 to 2 March", "2027-02-28", "2027-03-02"],
    ["Dec 28 thru Jan 3", "2027-12-28", "2028-01-03"],
    ["4/7-4/9", "2027-04-07", "2027-04-09"],
    ["Monday to Thursday", "2027-01-18", "2027-01-21"],
    ["starting March 4 and ending March 9", "2027-03-04", "2027-03-09"],
    ["from March 4 up to March 9", "2027-03-04", "2027-03-09"],
    ["in March from the 4th to the 9th", "2027-03-04", "2027-03-09"],
    ["from 4 to 9 in March", "2027-03-04", "2027-03-09"],
    ["2027/3/4-2027/3/9", "2027-03-04", "2027-03-09"],
    ["Mon 7 - Fri 11 June", "2027-06-07", "2027-06-11"],
    ["Wed-Fri", "2027-01-13", "2027-01-15"],
    ["between March 3 and 7", "2027-03-03", "2027-03-07"],
    ["from Friday for 3 days", "2027-01-15", "2027-01-17"],
    ["Jan 10 to 14", "2027-01-10", "2027-01-14"],
  ])("%s is %s to %s", (phrase, date, endDate) => {
    expect(parseItem(`Office closed ${phrase}`)).toMatchObject({
      type: "event",
      title: "Office closed",
      date,
      endDate,
    });
  });

  test.each([
    ["until Friday", "2027-01-13", "2027-01-15"],
    ["this week", "2027-01-13", "2027-01-17"],
    ["next week", "2027-01-18", "2027-01-24"],
    ["this weekend", "2027-01-16", "2027-01-17"],
    ["for two weeks", "2027-01-13", "2027-01-26"],
    ["Friday for 3 days", "2027-01-15", "2027-01-17"],
  ])("an absence %s is %s to %s", (phrase, date, endDate) => {
    expect(parseItem(`Dad away ${phrase}`)).toMatchObject({ title: "Dad away", date, endDate });
  });

  test("each end may have a time", () => {
    expect(parseItem("Retreat from 6pm Friday to 2pm Sunday")).toMatchObject({
      date: "2027-01-15",
      time: "18:00",
      endDate: "2027-01-17",
      endTime: "14:00",
    });
  });
});

test.each(["April 3-7 2028", "from April 3rd to 7th, 2028"])(
  "the year of %s applies to both ends",
  (phrase) => {
    expect(parseItem(`Ana away ${phrase}`)).toMatchObject({ date: "2028-04-03", endDate: "2028-04-07" });
  },
);
