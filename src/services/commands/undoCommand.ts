import { selectDescendants } from "../../database/queries/descendants";
import { createChange } from "../../domain/changes";
import type { Change } from "../../types/changes";
import type { Command } from "../core";

/**
 * Writes `undoChanges`, which an earlier command returned. What has since been added to an entity that
 * they remove goes to Recently deleted, because no screen could show it.
 */
export function undoCommand(undoChanges: Change[]): Command {
  return async ({ transaction, now }) => {
    const undoneIds = new Set(undoChanges.map(({ entityId }) => entityId));
    const visitedIds = new Set<string>();
    const orphanDeletions: Change[] = [];

    // Reversed, a list comes before its tasks, so that its one query covers them.
    for (const change of [...undoChanges].reverse()) {
      if (!change.fields.deletedAt || visitedIds.has(change.entityId)) continue;
      for (const { entityType, entityId, deletedAt } of await selectDescendants(transaction, change)) {
        visitedIds.add(entityId);
        if (deletedAt !== null || undoneIds.has(entityId)) continue;
        orphanDeletions.push(createChange(entityType, entityId, { deletedAt: now.toISOString() }));
      }
    }
    return [...undoChanges, ...orphanDeletions];
  };
}
