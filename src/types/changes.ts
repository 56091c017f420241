import type { EntityByType, EntityType, Instant } from "./entities";

/** The writable fields of an entity. The write path sets updatedAt. */
export type EntityFields<Type extends EntityType> = Omit<EntityByType[Type], "id" | "updatedAt">;

/** New values for some fields of one entity. A change that has every field may create the entity. */
export type Change<Type extends EntityType = EntityType> = {
  [Key in Type]: { entityType: Key; entityId: string; fields: Partial<EntityFields<Key>> };
}[Type];

/** A hybrid logical clock timestamp. Of two, the later one sorts higher as a string. */
export type HybridTimestamp = string;

export type FieldTimestamps = Record<string, HybridTimestamp>;

/** A change with one timestamp per field. A field is written only if its timestamp is the latest. */
export type VersionedChange = Change & {
  timestamps: FieldTimestamps;
  /** Defaults to the time of the write. */
  updatedAt?: Instant;
};

/** "remote" is another member's change; everything else on this device is "local". */
export type ChangeOrigin = "local" | "remote";

/** What the write path did with one change: `fields` and `timestamps` hold only the written fields. */
export type AppliedChange = {
  [Key in EntityType]: Change<Key> & {
    timestamps: FieldTimestamps;
    /** Null when the change created the entity. */
    previous: EntityByType[Key] | null;
    current: EntityByType[Key];
  };
}[EntityType];
