import type { CalendarDate, RepeatFrequency } from "../../../types/entities";
import type { TokenRange } from "../tokens/token";
import type { DayPart } from "../vocabulary/calendarWords";

/** A day as it was said: one exact `date`, a `weekday`, or a `day` of a month with whatever else is known. */
export type DayQuery = {
  date?: CalendarDate;
  /** Monday is 1. */
  weekday?: number;
  day?: number;
  /** January is 1. */
  month?: number;
  year?: number;
};

export type DateOffset = { count: number; unit: "days" | "weeks" | "months" | "years" };

export type DateRange = { date: CalendarDate; endDate: CalendarDate };

export type Clock = {
  hour: number;
  minute: number;
  /** False when `hour` is 1 to 12 and may be am or pm. */
  isExact: boolean;
};

/** What one date, time or repeat phrase says. */
export type Reading = {
  date?: CalendarDate;
  endDate?: CalendarDate;
  /** The query behind `date`; a repeat looks for its first occurrence with it. */
  dayQuery?: DayQuery;
  /** What the phrase means for an absence: "next week" is Monday to Sunday. */
  absence?: DateRange;
  /** The Monday of "next week", within which a weekday elsewhere in the item falls. */
  weekStart?: CalendarDate;
  /** How long an absence lasts: "for two weeks". */
  duration?: DateOffset;
  clock?: Clock;
  endClock?: Clock;
  dayPart?: DayPart;
  repeat?: RepeatFrequency;
  /** The days that a repeat names; each makes one item. */
  repeatDays?: DayQuery[];
  /** Could be words of the title ("sat", "3/4", "weekly"), so it does not count before a noun. */
  isAmbiguous?: boolean;
  /** Has no representation ("Feb 30", "every 3 days"), so its whole phrase stays in the title. */
  isUnsupported?: boolean;
};

/** A reading with its tokens, prepositions included. */
export type SchedulePart = TokenRange & { reading: Reading };
