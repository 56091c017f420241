import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { toWallClockTime } from "../../domain/calendarDates";
import { spacing } from "../../theme";
import { Text } from "../base/Text";
import { useDateFormatter } from "../useDateFormatter";
import { GridCell } from "./GridCell";
import type { TimePickerProps } from "./pickerProps";

/** In a narrower window, six labels such as "10 AM" would touch. */
const SIX_COLUMN_MIN_WIDTH = 380;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

export function TimeGrid({ value, onChange, onClose }: TimePickerProps): ReactElement {
  const { formatTime } = useDateFormatter();
  const columnCount = useWindowDimensions().width < SIX_COLUMN_MIN_WIDTH ? 4 : 6;
  const [selectedHour = 0, selectedMinute = 0] = value.split(":").map(Number);
  return (
    <View style={styles.container}>
      <Text variant="label" color="textSecondary" style={styles.label}>
        Hour
      </Text>
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {HOURS.map((hour) => {
          const text = formatTime(toWallClockTime(hour, 0)).replace(/[:.]00/, "");
          return (
            <GridCell
              key={hour}
              text={text}
              label={text}
              columnCount={columnCount}
              isSelected={hour === selectedHour}
              onPress={() => onChange(toWallClockTime(hour, selectedMinute))}
            />
          );
        })}
      </View>
      <Text variant="label" color="textSecondary" style={styles.label}>
        Minute
      </Text>
      <View role="radiogroup" aria-label="Minute" style={styles.grid}>
        {MINUTES.map((minute) => {
          const time = toWallClockTime(selectedHour, minute);
          return (
            <GridCell
              key={minute}
              text={time.slice(2)}
              label={formatTime(time)}
              columnCount={columnCount}
              isSelected={minute === selectedMinute}
              onPress={() => {
                onClose();
                onChange(time);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  label: { paddingLeft: spacing.sm, paddingTop: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
