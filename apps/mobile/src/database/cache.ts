import type { BaseRecord, CollectionName, RecordByCollection } from "@ottempera/domain";
import { eq, sql, type Column, type SQL } from "drizzle-orm";

import type { Database } from "./connection";
import * as schema from "./schema";
import { getSearchText } from "./search";

type CacheTable = typeof schema.units;

/** Returns the collection's table, typed with the columns that all cache tables share. */
export function getCacheTable(collection: CollectionName): CacheTable {
  const tableByCollection: Record<CollectionName, unknown> = schema;
  return tableByCollection[collection] as CacheTable;
}

/** As `inArray`, without its limit on the number of values. */
export function isInList(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** As `eq`, but no condition when `value` is undefined. */
export function matchOptional(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

export async function findCachedRecord<Name extends CollectionName>(
  database: Database,
  collection: Name,
  id: string,
): Promise<RecordByCollection[Name] | null> {
  const table = getCacheTable(collection);
  const row = await database.select({ record: table.record }).from(table).where(eq(table.id, id)).get();
  return (row?.record ?? null) as RecordByCollection[Name] | null;
}

/** Inserts or replaces `records` in one statement. A row never returns to an earlier `generation`. */
export async function putRecords(
  database: Database,
  collection: CollectionName,
  records: BaseRecord[],
  generation: number = 0,
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const rows = JSON.stringify(records.map((record) => [record.id, getSearchText(record), record]));
  await database.run(sql`
    insert into ${getCacheTable(collection)} (id, search_text, record, generation)
    select value ->> 0, value ->> 1, value -> 2, ${generation} from json_each(${rows}) where true
    on conflict (id) do update set
      search_text = excluded.search_text, record = excluded.record, generation = max(generation, excluded.generation)`);
}

export async function deleteRecords(database: Database, collection: CollectionName, ids: string[]): Promise<void> {
  const table = getCacheTable(collection);
  if (ids.length > 0) {
    await database.delete(table).where(isInList(table.id, ids));
  }
}
