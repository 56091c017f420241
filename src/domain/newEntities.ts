import { createChange } from "./changes";
import type { Change, EntityFields } from "../types/changes";
import type { EntityType } from "../types/entities";

export const INBOX_ID = "00000000-0000-4000-8000-000000000001";

const DEFAULT_FIELDS = {
  list: { kind: "list", color: "blue", isFavorite: false, sharedId: null },
  task: {
    listId: INBOX_ID,
    parentTaskId: null,
    notes: "",
    dueDate: null,
    dueTime: null,
    priority: "none",
    isFavorite: false,
    status: "open",
    completedAt: null,
    repeatRule: null,
    snoozedUntil: null,
  },
  event: { listId: null, kind: "other", person: null, calendarEventId: null },
  note: { title: "", blocks: [] },
  question: { listId: INBOX_ID, taskId: null, dueDate: null, status: "open", answer: null, answeredAt: null },
  attachment: { pageCount: null, ocrText: null },
} satisfies { [Type in EntityType]: Partial<EntityFields<Type>> };

/** The fields of a new entity: those without a default are required. */
export type NewEntityFields<Type extends EntityType> = Partial<EntityFields<Type>> &
  Omit<EntityFields<Type>, keyof (typeof DEFAULT_FIELDS)[Type] | "createdAt" | "deletedAt">;

/** Returns the change that creates an entity, with defaults for the omitted fields. */
export function createEntityChange<Type extends EntityType>(
  entityType: Type,
  entityId: string,
  fields: NewEntityFields<Type>,
  now: Date,
): Change {
  return createChange(entityType, entityId, {
    ...DEFAULT_FIELDS[entityType],
    createdAt: now.toISOString(),
    deletedAt: null,
    ...fields,
  });
}
