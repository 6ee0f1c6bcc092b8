import type { CollectionName, RecordByCollection } from "@ottempera/domain";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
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

function getJsonValue(column: SQLiteColumn): SQL {
  switch (column.dataType) {
    case "json":
      return sql`json(${column})`;
    case "boolean":
      return sql`json(case ${column} when 1 then 'true' when 0 then 'false' end)`;
    default:
      return sql`${column}`;
  }
}

/** Selects a record as the JSON text that a response has for it. */
export function selectRecordJson(table: RecordTable): SQL<string> {
  const entries = Object.entries(getRecordColumns(table)).map(
    ([fieldName, column]) => sql`${sql.raw(`'${fieldName}'`)}, ${getJsonValue(column)}`,
  );
  return sql`json_object(${sql.join(entries, sql`, `)})`;
}

/**
 * Selects a whole record as one value, for frequent queries. SQLite builds it as JSON, and parsing that is faster
 * than Drizzle's mapping of each column.
 */
export function selectRecord<Table extends RecordTable>(table: Table): SQL<Omit<Table["$inferSelect"], "sequence">> {
  return selectRecordJson(table).mapWith(JSON.parse);
}
