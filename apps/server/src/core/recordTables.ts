import type { CollectionName, RecordByCollection } from "@ottempera/domain";
import { getTableColumns } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import * as models from "../models";
import type { recordColumns } from "../models/recordColumns";

export type RecordTable = SQLiteTable & Record<keyof typeof recordColumns, SQLiteColumn>;

// The annotation proves that each table's rows have the shape of the collection's records.
const tableByCollection: { [Name in CollectionName]: RecordTable & { $inferSelect: RecordByCollection[Name] } } =
  models;

export function getRecordTable(collection: CollectionName): RecordTable {
  return tableByCollection[collection];
}

/** Returns the columns that make up a record, for use in `select()`. */
export function getRecordColumns<Table extends RecordTable>(table: Table): Omit<Table["_"]["columns"], "sequence"> {
  const { sequence: _sequence, ...columns } = getTableColumns(table);
  return columns;
}
