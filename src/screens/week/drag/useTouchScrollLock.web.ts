import { useEffect } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { Point } from "../boardLayout";

/** A browser decides at touchstart whether a touch can be kept from scrolling, so the listener precedes the drag. */
export function useTouchScrollLock(pointer: SharedValue<Point | null>): void {
  useEffect(() => {
    function preventScroll(event: TouchEvent): void {
      if (pointer.get() !== null && event.cancelable) event.preventDefault();
    }
    document.addEventListener("touchmove", preventScroll, { passive: false, capture: true });
    return () => document.removeEventListener("touchmove", preventScroll, { capture: true });
  }, [pointer]);
}
