import { openDatabaseAsync } from "expo-sqlite";

import { createStatementCache } from "./createStatementCache";
import type { SqlConnection, SqlValue } from "../../types/sql";

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  const withStatement = createStatementCache(database);

  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return withStatement(sql, async (statement) =>
      (await statement.executeAsync<Row>(parameters)).getAllAsync(),
    );
  }

  return {
    selectRows,
    // executeAsync stops at the first row, so a statement with RETURNING would stay open and block COMMIT.
    runStatement: async (sql, parameters) => {
      await selectRows(sql, parameters);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
