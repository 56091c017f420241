import { pushOutbox } from "./exchangeChanges";
import { stampChanges } from "../../database/hybridClockState";
import { selectDescendants } from "../../database/queries/descendants";
import { selectNextSortIndex } from "../../database/queries/planning/lists";
import { writeLocalIds } from "../../database/sharing/replicas";
import {
  deleteShare,
  insertShare,
  selectShare,
  selectShares,
  type Share,
  writeMembership,
} from "../../database/sharing/shares";
import { createChange } from "../../domain/changes";
import { createEntityChange, INBOX_ID } from "../../domain/newEntities";
import type { InviteReference } from "../../domain/sharing/invite";
import type { OutgoingEdit } from "../../domain/sharing/outgoingEdits";
import { displayNameSchema, type MemberProfile, type Membership } from "../../domain/sharing/protocol";
import { createReplica, isSharedEntityType } from "../../domain/sharing/replica";
import { isShareOwner } from "../../domain/sharing/shareSummary";
import { parseText } from "../../domain/text/textFields";
import { UserFacingError } from "../../domain/UserFacingError";
import type { SqlReader, SqlTransaction } from "../../types/sql";
import { requireEntity } from "../commands/entityCommands";
import { recordEdits } from "./replication/recordSharedChanges";
import { isRefusalByServer } from "./sharingApi";
import type { SharingContext } from "./sharingContext";

async function saveProfile({ preferences }: SharingContext, name: string): Promise<MemberProfile> {
  const displayName = parseText(displayNameSchema, name);
  await preferences.setDisplayName(displayName);
  return { displayName, notify: await preferences.getNotify() };
}

async function attachList(
  transaction: SqlTransaction,
  listId: string,
  membership: Membership,
): Promise<void> {
  await insertShare(transaction, listId, membership);
  await writeLocalIds(transaction, membership.sharedId, [createReplica("list", membership.sharedId, listId)]);
}

/** Items in Recently deleted stay private. */
async function selectInitialEdits(reader: SqlReader, listId: string): Promise<OutgoingEdit[]> {
  const descendants = await selectDescendants(reader, { entityType: "list", entityId: listId });
  return [
    { kind: "update", entityType: "list", entityId: listId, fieldNames: ["name", "kind", "color"] },
    ...descendants.flatMap(({ entityType, entityId, deletedAt }): OutgoingEdit[] =>
      isSharedEntityType(entityType) && deletedAt === null
        ? [{ kind: "enter", entityType, entityId, fieldNames: [] }]
        : [],
    ),
  ];
}

/** Creates a share for the list and queues everything in it. */
export async function shareList(context: SharingContext, listId: string, displayName: string): Promise<void> {
  const { core, api } = context;
  if (listId === INBOX_ID) throw new UserFacingError("Inbox can’t be shared.");
  const list = await core.database.read((reader) => requireEntity(reader, "list", listId));
  const shares = await core.database.read(selectShares);
  if (shares.some((share) => share.listId === listId)) return;

  const membership = await api.createShare(list.name, await saveProfile(context, displayName));
  await core.executeCommand(async (commandContext) => {
    const { transaction } = commandContext;
    await attachList(transaction, listId, membership);
    await recordEdits(commandContext, membership.sharedId, await selectInitialEdits(transaction, listId));
    return [createChange("list", listId, { sharedId: membership.sharedId })];
  });
}

/**
 * Returns the id of the share's list on this device. A list that was only revoked resumes, with its
 * queued edits. Otherwise the list is new, even if a private copy exists, which so stays private.
 */
export async function joinShare(
  context: SharingContext,
  invite: InviteReference,
  displayName: string,
): Promise<string> {
  const { core, api } = context;
  const membership = await api.join(invite, await saveProfile(context, displayName));
  const { sharedId, listName } = membership;
  let listId = core.adapters.createId();

  // The origin is "remote" so that the placeholder color and kind are not sent.
  await core.mergeChanges("remote", async ({ transaction, now }) => {
    const share = await selectShare(transaction, sharedId);
    if (share?.listDeletedAt === null) {
      listId = share.listId;
      await writeMembership(transaction, membership);
      return [];
    }
    await deleteShare(transaction, sharedId);
    await attachList(transaction, listId, membership);
    const fields = { name: listName, sharedId, sortIndex: await selectNextSortIndex(transaction) };
    const detachChanges = share ? [createChange("list", share.listId, { sharedId: null })] : [];
    return stampChanges(
      transaction,
      [...detachChanges, createEntityChange("list", listId, fields, now)],
      now,
    );
  });
  return listId;
}

/** Sends what is queued, leaves the share (the owner ends it), and keeps the list as a private one. */
export async function endMembership({ core, api }: SharingContext, share: Share): Promise<void> {
  const { sharedId, listId, membership } = share;
  try {
    if (isShareOwner(membership)) {
      await api.deleteShare(sharedId);
    } else {
      await pushOutbox(core, api, sharedId);
      await api.deleteMember(sharedId, membership.memberId);
    }
  } catch (error) {
    if (!share.isRevoked && !isRefusalByServer(error)) throw error;
  }
  await core.executeCommand(async ({ transaction }) => {
    await deleteShare(transaction, sharedId);
    return [createChange("list", listId, { sharedId: null })];
  });
}
