import { ENTITY_TYPES } from "../../database/entityTables";
import { purgeEntities, purgeHandledActions } from "../../database/purge";
import { getRetentionCutoff } from "../../domain/retention";
import type { EntityType, Instant } from "../../types/entities";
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
): PurgeService {
  /** Returns whether it removed any entity. */
  async function purgeType(entityType: EntityType, cutoff: Instant): Promise<boolean> {
    for (let totalCount = 0; ;) {
      const rowCount = await database.transact((transaction) =>
        purgeEntities(transaction, entityType, cutoff, BATCH_SIZE),
      );
      totalCount += rowCount;
      if (rowCount < BATCH_SIZE) return totalCount > 0;
    }
  }

  async function purgeExpired(): Promise<void> {
    const cutoff = getRetentionCutoff(adapters.clock.getNow());
    const purgedTypes: EntityType[] = [];
    for (const entityType of ENTITY_TYPES) {
      if (await purgeType(entityType, cutoff)) purgedTypes.push(entityType);
    }
    await database.transact((transaction) => purgeHandledActions(transaction, cutoff));
    // The attachment service also listens, and removes the files that no longer have a row.
    if (purgedTypes.length > 0) invalidations.emit(purgedTypes);
  }

  // The purge removes the revisions from which the system's search learns of deletions.
  return { purgeExpired, onForeground: () => updateSearch().finally(purgeExpired) };
}
