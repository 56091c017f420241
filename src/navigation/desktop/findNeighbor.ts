export type Direction = "up" | "down" | "left" | "right";

export type Frame = { left: number; top: number; right: number; bottom: number };

/** An item in line with the origin is preferred to a nearer one beside it. */
const CROSS_AXIS_WEIGHT = 4;
/** Adjacent frames can overlap by a rounding error. */
const OVERLAP_TOLERANCE = 2;

function getDistance(origin: Frame, frame: Frame, direction: Direction): number | null {
  const gaps = {
    up: origin.top - frame.bottom,
    down: frame.top - origin.bottom,
    left: origin.left - frame.right,
    right: frame.left - origin.right,
  };
  if (gaps[direction] < -OVERLAP_TOLERANCE) return null;
  const isVertical = direction === "up" || direction === "down";
  const crossGap = isVertical ? Math.max(0, gaps.left, gaps.right) : Math.max(0, gaps.up, gaps.down);
  return gaps[direction] + CROSS_AXIS_WEIGHT * crossGap;
}

/** Returns the item that an arrow key reaches from `origin`, if any lies in `direction`. */
export function findNeighbor<Item>(
  items: Item[],
  getFrame: (item: Item) => Frame,
  origin: Frame,
  direction: Direction,
): Item | undefined {
  return items
    .flatMap((item) => {
      const distance = getDistance(origin, getFrame(item), direction);
      return distance === null ? [] : [{ item, distance }];
    })
    .sort((first, second) => first.distance - second.distance)[0]?.item;
}
