import { selectListSummaries } from "./summaries";
import type { SqlReader } from "../../types/sql";
import type { ListSummary } from "../../types/summaries";

/** Returns every list and project in the user's order, Inbox first. */
export function selectLists(reader: SqlReader): Promise<ListSummary[]> {
  return selectListSummaries(reader, "WHERE deletedAt IS NULL ORDER BY sortIndex, createdAt");
}
