import {
  getEntryTimeKey,
  getEventContent,
  getEventTimeKey,
  toEventContent,
  toSchedule,
} from "./entryContent";
import { findEventId, getWriteTime, hasMovedOutFlag } from "./entryNotes";
import {
  createLink,
  getEntryContent,
  hasLeftSharedList,
  hasSameContent,
  isEntryUnchanged,
  isEventEdited,
} from "./links";
import type { CalendarEntry } from "../../types/adapters/calendar";
import type { CalendarLink, EventContent, SharedIdsByListId } from "../../types/calendar";
import type { EntityFields } from "../../types/changes";
import type { CalendarDate, CalendarEvent, Instant } from "../../types/entities";

/** When this many entries or more are all missing, the account was reset or is still loading. */
const MIN_RESET_ENTRY_COUNT = 3;

type EventFields = Partial<EntityFields<"event">>;

type PullInput = {
  /** Those that can occur in `range`, and those of `entries` even if they are deleted. */
  events: CalendarEvent[];
  links: CalendarLink[];
  sharedIdsByListId: SharedIdsByListId;
  /** Of the shared events whose two ids differ. */
  localIdsByRemoteId: Map<string, string>;
  /** The Offhand calendar's occurrences within `range`, earliest first. */
  entries: CalendarEntry[];
  range: { startDate: CalendarDate; endDate: CalendarDate };
  now: Instant;
};

export type EventUpdate = Pick<CalendarEntry, "modifiedAt"> & { event: CalendarEvent; fields: EventFields };

export type PullPlan = {
  updates: EventUpdate[];
  /** Entries without an event. `eventId` is set when another install wrote the entry. */
  additions: { eventId: string | null; link: CalendarLink }[];
  /** Deleted events whose entry another device has written again since. */
  restoredEventIds: string[];
  savedLinks: CalendarLink[];
  removedEntryIds: string[];
};

/** Two devices on one calendar account can each write an entry for a shared event. Both keep the earlier one. */
function isEarlierDuplicate(candidate: CalendarEntry, entry: CalendarEntry): boolean {
  return hasSameContent(candidate, entry) && getWriteTime(candidate.notes) < getWriteTime(entry.notes);
}

/** Merges the title and the time separately. Where both sides changed one, the app's value is kept. */
function pullEdits(plan: PullPlan, event: CalendarEvent, link: CalendarLink, entry: CalendarEntry): void {
  const isRenamed = entry.title !== link.entryContent.title;
  const isMoved = getEntryTimeKey(entry) !== getEntryTimeKey(link.entryContent);
  const current = getEventContent(event);
  const pulled = toEventContent(entry);
  const eventContent: EventContent = { ...link.eventContent };
  const fields: EventFields = entry.id === event.calendarEventId ? {} : { calendarEventId: entry.id };
  if (isRenamed && current.title === eventContent.title) {
    fields.title = eventContent.title = pulled.title;
  }
  if (isMoved && getEventTimeKey(current) === getEventTimeKey(eventContent)) {
    fields.schedule = eventContent.schedule = pulled.schedule;
    eventContent.isYearly = pulled.isYearly;
    if (pulled.isYearly !== current.isYearly) fields.kind = pulled.isYearly ? "birthday" : "other";
  }
  const entryContent = isMoved ? getEntryContent(entry) : { ...link.entryContent, title: entry.title };
  plan.updates.push({ event, fields, modifiedAt: entry.modifiedAt });
  plan.savedLinks.push({ ...link, entryId: entry.id, eventContent, entryContent });
}

function isExpectedInRange({ entryContent }: CalendarLink, range: PullInput["range"]): boolean {
  const { startDate, endDate } = toSchedule(entryContent.timing);
  return startDate < range.endDate && (entryContent.recurrence === "yearly" || endDate > range.startDate);
}

function indexFirstOccurrences(entries: CalendarEntry[]): Map<string, CalendarEntry> {
  return new Map([...entries].reverse().map((entry) => [entry.id, entry]));
}

