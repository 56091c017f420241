import type { CaptureRow } from "../../domain/captureDraft/draft";
import { createRowChanges } from "../../domain/captureDraft/rowChanges";
import { requireEntity } from "../commands/entityCommands";
import type { Command } from "../core";

/** Creates all of `rows`, or none. */
export function saveCaptureRows(rows: CaptureRow[]): Command {
  return async ({ transaction, now, createId }) => {
    for (const listId of new Set(rows.map((row) => row.listId)))
      await requireEntity(transaction, "list", listId);
    return rows.flatMap((row) => createRowChanges(row, createId, now));
  };
}
