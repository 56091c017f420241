import { selectLinksByEntryId, selectOrphanedLinks } from "./calendarLinks";
import { findEventId } from "../../domain/calendar/entryNotes";
import type { CalendarEntry } from "../../types/adapters/calendar";
import type { CalendarLink, SharedIdsByListId } from "../../types/calendar";
import type { CalendarDate, CalendarEvent } from "../../types/entities";
import type { SqlReader, SqlTransaction } from "../../types/sql";
import { JSON_VALUES, selectEntities } from "../entities";
import { selectLatestRevision } from "../entityVersions";
import { selectMetadata, writeMetadata } from "../metadata";
import { selectRemoteEventIds } from "../sharing/replicas";
import { selectShares } from "../sharing/shares";

const PUSHED_REVISION_KEY = "calendarPushedRevision";

type SyncRecords = { events: CalendarEvent[]; links: CalendarLink[]; sharedIdsByListId: SharedIdsByListId };

type PullRecords = SyncRecords & { localIdsByRemoteId: Map<string, string> };

type PushRecords = SyncRecords & {
  orphanedLinks: CalendarLink[];
  remoteIdsByLocalId: Map<string, string>;
  revision: number;
};

async function selectSyncRecords(
  reader: SqlReader,
  events: CalendarEvent[],
  otherEntryIds: string[] = [],
): Promise<SyncRecords> {
  const entryIds = events.flatMap(({ calendarEventId }) => calendarEventId ?? []);
  return {
    events,
    links: await selectLinksByEntryId(reader, [...entryIds, ...otherEntryIds]),
    sharedIdsByListId: new Map(
      (await selectShares(reader)).map(({ listId, sharedId }) => [listId, sharedId]),
    ),
  };
}

/** Selects the events that can occur from `startDate` on, and those of `entries`, deleted or not. */
export async function selectPullRecords(
  reader: SqlReader,
  entries: CalendarEntry[],
  startDate: CalendarDate,
): Promise<PullRecords> {
  const entryIds = entries.map(({ id }) => id);
  const localIdsByRemoteId = new Map(
    [...(await selectRemoteEventIds(reader))].map(([localId, remoteId]) => [remoteId, localId]),
  );
  const events = await selectEntities(
    reader,
    "event",
    `WHERE rowid IN (
       SELECT rowid FROM events WHERE deletedAt IS NULL AND endDate >= ?
       UNION ALL SELECT rowid FROM events WHERE kind = 'birthday' AND deletedAt IS NULL
       UNION ALL SELECT rowid FROM events WHERE calendarEventId IN ${JSON_VALUES}
       UNION ALL SELECT rowid FROM events WHERE id IN ${JSON_VALUES}
     )`,
    [
      startDate,
      JSON.stringify(entryIds),
      JSON.stringify(entries.flatMap(({ notes }) => findEventId(notes, localIdsByRemoteId) ?? [])),
    ],
  );
  return { ...(await selectSyncRecords(reader, events, entryIds)), localIdsByRemoteId };
}

/** Selects the live events that were written after the pushed revision. `revision` is the one to store next. */
export async function selectPushRecords(reader: SqlReader): Promise<PushRecords> {
  // The unary plus keeps SQLite off the entityType index, which would scan every event.
  const events = await selectEntities(
    reader,
    "event",
    `WHERE id IN (SELECT entityId FROM entityVersions WHERE revision > ? AND +entityType = 'event')
     AND deletedAt IS NULL ORDER BY rowid`,
    [Number(await selectMetadata(reader, PUSHED_REVISION_KEY))],
  );
  return {
    ...(await selectSyncRecords(reader, events)),
    orphanedLinks: await selectOrphanedLinks(reader),
    remoteIdsByLocalId: await selectRemoteEventIds(reader),
    revision: await selectLatestRevision(reader),
  };
}

export function writePushedRevision(transaction: SqlTransaction, revision: number): Promise<void> {
  return writeMetadata(transaction, PUSHED_REVISION_KEY, String(revision));
}
