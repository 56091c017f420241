import type { SharedChange } from "../../domain/sharing/sharedChange";
import type { SqlReader, SqlTransaction, SqlValue } from "../../types/sql";
import { JSON_VALUES } from "../entities";

export type OutboxState = "queued" | "sent" | "rejected";
export type OutboxEntry = { change: SharedChange; state: OutboxState };

async function selectEntries(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<OutboxEntry[]> {
  const sql = `SELECT change, state FROM outbox ${clauses}`;
  const rows = await reader.selectRows<{ change: string; state: OutboxState }>(sql, parameters);
  return rows.map(({ change, state }) => ({ change: JSON.parse(change) as SharedChange, state }));
}

/** Returns the oldest queued changes. */
export async function selectQueuedChanges(
  reader: SqlReader,
  sharedId: string,
  limit: number,
): Promise<SharedChange[]> {
  const clauses = "WHERE sharedId = ? AND state = 'queued' ORDER BY sequence LIMIT ?";
  return (await selectEntries(reader, clauses, [sharedId, limit])).map(({ change }) => change);
}

export function selectOutboxEntries(
  reader: SqlReader,
  sharedId: string,
  remoteIds: string[],
): Promise<OutboxEntry[]> {
  const clauses = `WHERE sharedId = ? AND remoteId IN ${JSON_VALUES}`;
  return selectEntries(reader, clauses, [sharedId, JSON.stringify(remoteIds)]);
}

export async function countQueuedChanges(reader: SqlReader, sharedId: string): Promise<number> {
  const [row] = await reader.selectRows<{ changeCount: number }>(
    "SELECT count(*) AS changeCount FROM outbox WHERE sharedId = ? AND state = 'queued'",
    [sharedId],
  );
  return row?.changeCount ?? 0;
}

/** Returns the title of each live entity that has a rejected change. */
export async function selectRejectedTitles(reader: SqlReader, sharedId: string): Promise<string[]> {
  const rows = await reader.selectRows<{ title: string }>(
    `WITH rejected AS (
       SELECT localId FROM outbox JOIN replicas USING (sharedId, remoteId)
       WHERE sharedId = ? AND state = 'rejected'
     )
     SELECT name AS title FROM lists WHERE id IN rejected
     UNION ALL SELECT title FROM tasks WHERE id IN rejected AND deletedAt IS NULL
     UNION ALL SELECT title FROM events WHERE id IN rejected AND deletedAt IS NULL
     UNION ALL SELECT text FROM questions WHERE id IN rejected AND deletedAt IS NULL`,
    [sharedId],
  );
  return rows.map(({ title }) => title);
}

export function enqueueChanges(
  transaction: SqlTransaction,
  sharedId: string,
  changes: SharedChange[],
): Promise<void> {
  return transaction.runStatement(
    `INSERT INTO outbox (sharedId, changeId, remoteId, change)
     SELECT ?, value ->> 'changeId', value ->> 'entityId', value FROM json_each(?)`,
    [sharedId, JSON.stringify(changes)],
  );
}

export function writeOutboxState(
  transaction: SqlTransaction,
  changeIds: string[],
  state: OutboxState,
): Promise<void> {
  const sql = `UPDATE outbox SET state = ? WHERE changeId IN ${JSON_VALUES}`;
  return transaction.runStatement(sql, [state, JSON.stringify(changeIds)]);
}

export function requeueRejectedChanges(transaction: SqlTransaction, sharedId: string): Promise<void> {
  const sql = "UPDATE outbox SET state = 'queued' WHERE sharedId = ? AND state = 'rejected'";
  return transaction.runStatement(sql, [sharedId]);
}

export function deleteOutboxEntries(
  transaction: SqlTransaction,
  sharedId: string,
  changeIds: string[],
): Promise<void> {
  // The unary plus keeps SQLite on the changeId index.
  const sql = `DELETE FROM outbox WHERE +sharedId = ? AND changeId IN ${JSON_VALUES}`;
  return transaction.runStatement(sql, [sharedId, JSON.stringify(changeIds)]);
}
