import { selectEntitiesById } from "../../database/entities";
import {
  addExtension,
  baseNameSchema,
  normalizeFileName,
  splitFileName,
} from "../../domain/attachments/fileNames";
import { createChange } from "../../domain/changes";
import { createEntityChange, type NewEntityFields } from "../../domain/newEntities";
import { parseText } from "../../domain/text/textFields";
import type { AttachmentOwner } from "../../types/attachments";
import type { Change } from "../../types/changes";
import { requireEntity } from "../commands/entityCommands";
import type { Command, CommandContext } from "../core";

/** A new note has no row until it has content, and an attachment is content. Any other owner must exist. */
async function createOwnerChanges(
  { transaction, now }: CommandContext,
  { ownerType, ownerId }: AttachmentOwner,
): Promise<Change[]> {
  if (ownerType === "note") {
    const [note] = await selectEntitiesById(transaction, "note", [ownerId]);
    if (note === undefined) return [createEntityChange("note", ownerId, {}, now)];
  }
  await requireEntity(transaction, ownerType, ownerId);
  return [];
}

export function createAttachment(attachmentId: string, fields: NewEntityFields<"attachment">): Command {
  return async (context) => [
    ...(await createOwnerChanges(context, fields)),
    createEntityChange("attachment", attachmentId, fields, context.now),
  ];
}

/** Keeps the extension, by which other apps recognize the file. */
export function renameAttachment(attachmentId: string, baseName: string): Command {
  return async ({ transaction }) => {
    const attachment = await requireEntity(transaction, "attachment", attachmentId);
    const { extension } = splitFileName(attachment.fileName);
    const fileName = normalizeFileName(addExtension(parseText(baseNameSchema, baseName), extension));
    return [createChange("attachment", attachmentId, { fileName })];
  };
}
