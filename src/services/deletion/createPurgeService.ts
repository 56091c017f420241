import { purgeEntities, purgeHandledActions, selectExpiredTypes } from "../../database/purge";
import { getRetentionCutoff } from "../../domain/retention";
import type { EntityType, Instant } from "../../types/entities";
import type { FileCleanup } from "../attachments/fileCleanup";
import type { Core, Service } from "../core";
import type { SystemService } from "../system/createSystemService";

/** Each batch is a transaction of its own, so that a large purge does not hold up the screens' queries. */
const BATCH_SIZE = 500;

export type PurgeService = Service & {
  /** Permanently removes every entity that is past the retention period. */
  purgeExpired: () => Promise<void>;
};

export function createPurgeService(
  { adapters, database, invalidations }: Core,
  { updateSearch }: Pick<SystemService, "updateSearch">,
  { removeOrphanedFiles }: Pick<FileCleanup, "removeOrphanedFiles">,
): PurgeService {
  async function purgeType(entityType: EntityType, cutoff: Instant): Promise<void> {
    let rowCount = BATCH_SIZE;
    while (rowCount === BATCH_SIZE) {
      rowCount = await database.transact((transaction) =>
        purgeEntities(transaction, entityType, cutoff, BATCH_SIZE),
      );
    }
  }

  async function purgeExpired(): Promise<void> {
    const cutoff = getRetentionCutoff(adapters.clock.getNow());
    const expiredTypes = await database.transact(async (transaction) => {
      await purgeHandledActions(transaction, cutoff);
      return selectExpiredTypes(transaction, cutoff);
    });
    if (expiredTypes.length === 0) return;
    for (const entityType of expiredTypes) await purgeType(entityType, cutoff);
    invalidations.emit(expiredTypes);
    if (expiredTypes.includes("attachment")) await removeOrphanedFiles();
  }

  // The purge removes the revisions from which the system's search learns of deletions.
  return { purgeExpired, onForeground: () => updateSearch().finally(purgeExpired) };
}
