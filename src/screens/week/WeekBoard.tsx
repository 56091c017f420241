import { type ReactElement, useCallback } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { BOARD_PADDING, COLUMN_GAP } from "./boardLayout";
import { DayColumn } from "./DayColumn";
import { useDragController } from "./drag/dragContext";
import { EventBars, getBarAreaHeight } from "./EventCards";
import type { WeekLayout } from "../../domain/events/weekLayout";
import type { PlannerEvent } from "../../hooks/week/useWeek";
import type { CalendarDate } from "../../types/entities";

type Props = {
  weekStart: CalendarDate;
  width: number;
  columnWidth: number;
  eventLayout: WeekLayout<PlannerEvent>;
  onAdd: (date: CalendarDate) => void;
};

/** The seven columns. They scroll sideways when `width` is too small for them. */
export function WeekBoard({ weekStart, width, columnWidth, eventLayout, onAdd }: Props): ReactElement {
  const { boardRef, scrollOffset } = useDragController();

  const revealColumn = useCallback(
    (dayIndex: number) => {
      const columnStart = dayIndex * (columnWidth + COLUMN_GAP);
      const minOffset = columnStart + columnWidth + 2 * BOARD_PADDING - width;
      boardRef.current?.scrollTo({ x: Math.max(minOffset, Math.min(columnStart, scrollOffset.get())) });
    },
    [boardRef, scrollOffset, columnWidth, width],
  );

  return (
    <ScrollView
      ref={boardRef}
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.x)}
      style={styles.board}
      contentContainerStyle={styles.columns}
    >
      {eventLayout.timedEventsByDay.map((timedEvents, dayIndex) => (
        <DayColumn
          key={`${weekStart}/${dayIndex}`}
          weekStart={weekStart}
          dayIndex={dayIndex}
          width={columnWidth}
          barAreaHeight={getBarAreaHeight(eventLayout.barRowCount)}
          timedEvents={timedEvents}
          onAdd={onAdd}
          onReveal={revealColumn}
        />
      ))}
      <EventBars layout={eventLayout} columnWidth={columnWidth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  columns: { gap: COLUMN_GAP, paddingHorizontal: BOARD_PADDING },
});
