import { findNeighbor } from "./findNeighbor";

function createFrame(left, top) {
  return { left, top, right: left + 100, bottom: top + 50 };
}

const FRAMES = {
  mondayFirst: createFrame(0, 0),
  mondaySecond: createFrame(0, 54),
  tuesdayFirst: createFrame(106, 0),
  fridayFirst: createFrame(424, 0),
};

test.each([
  ["mondayFirst", "down", "mondaySecond"],
  ["mondayFirst", "right", "tuesdayFirst"],
  ["mondaySecond", "right", "tuesdayFirst"],
  ["tuesdayFirst", "right", "fridayFirst"],
  ["mondayFirst", "up", undefined],
] as const)("from %s, %s reaches %s", (origin, direction, expected) => {
  expect(findNeighbor(Object.keys(FRAMES), (name) => FRAMES[name], FRAMES[origin], direction)).toBe(expected);
});
