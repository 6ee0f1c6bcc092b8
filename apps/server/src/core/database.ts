import Sqlite from "better-sqlite3";
import { drizzle, type BetterSQLite3Database } from "drizzle-orm/better-sqlite3";
import { readMigrationFiles, type MigrationMeta } from "drizzle-orm/migrator";

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

const DRIZZLE_CONFIG = { casing: "snake_case" } as const;
const SHORT_CHECKPOINT_PAGE_COUNT = 200;

/** `user_version` counts the applied migrations, which also identifies a database from a newer release. */
function getSupportedSchemaVersion(connection: Sqlite.Database, migrations: MigrationMeta[]): number {
  const schemaVersion = connection.pragma("user_version", { simple: true }) as number;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `${connection.name} has schemaVersion=${schemaVersion} from a newer release; this release supports up to ${migrations.length}`,
    );
  }
  return schemaVersion;
}

function applyMigrations(connection: Sqlite.Database, migrations: MigrationMeta[]): void {
  // The version is read again under the write lock, because another process can have migrated first.
  for (const migration of migrations.slice(getSupportedSchemaVersion(connection, migrations))) {
    connection.exec(migration.sql.join("\n"));
  }
  const [violation] = connection.pragma("foreign_key_check") as { table: string; parent: string }[];
  if (violation) {
    throw new Error(`Migration rolled back: table=${violation.table} refers to a missing row of ${violation.parent}`);
  }
  connection.pragma(`user_version = ${migrations.length}`);
}

/** Opens and migrates `source`, which is a file path, `:memory:` or a serialized database. */
export function openDatabase(source: string | Buffer, migrationsDirectory: string): Database {
  const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory });
  const connection = new Sqlite(source);
  const schemaVersion = getSupportedSchemaVersion(connection, migrations);
  connection.pragma("journal_mode = WAL");
  // better-sqlite3 opens an existing WAL file with NORMAL, which can lose a commit on power failure.
  connection.pragma("synchronous = FULL");
  // Each write runs in a savepoint, whose journal would otherwise spill into a temporary file.
  connection.pragma("temp_store = MEMORY");
  if (schemaVersion < migrations.length) {
    // Rebuilding a table drops it, which enforced foreign keys refuse. Inside a transaction this pragma has no effect.
    connection.pragma("foreign_keys = OFF");
    connection.transaction(applyMigrations).immediate(connection, migrations);
  }
  connection.pragma("foreign_keys = ON");
  return drizzle(connection, DRIZZLE_CONFIG);
}

/** Opens an existing file without migrating it, so its schema can be that of an older release. */
export function openReadOnlyDatabase(filePath: string, migrationsDirectory: string): Database {
  const connection = new Sqlite(filePath, { readonly: true });
  getSupportedSchemaVersion(connection, readMigrationFiles({ migrationsFolder: migrationsDirectory }));
  return drizzle(connection, DRIZZLE_CONFIG);
}

/**
 * For a long series of writes. A checkpoint of the default 1,000 pages delays every request by some 20 ms; smaller ones
 * cost throughput, and so are not the default. Calls must not overlap.
 */
export async function runWithShortCheckpoints<Result>(
  { $client }: Database,
  callback: () => Promise<Result>,
): Promise<Result> {
  const pageCount = $client.pragma("wal_autocheckpoint", { simple: true }) as number;
  $client.pragma(`wal_autocheckpoint = ${SHORT_CHECKPOINT_PAGE_COUNT}`);
  try {
    return await callback();
  } finally {
    $client.pragma(`wal_autocheckpoint = ${pageCount}`);
  }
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
