import { selectEntitiesById, selectEntity } from "../../database/entities";
import { selectDescendants } from "../../database/queries/descendants";
import { createChange, DISCARDED_AT } from "../../domain/changes";
import { createEntityChange, INBOX_ID } from "../../domain/newEntities";
import { splitTitleOverflow } from "../../domain/text/textFields";
import type { Change } from "../../types/changes";
import type {
  Attachment,
  CalendarEvent,
  EntityByType,
  EntityReference,
  EntityType,
  Instant,
  Question,
  Task,
} from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import { createReopenChanges } from "../commands/taskCompletion";
import { createMoveChanges } from "../commands/taskEdits";
import type { Command, CommandContext } from "../core";

async function isMissing(
  reader: SqlReader,
  entityType: EntityType,
  entityId: string | null,
): Promise<boolean> {
  return entityId !== null && (await selectEntity(reader, entityType, entityId)) === null;
}

/** Gives `deletedAt` to a restorable entity and to the descendants deleted with it. Returns nothing for any other entity. */
async function createDeletedAtChanges(
  { transaction }: CommandContext,
  reference: EntityReference,
  deletedAt: Instant | null,
): Promise<Change[]> {
  const [entity] = await selectEntitiesById(transaction, reference.entityType, [reference.entityId]);
  if (!entity?.deletedAt || entity.deletedAt === DISCARDED_AT) return [];
  const descendants = await selectDescendants(transaction, reference);
  return [reference, ...descendants.filter((descendant) => descendant.deletedAt === entity.deletedAt)].map(
    ({ entityType, entityId }) => createChange(entityType, entityId, { deletedAt }),
  );
}

async function reattachTask({ transaction }: CommandContext, task: Task): Promise<Change[]> {
  if (await isMissing(transaction, "list", task.listId))
    return createMoveChanges(transaction, task, INBOX_ID);
  if (task.parentTaskId === null) return [];
  const parent = await selectEntity(transaction, "task", task.parentTaskId);
  if (parent === null) return [createChange("task", task.id, { parentTaskId: null })];
  return parent.status === "done" && task.status === "open" ? createReopenChanges(transaction, parent) : [];
}

async function reattachEvent({ transaction }: CommandContext, event: CalendarEvent): Promise<Change[]> {
  return (await isMissing(transaction, "list", event.listId))
    ? [createChange("event", event.id, { listId: null })]
    : [];
}

async function reattachQuestion({ transaction }: CommandContext, question: Question): Promise<Change[]> {
  return [
    createChange("question", question.id, {
      ...((await isMissing(transaction, "list", question.listId)) && { listId: INBOX_ID }),
      ...((await isMissing(transaction, "task", question.taskId)) && { taskId: null }),
    }),
  ];
}

/** An attachment shows only on its owner. It brings a deleted owner back, or gets a new task in Inbox. */
async function reattachAttachment(context: CommandContext, attachment: Attachment): Promise<Change[]> {
  const { id, ownerType, ownerId, fileName } = attachment;
  if (!(await isMissing(context.transaction, ownerType, ownerId))) return [];
  const ownerChanges = await restoreEntity({ entityType: ownerType, entityId: ownerId })(context);
  if (ownerChanges.length > 0) return ownerChanges;
  const taskId = context.createId();
  return [
    createEntityChange("task", taskId, splitTitleOverflow(fileName), context.now),
    createChange("attachment", id, { ownerType: "task", ownerId: taskId }),
  ];
}

/** Returns the changes that keep a restored entity visible although its list or parent is deleted. */
async function createReattachChanges(
  context: CommandContext,
  { entityType, entityId }: EntityReference,
): Promise<Change[]> {
  async function reattach<Type extends EntityType>(
    type: Type,
    createChanges: (context: CommandContext, entity: EntityByType[Type]) => Promise<Change[]>,
  ): Promise<Change[]> {
    const [entity] = await selectEntitiesById(context.transaction, type, [entityId]);
    return entity ? createChanges(context, entity) : [];
  }

  switch (entityType) {
    case "task":
      return reattach(entityType, reattachTask);
    case "event":
      return reattach(entityType, reattachEvent);
    case "question":
      return reattach(entityType, reattachQuestion);
    case "attachment":
      return reattach(entityType, reattachAttachment);
    case "list":
    case "note":
      return [];
  }
}

/** Restores an entity from Recently deleted, with the descendants that were deleted with it. */
export function restoreEntity(reference: EntityReference): Command {
  return async (context) => {
    const changes = await createDeletedAtChanges(context, reference, null);
    return changes.length === 0 ? [] : [...(await createReattachChanges(context, reference)), ...changes];
  };
}

/** Takes an entity out of Recently deleted and leaves it to the next purge. */
export function discardEntity(reference: EntityReference): Command {
  return (context) => createDeletedAtChanges(context, reference, DISCARDED_AT);
}
