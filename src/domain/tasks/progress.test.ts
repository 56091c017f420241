import { getProgressPercent } from "./progress";

test.each([
  ["no tasks", 0, 0, 0],
  ["one of four", 1, 3, 25],
  ["two of three", 2, 1, 67],
  ["all but one of a thousand", 999, 1, 99],
  ["all tasks", 4, 0, 100],
])("progress with %s done", (_name, doneCount, openCount, expected) => {
  expect(getProgressPercent({ doneCount, openCount })).toBe(expected);
});
