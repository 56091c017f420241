import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

export const MAX_CACHED_STATEMENT_COUNT = 200;

/** `execute` must step the statement to its end, or the statement keeps its lock on the database. */
type WithStatement = <Result>(
  sql: string,
  execute: (statement: SQLiteStatement) => Promise<Result>,
) => Promise<Result>;

/**
 * Keeps the most recently used statements prepared. Preparing and finalizing are each a call to another
 * thread, and compiling most of the app's statements takes longer than running them.
 */
export function createStatementCache(database: SQLiteDatabase): WithStatement {
  /** Least recently used first. A statement is absent while it runs, so two callers never share its cursor. */
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function releaseStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    const duplicate = takeStatement(sql);
    idleStatements.set(sql, statement);
    const [oldestSql = sql] = idleStatements.keys();
    const evicted = idleStatements.size > MAX_CACHED_STATEMENT_COUNT ? takeStatement(oldestSql) : duplicate;
    await evicted?.finalizeAsync();
  }

  return async (sql, execute) => {
    const statement = takeStatement(sql) ?? (await database.prepareAsync(sql));
    const result = await execute(statement).catch(async (error: unknown) => {
      // Finalizing a failed statement reports the same failure again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    });
    await releaseStatement(sql, statement);
    return result;
  };
}
