import { describeActivities } from "./activity";

const toActivity = ([authorName, verb, subject]) => ({ authorName, verb, subject, entityId: subject });

test.each([
  [
    "Alex added Milk",
    [
      ["Alex", "added", "Milk"],
      ["Alex", "changed", "Milk"],
    ],
  ],
  [
    "Alex and Jo added Milk and Jam",
    [
      ["Alex", "added", "Milk"],
      ["Jo", "added", "Jam"],
    ],
  ],
  ["Jo ticked off 4 items", ["a", "b", "c", "d"].map((subject) => ["Jo", "ticked off", subject])],
  [
    "Jo made 2 changes",
    [
      ["Jo", "added", "Milk"],
      ["Jo", "deleted", "Jam"],
    ],
  ],
])("%s", (expected, activities) => {
  expect(describeActivities(activities.map(toActivity))).toBe(expected);
});
