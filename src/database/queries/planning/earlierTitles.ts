import { normalizeText } from "../../../domain/text/normalizeText";
import type { SqlReader } from "../../../types/sql";

/** Returns the list of the latest task with each of `titles`, as [normalized title, list id] entries. */
export async function selectListIdsByTitle(reader: SqlReader, titles: string[]): Promise<[string, string][]> {
  const rows = await reader.selectRows<{ title: string; listId: string | null }>(
    `SELECT value AS title,
       (SELECT listId FROM tasks WHERE title = value COLLATE NOCASE AND deletedAt IS NULL
        ORDER BY createdAt DESC LIMIT 1) AS listId
     FROM json_each(?)`,
    [JSON.stringify(titles)],
  );
  return rows.flatMap(({ title, listId }) => (listId === null ? [] : [[normalizeText(title), listId]]));
}
