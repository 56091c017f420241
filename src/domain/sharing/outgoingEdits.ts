import { getEntityKey, isSharedEntityType } from "./replica";
import type { SharedEntityType } from "./sharedChange";
import type { AppliedChange } from "../../types/changes";
import type { Entity } from "../../types/entities";

/**
 * What a local write means for one shared list. "create" (also a restore) and "enter" (from another
 * list) send every field, "update" sends `fieldNames`, and "leave" sends only a deletion.
 */
export type OutgoingEdit = {
  kind: "create" | "enter" | "update" | "leave";
  entityType: SharedEntityType;
  entityId: string;
  fieldNames: string[];
};

type EntityWrite = Omit<OutgoingEdit, "kind"> & { previous: Entity | null; current: Entity };

/** Combines the changes to each shareable entity into one write. */
function combineChanges(changes: AppliedChange[]): EntityWrite[] {
  const writes = new Map<string, EntityWrite>();
  for (const { entityType, entityId, fields, previous, current } of changes) {
    if (!isSharedEntityType(entityType)) continue;
    const key = getEntityKey(entityType, entityId);
    const earlier = writes.get(key) ?? { previous, fieldNames: [] };
    const fieldNames = [...earlier.fieldNames, ...Object.keys(fields)];
    writes.set(key, { entityType, entityId, fieldNames, previous: earlier.previous, current });
  }
  return [...writes.values()];
}

function getEditKind(
  { entityType, previous, current }: EntityWrite,
  listId: string,
): OutgoingEdit["kind"] | null {
  if (entityType === "list") return current.id === listId ? "update" : null;
  const isInList = (entity: Entity | null): boolean =>
    entity !== null && "listId" in entity && entity.listId === listId;
  if (!isInList(current)) return isInList(previous) ? "leave" : null;
  if (current.deletedAt !== null) return isInList(previous) ? "update" : null;
  if (previous === null) return "create";
  if (!isInList(previous)) return "enter";
  return previous.deletedAt === null ? "update" : "create";
}

export function restoresList(changes: AppliedChange[], listId: string): boolean {
  return changes.some(
    ({ entityType, entityId, previous, current }) =>
      entityType === "list" &&
      entityId === listId &&
      Boolean(previous?.deletedAt) &&
      current.deletedAt === null,
  );
}

/** Restoring the list sends nothing for the items that come back with it, because deleting it sent nothing. */
export function getOutgoingEdits(changes: AppliedChange[], listId: string): OutgoingEdit[] {
  const isListRestored = restoresList(changes, listId);
  return combineChanges(changes).flatMap((write) => {
    const { entityType, entityId, fieldNames } = write;
    const kind = getEditKind(write, listId);
    const isRestoredWithList = isListRestored && fieldNames.every((name) => name === "deletedAt");
    return kind === null || isRestoredWithList ? [] : { kind, entityType, entityId, fieldNames };
  });
}
