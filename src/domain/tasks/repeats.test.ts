import { getNextOccurrence } from "./repeats";

test.each([
  ["daily advances one day", "daily", "2027-01-08", "2027-01-08", "2027-01-09"],
  ["weekdays skips the weekend", "weekdays", "2027-01-15", "2027-01-15", "2027-01-18"],
  ["weekly keeps the anchor's weekday", "weekly", "2027-01-05", "2027-01-21", "2027-01-26"],
  ["biweekly keeps the anchor's week", "biweekly", "2027-01-05", "2027-01-20", "2027-02-02"],
  ["monthly on the 31st clamps to February", "monthly", "2027-01-31", "2027-01-31", "2027-02-28"],
  ["monthly returns to the 31st", "monthly", "2027-01-31", "2027-02-28", "2027-03-31"],
  ["yearly on 29 February clamps to the 28th", "yearly", "2028-02-29", "2028-02-29", "2029-02-28"],
  ["yearly returns to the 29th in a leap year", "yearly", "2028-02-29", "2031-02-28", "2032-02-29"],
  ["a date before the anchor gives the anchor", "weekly", "2027-03-01", "2027-01-01", "2027-03-01"],
])("%s", (_name, frequency, anchorDate, afterDate, expected) => {
  expect(getNextOccurrence({ frequency, anchorDate }, afterDate)).toBe(expected);
});
