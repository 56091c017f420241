import { writeCalendarLinks } from "../../database/calendar/calendarLinks";
import { selectPushRecords, writePushedRevision } from "../../database/calendar/syncRecords";
import { getEventContent, getEventTimeKey, toEntryContent } from "../../domain/calendar/entryContent";
import { createEntryNotes } from "../../domain/calendar/entryNotes";
import { hasLeftSharedList, isEventEdited } from "../../domain/calendar/links";
import { createChange } from "../../domain/changes";
import type { CalendarStore, EntryContent, EntryLocator } from "../../types/adapters/calendar";
import type { Clock } from "../../types/adapters/device";
import type { CalendarLink, EventContent, SharedIdsByListId } from "../../types/calendar";
import type { Change } from "../../types/changes";
import type { CalendarEvent } from "../../types/entities";
import type { Core } from "../core";

type PushContext = {
  store: CalendarStore;
  calendarId: string;
  clock: Clock;
  sharedIdsByListId: SharedIdsByListId;
  remoteIdsByLocalId: Map<string, string>;
};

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

/**
 * Creates or updates the entry of `event`, and returns the new link. The other devices in a shared list delete
 * the entry of an event that has left it, and they may use this calendar, so that event gets a new entry.
 */
async function writeEntry(
  { store, calendarId, clock, sharedIdsByListId, remoteIdsByLocalId }: PushContext,
  event: CalendarEvent,
  link: CalendarLink | undefined,
): Promise<CalendarLink> {
  const { listId } = event;
  const hasLeftList = link !== undefined && hasLeftSharedList(event, link, sharedIdsByListId);
  if (link && !hasLeftList && !isEventEdited(event, link)) return { ...link, listId };

  const eventContent = getEventContent(event);
  const entryContent = link ? mergeEntryContent(eventContent, link) : toEntryContent(eventContent);
  const snapshot = { eventContent, entryContent, listId };
  if (link) {
    const entry = locateEntry(calendarId, link);
    // A series is replaced, because Android cannot turn one into a single entry.
    const isSeries = entryContent.recurrence !== "none" || link.entryContent.recurrence !== "none";
    if (isSeries || hasLeftList) await store.deleteEntry(entry);
    else if (await store.updateEntry(entry, entryContent)) return { ...link, ...snapshot };
  }
  const notes = createEntryNotes(remoteIdsByLocalId.get(event.id) ?? event.id, clock.getNow(), hasLeftList);
  return {
    ...snapshot,
    entryId: await store.createEntry(calendarId, entryContent, notes),
    isMovedOut: false,
  };
}

/** Applies to the calendar `calendarId` what was added, edited and deleted in the app since the last push. */
export async function pushEvents(core: Core, store: CalendarStore, calendarId: string): Promise<void> {
  const { events, links, orphanedLinks, sharedIdsByListId, remoteIdsByLocalId, revision } =
    await core.database.read(selectPushRecords);
  const context = { store, calendarId, clock: core.adapters.clock, sharedIdsByListId, remoteIdsByLocalId };
  const linksByEntryId = new Map(links.map((link) => [link.entryId, link]));
  const savedLinks: CalendarLink[] = [];
  const removedEntryIds: string[] = [];
  const changes: Change[] = [];
  let isComplete = false;

  try {
    for (const event of events) {
      const link = linksByEntryId.get(event.calendarEventId ?? "");
      const savedLink = await writeEntry(context, event, link);
      savedLinks.push(savedLink);
      if (savedLink.entryId === event.calendarEventId) continue;
      if (link) removedEntryIds.push(link.entryId);
      changes.push(createChange("event", event.id, { calendarEventId: savedLink.entryId }));
    }
    for (const link of orphanedLinks) {
      if (!link.isMovedOut) await store.deleteEntry(locateEntry(calendarId, link));
      removedEntryIds.push(link.entryId);
    }
    isComplete = true;
  } finally {
    await core.executeCommand(async ({ transaction }) => {
      await writeCalendarLinks(transaction, savedLinks, removedEntryIds);
      if (isComplete) await writePushedRevision(transaction, revision);
      return changes;
    });
  }
}
