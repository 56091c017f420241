import { projectReplicas } from "./projectReplicas";
import { advanceHybridClock } from "../../../database/hybridClockState";
import { deleteOutboxEntries } from "../../../database/sharing/outbox";
import { selectReplicasBy, writeReplicaFields } from "../../../database/sharing/replicas";
import { selectShare, writeCursor, writeMembership } from "../../../database/sharing/shares";
import { type Activity, toActivity } from "../../../domain/sharing/activity";
import type { ChangePage } from "../../../domain/sharing/protocol";
import { createReplica, getEntityKey, mergeIntoReplica } from "../../../domain/sharing/replica";
import { type SharedChange, sharedChangeSchema } from "../../../domain/sharing/sharedChange";
import type { AppliedChange } from "../../../types/changes";
import type { SqlReader, SqlTransaction } from "../../../types/sql";
import type { Core } from "../../core";

type Entry = { authorId: string; change: SharedChange };

function parseEntries({ entries }: ChangePage): Entry[] {
  return entries.flatMap(({ authorId, change }) => {
    const { data } = sharedChangeSchema.safeParse(change);
    return data ? { authorId, change: data } : [];
  });
}

async function mergeIntoReplicas(
  transaction: SqlTransaction,
  sharedId: string,
  changes: SharedChange[],
): Promise<void> {
  const stored = await selectReplicasBy(
    transaction,
    sharedId,
    "remoteId",
    changes.map(({ entityId }) => entityId),
  );
  const replicas = new Map(
    stored.map((replica) => [getEntityKey(replica.entityType, replica.remoteId), replica]),
  );
  for (const change of changes) {
    const key = getEntityKey(change.entityType, change.entityId);
    const replica = replicas.get(key) ?? createReplica(change.entityType, change.entityId, null);
    replicas.set(key, mergeIntoReplica(replica, change));
  }
  await writeReplicaFields(transaction, sharedId, [...replicas.values()]);
  await deleteOutboxEntries(
    transaction,
    sharedId,
    changes.map(({ changeId }) => changeId),
  );
  await advanceHybridClock(transaction, changes);
}

/** Attributes each applied change to the last other member who changed its entity in this page. */
async function selectActivities(
  reader: SqlReader,
  { membership }: ChangePage,
  entries: Entry[],
  appliedChanges: AppliedChange[],
): Promise<Activity[]> {
  const authorIds = new Map(
    entries
      .filter(({ authorId }) => authorId !== membership.memberId)
      .map(({ authorId, change }) => [change.entityId, authorId]),
  );
  const replicas = await selectReplicasBy(reader, membership.sharedId, "remoteId", [...authorIds.keys()]);
  const remoteIds = new Map(replicas.map(({ localId, remoteId }) => [localId, remoteId]));
  return appliedChanges.flatMap((change) => {
    const authorId = authorIds.get(remoteIds.get(change.entityId) ?? "");
    if (authorId === undefined) return [];
    const authorName = membership.members.find(({ id }) => id === authorId)?.displayName ?? "Someone";
    return toActivity(change, authorName) ?? [];
  });
}

/** Applies a pulled page and stores its cursor in one transaction. Returns what the other members did. */
export async function applyPage(core: Core, sharedId: string, page: ChangePage): Promise<Activity[]> {
  const entries = parseEntries(page);
  const appliedChanges = await core.mergeChanges("remote", async (context) => {
    const share = await selectShare(context.transaction, sharedId);
    if (share === null) return [];
    await mergeIntoReplicas(
      context.transaction,
      sharedId,
      entries.map(({ change }) => change),
    );
    await writeMembership(context.transaction, page.membership);
    await writeCursor(context.transaction, sharedId, page.cursor);
    return projectReplicas(context, share);
  });
  if (appliedChanges.length === 0) return [];
  return core.database.read((reader) => selectActivities(reader, page, entries, appliedChanges));
}
