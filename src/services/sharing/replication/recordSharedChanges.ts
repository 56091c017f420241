import { linkLocalEntities } from "./linkIds";
import { takeTimestamp } from "../../../database/hybridClockState";
import { type LocalRow, selectLocalRows } from "../../../database/sharing/localRows";
import { deleteOutboxEntries, enqueueChanges, selectOutboxEntries } from "../../../database/sharing/outbox";
import { markReplicasDirty, selectReplicasBy } from "../../../database/sharing/replicas";
import { selectShares } from "../../../database/sharing/shares";
import { DISCARDED_AT } from "../../../domain/changes";
import { backdateTimestamp } from "../../../domain/hybridClock";
import { getOutgoingEdits, type OutgoingEdit, restoresList } from "../../../domain/sharing/outgoingEdits";
import {
  filterFields,
  getEntityKey,
  getParentId,
  PARENT_FIELDS,
  pickSharedFields,
  type Replica,
  type VersionedFields,
} from "../../../domain/sharing/replica";
import type { SharedChange } from "../../../domain/sharing/sharedChange";
import { isUneditedTask } from "../../../domain/tasks/completion";
import type { AppliedChange, HybridTimestamp } from "../../../types/changes";
import type { SqlTransaction } from "../../../types/sql";
import type { CommandContext } from "../../core";

function isNewTask(replica: Replica, row: LocalRow): boolean {
  const isUnknownToShare = Object.keys(replica.fields).length === 0;
  return replica.entityType === "task" && isUnknownToShare && isUneditedTask(row.timestamps);
}

/**
 * Members create a repeat's next instance under the same id, one of them perhaps days later. Backdating
 * makes that creation lose to every edit. deletedAt keeps its timestamp, so that it wins over an earlier Undo.
 */
function backdateCreation({ fields, timestamps }: VersionedFields): VersionedFields {
  const entries = Object.entries(timestamps).map(
    ([name, timestamp]) => [name, name === "deletedAt" ? timestamp : backdateTimestamp(timestamp)] as const,
  );
  return { fields, timestamps: Object.fromEntries(entries) };
}

/** To the other members, entering and leaving the list are writes to deletedAt, made at `timestamp`. */
function getFieldsToSend(
  edit: OutgoingEdit,
  row: LocalRow,
  replica: Replica,
  timestamp: HybridTimestamp,
): VersionedFields {
  if (edit.kind === "leave")
    return { fields: { deletedAt: DISCARDED_AT }, timestamps: { deletedAt: timestamp } };
  const shared = pickSharedFields(edit.entityType, row);
  if (edit.kind === "update") return filterFields(shared, (name) => edit.fieldNames.includes(name));
  if (edit.kind === "create" && isNewTask(replica, row)) return backdateCreation(shared);
  // A backup can bring back a purged entity with a timestamp from before its deletion.
  const isCurrent = (shared.timestamps.deletedAt ?? "") > (replica.timestamps.deletedAt ?? "");
  if (edit.kind === "create" && isCurrent) return shared;
  return { fields: shared.fields, timestamps: { ...shared.timestamps, deletedAt: timestamp } };
}

/** An entity with no replica was deleted before the list was shared, and neither it nor its id is sent. */
async function toSharedChanges(
  context: CommandContext,
  sharedId: string,
  edits: OutgoingEdit[],
): Promise<SharedChange[]> {
  const entityIds = edits.map(({ entityId }) => entityId);
  const rows = await selectLocalRows(context.transaction, entityIds);
  const parentIds = edits.flatMap(({ entityType, entityId }) => {
    return getParentId(entityType, rows.get(getEntityKey(entityType, entityId))?.fields ?? {}) ?? [];
  });
  const replicas = await selectReplicasBy(context.transaction, sharedId, "localId", [
    ...entityIds,
    ...parentIds,
  ]);
  const replicasByKey = new Map(
    replicas.map((replica) => [getEntityKey(replica.entityType, replica.localId), replica]),
  );
  const timestamp = await takeTimestamp(context.transaction, context.now);

  return edits.flatMap((edit) => {
    const { entityType } = edit;
    const key = getEntityKey(entityType, edit.entityId);
    const [row, replica] = [rows.get(key), replicasByKey.get(key)];
    if (!row || !replica) return [];
    const { fields, timestamps } = getFieldsToSend(edit, row, replica, timestamp);
    if (Object.keys(fields).length === 0) return [];
    const parentField = PARENT_FIELDS[entityType];
    if (parentField && parentField in fields) {
      fields[parentField] =
        replicasByKey.get(getEntityKey("task", getParentId(entityType, fields)))?.remoteId ?? null;
    }
    return { changeId: context.createId(), entityType, entityId: replica.remoteId, fields, timestamps };
  });
}

/**
 * Queues `changes`. The unsent changes of an entity that left the list are withdrawn. A rejected change
 * is queued again without the fields that were edited since, as the edit may have removed the cause.
 */
async function enqueueReplacingUnsent(
  transaction: SqlTransaction,
  sharedId: string,
  changes: SharedChange[],
): Promise<void> {
  const changesByKey = new Map(
    changes.map((change) => [getEntityKey(change.entityType, change.entityId), change]),
  );
  const entries = await selectOutboxEntries(
    transaction,
    sharedId,
    changes.map(({ entityId }) => entityId),
  );
  const withdrawnIds: string[] = [];
  const retries: SharedChange[] = [];
  for (const { change, state } of entries) {
    const newer = changesByKey.get(getEntityKey(change.entityType, change.entityId));
    if (!newer || state === "sent") continue;
    if (newer.fields.deletedAt === DISCARDED_AT) {
      withdrawnIds.push(change.changeId);
    } else if (state === "rejected") {
      withdrawnIds.push(change.changeId);
      const remainder = filterFields(change, (name) => !(name in newer.fields));
      if (Object.keys(remainder.fields).length > 0) retries.push({ ...change, ...remainder });
    }
  }
  await deleteOutboxEntries(transaction, sharedId, withdrawnIds);
  await enqueueChanges(transaction, sharedId, [...retries, ...changes]);
}

export async function recordEdits(
  context: CommandContext,
  sharedId: string,
  edits: OutgoingEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  await linkLocalEntities(
    context,
    sharedId,
    edits.filter(({ kind }) => kind === "create" || kind === "enter"),
  );
  await enqueueReplacingUnsent(
    context.transaction,
    sharedId,
    await toSharedChanges(context, sharedId, edits),
  );
}

/**
 * Adds the shared part of a local write to the outbox, in the write's transaction. A deleted list
 * sends nothing, so the other members keep their items.
 */
export async function recordSharedChanges(context: CommandContext, changes: AppliedChange[]): Promise<void> {
  for (const { sharedId, listId, listDeletedAt } of await selectShares(context.transaction)) {
    if (listDeletedAt !== null) continue;
    if (restoresList(changes, listId)) await markReplicasDirty(context.transaction, sharedId);
    await recordEdits(context, sharedId, getOutgoingEdits(changes, listId));
  }
}
