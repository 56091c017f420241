import { selectAttachmentTexts } from "./attachmentTexts";
import { createSearchDocument, type SearchableEntity } from "../../domain/search/searchDocuments";
import { foldText, markWordStarts } from "../../domain/search/searchText";
import type { AppliedChange } from "../../types/changes";
import type { SqlTransaction } from "../../types/sql";
import { JSON_VALUES } from "../entities";

/** A change to any other field leaves the index as it is. */
const INDEXED_FIELDS = [
  "deletedAt",
  "status",
  "name",
  "title",
  "notes",
  "blocks",
  "person",
  "text",
  "answer",
  "ownerId",
  "fileName",
  "ocrText",
];

function toIndexText(text: string): string {
  return text === "" ? "" : markWordStarts(foldText(text));
}

async function deleteEntries(transaction: SqlTransaction, entities: SearchableEntity[]): Promise<void> {
  if (entities.length === 0) return;
  await transaction.runStatement(`DELETE FROM searchEntries WHERE entityId IN ${JSON_VALUES}`, [
    JSON.stringify(entities.map((entity) => entity.id)),
  ]);
}

async function upsertEntries(transaction: SqlTransaction, entities: SearchableEntity[]): Promise<void> {
  if (entities.length === 0) return;
  const rows = entities.map((entity) => {
    const { groupName, isDone, title, body } = createSearchDocument(entity);
    return [entity.id, groupName, isDone, toIndexText(title), toIndexText(body)];
  });
  await transaction.runStatement(
    `INSERT INTO searchEntries (entityId, groupName, isDone, title, text)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, (value ->> 3) || (value ->> 4)
     FROM json_each(?) WHERE true
     ON CONFLICT (entityId) DO UPDATE SET groupName = excluded.groupName, isDone = excluded.isDone,
       title = excluded.title, text = excluded.text`,
    [JSON.stringify(rows)],
  );
}

/** `newEntryIds` have no attachment text yet; `changedOwnerIds` may have some that is out of date. */
async function updateAttachmentTexts(
  transaction: SqlTransaction,
  newEntryIds: string[],
  changedOwnerIds: string[],
): Promise<void> {
  const textsByOwnerId = await selectAttachmentTexts(transaction, [...newEntryIds, ...changedOwnerIds]);
  const ownerIds = [...new Set([...changedOwnerIds, ...textsByOwnerId.keys()])];
  if (ownerIds.length === 0) return;
  await transaction.runStatement(
    `UPDATE searchEntries SET attachmentText = owners.value ->> 1, hasAttachmentText = (owners.value ->> 1) <> ''
     FROM json_each(?) AS owners WHERE entityId = owners.value ->> 0`,
    [JSON.stringify(ownerIds.map((id) => [id, toIndexText(textsByOwnerId.get(id) ?? "")]))],
  );
}

/** Brings the index in line with `changes`. An attachment's text is indexed as part of its owner. */
export async function updateSearchIndex(
  transaction: SqlTransaction,
  changes: AppliedChange[],
): Promise<void> {
  const entitiesById = new Map<string, SearchableEntity>();
  const newEntryIds: string[] = [];
  const changedOwnerIds: string[] = [];
  for (const change of changes) {
    if (!INDEXED_FIELDS.some((name) => name in change.fields)) continue;
    if (change.entityType === "attachment") {
      changedOwnerIds.push(change.current.ownerId, (change.previous ?? change.current).ownerId);
      continue;
    }
    entitiesById.set(change.entityId, change.current);
    if (change.previous?.deletedAt !== null) newEntryIds.push(change.entityId);
  }
  const entities = [...entitiesById.values()];
  await deleteEntries(
    transaction,
    entities.filter((entity) => entity.deletedAt !== null),
  );
  await upsertEntries(
    transaction,
    entities.filter((entity) => entity.deletedAt === null),
  );
  await updateAttachmentTexts(transaction, newEntryIds, changedOwnerIds);
}
