import { selectEntity } from "../../database/entities";
import { selectDescendants } from "../../database/queries/descendants";
import { createChange } from "../../domain/changes";
import { createEntityChange, INBOX_ID, type NewEntityFields } from "../../domain/newEntities";
import { UserFacingError } from "../../domain/UserFacingError";
import type { Change, EntityFields } from "../../types/changes";
import type { EntityByType, EntityReference, EntityType, Instant } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Command } from "../core";

/** Like selectEntity, for a command that cannot proceed without the entity. */
export async function requireEntity<Type extends EntityType>(
  reader: SqlReader,
  entityType: Type,
  entityId: string,
): Promise<EntityByType[Type]> {
  const entity = await selectEntity(reader, entityType, entityId);
  if (entity === null) throw new UserFacingError(`That ${entityType} has been deleted.`);
  return entity;
}

/** Writes `changes` as they are. */
export function writeChanges(changes: Change[]): Command {
  return async () => changes;
}

export function createEntity<Type extends EntityType>(
  entityType: Type,
  entityId: string,
  fields: NewEntityFields<Type>,
): Command {
  return async ({ now }) => [createEntityChange(entityType, entityId, fields, now)];
}

/** For fields that affect no other field or entity. */
export function updateEntity<Type extends EntityType>(
  entityType: Type,
  entityId: string,
  fields: Partial<EntityFields<Type>>,
): Command {
  return writeChanges([createChange(entityType, entityId, fields)]);
}

/** Returns the changes that give `deletedAt` to an entity and to each descendant that is not deleted yet. */
export async function createDeletionChanges(
  reader: SqlReader,
  reference: EntityReference,
  deletedAt: Instant,
): Promise<Change[]> {
  const descendants = await selectDescendants(reader, reference);
  return [reference, ...descendants.filter((descendant) => descendant.deletedAt === null)].map(
    ({ entityType, entityId }) => createChange(entityType, entityId, { deletedAt }),
  );
}

/** Moves an entity and its descendants to Recently deleted. */
export function deleteEntity(entityType: EntityType, entityId: string): Command {
  return async ({ transaction, now }) => {
    if (entityId === INBOX_ID) throw new UserFacingError("Inbox can’t be deleted.");
    if ((await selectEntity(transaction, entityType, entityId)) === null) return [];
    return createDeletionChanges(transaction, { entityType, entityId }, now.toISOString());
  };
}
