import type { Change, HybridTimestamp, VersionedChange } from "../types/changes";

/** Sorts before the timestamp of any edit. */
export const DEFAULT_TIMESTAMP: HybridTimestamp = "000000000000000-00000-0";

/** Gives `change` timestamps that fill only the fields without a value, and that lose to every edit. */
export function stampAsDefaults(change: Change): VersionedChange {
  const timestamps = Object.fromEntries(Object.keys(change.fields).map((name) => [name, DEFAULT_TIMESTAMP]));
  return { ...change, timestamps };
}
