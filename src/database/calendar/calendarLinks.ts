import type { EntryContent } from "../../types/adapters/calendar";
import type { CalendarLink, EventContent } from "../../types/calendar";
import type { SqlReader, SqlTransaction, SqlValue } from "../../types/sql";
import { JSON_VALUES } from "../entities";

type LinkRow = Pick<CalendarLink, "entryId" | "listId"> & {
  eventContent: string;
  entryContent: string;
  isMovedOut: number;
};

async function selectLinks(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<CalendarLink[]> {
  const rows = await reader.selectRows<LinkRow>(`SELECT * FROM calendarLinks ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    eventContent: JSON.parse(row.eventContent) as EventContent,
    entryContent: JSON.parse(row.entryContent) as EntryContent,
    isMovedOut: row.isMovedOut === 1,
  }));
}

export function selectLinksByEntryId(reader: SqlReader, entryIds: string[]): Promise<CalendarLink[]> {
  return selectLinks(reader, `WHERE entryId IN ${JSON_VALUES}`, [JSON.stringify(entryIds)]);
}

/** Returns the links whose event is deleted, purged, or linked to another entry. */
export function selectOrphanedLinks(reader: SqlReader): Promise<CalendarLink[]> {
  return selectLinks(
    reader,
    "WHERE NOT EXISTS (SELECT 1 FROM events WHERE calendarEventId = entryId AND deletedAt IS NULL)",
  );
}

export async function writeCalendarLinks(
  transaction: SqlTransaction,
  savedLinks: CalendarLink[],
  removedEntryIds: string[],
): Promise<void> {
  if (savedLinks.length === 0 && removedEntryIds.length === 0) return;
  await transaction.runStatement(`DELETE FROM calendarLinks WHERE entryId IN ${JSON_VALUES}`, [
    JSON.stringify(removedEntryIds),
  ]);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO calendarLinks (entryId, eventContent, entryContent, listId, isMovedOut)
     SELECT value ->> 'entryId', value ->> 'eventContent', value ->> 'entryContent', value ->> 'listId',
       value ->> 'isMovedOut'
     FROM json_each(?)`,
    [JSON.stringify(savedLinks)],
  );
}

export function deleteCalendarLinks(transaction: SqlTransaction): Promise<void> {
  return transaction.runStatement("DELETE FROM calendarLinks");
}
