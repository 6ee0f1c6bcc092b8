export type SqlValue = string | number | null;

/** One open connection to the device database. Callers serialize access to it. */
export interface SqliteConnection {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  /** Returns each row as an array of column values. */
  queryRows(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

export interface SqliteAdapter {
  /** Creates the database if it does not exist. The app opens each `fileName` once. */
  openConnection(fileName: string): Promise<SqliteConnection>;
}
