import type { ViewStyle } from "react-native";

import "./readingOrder.css";

/** FlashList reuses its cells, so their order in the document is not the order that Tab should follow. */
export function getReadingOrderStyle(index: number): ViewStyle | null {
  // react-native-web would append "px" to a number.
  return { readingOrder: String(index) } as ViewStyle;
}
