import type { LayoutRectangle } from "react-native";

const ANCHOR_GAP = 4;
const WINDOW_MARGIN = 8;

type Size = { width: number; height: number };

/** Places a popover below `anchor` and aligned with its left edge, or on the opposite side where it would not fit. */
export function getPopoverPosition(
  anchor: LayoutRectangle,
  popover: Size,
  window: Size,
): { left: number; top: number } {
  const maxLeft = window.width - WINDOW_MARGIN - popover.width;
  const maxTop = window.height - WINDOW_MARGIN - popover.height;
  const topBelow = anchor.y + anchor.height + ANCHOR_GAP;
  const left = anchor.x <= maxLeft ? anchor.x : anchor.x + anchor.width - popover.width;
  const top = topBelow <= maxTop ? topBelow : anchor.y - ANCHOR_GAP - popover.height;
  return {
    left: Math.max(WINDOW_MARGIN, Math.min(left, maxLeft)),
    top: Math.max(WINDOW_MARGIN, Math.min(top, maxTop)),
  };
}
