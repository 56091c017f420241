import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  type ExpoCalendarEvent,
  Frequency,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  listEvents,
  requestCalendarPermissions,
  type Source,
  SourceType,
} from "expo-calendar";
import { getCalendars as getLocaleCalendars } from "expo-localization";
import { Platform } from "react-native";

import { type AllDayConvention, fromNativeDates, toNativeDates } from "./nativeDates";
import { toDeviceCalendar } from "./toDeviceCalendar";
import type { CalendarEntry, CalendarStore, EntryContent, EntryLocator } from "../../types/adapters/calendar";
import { toPermissionStatus } from "../toPermissionStatus";

const CALENDAR_COLOR = "#4A83B4";
const SEARCH_MARGIN_MS = 24 * 60 * 60_000;
/** Without a count, expo-calendar writes a DURATION in seconds, which Android rejects for an all-day series. */
const ANDROID_YEARLY_COUNT = 200;
/** A yearly series with fewer occurrences than this is not open-ended. */
const MIN_OPEN_ENDED_COUNT = 100;

const isAndroid = Platform.OS === "android";
const convention: AllDayConvention = isAndroid ? "android" : "ios";

function getRecurrence(event: ExpoCalendarEvent): EntryContent["recurrence"] {
  const rule = event.recurrenceRule;
  if (event.isDetached || event.originalId) return "other";
  if (!rule) return "none";
  const isOpenEnded = !rule.endDate && (rule.occurrence ?? Infinity) >= MIN_OPEN_ENDED_COUNT;
  const isEveryYear =
    rule.frequency === Frequency.YEARLY && (rule.interval ?? 1) === 1 && !rule.daysOfTheWeek?.length;
  return event.allDay && isEveryYear && isOpenEnded ? "yearly" : "other";
}

function toEntry(event: ExpoCalendarEvent): CalendarEntry {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: event.title ?? "",
    notes: event.notes ?? "",
    timing: fromNativeDates(event, convention),
    recurrence: getRecurrence(event),
    modifiedAt: event.lastModifiedDate ? new Date(event.lastModifiedDate).toISOString() : undefined,
  };
}

function toEventDetails({ title, timing }: EntryContent): Parameters<ExpoCalendarEvent["update"]>[0] {
  const timeZone = timing.isAllDay ? "UTC" : (getLocaleCalendars()[0].timeZone ?? "UTC");
  return { title, ...toNativeDates(timing, convention), ...(isAndroid && { timeZone }) };
}

/** ExpoCalendarEvent.get cannot serve: on iOS it expects an eventIdentifier, and `id` is a calendarItemIdentifier. */
async function findEvent({ id, calendarId, timing }: EntryLocator): Promise<ExpoCalendarEvent | undefined> {
  const startTime = toNativeDates(timing, convention).startDate.getTime();
  const calendar = await ExpoCalendar.get(calendarId);
  const events = await calendar.listEvents(
    new Date(startTime - SEARCH_MARGIN_MS),
    new Date(startTime + SEARCH_MARGIN_MS),
  );
  return events.find((event) => event.id === id);
}

function findSource(sources: Source[], type: string): Source | undefined {
  return sources.find((source) => source.type === type);
}

async function getAccountDetails(name: string): Promise<Parameters<typeof createCalendar>[0]> {
  if (isAndroid) {
    const source = { name, type: SourceType.LOCAL, isLocalAccount: true };
    return { name, source, ownerAccount: name, accessLevel: CalendarAccessLevel.OWNER };
  }
  // Google and Exchange accounts refuse new calendars, and iOS hides local ones while iCloud is on.
  // The iCloud source comes from an event calendar, because reminders have another of the same name.
  const iCloudSources = (await getCalendars(EntityTypes.EVENT))
    .map(({ source }) => source)
    .filter((source) => source.name === "iCloud");
  const source =
    findSource(iCloudSources, SourceType.CALDAV) ?? findSource(getSourcesSync(), SourceType.LOCAL);
  return { entityType: EntityTypes.EVENT, sourceId: source?.id };
}

export const calendarStore: CalendarStore = {
  getPermission: async () => toPermissionStatus(await getCalendarPermissions()),
  requestPermission: async () => toPermissionStatus(await requestCalendarPermissions()),
  listCalendars: async () => (await getCalendars(EntityTypes.EVENT)).map(toDeviceCalendar),
  createCalendar: async (name) =>
    (await createCalendar({ title: name, color: CALENDAR_COLOR, ...(await getAccountDetails(name)) })).id,
  listEntries: async (calendarIds, startsAt, endsAt) => {
    // Both platforms take an empty array to mean every calendar.
    if (calendarIds.length === 0) return [];
    const events = await listEvents(calendarIds, startsAt, endsAt);
    return events.filter((event) => event.status !== EventStatus.CANCELED).map(toEntry);
  },
  createEntry: async (calendarId, content, notes) => {
    const recurrenceRule = {
      frequency: Frequency.YEARLY,
      ...(isAndroid && { occurrence: ANDROID_YEARLY_COUNT }),
    };
    const calendar = await ExpoCalendar.get(calendarId);
    const event = await calendar.createEvent({
      ...toEventDetails(content),
      notes,
      ...(content.recurrence === "yearly" && { recurrenceRule }),
    });
    return event.id;
  },
  updateEntry: async (entry, content) => {
    const event = await findEvent(entry);
    await event?.update(toEventDetails(content));
    return event !== undefined;
  },
  deleteEntry: async (entry) => {
    await (await findEvent(entry))?.getOccurrenceSync({ futureEvents: true }).delete();
  },
};
