import { ApiError, type CollectionName, type OrgUnit, type RecordByCollection } from "@ottempera/domain";
import { and, isNull, sql, type SQL } from "drizzle-orm";

import type { QueryContext } from "./context";
import { findCachedRecord, getCacheTable } from "../database/cache";
import { isInList } from "../database/conditions";
import { units } from "../database/schema";

/** Returns the record, archived or not; null when `id` is absent or outside the cache. */
export async function findRecord<Name extends CollectionName>(
  { database }: QueryContext,
  collection: Name,
  id: string | null | undefined,
): Promise<RecordByCollection[Name] | null> {
  return id ? findCachedRecord(database, collection, id) : null;
}

export async function getRecord<Name extends CollectionName>(
  context: QueryContext,
  collection: Name,
  id: string,
): Promise<RecordByCollection[Name]> {
  const record = await findRecord(context, collection, id);
  if (!record) {
    throw new ApiError("not_found", `id=${id} is not in the cached ${collection}`);
  }
  return record;
}

async function selectRecords<Name extends CollectionName>(
  { database }: QueryContext,
  collection: Name,
  condition: SQL | undefined,
  limit: number = -1,
): Promise<RecordByCollection[Name][]> {
  const table = getCacheTable(collection);
  const rows = await database
    .select({ record: table.record })
    .from(table)
    .where(condition)
    .orderBy(table.searchText, table.createdAt)
    .limit(limit);
  return rows.map((row) => row.record) as RecordByCollection[Name][];
}

/** Returns the unarchived records that match `condition`, by name and then by age. */
export function listRecords<Name extends CollectionName>(
  context: QueryContext,
  collection: Name,
  condition?: SQL,
  limit?: number,
): Promise<RecordByCollection[Name][]> {
  return selectRecords(context, collection, and(isNull(getCacheTable(collection).archivedAt), condition), limit);
}

/** Returns the cached records among `ids`, archived or not, by name. */
export function listRecordsByIds<Name extends CollectionName>(
  context: QueryContext,
  collection: Name,
  ids: string[],
): Promise<RecordByCollection[Name][]> {
  return selectRecords(context, collection, isInList(getCacheTable(collection).id, ids));
}

/** Returns the unarchived units among `unitIds` and their ancestors, for a rule that only walks up the tree. */
export function listUnitsWithAncestors(context: QueryContext, unitIds: string[]): Promise<OrgUnit[]> {
  const isAncestor = sql`${units.id} in (
    with recursive ancestors (id) as (
      select value from json_each(${JSON.stringify(unitIds)})
      union select parent_id from ancestors join ${units} using (id)
    )
    select id from ancestors
  )`;
  return listRecords(context, "units", isAncestor);
}
