import type { SqlReader } from "../../../types/sql";
import type { ListSummary } from "../../../types/summaries";
import { selectListSummaries } from "../summaries";

/** Returns every list and project in the user's order, Inbox first. */
export function selectLists(reader: SqlReader): Promise<ListSummary[]> {
  return selectListSummaries(reader, "WHERE deletedAt IS NULL ORDER BY sortIndex, rowid");
}

/** Returns the sortIndex that puts a list after every stored one. */
export async function selectNextSortIndex(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ sortIndex: number }>(
    "SELECT max(sortIndex) + 1 AS sortIndex FROM lists",
  );
  return row?.sortIndex ?? 0;
}
