import type { EntryContent } from "../../types/adapters/calendar";
import type { CalendarLink, EventContent } from "../../types/calendar";
import type { CalendarEvent } from "../../types/entities";
import type { SqlReader, SqlTransaction } from "../../types/sql";
import { JSON_VALUES, selectEntities } from "../entities";

export type SyncRecords = { events: CalendarEvent[]; links: CalendarLink[] };

/** Returns every event, deleted ones too, and every link. */
export async function selectSyncRecords(reader: SqlReader): Promise<SyncRecords> {
  const rows = await reader.selectRows<Record<keyof CalendarLink, string>>("SELECT * FROM calendarLinks");
  return {
    events: await selectEntities(reader, "event", ""),
    links: rows.map((row) => ({
      entryId: row.entryId,
      eventContent: JSON.parse(row.eventContent) as EventContent,
      entryContent: JSON.parse(row.entryContent) as EntryContent,
    })),
  };
}

export async function writeCalendarLinks(
  transaction: SqlTransaction,
  savedLinks: CalendarLink[],
  removedEntryIds: string[],
): Promise<void> {
  await transaction.runStatement(`DELETE FROM calendarLinks WHERE entryId IN ${JSON_VALUES}`, [
    JSON.stringify(removedEntryIds),
  ]);
  await transaction.runStatement(
    `INSERT OR REPLACE INTO calendarLinks
     SELECT value ->> 'entryId', value ->> 'eventContent', value ->> 'entryContent' FROM json_each(?)`,
    [JSON.stringify(savedLinks)],
  );
}

export function deleteCalendarLinks(transaction: SqlTransaction): Promise<void> {
  return transaction.runStatement("DELETE FROM calendarLinks");
}
