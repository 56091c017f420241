import { SHARED_FIELD_SCHEMAS, type SharedEntityType, type SharedFields } from "./sharedChange";
import type { FieldTimestamps } from "../../types/changes";

export type VersionedFields = { fields: SharedFields; timestamps: FieldTimestamps };

/**
 * An entity as the share knows it. `localId` names the row that shows it on this device, and differs
 * from `remoteId` when that id was taken by something outside the shared list.
 */
export type Replica = VersionedFields & {
  entityType: SharedEntityType;
  remoteId: string;
  localId: string | null;
};

/** The field that names an entity's parent task, which holds a local id in a row and a remote id in a change. */
export const PARENT_FIELDS: Partial<Record<SharedEntityType, string>> = {
  task: "parentTaskId",
  question: "taskId",
};

export function isSharedEntityType(entityType: string): entityType is SharedEntityType {
  return entityType in SHARED_FIELD_SCHEMAS;
}

export function getEntityKey(entityType: string, entityId: string | null): string {
  return `${entityType}/${entityId}`;
}

export function createReplica(
  entityType: SharedEntityType,
  remoteId: string,
  localId: string | null,
): Replica {
  return { entityType, remoteId, localId, fields: {}, timestamps: {} };
}

export function getParentId(entityType: SharedEntityType, fields: SharedFields): string | null {
  const parentId = fields[PARENT_FIELDS[entityType] ?? ""];
  return typeof parentId === "string" ? parentId : null;
}

export function filterFields(source: VersionedFields, isKept: (name: string) => boolean): VersionedFields {
  return {
    fields: Object.fromEntries(Object.entries(source.fields).filter(([name]) => isKept(name))),
    timestamps: Object.fromEntries(Object.entries(source.timestamps).filter(([name]) => isKept(name))),
  };
}

export function pickSharedFields(entityType: SharedEntityType, source: VersionedFields): VersionedFields {
  return filterFields(source, (name) => name in SHARED_FIELD_SCHEMAS[entityType].shape);
}

/** Last write wins per field, so the order of merges does not affect the result. */
export function mergeIntoReplica(replica: Replica, change: VersionedFields): Replica {
  const winners = filterFields(
    change,
    (name) => (change.timestamps[name] ?? "") > (replica.timestamps[name] ?? ""),
  );
  return {
    ...replica,
    fields: { ...replica.fields, ...winners.fields },
    timestamps: { ...replica.timestamps, ...winners.timestamps },
  };
}

/** False also while the change that creates the entity has not arrived. */
export function isLiveReplica({ entityType, fields }: Replica): boolean {
  const fieldNames = Object.keys(SHARED_FIELD_SCHEMAS[entityType].shape);
  return fields.deletedAt === null && fieldNames.every((name) => name in fields);
}
