import { createNextTimestamp } from "./hybridClock";

const NOW = new Date("2027-01-13T10:00:00Z");

test("two timestamps in one millisecond are ordered", () => {
  const first = createNextTimestamp(null, NOW, "b");
  expect(createNextTimestamp(first, NOW, "a") > first).toBe(true);
});

test("a timestamp sorts after one from a clock that is a year ahead", () => {
  const remote = createNextTimestamp(null, new Date("2028-01-13T10:00:00Z"), "z");
  expect(createNextTimestamp(remote, NOW, "a") > remote).toBe(true);
});

test("a full counter carries into the milliseconds", () => {
  expect(createNextTimestamp("009999999999999-99999-z", NOW, "a")).toBe("010000000000000-00000-a");
});
