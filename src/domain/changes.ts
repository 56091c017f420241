import type { AppliedChange, Change, EntityFields } from "../types/changes";
import type { EntityType, Instant } from "../types/entities";

/**
 * The deletedAt of an entity that cannot be restored, such as one whose creation was undone.
 * It is past the retention period, so Recently deleted omits the entity and the next purge removes it.
 */
export const DISCARDED_AT: Instant = new Date(0).toISOString();

export function createChange<Type extends EntityType>(
  entityType: Type,
  entityId: string,
  fields: Partial<EntityFields<Type>>,
): Change {
  return { entityType, entityId, fields };
}

function invertChange({ entityType, entityId, fields, previous }: AppliedChange): Change {
  if (previous === null) return createChange(entityType, entityId, { deletedAt: DISCARDED_AT });
  const previousEntries = Object.entries(previous).filter(([name]) => name in fields);
  return createChange(entityType, entityId, Object.fromEntries(previousEntries));
}

/** Returns the changes that restore exactly the fields that `appliedChanges` wrote. */
export function invertChanges(appliedChanges: AppliedChange[]): Change[] {
  return appliedChanges.map(invertChange).reverse();
}
