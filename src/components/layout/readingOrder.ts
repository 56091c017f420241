import type { ViewStyle } from "react-native";

/** A phone's screen reader orders views by their position, so a cell needs no style for it. */
export function getReadingOrderStyle(_index: number): ViewStyle | null {
  return null;
}
