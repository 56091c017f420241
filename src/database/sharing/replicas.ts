import type { Replica } from "../../domain/sharing/replica";
import type { SqlReader, SqlTransaction, SqlValue } from "../../types/sql";
import { JSON_VALUES } from "../entities";

type ReplicaRow = Omit<Replica, "fields" | "timestamps"> & { fields: string; timestamps: string };

const INSERT_REPLICAS = `
  INSERT INTO replicas (sharedId, isDirty, entityType, remoteId, localId, fields, timestamps)
  SELECT ?, ?, value ->> 'entityType', value ->> 'remoteId', value ->> 'localId', value -> 'fields', value -> 'timestamps'
  FROM json_each(?) WHERE true`;

async function selectReplicas(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<Replica[]> {
  const sql = `SELECT entityType, remoteId, localId, fields, timestamps FROM replicas ${clauses}`;
  return (await reader.selectRows<ReplicaRow>(sql, parameters)).map((row) => ({
    ...row,
    fields: JSON.parse(row.fields) as Replica["fields"],
    timestamps: JSON.parse(row.timestamps) as Replica["timestamps"],
  }));
}

export function selectReplicasBy(
  reader: SqlReader,
  sharedId: string,
  column: "remoteId" | "localId" | "parentId",
  ids: string[],
): Promise<Replica[]> {
  const clauses = `WHERE sharedId = ? AND ${column} IN ${JSON_VALUES} AND ${column} IS NOT NULL`;
  return selectReplicas(reader, clauses, [sharedId, JSON.stringify(ids)]);
}

/** Returns the replicas that may differ from their rows, in the order in which they were first seen. */
export function selectDirtyReplicas(reader: SqlReader, sharedId: string): Promise<Replica[]> {
  return selectReplicas(reader, "WHERE sharedId = ? AND isDirty = 1 ORDER BY rowid", [sharedId]);
}

/** Returns the remote id, by local id, of each live event in a shared list whose two ids differ. */
export async function selectRemoteEventIds(reader: SqlReader): Promise<Map<string, string>> {
  const rows = await reader.selectRows<{ localId: string; remoteId: string }>(
    `SELECT localId, remoteId FROM shares
     CROSS JOIN events ON events.listId = shares.listId AND events.deletedAt IS NULL
     CROSS JOIN replicas ON replicas.sharedId = shares.sharedId AND localId = events.id AND entityType = 'event'
     WHERE remoteId <> localId`,
  );
  return new Map(rows.map(({ localId, remoteId }) => [localId, remoteId]));
}

/** Stores the fields of `replicas` and marks them dirty. */
export function writeReplicaFields(
  transaction: SqlTransaction,
  sharedId: string,
  replicas: Replica[],
): Promise<void> {
  return transaction.runStatement(
    `${INSERT_REPLICAS} ON CONFLICT (sharedId, remoteId, entityType)
     DO UPDATE SET fields = excluded.fields, timestamps = excluded.timestamps, isDirty = 1`,
    [sharedId, 1, JSON.stringify(replicas)],
  );
}

function serializeIds(replicas: Replica[]): string {
  return JSON.stringify(replicas.map((replica) => ({ ...replica, fields: {}, timestamps: {} })));
}

/** Stores the localId of `replicas`, and none of their fields. */
export function writeLocalIds(
  transaction: SqlTransaction,
  sharedId: string,
  replicas: Replica[],
): Promise<void> {
  return transaction.runStatement(
    `${INSERT_REPLICAS} ON CONFLICT (sharedId, remoteId, entityType) DO UPDATE SET localId = excluded.localId`,
    [sharedId, 0, serializeIds(replicas)],
  );
}

/** Like writeLocalIds, but skips a replica if either of its ids is in use. */
export function reserveLocalIds(
  transaction: SqlTransaction,
  sharedId: string,
  replicas: Replica[],
): Promise<void> {
  return transaction.runStatement(`${INSERT_REPLICAS} ON CONFLICT DO NOTHING`, [
    sharedId,
    0,
    serializeIds(replicas),
  ]);
}

export function markReplicasDirty(transaction: SqlTransaction, sharedId: string): Promise<void> {
  return transaction.runStatement("UPDATE replicas SET isDirty = 1 WHERE sharedId = ?", [sharedId]);
}

export function markReplicasClean(transaction: SqlTransaction, sharedId: string): Promise<void> {
  return transaction.runStatement("UPDATE replicas SET isDirty = 0 WHERE sharedId = ? AND isDirty = 1", [
    sharedId,
  ]);
}

export async function hasDirtyReplicas(reader: SqlReader, sharedId: string): Promise<boolean> {
  const rows = await reader.selectRows("SELECT 1 FROM replicas WHERE sharedId = ? AND isDirty = 1 LIMIT 1", [
    sharedId,
  ]);
  return rows.length > 0;
}
