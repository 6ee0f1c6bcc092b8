import { join } from "node:path";

import Sqlite from "better-sqlite3";

import type { SqliteAdapter, SqlValue } from "../../../apps/mobile/src/adapters/sqlite";

export interface FakeSqlite extends SqliteAdapter {
  databaseByFileName: Map<string, Sqlite.Database>;
}

/** Device databases on better-sqlite3, in `directory` or else in memory. They outlive an app restart, as files do. */
export function createFakeSqlite(directory?: string): FakeSqlite {
  const databaseByFileName = new Map<string, Sqlite.Database>();
  return {
    databaseByFileName,
    async openConnection(fileName) {
      const database =
        databaseByFileName.get(fileName) ?? new Sqlite(directory ? join(directory, fileName) : ":memory:");
      databaseByFileName.set(fileName, database);
      return {
        async executeScript(sql) {
          database.exec(sql);
        },
        async runStatement(sql, parameters) {
          database.prepare(sql).run(parameters);
        },
        queryRows: async (sql, parameters) => database.prepare(sql).raw().all(parameters) as SqlValue[][],
      };
    },
  };
}
