import type { GestureResponderEvent, LayoutRectangle } from "react-native";

/** Returns the area, in window coordinates, beside which a menu opened by this press belongs. */
export function getPressAnchor({ nativeEvent }: GestureResponderEvent): LayoutRectangle {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, width: 0, height: 0 };
}

/** Returns the props that report a secondary click. iOS and Android have a long press instead. */
export function getSecondaryClickProps(_onSecondaryClick: (anchor: LayoutRectangle) => void): object {
  return {};
}
