import { type PropsWithChildren, type ReactElement, useRef, useState } from "react";
import { type ScrollView, StyleSheet } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { DragContext, type DragController } from "./dragContext";
import { useTouchScrollLock } from "./useTouchScrollLock";
import { addDays } from "../../../domain/calendarDates";
import { useFeedback } from "../../../hooks/useFeedback";
import { radii, shadows, spacing } from "../../../theme";
import type { CalendarDate } from "../../../types/entities";
import type { TaskSummary } from "../../../types/summaries";
import {
  type BoardGeometry,
  COLUMN_PADDING,
  findColumnIndex,
  findEdgeDirection,
  type Point,
} from "../boardLayout";
import { TaskCardPreview } from "../TaskCardContent";
import { useMoveTask } from "../useMoveTask";

/** The share of its width by which the board scrolls when a card reaches its edge. */
const EDGE_SCROLL_RATIO = 0.8;

type LiftedTask = { task: TaskSummary; grabPoint: Point };

type LiftedCardProps = LiftedTask & {
  columnWidth: number;
  pointer: SharedValue<Point | null>;
  board: SharedValue<BoardGeometry | null>;
};

function LiftedCard({ task, grabPoint, columnWidth, pointer, board }: LiftedCardProps): ReactElement {
  const width = columnWidth - 2 * COLUMN_PADDING;
  const grabX = Math.min(grabPoint.x, width - spacing.lg);
  const positionStyle = useAnimatedStyle(() => {
    const [point, origin] = [pointer.get(), board.get()];
    if (point === null || origin === null) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [
        { translateX: point.x - origin.x - grabX },
        { translateY: point.y - origin.y - grabPoint.y },
        { rotate: "-2deg" },
        { scale: 1.04 },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.liftedCard, { width }, positionStyle]}>
      <TaskCardPreview task={task} columnWidth={columnWidth} />
    </Animated.View>
  );
}

type Props = PropsWithChildren<{ weekStart: CalendarDate; columnWidth: number }>;

/** Draws the dragged card above its children and applies the drop. The board must be at its parent's origin. */
export function DragLayer({ weekStart, columnWidth, children }: Props): ReactElement {
  const moveTask = useMoveTask();
  const { playHaptic } = useFeedback();
  const [liftedTask, setLiftedTask] = useState<LiftedTask | null>(null);
  const boardRef = useRef<ScrollView>(null);
  const board = useSharedValue<BoardGeometry | null>(null);
  const pointer = useSharedValue<Point | null>(null);
  const scrollOffset = useSharedValue(0);
  const targetIndex = useDerivedValue(() => findColumnIndex(board.get(), scrollOffset.get(), pointer.get()));
  useTouchScrollLock(pointer);

  function scrollBoard(direction: number): void {
    const distance = (board.get()?.width ?? 0) * EDGE_SCROLL_RATIO;
    boardRef.current?.scrollTo({ x: Math.max(0, scrollOffset.get() + direction * distance) });
  }

  useAnimatedReaction(
    () => findEdgeDirection(board.get(), pointer.get()),
    (direction, previousDirection) => {
      if (direction && previousDirection === 0) scheduleOnRN(scrollBoard, direction);
    },
  );

  const controller: DragController = {
    pointer,
    targetIndex,
    boardRef,
    scrollOffset,
    liftTask: (task, grabPoint) => {
      playHaptic("hold");
      setLiftedTask({ task, grabPoint });
      boardRef.current
        ?.getNativeScrollRef()
        ?.measureInWindow((x, y, width, height) => board.set({ x, y, width, height, columnWidth }));
    },
    dropTask: (task, point) => {
      const columnIndex = findColumnIndex(board.get(), scrollOffset.get(), point);
      setLiftedTask(null);
      if (columnIndex === null) return;
      playHaptic("drop");
      moveTask(task, addDays(weekStart, columnIndex));
    },
  };

  return (
    <DragContext value={controller}>
      {children}
      {liftedTask && <LiftedCard {...liftedTask} columnWidth={columnWidth} pointer={pointer} board={board} />}
    </DragContext>
  );
}

const styles = StyleSheet.create({
  liftedCard: {
    position: "absolute",
    top: 0,
    left: 0,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
    pointerEvents: "none",
  },
});
