import { selectSyncRecords, writeCalendarLinks } from "../../database/calendar/calendarLinks";
import { getEventContent, getEventTimeKey, toEntryContent } from "../../domain/calendar/entryContent";
import { createEntryNotes } from "../../domain/calendar/entryNotes";
import { isEventEdited } from "../../domain/calendar/planPull";
import { createChange } from "../../domain/changes";
import type { CalendarStore, EntryContent, EntryLocator } from "../../types/adapters/calendar";
import type { CalendarLink, EventContent } from "../../types/calendar";
import type { CalendarEvent } from "../../types/entities";
import type { Core } from "../core";

function locateEntry(calendarId: string, link: CalendarLink): EntryLocator {
  return { calendarId, id: link.entryId, timing: link.entryContent.timing };
}

/** Keeps the entry's own title or time where the event's is unchanged, since the app's copy may be lossy. */
function mergeEntryContent(content: EventContent, link: CalendarLink): EntryContent {
  const converted = toEntryContent(content);
  const isMoved = getEventTimeKey(content) !== getEventTimeKey(link.eventContent);
  const title = content.title === link.eventContent.title ? link.entryContent.title : converted.title;
  return { ...(isMoved ? converted : link.entryContent), title };
}

/** Creates or updates the entry of `event`, and returns the new link. */
async function writeEntry(
  store: CalendarStore,
  calendarId: string,
  event: CalendarEvent,
  link: CalendarLink | undefined,
  now: Date,
): Promise<CalendarLink> {
  const eventContent = getEventContent(event);
  const entryContent = link ? mergeEntryContent(eventContent, link) : toEntryContent(eventContent);
  if (link) {
    const entry = locateEntry(calendarId, link);
    // A series is replaced, because Android cannot turn one into a single entry.
    const isSeries = entryContent.recurrence !== "none" || link.entryContent.recurrence !== "none";
    if (isSeries) await store.deleteEntry(entry);
    else if (await store.updateEntry(entry, entryContent)) return { ...link, eventContent, entryContent };
  }
  const entryId = await store.createEntry(calendarId, entryContent, createEntryNotes(event.id, now));
  return { entryId, eventContent, entryContent };
}

/** Applies to the calendar `calendarId` what was added, edited and deleted in the app. */
export async function pushEvents(core: Core, store: CalendarStore, calendarId: string): Promise<void> {
  const { events, links } = await core.database.read(selectSyncRecords);
  const unusedLinks = new Map(links.map((link) => [link.entryId, link]));
  const savedLinks: CalendarLink[] = [];
  const removedEntryIds: string[] = [];
  const newEntryIdsByEventId = new Map<string, string>();

  try {
    for (const event of events.filter(({ deletedAt }) => deletedAt === null)) {
      const link = unusedLinks.get(event.calendarEventId ?? "");
      if (link) unusedLinks.delete(link.entryId);
      if (link && !isEventEdited(event, link)) continue;
      const savedLink = await writeEntry(store, calendarId, event, link, core.adapters.clock.getNow());
      savedLinks.push(savedLink);
      if (link) removedEntryIds.push(link.entryId);
      if (savedLink.entryId !== event.calendarEventId) newEntryIdsByEventId.set(event.id, savedLink.entryId);
    }
    for (const link of unusedLinks.values()) {
      await store.deleteEntry(locateEntry(calendarId, link));
      removedEntryIds.push(link.entryId);
    }
  } finally {
    await core.executeCommand(async ({ transaction }) => {
      await writeCalendarLinks(transaction, savedLinks, removedEntryIds);
      return [...newEntryIdsByEventId].map(([eventId, calendarEventId]) =>
        createChange("event", eventId, { calendarEventId }),
      );
    });
  }
}
