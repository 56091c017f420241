import type { EntityType, Instant } from "./entities";

export type EntityCounts = Record<EntityType, number>;

/** What a backup holds, and what restoring it would do on this device. */
export type BackupSummary = {
  createdAt: Instant;
  entityCounts: EntityCounts;
  /** Items that this device does not have. */
  newCount: number;
  /** Items that were deleted here, and would come back. */
  deletedCount: number;
  /** Items that this device has, and whose fields would be merged. */
  existingCount: number;
  /** Attachments whose file was already missing when the backup was made. */
  missingFileCount: number;
};

export type BackupActivity = { kind: "exporting" | "backingUp" | "checking" | "restoring"; percent: number };
