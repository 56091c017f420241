import type { SqlReader, SqlTransaction } from "../types/sql";

/** Metadata is small state that must commit together with the rows that it describes. */
export async function selectMetadata(reader: SqlReader, key: string): Promise<string | null> {
  const [row] = await reader.selectRows<{ value: string }>("SELECT value FROM metadata WHERE key = ?", [key]);
  return row?.value ?? null;
}

export function writeMetadata(transaction: SqlTransaction, key: string, value: string): Promise<void> {
  return transaction.runStatement("INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)", [key, value]);
}
