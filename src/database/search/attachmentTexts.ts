import { getAttachmentText } from "../../domain/search/searchDocuments";
import type { SqlReader } from "../../types/sql";
import { JSON_VALUES, selectEntities } from "../entities";

/** Returns the text of each owner's attachments. An owner without attachments has no entry. */
export async function selectAttachmentTexts(
  reader: SqlReader,
  ownerIds: string[],
): Promise<Map<string, string>> {
  const textsByOwnerId = new Map<string, string>();
  if (ownerIds.length === 0) return textsByOwnerId;
  const attachments = await selectEntities(
    reader,
    "attachment",
    `WHERE ownerId IN ${JSON_VALUES} AND deletedAt IS NULL`,
    [JSON.stringify(ownerIds)],
  );
  for (const attachment of attachments) {
    const earlierText = textsByOwnerId.get(attachment.ownerId);
    const text = getAttachmentText(attachment);
    textsByOwnerId.set(attachment.ownerId, earlierText === undefined ? text : `${earlierText}\n${text}`);
  }
  return textsByOwnerId;
}
