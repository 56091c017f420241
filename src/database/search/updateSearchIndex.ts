import type { AppliedChange } from "../../types/changes";
import type { SqlTransaction } from "../../types/sql";

export async function updateSearchIndex(
  _transaction: SqlTransaction,
  _changes: AppliedChange[],
): Promise<void> {}
