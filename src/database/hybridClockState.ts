import { createNextTimestamp } from "../domain/hybridClock";
import type { Change, VersionedChange } from "../types/changes";
import type { SqlReader, SqlTransaction } from "../types/sql";

/** Gives each of `changes` a timestamp that is later than any that this database has seen. */
export async function stampChanges(
  reader: SqlReader,
  changes: Change[],
  now: Date,
): Promise<VersionedChange[]> {
  const [clock] = await reader.selectRows<{ nodeId: string; latestTimestamp: string }>(
    "SELECT nodeId, latestTimestamp FROM hybridClock",
  );
  if (!clock) throw new Error("The hybridClock table has no row.");
  let timestamp = clock.latestTimestamp;
  return changes.map((change) => {
    timestamp = createNextTimestamp(timestamp, now, clock.nodeId);
    const timestamps = Object.fromEntries(Object.keys(change.fields).map((name) => [name, timestamp]));
    return { ...change, timestamps };
  });
}

/** Records the highest timestamp of `changes`, so that every later local change wins over them. */
export function advanceHybridClock(transaction: SqlTransaction, changes: VersionedChange[]): Promise<void> {
  const highestTimestamp = changes
    .flatMap((change) => Object.values(change.timestamps))
    .reduce((highest, timestamp) => (timestamp > highest ? timestamp : highest), "");
  return transaction.runStatement("UPDATE hybridClock SET latestTimestamp = max(latestTimestamp, ?)", [
    highestTimestamp,
  ]);
}
