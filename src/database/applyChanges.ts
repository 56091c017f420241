import { selectEntitiesById, upsertEntities } from "./entities";
import { ENTITY_TYPES, getColumnNames } from "./entityTables";
import { selectFieldTimestamps, writeFieldTimestamps } from "./entityVersions";
import { advanceHybridClock } from "./hybridClockState";
import type { AppliedChange, FieldTimestamps, VersionedChange } from "../types/changes";
import type { Entity, EntityType } from "../types/entities";
import type { SqlTransaction } from "../types/sql";
import { updateSearchIndex } from "./search/updateSearchIndex";

/** Last write wins per field. Returns null when no field wins or `change` is too partial to create the entity. */
function mergeChange(
  change: VersionedChange,
  previous: Entity | null,
  storedTimestamps: FieldTimestamps,
  now: Date,
): AppliedChange | null {
  const { entityType, entityId, updatedAt = now.toISOString() } = change;
  const winningEntries = Object.entries(change.fields).filter(
    ([name, value]) =>
      value !== undefined && (change.timestamps[name] ?? "") > (storedTimestamps[name] ?? ""),
  );
  if (winningEntries.length === 0) return null;

  const fields = Object.fromEntries(winningEntries);
  const current = { ...previous, ...fields, id: entityId, updatedAt };
  if (!getColumnNames(entityType).every((name) => name in current)) return null;

  const timestamps = Object.fromEntries(winningEntries.map(([name]) => [name, change.timestamps[name]]));
  return { entityType, entityId, fields, timestamps, previous, current } as AppliedChange;
}

async function applyChangesOfType(
  transaction: SqlTransaction,
  entityType: EntityType,
  changes: VersionedChange[],
  now: Date,
): Promise<AppliedChange[]> {
  const entityIds = changes.map((change) => change.entityId);
  const storedEntities = await selectEntitiesById(transaction, entityType, entityIds);
  const entitiesById = new Map(storedEntities.map((entity) => [entity.id, entity]));
  const timestampsById = await selectFieldTimestamps(transaction, entityType, entityIds);

  const appliedChanges: AppliedChange[] = [];
  for (const change of changes) {
    const storedTimestamps = timestampsById.get(change.entityId) ?? {};
    const applied = mergeChange(change, entitiesById.get(change.entityId) ?? null, storedTimestamps, now);
    if (applied === null) continue;
    entitiesById.set(change.entityId, applied.current);
    timestampsById.set(change.entityId, { ...storedTimestamps, ...applied.timestamps });
    appliedChanges.push(applied);
  }

  const writtenIds = new Set(appliedChanges.map((change) => change.entityId));
  await upsertEntities(
    transaction,
    entityType,
    [...entitiesById.values()].filter(({ id }) => writtenIds.has(id)),
  );
  await writeFieldTimestamps(
    transaction,
    entityType,
    [...timestampsById].filter(([id]) => writtenIds.has(id)),
  );
  return appliedChanges;
}

/**
 * The only writer of entities. Writes the rows, their field timestamps and their search text, with a
 * number of statements that does not depend on the number of changes.
 */
export async function applyChanges(
  transaction: SqlTransaction,
  changes: VersionedChange[],
  now: Date,
): Promise<AppliedChange[]> {
  let appliedChanges: AppliedChange[] = [];
  for (const entityType of ENTITY_TYPES) {
    const changesOfType = changes.filter((change) => change.entityType === entityType);
    if (changesOfType.length === 0) continue;
    appliedChanges = appliedChanges.concat(
      await applyChangesOfType(transaction, entityType, changesOfType, now),
    );
  }
  await advanceHybridClock(transaction, changes);
  await updateSearchIndex(transaction, appliedChanges);
  return appliedChanges;
}
