import { createNextTimestamp } from "../domain/hybridClock";
import type { Change, HybridTimestamp, VersionedChange } from "../types/changes";
import type { SqlReader, SqlTransaction } from "../types/sql";

type HybridClock = { nodeId: string; latestTimestamp: HybridTimestamp };

export async function selectHybridClock(reader: SqlReader): Promise<HybridClock> {
  const [clock] = await reader.selectRows<HybridClock>("SELECT nodeId, latestTimestamp FROM hybridClock");
  if (!clock) throw new Error("The hybridClock table has no row.");
  return clock;
}

/** Gives each of `changes` a timestamp that is later than any that this database has seen. */
export async function stampChanges(
  reader: SqlReader,
  changes: Change[],
  now: Date,
): Promise<VersionedChange[]> {
  if (changes.length === 0) return [];
  const clock = await selectHybridClock(reader);
  let timestamp = clock.latestTimestamp;
  return changes.map((change) => {
    timestamp = createNextTimestamp(timestamp, now, clock.nodeId);
    const timestamps = Object.fromEntries(Object.keys(change.fields).map((name) => [name, timestamp]));
    return { ...change, timestamps };
  });
}

function writeLatestTimestamp(transaction: SqlTransaction, timestamp: HybridTimestamp): Promise<void> {
  return transaction.runStatement("UPDATE hybridClock SET latestTimestamp = max(latestTimestamp, ?)", [
    timestamp,
  ]);
}

/** Records the highest timestamp of `changes`, so that every later local change wins over them. */
export async function advanceHybridClock(
  transaction: SqlTransaction,
  changes: VersionedChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const highestTimestamp = changes
    .flatMap((change) => Object.values(change.timestamps))
    .reduce((highest, timestamp) => (timestamp > highest ? timestamp : highest), "");
  await writeLatestTimestamp(transaction, highestTimestamp);
}

/** Returns a timestamp later than any that this database has seen, and advances the clock to it. */
export async function takeTimestamp(transaction: SqlTransaction, now: Date): Promise<HybridTimestamp> {
  const { nodeId, latestTimestamp } = await selectHybridClock(transaction);
  const timestamp = createNextTimestamp(latestTimestamp, now, nodeId);
  await writeLatestTimestamp(transaction, timestamp);
  return timestamp;
}
