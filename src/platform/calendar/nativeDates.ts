import moment from "moment";

import type { EntryTiming } from "../../types/adapters/calendar";

const DATE_FORMAT = "YYYY-MM-DD";

/**
 * How a platform stores an all-day entry. Android: from midnight UTC to the midnight after the last day.
 * iOS: from local midnight to the last second of the last day.
 */
export type AllDayConvention = "android" | "ios";

export type NativeDates = { allDay: boolean; startDate: Date | string; endDate: Date | string };

export function toNativeDates(
  timing: EntryTiming,
  convention: AllDayConvention,
): { allDay: boolean; startDate: Date; endDate: Date } {
  if (!timing.isAllDay)
    return { allDay: false, startDate: new Date(timing.startsAt), endDate: new Date(timing.endsAt) };
  const [start, end] =
    convention === "android"
      ? [moment.utc(timing.startDate), moment.utc(timing.endDate).add(1, "day")]
      : [moment(timing.startDate), moment(timing.endDate).endOf("day").startOf("second")];
  return { allDay: true, startDate: start.toDate(), endDate: end.toDate() };
}

export function fromNativeDates(dates: NativeDates, convention: AllDayConvention): EntryTiming {
  const parseDate = convention === "android" ? moment.utc : moment;
  const [start, end] = [parseDate(dates.startDate), parseDate(dates.endDate)];
  if (!dates.allDay) return { isAllDay: false, startsAt: start.toISOString(), endsAt: end.toISOString() };
  const lastInstant = moment.max(start, end.subtract(1, "millisecond"));
  return { isAllDay: true, startDate: start.format(DATE_FORMAT), endDate: lastInstant.format(DATE_FORMAT) };
}
