import { createContext, type RefObject, useContext } from "react";
import type { ScrollView } from "react-native";
import type { DerivedValue, SharedValue } from "react-native-reanimated";

import type { TaskSummary } from "../../../types/summaries";
import type { Point } from "../boardLayout";

/** What changes during a drag is in shared values, so that following the pointer renders nothing. */
export type DragController = {
  /** In window coordinates; null unless a card is being dragged. */
  pointer: SharedValue<Point | null>;
  /** The index of the column under the pointer. */
  targetIndex: DerivedValue<number | null>;
  /** The board's horizontal scroll view, and its offset. */
  boardRef: RefObject<ScrollView | null>;
  scrollOffset: SharedValue<number>;
  /** `grabPoint` is where the pointer holds the card, relative to the card. */
  liftTask: (task: TaskSummary, grabPoint: Point) => void;
  /** `point` is null when the drag was cancelled. */
  dropTask: (task: TaskSummary, point: Point | null) => void;
};

export const DragContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = useContext(DragContext);
  if (controller === null) throw new Error("useDragController was called outside DragLayer.");
  return controller;
}
