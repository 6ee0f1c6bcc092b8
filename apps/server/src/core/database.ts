import Sqlite from "better-sqlite3";
import { drizzle, type BetterSQLite3Database } from "drizzle-orm/better-sqlite3";
import { readMigrationFiles } from "drizzle-orm/migrator";

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

/** `user_version` counts the applied migrations, which also identifies a database from a newer release. */
function applyMigrations(connection: Sqlite.Database, migrationsDirectory: string): void {
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory });
  const schemaVersion = connection.pragma("user_version", { simple: true }) as number;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `${connection.name} has schemaVersion=${schemaVersion} from a newer release; this release supports up to ${migrations.length}`,
    );
  }
  for (const migration of migrations.slice(schemaVersion)) {
    connection.exec(migration.sql.join("\n"));
  }
  connection.pragma(`user_version = ${migrations.length}`);
}

/** `source` is a file path, `:memory:` or a serialized database. */
export function openDatabase(source: string | Buffer, migrationsDirectory: string): Database {
  const connection = new Sqlite(source);
  connection.pragma("journal_mode = WAL");
  // better-sqlite3 opens an existing WAL file with NORMAL, which can lose a commit on power failure.
  connection.pragma("synchronous = FULL");
  connection.pragma("foreign_keys = ON");
  connection.transaction(applyMigrations).immediate(connection, migrationsDirectory);
  return drizzle(connection, { casing: "snake_case" });
}

/**
 * Returns a getter that prepares a statement once per database and `variant`, and then reuses it.
 * A variant selects the SQL text, such as a table name; values go in placeholders.
 */
export function cacheStatement<Statement, Variant extends (string | boolean)[] = []>(
  prepareStatement: (database: Database, ...variant: Variant) => Statement,
): (database: Database, ...variant: Variant) => Statement {
  const statementsByDatabase = new WeakMap<Database, Map<string, Statement>>();
  return (database, ...variant) => {
    const statements = statementsByDatabase.get(database) ?? new Map<string, Statement>();
    const variantKey = variant.join();
    let statement = statements.get(variantKey);
    if (statement === undefined) {
      statement = prepareStatement(database, ...variant);
      statementsByDatabase.set(database, statements.set(variantKey, statement));
    }
    return statement;
  };
}
