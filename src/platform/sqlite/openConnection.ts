import { openSqliteConnection } from "./openSqliteConnection";
import type { OpenConnectionResult } from "../../types/sql";

export async function openConnection(databaseName: string): Promise<OpenConnectionResult> {
  const connection = await openSqliteConnection(databaseName);
  await connection.runScript("PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000");
  return { status: "opened", connection };
}
