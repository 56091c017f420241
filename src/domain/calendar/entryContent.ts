import type { EntryContent, EntryTiming } from "../../types/adapters/calendar";
import type { EventContent } from "../../types/calendar";
import type { CalendarEvent, EventSchedule } from "../../types/entities";
import { getLocalDate, getLocalTime, toLocalInstant } from "../calendarDates";
import { createAllDaySchedule } from "../events/eventSchedule";
import { splitTitleOverflow } from "../text/textFields";
import { toSingleLine } from "../text/toSingleLine";

const DEFAULT_DURATION_MS = 60 * 60_000;
const UNTITLED_EVENT_TITLE = "Untitled event";

export function getEventContent({ title, schedule, kind }: CalendarEvent): EventContent {
  return { title, schedule, isYearly: kind === "birthday" };
}

function toTiming({ startDate, endDate, startTime, endTime }: EventSchedule): EntryTiming {
  if (startTime === null) return { isAllDay: true, startDate, endDate };
  const startsAt = toLocalInstant(startDate, startTime).getTime();
  const endsAt =
    toLocalInstant(endDate, endTime ?? startTime).getTime() + (endTime ? 0 : DEFAULT_DURATION_MS);
  return {
    isAllDay: false,
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(Math.max(startsAt, endsAt)).toISOString(),
  };
}

export function toEntryContent({ title, schedule, isYearly }: EventContent): EntryContent {
  if (!isYearly) return { title, timing: toTiming(schedule), recurrence: "none" };
  // A calendar repeats 29 February in leap years only.
  const avoidLeapDay = (date: string): string => date.replace(/-02-29$/, "-02-28");
  const [startDate, endDate] = [avoidLeapDay(schedule.startDate), avoidLeapDay(schedule.endDate)];
  return { title, timing: { isAllDay: true, startDate, endDate }, recurrence: "yearly" };
}

export function toSchedule(timing: EntryTiming): EventSchedule {
  if (timing.isAllDay) return createAllDaySchedule(timing.startDate, timing.endDate);
  const [startsAt, endsAt] = [new Date(timing.startsAt), new Date(timing.endsAt)];
  const schedule = {
    startDate: getLocalDate(startsAt),
    endDate: getLocalDate(endsAt),
    startTime: getLocalTime(startsAt),
    endTime: getLocalTime(endsAt),
  };
  // In the hour that daylight saving repeats, a later instant can have an earlier wall-clock time.
  const isInverted = schedule.startDate === schedule.endDate && schedule.endTime < schedule.startTime;
  return isInverted ? { ...schedule, endTime: null } : schedule;
}

export function toEventContent({ title, timing, recurrence }: EntryContent): EventContent {
  return {
    title: splitTitleOverflow(toSingleLine(title)).title || UNTITLED_EVENT_TITLE,
    schedule: toSchedule(timing),
    isYearly: recurrence === "yearly",
  };
}

/** Equal keys mean the same time. The occurrences of a yearly series have equal keys. */
export function getEntryTimeKey({ timing, recurrence }: EntryContent): string {
  if (!timing.isAllDay) return `${timing.startsAt}/${timing.endsAt}`;
  const firstIndex = recurrence === "yearly" ? "YYYY-".length : 0;
  return `${timing.startDate.slice(firstIndex)}/${timing.endDate.slice(firstIndex)}`;
}

export function getEventTimeKey({ schedule, isYearly }: EventContent): string {
  return [schedule.startDate, schedule.startTime, schedule.endDate, schedule.endTime, isYearly].join("/");
}
