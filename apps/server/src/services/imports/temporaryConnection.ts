import Sqlite from "better-sqlite3";

const CACHE_KIBIBYTES = 2048;

/** Runs `callback` on an empty database. SQLite keeps what exceeds its cache in a private file that it deletes itself. */
export async function runOnTemporaryConnection<Result>(
  callback: (connection: Sqlite.Database) => Promise<Result>,
): Promise<Result> {
  const connection = new Sqlite("");
  try {
    connection.pragma(`cache_size = -${CACHE_KIBIBYTES}`);
    connection.pragma("journal_mode = MEMORY");
    return await callback(connection);
  } finally {
    connection.close();
  }
}
