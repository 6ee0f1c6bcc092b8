import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqliteAdapter, SqlValue } from "../sqlite";

async function queryRows(database: SQLiteDatabase, sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export const sqlite: SqliteAdapter = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName, { useNewConnection: true });
    return {
      executeScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters) {
        await database.runAsync(sql, parameters);
      },
      queryRows: (sql, parameters) => queryRows(database, sql, parameters),
    };
  },
};
