import type { BaseRecord, CollectionName, RecordByCollection } from "@ottempera/domain";
import { eq, sql } from "drizzle-orm";

import { isInList } from "./conditions";
import type { Database } from "./connection";
import * as schema from "./schema";
import { getSearchText, listSearchTerms } from "./search";

type CacheTable = typeof schema.units;

/** Returns the collection's table, typed with the columns that all cache tables share. */
export function getCacheTable(collection: CollectionName): CacheTable {
  const tableByCollection: Record<CollectionName, unknown> = schema;
  return tableByCollection[collection] as CacheTable;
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

export async function readCachedRecords(
  database: Database,
  collection: CollectionName,
  ids: string[],
): Promise<Map<string, BaseRecord>> {
  const table = getCacheTable(collection);
  const rows = await database.select({ record: table.record }).from(table).where(isInList(table.id, ids));
  return new Map(rows.map(({ record }) => [record.id, record]));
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
  const rows = records.map((record) => {
    const searchText = getSearchText(record);
    return [record.id, searchText, listSearchTerms(searchText), record];
  });
  await database.run(sql`
    insert into ${getCacheTable(collection)} (id, search_text, search_terms, record, generation)
    select value ->> 0, value ->> 1, value -> 2, value -> 3, ${generation}
    from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set
      search_text = excluded.search_text, search_terms = excluded.search_terms,
      record = excluded.record, generation = max(generation, excluded.generation)`);
}

export async function deleteRecords(database: Database, collection: CollectionName, ids: string[]): Promise<void> {
  const table = getCacheTable(collection);
  if (ids.length > 0) {
    await database.delete(table).where(isInList(table.id, ids));
  }
}