/** Where several of `entries` name one event, the index holds the one that was written first. */
function indexByEventId(
  entries: CalendarEntry[],
  localIdsByRemoteId: Map<string, string>,
): Map<string | null, CalendarEntry> {
  const latestFirst = [...entries].sort(
    (first, second) => getWriteTime(second.notes) - getWriteTime(first.notes),
  );
  return new Map(latestFirst.map((entry) => [findEventId(entry.notes, localIdsByRemoteId), entry]));
}

/** An event that another device moves between two shared lists leaves a deleted row that refers to its entry. */
function omitReplacedEvents(events: CalendarEvent[]): CalendarEvent[] {
  const liveEntryIds = new Set<string | null>(
    events.flatMap(({ deletedAt, calendarEventId }) => (deletedAt === null && calendarEventId) || []),
  );
  return events.filter(
    ({ deletedAt, calendarEventId }) => deletedAt === null || !liveEntryIds.has(calendarEventId),
  );
}

/** Decides how the events and links follow what was added, edited and deleted in the calendar. */
export function planPull(input: PullInput): PullPlan {
  const { events, links, sharedIdsByListId, localIdsByRemoteId, entries, range, now } = input;
  const plan: PullPlan = {
    updates: [],
    additions: [],
    restoredEventIds: [],
    savedLinks: [],
    removedEntryIds: [],
  };
  const entriesById = indexFirstOccurrences(entries);
  const linksByEntryId = new Map(links.map((link) => [link.entryId, link]));
  const unlinkedEntries = [...entriesById.values()].filter(
    (entry) => !linksByEntryId.has(entry.id) && entry.recurrence !== "other",
  );
  const unlinkedEntriesByEventId = indexByEventId(unlinkedEntries, localIdsByRemoteId);
  const isReset =
    entries.length === 0 &&
    links.filter((link) => isExpectedInRange(link, range)).length >= MIN_RESET_ENTRY_COUNT;

  for (const event of omitReplacedEvents(events)) {
    const link = linksByEntryId.get(event.calendarEventId ?? "");
    const linkedEntry = link && entriesById.get(link.entryId);
    const unlinkedEntry = unlinkedEntriesByEventId.get(event.id);
    unlinkedEntriesByEventId.delete(event.id);

    if (linkedEntry) {
      // What is edited after a move must not reach the members of the list that the event left.
      if (link.isMovedOut && link.listId === event.listId) continue;
      // The link to a later duplicate is left without an event, so the push deletes that entry.
      const entry =
        unlinkedEntry && isEarlierDuplicate(unlinkedEntry, linkedEntry) ? unlinkedEntry : linkedEntry;
      if (entry.recurrence !== "other" && !isEntryUnchanged(entry, link)) pullEdits(plan, event, link, entry);
    } else if (unlinkedEntry) {
      if (link) plan.removedEntryIds.push(link.entryId);
      if (event.deletedAt !== null && getWriteTime(unlinkedEntry.notes) > Date.parse(event.deletedAt)) {
        plan.restoredEventIds.push(event.id);
      }
      const baseLink = link ?? createLink(unlinkedEntry, event.listId);
      const isMovedOut = hasMovedOutFlag(unlinkedEntry.notes) && sharedIdsByListId.has(event.listId);
      // With the entry as its own snapshot, no edit since the move is pulled.
      const entryContent = isMovedOut ? getEntryContent(unlinkedEntry) : baseLink.entryContent;
      pullEdits(plan, event, { ...baseLink, entryContent, isMovedOut }, unlinkedEntry);
    } else if (link && isExpectedInRange(link, range) && !hasLeftSharedList(event, link, sharedIdsByListId)) {
      // The entry was deleted. If the event has left a shared list, the push replaces the entry instead.
      const keepsEvent = isReset || event.deletedAt !== null || isEventEdited(event, link);
      plan.removedEntryIds.push(link.entryId);
      plan.updates.push({
        event,
        fields: { calendarEventId: null, ...(!keepsEvent && { deletedAt: now }) },
      });
    }
  }

  for (const entry of unlinkedEntries) {
    const eventId = findEventId(entry.notes, localIdsByRemoteId);
    if (eventId === null || unlinkedEntriesByEventId.get(eventId) === entry) {
      plan.additions.push({ eventId, link: createLink(entry, null) });
    }
  }
  return plan;
}
