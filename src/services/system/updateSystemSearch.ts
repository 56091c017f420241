import { selectEntitiesById } from "../../database/entities";
import { type EntityRevision, selectRevisionsAfter } from "../../database/entityVersions";
import { createItemLink } from "../../domain/system/links";
import {
  createListSearchItem,
  createNoteSearchItem,
  createTaskSearchItem,
} from "../../domain/system/searchItems";
import type { SystemSearchItem, SystemSearchUpdate } from "../../types/adapters/system";
import type { EntityByType, EntityType } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Core } from "../core";

const BATCH_SIZE = 200;
const INDEXED_TYPES: EntityType[] = ["task", "note", "list"];

async function selectItems<Type extends EntityType>(
  reader: SqlReader,
  revisions: EntityRevision[],
  entityType: Type,
  createItem: (entity: EntityByType[Type]) => SystemSearchItem | null,
): Promise<SystemSearchItem[]> {
  const entityIds = revisions.filter((row) => row.entityType === entityType).map((row) => row.entityId);
  if (entityIds.length === 0) return [];
  const entities = await selectEntitiesById(reader, entityType, entityIds);
  return entities.filter((entity) => entity.deletedAt === null).flatMap((entity) => createItem(entity) ?? []);
}

/** Returns null when nothing was written after `afterRevision`. */
async function selectUpdate(reader: SqlReader, afterRevision: number): Promise<SystemSearchUpdate | null> {
  const revisions = await selectRevisionsAfter(reader, afterRevision, BATCH_SIZE);
  const lastRevision = revisions.at(-1);
  if (lastRevision === undefined) return null;
  const items = [
    ...(await selectItems(reader, revisions, "task", createTaskSearchItem)),
    ...(await selectItems(reader, revisions, "note", createNoteSearchItem)),
    ...(await selectItems(reader, revisions, "list", createListSearchItem)),
  ];
  const itemsByLink = new Map(items.map((item) => [item.link, item]));
  const links = revisions
    .filter(({ entityType }) => INDEXED_TYPES.includes(entityType))
    .map(({ entityType, entityId }) => createItemLink(entityType, entityId));
  return {
    items: links.flatMap((link) => itemsByLink.get(link) ?? []),
    removedLinks: links.filter((link) => !itemsByLink.has(link)),
    revision: lastRevision.revision,
  };
}

/** Sends the system's search what was written since its last update, in batches. */
export async function updateSystemSearch({ adapters, database }: Core): Promise<void> {
  const { search } = adapters.system;
  if (search === null) return;
  const readUpdate = (afterRevision: number): Promise<SystemSearchUpdate | null> =>
    database.read((reader) => selectUpdate(reader, afterRevision));

  let update = await readUpdate(await search.getIndexedRevision());
  while (update !== null) {
    await search.applyUpdate(update);
    update = await readUpdate(update.revision);
  }
}
