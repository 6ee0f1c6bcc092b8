import { Mutex } from "async-mutex";
import { drizzle, type AsyncRemoteCallback, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import migrations from "./migrations.json";
import { buildTriggerStatements } from "./triggers";
import type { SqliteAdapter, SqliteConnection } from "../adapters/sqlite";

/** A page of a sync fits in the 16 MB cache, and the statement journals that triggers need stay off the disk. */
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16000;
  PRAGMA temp_store = MEMORY;`;

export type Database = SqliteRemoteDatabase;

/** All access is behind one mutex, so no query sees or joins another caller's open transaction. */
export interface DatabaseFile {
  database: Database;
  /** `callback` must use the database that it receives; the outer one would wait for the transaction forever. */
  runTransaction<Result>(callback: (database: Database) => Promise<Result>): Promise<Result>;
}

function createDatabase(executeQuery: AsyncRemoteCallback): Database {
  // The proxy driver reads `casing` from its third argument only.
  return drizzle(executeQuery, undefined, { casing: "snake_case" });
}

async function runAtomically<Result>(connection: SqliteConnection, callback: () => Promise<Result>): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await callback();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back and ROLLBACK fails; `error` is the cause to report.
    await Promise.allSettled([connection.executeScript("ROLLBACK")]);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection, statementLists: string[][]): Promise<void> {
  const [versionRow] = await connection.queryRows("PRAGMA user_version", []);
  const schemaVersion = Number(versionRow?.[0]);
  if (schemaVersion > statementLists.length) {
    throw new Error(
      `schemaVersion=${schemaVersion} is from a newer release; this one supports ${statementLists.length}`,
    );
  }
  if (schemaVersion < statementLists.length) {
    const statements = [
      ...statementLists.slice(schemaVersion).flat(),
      ...buildTriggerStatements(),
      `PRAGMA user_version = ${statementLists.length};`,
    ];
    await runAtomically(connection, () => connection.executeScript(statements.join("\n")));
  }
}

export async function openDatabaseFile(sqlite: SqliteAdapter, fileName: string): Promise<DatabaseFile> {
  const connection = await sqlite.openConnection(fileName);
  await connection.executeScript(CONNECTION_PRAGMAS);
  await applyMigrations(connection, migrations);

  const executeQuery: AsyncRemoteCallback = async (sql, parameters, method) => {
    if (method === "run") {
      await connection.runStatement(sql, parameters);
      return { rows: [] };
    }
    const rows = await connection.queryRows(sql, parameters);
    // For `get`, Drizzle expects the row itself, or undefined.
    return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
  };
  const mutex = new Mutex();
  const transactionDatabase = createDatabase(executeQuery);
  return {
    database: createDatabase((...query) => mutex.runExclusive(() => executeQuery(...query))),
    runTransaction: (callback) =>
      mutex.runExclusive(() => runAtomically(connection, () => callback(transactionDatabase))),
  };
}
