import { getPopoverPosition } from "./popoverPosition";

const POPOVER = { width: 200, height: 100 };
const WINDOW = { width: 1000, height: 600 };

test.each([
  ["below its button", { x: 100, y: 50 }, { left: 100, top: 94 }],
  ["leftward at the right edge", { x: 940, y: 50 }, { left: 780, top: 94 }],
  ["upward at the bottom edge", { x: 100, y: 540 }, { left: 100, top: 436 }],
  ["inside a window that has shrunk", { x: 1400, y: 900 }, { left: 792, top: 492 }],
])("a popover opens %s", (_name, origin, expected) => {
  expect(getPopoverPosition({ ...origin, width: 40, height: 40 }, POPOVER, WINDOW)).toEqual(expected);
});
