import { type ReactElement, useEffect } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING } from "./boardLayout";
import { useDragController } from "./drag/dragContext";
import { TimedEventCard } from "./EventCards";
import { TaskCard } from "./TaskCard";
import { getCardVariant } from "./TaskCardContent";
import { Button } from "../../components/base/Button";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { Touchable } from "../../components/base/Touchable";
import { useIsSelected } from "../../components/selection/selectionStore";
import { useDateFormatter } from "../../components/useDateFormatter";
import { addDays } from "../../domain/calendarDates";
import { type PlannerEvent, useDayTasks } from "../../hooks/week/useWeek";
import { createThemedStyles, radii, sizes, spacing, useTheme } from "../../theme";
import type { CalendarDate } from "../../types/entities";

const HIGHLIGHT_DURATION_MS = 100;
/** Keeps a column distinct from both the screen and its cards. */
const BACKGROUND_OPACITIES = { light: 0.55, dark: 0.22 };

function DropHighlight({ dayIndex }: { dayIndex: number }): ReactElement {
  const { targetIndex } = useDragController();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(targetIndex.get() === dayIndex ? 1 : 0, { duration: HIGHLIGHT_DURATION_MS }),
  }));
  return (
    <Animated.View
      testID="drop-highlight"
      style={[StyleSheet.absoluteFill, useStyles().highlight, opacityStyle]}
    />
  );
}

function DayHeader({ date }: { date: CalendarDate }): ReactElement {
  const styles = useStyles();
  const { today, formatParts } = useDateFormatter();
  const isToday = date === today;
  return (
    <View
      accessible
      role="heading"
      aria-label={
        formatParts(date, { weekday: "long", month: "long", day: "numeric" }) + (isToday ? ", today" : "")
      }
      style={styles.header}
    >
      <Text variant="label" color={isToday ? "text" : "textSecondary"} maxFontSizeMultiplier={1.4}>
        {formatParts(date, { weekday: "short" })}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.today]}>
        <Text
          variant="bodyMedium"
          color={isToday ? "buttonForeground" : "text"}
          maxFontSizeMultiplier={1.2}
          style={styles.dayNumberText}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </View>
  );
}

type Props = {
  weekStart: CalendarDate;
  dayIndex: number;
  width: number;
  barAreaHeight: number;
  timedEvents: PlannerEvent[];
  onAdd: (date: CalendarDate) => void;
  /** Called when the column holds the selected item, and should be in view. */
  onReveal: (dayIndex: number) => void;
};

export function DayColumn(props: Props): ReactElement {
  const { weekStart, dayIndex, width, barAreaHeight, timedEvents, onAdd, onReveal } = props;
  const styles = useStyles();
  const { scheme } = useTheme();
  const date = addDays(weekStart, dayIndex);
  const weekday = useDateFormatter().formatParts(date, { weekday: "long" });
  const { data: tasks = [], isError, refetch, loadMore } = useDayTasks(date);
  const hasSelection = useIsSelected(...[...timedEvents, ...tasks].map((item) => item.id));

  useEffect(() => {
    if (hasSelection) onReveal(dayIndex);
  }, [hasSelection, onReveal, dayIndex]);

  const footer = isError ? (
    <Button variant="link" label="Try again" onPress={() => void refetch()} />
  ) : (
    <Touchable
      label={`Add a task on ${weekday}`}
      onPress={() => onAdd(date)}
      style={styles.add}
      hoverStyle={styles.hovered}
    >
      <Icon name="add" size={16} color="textSecondary" />
      {tasks.length === 0 && (
        <Text variant="detail" color="textSecondary">
          Add
        </Text>
      )}
    </Touchable>
  );
  return (
    <View role="group" aria-label={weekday} style={[styles.column, { width }]}>
      <View style={[StyleSheet.absoluteFill, styles.background, { opacity: BACKGROUND_OPACITIES[scheme] }]} />
      <DropHighlight dayIndex={dayIndex} />
      <DayHeader date={date} />
      <FlatList
        data={tasks}
        renderItem={({ item }) => (
          <TaskCard task={item} variant={getCardVariant(width)} weekStart={weekStart} />
        )}
        ListHeaderComponent={
          timedEvents.length > 0 ? (
            <View style={styles.events}>
              {timedEvents.map((event) => (
                <TimedEventCard key={event.id} event={event} />
              ))}
            </View>
          ) : null
        }
        ListFooterComponent={footer}
        onEndReached={loadMore}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: barAreaHeight }}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { paddingBottom: COLUMN_PADDING },
  background: { borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
  highlight: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  header: {
    height: COLUMN_HEADER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
  },
  dayNumber: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  dayNumberText: { fontSize: 14 },
  today: { backgroundColor: colors.buttonBackground },
  cards: { gap: spacing.xs, paddingHorizontal: COLUMN_PADDING },
  events: { gap: spacing.xs },
  add: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    gap: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    outlineOffset: -2,
  },
  hovered: { backgroundColor: colors.hover },
}));
