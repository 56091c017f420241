import type { CalendarDate, RepeatFrequency, RepeatRule } from "../../types/entities";
import { toCalendarDate, toMoment } from "../calendarDates";

type Interval = { amount: number; unit: "days" | "months" };

const INTERVALS: Record<RepeatFrequency, Interval> = {
  daily: { amount: 1, unit: "days" },
  weekdays: { amount: 1, unit: "days" },
  weekly: { amount: 7, unit: "days" },
  biweekly: { amount: 14, unit: "days" },
  monthly: { amount: 1, unit: "months" },
  yearly: { amount: 12, unit: "months" },
};

const ISO_FRIDAY = 5;

export const REPEAT_LABELS: Record<RepeatFrequency, string> = {
  daily: "Daily",
  weekdays: "Weekdays",
  weekly: "Weekly",
  biweekly: "Every 2 weeks",
  monthly: "Monthly",
  yearly: "Yearly",
};

/**
 * Returns the first occurrence of `rule` after `afterDate`. Each occurrence is counted from the anchor,
 * so a date that a short month clamps returns to the anchor's day in the next long one.
 */
export function getNextOccurrence(rule: RepeatRule, afterDate: CalendarDate): CalendarDate {
  const { amount, unit } = INTERVALS[rule.frequency];
  const anchor = toMoment(rule.anchorDate);
  const after = toMoment(afterDate);
  for (let count = Math.max(0, Math.floor(after.diff(anchor, unit) / amount)); ; count += 1) {
    const occurrence = anchor.clone().add(count * amount, unit);
    const isSkipped = rule.frequency === "weekdays" && occurrence.isoWeekday() > ISO_FRIDAY;
    if (occurrence.isAfter(after) && !isSkipped) return toCalendarDate(occurrence);
  }
}
