import { getEntryTimeKey, getEventContent, getEventTimeKey, toEventContent } from "./entryContent";
import type { CalendarEntry, EntryContent } from "../../types/adapters/calendar";
import type { CalendarLink, SharedIdsByListId } from "../../types/calendar";
import type { CalendarEvent } from "../../types/entities";

export function getEntryContent({ title, timing, recurrence }: CalendarEntry): EntryContent {
  return { title, timing, recurrence };
}

export function createLink(entry: CalendarEntry, listId: string | null): CalendarLink {
  return {
    entryId: entry.id,
    eventContent: toEventContent(entry),
    entryContent: getEntryContent(entry),
    listId,
    isMovedOut: false,
  };
}

export function hasSameContent(first: EntryContent, second: EntryContent): boolean {
  return first.title === second.title && getEntryTimeKey(first) === getEntryTimeKey(second);
}

export function isEntryUnchanged(entry: CalendarEntry, link: CalendarLink | undefined): boolean {
  return link?.entryId === entry.id && hasSameContent(entry, link.entryContent);
}

export function isEventEdited(event: CalendarEvent, { eventContent }: CalendarLink): boolean {
  const content = getEventContent(event);
  return content.title !== eventContent.title || getEventTimeKey(content) !== getEventTimeKey(eventContent);
}

/** Whether `event` has been moved out of a shared list since the last sync. */
export function hasLeftSharedList(
  event: CalendarEvent,
  link: CalendarLink,
  sharedIdsByListId: SharedIdsByListId,
): boolean {
  return event.listId !== link.listId && sharedIdsByListId.has(link.listId);
}
