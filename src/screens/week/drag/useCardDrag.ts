import { useEffect, useState } from "react";
import { type ComposedGesture, Gesture, type PanGesture, PointerType } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { useDragController } from "./dragContext";
import type { TaskSummary } from "../../../types/summaries";
import type { Point } from "../boardLayout";

const HOLD_DURATION_MS = 250;
const MOUSE_DRAG_DISTANCE = 5;
/** A touch that ends within this distance of its start was a long press. */
const LONG_PRESS_TOLERANCE = 10;
/** A browser sends a click after the drop, which the card must still ignore. */
const SETTLE_DURATION_MS = 120;

type DragPhase = "idle" | "dragging" | "dropped" | "longPressed";

type CardDrag = {
  gesture: ComposedGesture;
  /** True from the lift until the card has settled after the drop. */
  isLifted: boolean;
};

/** Drags a task's card: at once with a mouse, and after a short hold by touch, so that a swipe still scrolls. */
export function useCardDrag(task: TaskSummary, onLongPress: () => void): CardDrag {
  const { pointer, liftTask, dropTask } = useDragController();
  const [phase, setPhase] = useState<DragPhase>("idle");

  useEffect(() => {
    if (phase === "idle" || phase === "dragging") return;
    const timer = setTimeout(() => {
      setPhase("idle");
      if (phase === "longPressed") onLongPress();
    }, SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase, onLongPress]);

  // A gesture reports no end when its card unmounts, as it does when another member deletes the task.
  useEffect(() => {
    if (phase === "dragging") return () => pointer.set(null);
  }, [phase, pointer]);

  function handleLift(grabPoint: Point): void {
    setPhase("dragging");
    liftTask(task, grabPoint);
  }

  function handleDrop(point: Point | null, isLongPress: boolean): void {
    setPhase(isLongPress ? "longPressed" : "dropped");
    dropTask(task, isLongPress ? null : point);
  }

  function createPan(isForMouse: boolean): PanGesture {
    const pointerTypes = isForMouse ? [PointerType.MOUSE] : [PointerType.TOUCH, PointerType.STYLUS];
    return Gesture.Pan()
      .withTestId(`${isForMouse ? "mouse" : "touch"}-drag-${task.id}`)
      .activeCursor("grabbing")
      .onTouchesDown(({ pointerType }, stateManager) => {
        if (!pointerTypes.includes(pointerType)) stateManager.fail();
      })
      .onStart(({ absoluteX, absoluteY, x, y }) => {
        pointer.set({ x: absoluteX, y: absoluteY });
        scheduleOnRN(handleLift, { x, y });
      })
      .onUpdate(({ absoluteX, absoluteY }) => pointer.set({ x: absoluteX, y: absoluteY }))
      .onEnd(({ absoluteX, absoluteY, translationX, translationY }, isSuccessful) => {
        const isStationary = Math.hypot(translationX, translationY) < LONG_PRESS_TOLERANCE;
        pointer.set(null);
        const point = isSuccessful ? { x: absoluteX, y: absoluteY } : null;
        scheduleOnRN(handleDrop, point, isSuccessful && isStationary && !isForMouse);
      });
  }

  return {
    gesture: Gesture.Race(
      createPan(true).minDistance(MOUSE_DRAG_DISTANCE),
      createPan(false).activateAfterLongPress(HOLD_DURATION_MS),
    ),
    isLifted: phase !== "idle",
  };
}
