// @react-native-community/datetimepicker draws nothing in a browser.
export { MonthGrid as DatePicker } from "./MonthGrid";
export { TimeGrid as TimePicker } from "./TimeGrid";
