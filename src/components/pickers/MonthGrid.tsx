import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import {
  addDays,
  countDaysBetween,
  getWeekStart,
  toCalendarDate,
  toMoment,
} from "../../domain/calendarDates";
import { spacing } from "../../theme";
import { IconButton } from "../base/IconButton";
import { Text } from "../base/Text";
import { useDateFormatter } from "../useDateFormatter";
import { GridCell } from "./GridCell";
import type { DatePickerProps } from "./pickerProps";

const COLUMN_COUNT = 7;

export function MonthGrid({ value, minimumDate = "", onChange, onClose }: DatePickerProps): ReactElement {
  const { today, formatParts } = useDateFormatter();
  const [firstDay, setFirstDay] = useState(`${value.slice(0, 8)}01`);
  const weekStart = getWeekStart(firstDay);
  const weekdays = Array.from({ length: COLUMN_COUNT }, (_, index) => addDays(weekStart, index));
  const days = Array.from({ length: toMoment(firstDay).daysInMonth() }, (_, index) =>
    addDays(firstDay, index),
  );

  function showAdjacentMonth(monthCount: number): void {
    setFirstDay(toCalendarDate(toMoment(firstDay).add(monthCount, "months")));
  }

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text variant="bodyMedium" aria-live="polite" style={styles.month}>
          {formatParts(firstDay, { month: "long", year: "numeric" })}
        </Text>
        <IconButton
          variant="plain"
          label="Previous month"
          icon="chevron-back"
          onPress={() => showAdjacentMonth(-1)}
        />
        <IconButton
          variant="plain"
          label="Next month"
          icon="chevron-forward"
          onPress={() => showAdjacentMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {weekdays.map((day) => (
          <Text key={day} variant="label" color="textSecondary" style={styles.weekday}>
            {formatParts(day, { weekday: "narrow" })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        <View style={{ width: `${(100 * countDaysBetween(weekStart, firstDay)) / COLUMN_COUNT}%` }} />
        {days.map((day, index) => (
          <GridCell
            key={day}
            text={String(index + 1)}
            label={formatParts(day, { dateStyle: "full" })}
            columnCount={COLUMN_COUNT}
            isSelected={day === value}
            isMarked={day === today}
            disabled={day < minimumDate}
            onPress={() => {
              onClose();
              onChange(day);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  header: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  weekday: { flex: 1, textAlign: "center" },
});
