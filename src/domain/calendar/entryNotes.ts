import { createItemLink } from "../system/links";

const EVENT_LINK_PATTERN = /offhand:\/\/event\/([\w-]{1,64})(?:\?written=(\d+)(&movedOut)?)?/;

/**
 * An entry's notes link to its event, which identifies the entry after a crash and on another install.
 * For an event in a shared list, `eventId` is its remote id, which is the same on every device.
 */
export function createEntryNotes(eventId: string, now: Date, isMovedOut: boolean): string {
  return `${createItemLink("event", eventId)}?written=${now.getTime()}${isMovedOut ? "&movedOut" : ""}`;
}

/** Returns the local id of the event that `entryNotes` link to, or null for an entry that the app did not write. */
export function findEventId(entryNotes: string, localIdsByRemoteId: Map<string, string>): string | null {
  const eventId = EVENT_LINK_PATTERN.exec(entryNotes)?.[1];
  return eventId === undefined ? null : (localIdsByRemoteId.get(eventId) ?? eventId);
}

/** Returns when the app wrote the entry, in epoch milliseconds, or 0 for an entry that it did not write. */
export function getWriteTime(entryNotes: string): number {
  return Number(EVENT_LINK_PATTERN.exec(entryNotes)?.[2] ?? 0);
}

/** Whether the entry was written for an event that had just been moved out of a shared list. */
export function hasMovedOutFlag(entryNotes: string): boolean {
  return EVENT_LINK_PATTERN.exec(entryNotes)?.[3] !== undefined;
}
