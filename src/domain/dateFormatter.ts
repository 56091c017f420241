import { countDaysBetween } from "./calendarDates";
import type { DeviceLocale } from "../types/adapters/device";
import type { CalendarDate, EventSchedule, WallClockTime } from "../types/entities";

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };
const DAYS_PER_WEEK = 7;

/** Creating a format is slow, and the services create a formatter after every commit. */
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

/** Formats dates in the device's locale. The examples are for en-US on Wednesday 2027-01-13. */
export type DateFormatter = {
  today: CalendarDate;
  dateOrder: "MDY" | "DMY";
  /** Formats `date` with exactly these options. */
  formatParts: (date: CalendarDate, options: Intl.DateTimeFormatOptions) => string;
  /** "Jan 30", with the year when it is not this one. */
  formatDate: (date: CalendarDate) => string;
  /** "Sat, Jan 30", with the year when it is not this one. */
  formatWeekdayAndDate: (date: CalendarDate) => string;
  /** "Yesterday", "Today", "Tomorrow", "Fri" within a week, otherwise "Jan 30". */
  formatRelativeDay: (date: CalendarDate) => string;
  /** "Dec 3 – 5", or "Dec 28 – Jan 3, 2028". */
  formatRange: (startDate: CalendarDate, endDate: CalendarDate) => string;
  /** "3:00 PM". */
  formatTime: (time: WallClockTime) => string;
  /** "Fri, 9:00 AM", or "Fri" without a time. */
  formatDue: (date: CalendarDate, time: WallClockTime | null) => string;
  /** "Dec 3 – 5" for several days, otherwise as formatDue. */
  formatSchedule: (schedule: EventSchedule) => string;
};

export function createDateFormatter(locale: DeviceLocale, today: CalendarDate): DateFormatter {
  function formatUtc(value: Date, options: Intl.DateTimeFormatOptions): string {
    const key = locale.languageTag + JSON.stringify(options);
    const format =
      formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: "UTC" });
    formatsByKey.set(key, format);
    return format.format(value);
  }

  function formatParts(date: CalendarDate, options: Intl.DateTimeFormatOptions): string {
    return formatUtc(new Date(`${date}T00:00:00Z`), options);
  }

  function getDateOptions(date: CalendarDate): Intl.DateTimeFormatOptions {
    return {
      month: "short",
      day: "numeric",
      ...(date.slice(0, 4) !== today.slice(0, 4) && { year: "numeric" }),
    };
  }

  const numericSample = formatParts("2000-11-22", { month: "numeric", day: "numeric" });
  const dateOrder = numericSample.indexOf("11") < numericSample.indexOf("22") ? "MDY" : "DMY";

  function formatDate(date: CalendarDate): string {
    return formatParts(date, getDateOptions(date));
  }

  function formatRelativeDay(date: CalendarDate): string {
    const dayCount = countDaysBetween(today, date);
    const isWithinWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
    return (
      RELATIVE_DAY_NAMES[dayCount] ??
      (isWithinWeek ? formatParts(date, { weekday: "short" }) : formatDate(date))
    );
  }

  function formatRange(startDate: CalendarDate, endDate: CalendarDate): string {
    if (startDate === endDate) return formatDate(startDate);
    const isOneMonthOfThisYear =
      startDate.slice(0, 7) === endDate.slice(0, 7) && !getDateOptions(endDate).year;
    if (!isOneMonthOfThisYear) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
    return dateOrder === "MDY"
      ? `${formatDate(startDate)} – ${formatParts(endDate, { day: "numeric" })}`
      : `${formatParts(startDate, { day: "numeric" })} – ${formatDate(endDate)}`;
  }

  function formatTime(time: WallClockTime): string {
    const hourCycle = locale.uses24HourClock ? "h23" : "h12";
    return formatUtc(new Date(`2000-01-01T${time}:00Z`), {
      hour: "numeric",
      minute: "2-digit",
      ...(locale.uses24HourClock !== null && { hourCycle }),
    });
  }

  function formatDue(date: CalendarDate, time: WallClockTime | null): string {
    return time === null ? formatRelativeDay(date) : `${formatRelativeDay(date)}, ${formatTime(time)}`;
  }

  return {
    today,
    dateOrder,
    formatParts,
    formatDate,
    formatWeekdayAndDate: (date) => formatParts(date, { weekday: "short", ...getDateOptions(date) }),
    formatRelativeDay,
    formatRange,
    formatTime,
    formatDue,
    formatSchedule: ({ startDate, endDate, startTime }) =>
      startDate === endDate ? formatDue(startDate, startTime) : formatRange(startDate, endDate),
  };
}
