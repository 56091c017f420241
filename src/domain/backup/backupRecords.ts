import { BACKUP_FIELD_SCHEMAS, type BackupRecord } from "./backupFormat";
import type { FieldTimestamps, VersionedChange } from "../../types/changes";
import type { Entity, EntityType, Instant } from "../../types/entities";
import { DEFAULT_TIMESTAMP } from "../defaultTimestamps";
import { INBOX_ID } from "../newEntities";

/** The initial values of the fields that have a meaning on one device only. */
const DEVICE_FIELDS: Partial<Record<EntityType, Record<string, null>>> = {
  list: { sharedId: null },
  event: { calendarEventId: null },
};

/** The record is never deleted, even if `entity` was deleted while the backup was being written. */
export function toBackupRecord(
  entityType: EntityType,
  entity: Entity,
  timestamps: FieldTimestamps,
): BackupRecord {
  const values: Record<string, unknown> = { ...entity, deletedAt: null };
  const timestamp = timestamps.createdAt ?? DEFAULT_TIMESTAMP;
  const record: BackupRecord = {
    id: entity.id,
    updatedAt: entity.updatedAt,
    fields: {},
    timestamp,
    fieldTimestamps: {},
  };
  for (const name of Object.keys(BACKUP_FIELD_SCHEMAS[entityType].shape)) {
    const fieldTimestamp = timestamps[name] ?? timestamp;
    record.fields[name] = values[name];
    if (fieldTimestamp !== timestamp) record.fieldTimestamps[name] = fieldTimestamp;
  }
  return record;
}

/** Returns the change that merges `record`. It never replaces a stored value of a device field. */
export function toRestoreChange(
  entityType: EntityType,
  record: BackupRecord,
  updatedAt: Instant,
): VersionedChange {
  const fields: BackupRecord["fields"] =
    record.id === INBOX_ID ? { isFavorite: record.fields.isFavorite } : { ...record.fields };
  const timestamps: FieldTimestamps = {};
  for (const name of Object.keys(fields)) timestamps[name] = record.fieldTimestamps[name] ?? record.timestamp;
  for (const [name, value] of Object.entries(DEVICE_FIELDS[entityType] ?? {})) {
    fields[name] = value;
    timestamps[name] = DEFAULT_TIMESTAMP;
  }
  return { entityType, entityId: record.id, fields, timestamps, updatedAt };
}
