import { requireEntity } from "./entityCommands";
import { selectEntities } from "../../database/entities";
import { selectNextSortIndex } from "../../database/queries/planning/lists";
import { createChange } from "../../domain/changes";
import { createEntityChange, INBOX_ID, type NewEntityFields } from "../../domain/newEntities";
import { listNameSchema, parseText } from "../../domain/text/textFields";
import { UserFacingError } from "../../domain/UserFacingError";
import type { Change } from "../../types/changes";
import type { List } from "../../types/entities";
import type { SqlReader } from "../../types/sql";
import type { Command } from "../core";

export type NewListFields = Omit<NewEntityFields<"list">, "sortIndex">;
export type ListDetails = Pick<List, "name" | "kind" | "color">;

/**
 * Returns the change that creates a list after the stored ones. Lists that one command creates share
 * a sortIndex, and keep the order of their changes.
 */
export async function createListChange(
  reader: SqlReader,
  listId: string,
  fields: NewListFields,
  now: Date,
): Promise<Change> {
  const name = parseText(listNameSchema, fields.name);
  return createEntityChange(
    "list",
    listId,
    { ...fields, name, sortIndex: await selectNextSortIndex(reader) },
    now,
  );
}

export function createList(listId: string, fields: NewListFields): Command {
  return async ({ transaction, now }) => [await createListChange(transaction, listId, fields, now)];
}

/** Writes only the fields in `details`, so that another member's edit of the others is kept. */
export function editList(listId: string, details: Partial<ListDetails>): Command {
  return async ({ transaction }) => {
    if (listId === INBOX_ID) throw new UserFacingError("Inbox can’t be changed.");
    await requireEntity(transaction, "list", listId);
    const { name } = details;
    return [
      createChange("list", listId, {
        ...details,
        ...(name !== undefined && { name: parseText(listNameSchema, name) }),
      }),
    ];
  };
}

/** Puts the lists of `orderedIds` in that order, within the positions that they hold among all lists. */
export function reorderLists(orderedIds: string[]): Command {
  return async ({ transaction }) => {
    const lists = await selectEntities(
      transaction,
      "list",
      "WHERE deletedAt IS NULL AND id <> ? ORDER BY sortIndex, rowid",
      [INBOX_ID],
    );
    const listsById = new Map(lists.map((list) => [list.id, list]));
    const movedLists = orderedIds.flatMap((id) => listsById.get(id) ?? []);
    const movedIds = new Set(orderedIds);
    return lists
      .map((list) => (movedIds.has(list.id) ? (movedLists.shift() ?? list) : list))
      .flatMap((list, sortIndex) =>
        list.sortIndex === sortIndex ? [] : [createChange("list", list.id, { sortIndex })],
      );
  };
}
