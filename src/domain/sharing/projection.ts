import { isLiveReplica, type Replica, type VersionedFields } from "./replica";
import type { SharedEntityType, SharedFields } from "./sharedChange";
import type { HybridTimestamp, VersionedChange } from "../../types/changes";

/** The fields that stay on the device, for a row that another member created. */
const LOCAL_DEFAULTS: Record<SharedEntityType, SharedFields> = {
  list: {},
  task: { isFavorite: false, snoozedUntil: null },
  event: { calendarEventId: null },
  question: {},
};

const FIELDS_THAT_END_A_SNOOZE = ["dueDate", "dueTime", "status"];

/**
 * Returns the local id of `parent`, or null if `child` must stand alone to stay visible: concurrent
 * edits can leave a live child under a deleted task, an open subtask under a completed task, or a subtask
 * under a subtask.
 */
export function resolveParentId(child: Replica, parent: Replica): string | null {
  const isHiddenByParent = child.fields.deletedAt === null && !isLiveReplica(parent);
  const isSubtask = child.entityType === "task";
  const isOpenUnderCompleted =
    child.fields.deletedAt === null && child.fields.status === "open" && parent.fields.status === "done";
  const isNestedTooDeep = parent.fields.parentTaskId !== null;
  return isHiddenByParent || (isSubtask && (isOpenUnderCompleted || isNestedTooDeep)) ? null : parent.localId;
}

function getDifferingFields(replica: Replica, row: VersionedFields): SharedFields {
  const fields = Object.fromEntries(
    Object.entries(replica.fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(row.fields[name]),
    ),
  );
  const endsSnooze =
    Boolean(row.fields.snoozedUntil) && FIELDS_THAT_END_A_SNOOZE.some((name) => name in fields);
  return endsSnooze ? { ...fields, snoozedUntil: null } : fields;
}

/**
 * Returns the change that makes `row` equal to `replica`, or null if it is. A field keeps the replica's
 * timestamp, unless the row's is later: then `newTimestamp` makes it win all the same.
 */
export function createRowChange(
  replica: Replica,
  row: VersionedFields | null,
  list: { id: string; createdTimestamp: HybridTimestamp },
  newTimestamp: HybridTimestamp,
): VersionedChange | null {
  const { entityType, localId } = replica;
  const fields = row
    ? getDifferingFields(replica, row)
    : { ...replica.fields, ...LOCAL_DEFAULTS[entityType], listId: list.id };
  if (Object.keys(fields).length === 0) return null;

  // listId must be later than in any backup from before joining, or a restore would move the item out.
  const localFieldTimestamp =
    [...Object.values(replica.timestamps), list.createdTimestamp].sort().at(-1) ?? newTimestamp;
  const timestamps = Object.keys(fields).map((name) => {
    const timestamp = replica.timestamps[name] ?? localFieldTimestamp;
    return [name, timestamp > (row?.timestamps[name] ?? "") ? timestamp : newTimestamp] as const;
  });
  return {
    entityType,
    entityId: localId,
    fields,
    timestamps: Object.fromEntries(timestamps),
  } as VersionedChange;
}
