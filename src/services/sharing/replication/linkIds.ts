import { selectCalendarCopyIds, selectUsedIds } from "../../../database/sharing/localRows";
import { reserveLocalIds, selectReplicasBy, writeLocalIds } from "../../../database/sharing/replicas";
import { createReplica, getEntityKey, type Replica } from "../../../domain/sharing/replica";
import type { SharedEntityType } from "../../../domain/sharing/sharedChange";
import { getSuccessorId } from "../../../domain/tasks/completion";
import type { CommandContext } from "../../core";

export type LocalReference = { entityType: SharedEntityType; entityId: string };

/**
 * A next instance's id derives from its predecessor's. When a task's two ids differ, its successor's
 * must differ in the same way, or two members who complete it would each create one.
 */
function getSuccessorLink({ entityType, remoteId, localId }: Replica): Replica[] {
  if (entityType !== "task" || localId === null || localId === remoteId) return [];
  return [createReplica("task", getSuccessorId(remoteId), getSuccessorId(localId))];
}

async function storeLinks(
  { transaction }: CommandContext,
  sharedId: string,
  replicas: Replica[],
): Promise<void> {
  await writeLocalIds(transaction, sharedId, replicas);
  await reserveLocalIds(transaction, sharedId, replicas.flatMap(getSuccessorLink));
}

/** Gives each entity that enters the share a remote id: its own id, unless that stands for another row. */
export async function linkLocalEntities(
  context: CommandContext,
  sharedId: string,
  references: LocalReference[],
): Promise<void> {
  if (references.length === 0) return;
  const ids = references.map(({ entityId }) => entityId);
  const linked = await selectReplicasBy(context.transaction, sharedId, "localId", ids);
  const linkedByKey = new Map(
    linked.map((replica) => [getEntityKey(replica.entityType, replica.localId), replica]),
  );
  const sameIdReplicas = await selectReplicasBy(context.transaction, sharedId, "remoteId", ids);
  const usedRemoteIds = new Set(
    sameIdReplicas.filter(({ localId }) => localId !== null).map(({ remoteId }) => remoteId),
  );

  const replicas = references.map(
    ({ entityType, entityId }) =>
      linkedByKey.get(getEntityKey(entityType, entityId)) ??
      createReplica(entityType, usedRemoteIds.has(entityId) ? context.createId() : entityId, entityId),
  );
  await storeLinks(context, sharedId, replicas);
}

/**
 * Gives each replica that needs a new row an unused local id. This is what keeps another member's
 * change away from everything outside the shared list, whatever id the change names. The one
 * exception is an event's copy from the calendar, which the shared event replaces.
 */
export async function linkRemoteEntities(
  context: CommandContext,
  sharedId: string,
  replicas: Replica[],
): Promise<Replica[]> {
  if (replicas.length === 0) return [];
  const { transaction, createId } = context;
  const preferredIds = replicas.map(({ localId, remoteId }) => localId ?? remoteId);
  const usedIds = new Set(await selectUsedIds(transaction, preferredIds));
  const eventIds = replicas
    .filter(({ entityType }) => entityType === "event")
    .map(({ remoteId }) => remoteId);
  for (const copyId of await selectCalendarCopyIds(transaction, eventIds)) usedIds.delete(copyId);
  const reservedIds = new Set(
    (await selectReplicasBy(transaction, sharedId, "localId", preferredIds)).map(({ localId }) => localId),
  );
  const successorIds = new Map<string, string | null>();

  function chooseLocalId({ localId, remoteId }: Replica): string {
    if (localId !== null) return usedIds.has(localId) ? createId() : localId;
    const isRemoteIdFree = !usedIds.has(remoteId) && !reservedIds.has(remoteId);
    return successorIds.get(remoteId) ?? (isRemoteIdFree ? remoteId : createId());
  }

  const linked = replicas.map((replica) => {
    const localId = chooseLocalId(replica);
    const link = { ...replica, localId };
    usedIds.add(localId);
    // An id that was just created cannot have a successor on this device yet.
    if (localId !== replica.localId) {
      for (const successor of getSuccessorLink(link)) successorIds.set(successor.remoteId, successor.localId);
    }
    return link;
  });
  await storeLinks(context, sharedId, linked);
  return linked;
}
