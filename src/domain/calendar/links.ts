import { getEventContent, getEventTimeKey } from "./entryContent";
import type { CalendarLink, SharedIdsByListId } from "../../types/calendar";
import type { CalendarEvent } from "../../types/entities";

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
