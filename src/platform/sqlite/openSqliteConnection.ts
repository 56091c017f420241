import { openDatabaseAsync } from "expo-sqlite";

import { createStatementCache } from "./createStatementCache";
import type { SqlConnection, SqlValue } from "../../types/sql";

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  const withStatement = createStatementCache(database);
  return {
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      withStatement(sql, async (statement) => (await statement.executeAsync<Row>(parameters)).getAllAsync()),
    runStatement: async (sql, parameters = []) => {
      await withStatement(sql, (statement) => statement.executeAsync(parameters));
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
