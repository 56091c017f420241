import { getLocalDate, getLocalTime } from "../../domain/calendarDates";
import type { DateFormatter } from "../../domain/dateFormatter";
import type { Instant } from "../../types/entities";

/** "Today, 9:12 AM". */
export function formatBackupTime(instant: Instant, formatter: DateFormatter): string {
  return formatter.formatDue(getLocalDate(new Date(instant)), getLocalTime(new Date(instant)));
}
