import { stampChanges } from "../../../database/hybridClockState";
import { selectAttachmentsInOwnerState } from "../../../database/sharing/localRows";
import { createChange } from "../../../domain/changes";
import type { VersionedChange } from "../../../types/changes";
import type { CommandContext } from "../../core";

/**
 * Attachments stay on the device, so no pulled change names them. Returns the changes that delete or
 * restore them with the tasks that `changes`, which are not applied yet, delete or restore.
 */
export async function createAttachmentChanges(
  { transaction, now }: CommandContext,
  changes: VersionedChange[],
): Promise<VersionedChange[]> {
  const deletedAtByOwnerId = new Map(
    changes
      .filter(({ entityType, fields }) => entityType === "task" && "deletedAt" in fields)
      .map(({ entityId, fields }) => [entityId, fields.deletedAt]),
  );
  const attachments = await selectAttachmentsInOwnerState(transaction, [...deletedAtByOwnerId.keys()]);
  const attachmentChanges = attachments.map(({ id, ownerId }) =>
    createChange("attachment", id, { deletedAt: deletedAtByOwnerId.get(ownerId) }),
  );
  return stampChanges(transaction, attachmentChanges, now);
}
