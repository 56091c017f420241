import { parseItem } from "../../../../../../test/fixtures/capture/parseText";

describe("a phrase that names one day, on Wednesday 2027-01-13", () => {
  test.each([
    ["today", "2027-01-13"],
    ["tmrw", "2027-01-14"],
    ["the day after tomorrow", "2027-01-15"],
    ["on Fri", "2027-01-15"],
    ["by Friday", "2027-01-15"],
    ["Wednesday", "2027-01-20"],
    ["this Wednesday", "2027-01-13"],
    ["next Friday", "2027-01-22"],
    ["Friday next week", "2027-01-22"],
    ["the Friday after next", "2027-01-29"],
    ["a week from Friday", "2027-01-22"],
    ["a week on Monday", "2027-01-25"],
    ["tomorrow week", "2027-01-21"],
    ["Friday week", "2027-01-22"],
    ["Friday of the following week", "2027-01-22"],
    ["after two days", "2027-01-15"],
    ["in two more weeks", "2027-01-27"],
    ["in a week and two days", "2027-01-22"],
    ["2 days before the 20th", "2027-01-18"],
    ["March 21 next year", "2028-03-21"],
    ["next year on March 21", "2028-03-21"],
    ["in March on the 21st", "2027-03-21"],
    ["the coming week", "2027-01-18"],
    ["the coming weekend", "2027-01-16"],
    ["next week", "2027-01-18"],
    ["next month", "2027-02-01"],
    ["next year", "2028-01-01"],
    ["this weekend", "2027-01-16"],
    ["next weekend", "2027-01-23"],
    ["by the end of the week", "2027-01-15"],
    ["end of the month", "2027-01-31"],
    ["end of February", "2027-02-28"],
    ["by the end of the year", "2027-12-31"],
    ["in 3 days", "2027-01-16"],
    ["in two weeks", "2027-01-27"],
    ["in a fortnight", "2027-01-27"],
    ["in a month", "2027-02-13"],
    ["2 days before March 1", "2027-02-27"],
    ["Dec. 3", "2027-12-03"],
    ["the third of December", "2027-12-03"],
    ["december twenty-first", "2027-12-21"],
    ["December 3rd 2028", "2028-12-03"],
    ["Jan 12", "2028-01-12"],
    ["Feb 29", "2028-02-29"],
    ["Fri Jan 22", "2027-01-22"],
    ["on the 15th", "2027-01-15"],
    ["by the first", "2027-02-01"],
    ["Tuesday the 19th", "2027-01-19"],
    ["the 20th of next month", "2027-02-20"],
    ["the first Monday of March", "2027-03-01"],
    ["the last Friday of the month", "2027-01-29"],
    ["last day of February", "2027-02-28"],
    ["3/4", "2027-03-04"],
    ["25/12", "2027-12-25"],
    ["3/4/28", "2028-03-04"],
    ["25.12.2027", "2027-12-25"],
    ["2027-03-04", "2027-03-04"],
    ["9 August 28", "2028-08-09"],
    ["9-Aug-28", "2028-08-09"],
    ["on Christmas Eve", "2027-12-24"],
    ["by Halloween", "2027-10-31"],
  ])("%s is %s", (phrase, date) => {
    expect(parseItem(`Pay the bill ${phrase}`)).toMatchObject({ title: "Pay the bill", date, time: null });
  });

  test("a numeric date follows the date order", () => {
    expect(parseItem("Pay the bill 3/4", { dateOrder: "DMY" }).date).toBe("2027-04-03");
  });

  test("this weekend is today on a Sunday", () => {
    expect(parseItem("Pay the bill this weekend", { referenceDateTime: "2027-01-17T09:00" }).date).toBe(
      "2027-01-17",
    );
  });

  test("a day number skips a month that lacks it", () => {
    expect(parseItem("Pay the bill on the 31st", { referenceDateTime: "2027-02-10T09:00" }).date).toBe(
      "2027-03-31",
    );
  });

  test("a weekday falls in the week that the item names elsewhere", () => {
    expect(parseItem("Next week pay the bill on Thursday")).toMatchObject({
      title: "Pay the bill",
      date: "2027-01-21",
    });
  });
});
