import type { CalendarDate, WallClockTime } from "../../types/entities";

export type PickerProps<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  /** Called when the picker has finished, with or without a change. */
  onClose: () => void;
};

export type DatePickerProps = PickerProps<CalendarDate> & { minimumDate?: CalendarDate };
export type TimePickerProps = PickerProps<WallClockTime>;
