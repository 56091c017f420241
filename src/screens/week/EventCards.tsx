import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";

import { BOARD_PADDING, COLUMN_GAP, COLUMN_HEADER_HEIGHT, COLUMN_PADDING } from "./boardLayout";
import { Icon } from "../../components/base/Icon";
import { Text } from "../../components/base/Text";
import { EVENT_KIND_BADGES } from "../../components/entityIcons";
import { ItemTouchable } from "../../components/selection/ItemTouchable";
import { useIsSelected } from "../../components/selection/selectionStore";
import { useHover } from "../../components/selection/useHover";
import { useDateFormatter } from "../../components/useDateFormatter";
import type { WeekLayout } from "../../domain/events/weekLayout";
import { useDeleteItem } from "../../hooks/deletion/useDeleteItem";
import type { PlannerEvent } from "../../hooks/week/useWeek";
import { getTint, radii, sizes, spacing, TONES, useTheme } from "../../theme";
import { createDeleteAction } from "../common/createDeleteAction";

/** A bar's touch target is its whole row, including the margin around the bar. */
const BAR_ROW_HEIGHT = sizes.touchTarget;
/** Further rows scroll. The half row shows that there are more. */
const MAX_VISIBLE_BAR_ROWS = 3.5;

export function getBarAreaHeight(barRowCount: number): number {
  return Math.min(barRowCount, MAX_VISIBLE_BAR_ROWS) * BAR_ROW_HEIGHT;
}

function getTone({ kind, calendarName }: PlannerEvent): (typeof TONES)[keyof typeof TONES] {
  if (calendarName !== undefined) return TONES.neutral;
  return kind === "birthday" ? TONES.danger : TONES.accent;
}

type FrameProps = PropsWithChildren<{ event: PlannerEvent; style: ViewStyle; targetStyle?: ViewStyle }>;

/** Opens its event when pressed, unless that belongs to another calendar. */
function EventFrame({ event, style, targetStyle, children }: FrameProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const deleteEvent = useDeleteItem("event");
  const isSelected = useIsSelected(event.id);
  const { isHovered, hoverProps } = useHover();
  const label = `${event.title}, ${useDateFormatter().formatSchedule(event.schedule)}`;
  const entity = { entityType: "event", entityId: event.id } as const;
  const backgroundColor = colors[getTone(event).background];
  const borderColor = getTint(colors[getTone(event).foreground]);
  const frameStyle = [styles.frame, style, { backgroundColor, borderColor }];

  if (event.calendarName !== undefined) {
    return (
      <View accessible role="note" aria-label={`${label}, from ${event.calendarName}`} style={targetStyle}>
        <View style={frameStyle}>{children}</View>
      </View>
    );
  }
  return (
    <ItemTouchable
      label={label}
      menuTitle={event.title}
      entity={entity}
      actions={[createDeleteAction(() => deleteEvent(event.id, event.title))]}
      onPress={() => navigation.navigate("Event", { eventId: event.id })}
      style={[styles.target, targetStyle]}
    >
      <View
        {...hoverProps}
        style={[
          frameStyle,
          isHovered && { borderColor: colors.controlBorder },
          isSelected && { borderColor: colors.primary },
        ]}
      >
        {children}
      </View>
    </ItemTouchable>
  );
}

export function TimedEventCard({ event }: { event: PlannerEvent }): ReactElement {
  const { formatTime } = useDateFormatter();
  const { foreground } = getTone(event);
  return (
    <EventFrame event={event} style={styles.card}>
      <Text variant="detailMedium" color={foreground} numberOfLines={3}>
        {event.title}
      </Text>
      <Text variant="detail" color={foreground} style={styles.time}>
        {event.schedule.startTime !== null && formatTime(event.schedule.startTime)}
      </Text>
    </EventFrame>
  );
}

type BarsProps = { layout: WeekLayout<PlannerEvent>; columnWidth: number };

/** Lies over the columns, which leave getBarAreaHeight free below their headers. */
export function EventBars({ layout, columnWidth }: BarsProps): ReactElement {
  const columnPitch = columnWidth + COLUMN_GAP;
  return (
    <ScrollView
      style={[styles.barArea, { height: getBarAreaHeight(layout.barRowCount) }]}
      contentContainerStyle={{ height: layout.barRowCount * BAR_ROW_HEIGHT }}
    >
      {layout.bars.map(({ event, startIndex, endIndex, rowIndex }) => (
        <EventFrame
          key={event.id}
          event={event}
          style={styles.bar}
          targetStyle={{
            ...styles.barTarget,
            top: rowIndex * BAR_ROW_HEIGHT,
            left: BOARD_PADDING + startIndex * columnPitch + COLUMN_PADDING,
            width: (endIndex - startIndex) * columnPitch + columnWidth - 2 * COLUMN_PADDING,
          }}
        >
          <Icon name={EVENT_KIND_BADGES[event.kind].icon} size={14} color={getTone(event).foreground} />
          <Text
            variant="detailMedium"
            color={getTone(event).foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.barTitle}
          >
            {event.title}
          </Text>
        </EventFrame>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radii.control, outlineOffset: -1 },
  frame: { paddingHorizontal: 6, borderWidth: 1 },
  card: { minHeight: sizes.touchTarget, paddingVertical: 6, borderRadius: radii.control },
  time: { fontSize: 12 },
  barArea: { position: "absolute", top: COLUMN_HEADER_HEIGHT, left: 0, right: 0 },
  barTarget: { position: "absolute", height: BAR_ROW_HEIGHT, paddingBottom: 6 },
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  barTitle: { flex: 1 },
});
