import { createSerialQueue } from "../domain/createSerialQueue";
import type { SqlConnection, SqlReader, SqlTransaction } from "../types/sql";

export type Database = {
  /** Runs `select` with no write in between its statements. */
  read: <Result>(select: (reader: SqlReader) => Promise<Result>) => Promise<Result>;
  /** Runs `write` in a transaction. Calling `read` or `transact` inside `write` deadlocks. */
  transact: <Result>(write: (transaction: SqlTransaction) => Promise<Result>) => Promise<Result>;
};

export async function runInTransaction<Result>(
  connection: SqlConnection,
  write: (transaction: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await connection.runScript("BEGIN IMMEDIATE");
  try {
    const result = await write(connection);
    await connection.runScript("COMMIT");
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await connection.runScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Puts every access in one queue, since the statements of two transactions would interleave on one connection. */
export function createDatabase(getConnection: () => Promise<SqlConnection>): Database {
  const enqueue = createSerialQueue();
  return {
    read: (select) => enqueue(async () => select(await getConnection())),
    transact: (write) => enqueue(async () => runInTransaction(await getConnection(), write)),
  };
}
