import type { LayoutRectangle } from "react-native";

let latestAnchor: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };

/** Touchable records each press here, so that a menu opens beside it without its caller measuring anything. */
export function setMenuAnchor(anchor: LayoutRectangle): void {
  latestAnchor = anchor;
}

export function getMenuAnchor(): LayoutRectangle {
  return latestAnchor;
}
