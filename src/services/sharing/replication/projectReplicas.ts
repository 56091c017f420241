import { createAttachmentChanges } from "./createAttachmentChanges";
import { linkRemoteEntities } from "./linkIds";
import { selectFieldTimestamps } from "../../../database/entityVersions";
import { takeTimestamp } from "../../../database/hybridClockState";
import {
  type LocalRow,
  selectLocalRows,
  selectTaskIdsWithAttachments,
} from "../../../database/sharing/localRows";
import { selectOutboxEntries } from "../../../database/sharing/outbox";
import { markReplicasClean, selectDirtyReplicas, selectReplicasBy } from "../../../database/sharing/replicas";
import type { Share } from "../../../database/sharing/shares";
import { DISCARDED_AT } from "../../../domain/changes";
import { createRowChange, resolveParentId } from "../../../domain/sharing/projection";
import {
  getEntityKey,
  getParentId,
  isLiveReplica,
  mergeIntoReplica,
  PARENT_FIELDS,
  type Replica,
} from "../../../domain/sharing/replica";
import type { SharedFields } from "../../../domain/sharing/sharedChange";
import type { VersionedChange } from "../../../types/changes";
import type { SqlReader } from "../../../types/sql";
import type { CommandContext } from "../../core";

const getRemoteKey = ({ entityType, remoteId }: Replica): string => getEntityKey(entityType, remoteId);
const getLocalKey = ({ entityType, localId }: Replica): string => getEntityKey(entityType, localId);

/** Returns `replicas` by remote key, with this device's changes that no pull has returned yet merged in. */
async function mergeOutbox(
  reader: SqlReader,
  sharedId: string,
  replicas: Replica[],
): Promise<Map<string, Replica>> {
  const replicasByKey = new Map(replicas.map((replica) => [getRemoteKey(replica), replica]));
  for (const { change } of await selectOutboxEntries(
    reader,
    sharedId,
    replicas.map(({ remoteId }) => remoteId),
  )) {
    const replica = replicasByKey.get(getEntityKey(change.entityType, change.entityId));
    if (replica) replicasByKey.set(getRemoteKey(replica), mergeIntoReplica(replica, change));
  }
  return replicasByKey;
}

/** Returns the dirty replicas and their children, whose rows depend on whether the parent is live. */
async function selectAffectedReplicas(reader: SqlReader, sharedId: string): Promise<Replica[]> {
  const dirty = await selectDirtyReplicas(reader, sharedId);
  if (dirty.length === 0) return [];
  const children = await selectReplicasBy(
    reader,
    sharedId,
    "parentId",
    dirty.map(({ remoteId }) => remoteId),
  );
  return [...(await mergeOutbox(reader, sharedId, [...dirty, ...children])).values()];
}

async function selectParents(
  reader: SqlReader,
  sharedId: string,
  replicas: Replica[],
): Promise<Map<string, Replica>> {
  const parentIds = replicas.flatMap(({ entityType, fields }) => getParentId(entityType, fields) ?? []);
  return mergeOutbox(reader, sharedId, await selectReplicasBy(reader, sharedId, "remoteId", parentIds));
}

/** Returns the rows of `replicas` that are the list or are in it, by local key. No other row may be written. */
async function selectListRows(
  reader: SqlReader,
  listId: string,
  replicas: Replica[],
): Promise<Map<string, LocalRow>> {
  const rows = await selectLocalRows(
    reader,
    replicas.flatMap(({ localId }) => localId ?? []),
  );
  return new Map(
    [...rows].filter(([key, { fields }]) => key === getEntityKey("list", listId) || fields.listId === listId),
  );
}

/**
 * Returns the changes that make the list's rows equal to the share's dirty replicas. A deleted replica
 * gets no new row, so it is the tombstone of an entity that has been purged.
 */
export async function projectReplicas(context: CommandContext, share: Share): Promise<VersionedChange[]> {
  const { transaction, now } = context;
  const { sharedId, listId } = share;
  const affected = share.listDeletedAt === null ? await selectAffectedReplicas(transaction, sharedId) : [];
  if (affected.length === 0) return [];

  const rows = await selectListRows(transaction, listId, affected);
  const existing = affected.filter((replica) => rows.has(getLocalKey(replica)));
  const missing = affected.filter((replica) => !rows.has(getLocalKey(replica)) && isLiveReplica(replica));
  const created = await linkRemoteEntities(context, sharedId, missing);

  const calendarCopies = await selectLocalRows(
    transaction,
    created.flatMap(({ entityType, localId }) => (entityType === "event" && localId) || []),
  );

  const parents = await selectParents(transaction, sharedId, affected);
  const parentRows = await selectListRows(transaction, listId, [...parents.values()]);
  const keysInList = new Set([...parentRows.keys(), ...created.map(getLocalKey)]);
  const discardedIds = existing.flatMap(
    ({ localId, fields }) => (fields.deletedAt === DISCARDED_AT && localId) || [],
  );
  const idsWithAttachments = new Set(await selectTaskIdsWithAttachments(transaction, discardedIds));

  function getRowFields(replica: Replica): SharedFields {
    const fields = { ...replica.fields };
    if (calendarCopies.has(getLocalKey(replica))) fields.listId = listId;
    const parentField = PARENT_FIELDS[replica.entityType];
    if (parentField && parentField in fields) {
      const parent = parents.get(getEntityKey("task", getParentId(replica.entityType, fields)));
      fields[parentField] =
        parent && keysInList.has(getLocalKey(parent)) ? resolveParentId(replica, parent) : null;
    }
    // Attachments exist only on this device, so a task that was moved out with some stays restorable here.
    if (idsWithAttachments.has(replica.localId ?? "")) {
      fields.deletedAt = rows.get(getLocalKey(replica))?.fields.deletedAt ?? now.toISOString();
    }
    return fields;
  }

  const listTimestamps = await selectFieldTimestamps(transaction, "list", [listId]);
  const list = { id: listId, createdTimestamp: listTimestamps.get(listId)?.createdAt ?? "" };
  await markReplicasClean(transaction, sharedId);
  const timestamp = await takeTimestamp(transaction, now);
  const changes = [...existing, ...created].flatMap((replica) => {
    const row = rows.get(getLocalKey(replica)) ?? calendarCopies.get(getLocalKey(replica)) ?? null;
    return createRowChange({ ...replica, fields: getRowFields(replica) }, row, list, timestamp) ?? [];
  });
  return [...changes, ...(await createAttachmentChanges(context, changes))];
}
