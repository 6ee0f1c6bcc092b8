import type Sqlite from "better-sqlite3";

import { normalizeName } from "../cells/text";

/** A kind of key, such as `siteName`, followed by its names. */
export type IndexKey = [kind: string, ...names: string[]];

/** Finds record ids by the names that a spreadsheet uses for them, and the row that described each record. */
export interface RecordIndex {
  addId(id: string, keys: IndexKey[]): void;
  listIds(key: IndexKey): string[];
  setRowNumber(id: string, rowNumber: number): void;
  findRowNumber(id: string): number | undefined;
}

function encodeKey([kind, ...names]: IndexKey): string {
  return [kind, ...names.map(normalizeName)].join("\n");
}

/** The index lives in the temporary database `connection`, so the heap does not grow with the number of rows. */
export function createRecordIndex(connection: Sqlite.Database): RecordIndex {
  // The transaction saves a commit for each entry, and ends with the connection.
  connection.exec(`
    create table record_keys (key text, id text, primary key (key, id)) without rowid;
    create table record_rows (id text primary key, row_number integer) without rowid;
    begin`);
  const insertKey = connection.prepare("insert or ignore into record_keys values (?, ?)");
  const selectIds = connection.prepare<[string], string>("select id from record_keys where key = ?").pluck();
  const insertRow = connection.prepare("insert into record_rows values (?, ?)");
  const selectRow = connection.prepare<[string], number>("select row_number from record_rows where id = ?").pluck();
  return {
    addId: (id, keys) => keys.forEach((key) => insertKey.run(encodeKey(key), id)),
    listIds: (key) => selectIds.all(encodeKey(key)),
    setRowNumber: (id, rowNumber) => void insertRow.run(id, rowNumber),
    findRowNumber: (id) => selectRow.get(id),
  };
}
