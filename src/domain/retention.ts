import { DELETED_RETENTION_DAYS } from "./limits";
import type { Instant } from "../types/entities";

const DAY_MS = 86_400_000;

/** An entity deleted at or before the returned instant can no longer be restored. */
export function getRetentionCutoff(now: Date): Instant {
  return new Date(now.getTime() - DELETED_RETENTION_DAYS * DAY_MS).toISOString();
}

/** Returns the days until an entity deleted at `deletedAt` is purged, rounded up. */
export function countDaysUntilPurge(deletedAt: Instant, now: Date): number {
  const dayCount = Math.ceil((Date.parse(deletedAt) - Date.parse(getRetentionCutoff(now))) / DAY_MS);
  return Math.max(1, Math.min(DELETED_RETENTION_DAYS, dayCount));
}
