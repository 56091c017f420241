import type { SharedValue } from "react-native-reanimated";

import type { Point } from "../boardLayout";

/** Keeps lists from scrolling under a dragged card. On iOS and Android the active gesture does that itself. */
export function useTouchScrollLock(_pointer: SharedValue<Point | null>): void {}
