import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../../types/sql";

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    selectRows: <Row>(sql: string, parameters: SqlValue[] = []) => database.getAllAsync<Row>(sql, parameters),
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    runScript: (sql) => database.execAsync(sql),
  };
}
