import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import type { DatePickerProps, PickerProps, TimePickerProps } from "./pickerProps";
import { getLocalDate, getLocalTime, toLocalInstant } from "../../domain/calendarDates";
import { useTheme } from "../../theme";

/** A date with no daylight saving change, so that every time of day exists. */
const TIME_PICKER_DATE = "2001-01-15";

type Props = PickerProps<Date> & { mode: "date" | "time"; minimumDate?: Date };

/** A dialog, which opens on mounting. It reopens whenever a prop changes, so it keeps the first ones. */
function AndroidPicker({ mode, value, minimumDate, onChange, onClose }: Props): ReactElement {
  const [dialog] = useState(() => (
    <DateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onClose();
        onChange(date);
      }}
    />
  ));
  return dialog;
}

function IosPicker({ mode, value, minimumDate, onChange }: Props): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      display={mode === "date" ? "inline" : "spinner"}
      value={value}
      minimumDate={minimumDate}
      themeVariant={scheme}
      accentColor={colors.primary}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inline}
    />
  );
}

const Picker = Platform.OS === "android" ? AndroidPicker : IosPicker;

export function DatePicker({ value, minimumDate, onChange, onClose }: DatePickerProps): ReactElement {
  return (
    <Picker
      mode="date"
      value={toLocalInstant(value, "12:00")}
      minimumDate={minimumDate === undefined ? undefined : toLocalInstant(minimumDate)}
      onChange={(date) => onChange(getLocalDate(date))}
      onClose={onClose}
    />
  );
}

export function TimePicker({ value, onChange, onClose }: TimePickerProps): ReactElement {
  return (
    <Picker
      mode="time"
      value={toLocalInstant(TIME_PICKER_DATE, value)}
      onChange={(date) => onChange(getLocalTime(date))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  inline: { alignSelf: "center" },
});
