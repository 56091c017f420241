import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";

import type { CalendarDate, WallClockTime } from "../../types/entities";
import type { IconName } from "../base/Icon";
import { IconButton } from "../base/IconButton";
import { PropertyRow } from "../rows/PropertyRow";
import { useDateFormatter } from "../useDateFormatter";
import type { PickerProps } from "./pickerProps";
import { DatePicker, TimePicker } from "./SystemPickers";

type RowProps<Value> = {
  label: string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Adds a button that removes the value. */
  onClear?: () => void;
};

type PickerRowProps<Value> = RowProps<Value> & {
  icon: IconName;
  defaultValue: Value;
  formatValue: (value: Value) => string;
  renderPicker: (props: PickerProps<Value>) => ReactElement;
};

function PickerRow<Value>(props: PickerRowProps<Value>): ReactElement {
  const { label, icon, value, defaultValue, formatValue, renderPicker, onChange, onClear } = props;
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker(): void {
    // iOS's inline picker reports only changes, so the value that it opens with could not be chosen otherwise.
    if (Platform.OS === "ios" && !isOpen && value === null) onChange(defaultValue);
    setIsOpen(!isOpen);
  }

  function clear(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.property}>
          <PropertyRow
            icon={icon}
            label={label}
            value={value === null ? "None" : formatValue(value)}
            valueColor={value === null ? "textSecondary" : "primary"}
            onPress={togglePicker}
          />
        </View>
        {onClear && value !== null && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={`Clear ${label.toLowerCase()}`}
            onPress={clear}
            style={styles.clear}
          />
        )}
      </View>
      {isOpen && renderPicker({ value: value ?? defaultValue, onChange, onClose: () => setIsOpen(false) })}
    </View>
  );
}

/** A row of a Card that opens the platform's date picker. */
export function DateRow({
  minimumDate,
  ...props
}: RowProps<CalendarDate> & { minimumDate?: CalendarDate }): ReactElement {
  const formatter = useDateFormatter();
  return (
    <PickerRow
      {...props}
      icon="calendar-outline"
      defaultValue={formatter.today}
      formatValue={formatter.formatWeekdayAndDate}
      renderPicker={(pickerProps) => <DatePicker {...pickerProps} minimumDate={minimumDate} />}
    />
  );
}

/** A row of a Card that opens the platform's time picker. */
export function TimeRow({
  defaultTime = "09:00",
  ...props
}: RowProps<WallClockTime> & { defaultTime?: WallClockTime }): ReactElement {
  return (
    <PickerRow
      {...props}
      icon="time-outline"
      defaultValue={defaultTime}
      formatValue={useDateFormatter().formatTime}
      renderPicker={(pickerProps) => <TimePicker {...pickerProps} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  property: { flex: 1 },
  clear: { marginLeft: -14, marginRight: 2 },
});
