import type { CollectionName, RecordByCollection } from "@ottempera/domain";
import { and, eq, gt, isNull, sql } from "drizzle-orm";

import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { iterateRows } from "../../core/paging";
import { limitPlaceholder } from "../../core/placeholders";
import { getRecordColumns, getRecordTable } from "../../core/recordTables";
import { getEnabledModuleCondition } from "../../core/scope";

const getPageStatement = cacheStatement((database, collection: CollectionName) => {
  const table = getRecordTable(collection);
  return database
    .select({ ...getRecordColumns(table), sequence: table.sequence })
    .from(table)
    .where(
      and(
        eq(table.orgId, sql.placeholder("orgId")),
        gt(table.sequence, sql.placeholder("lastSequence")),
        isNull(table.archivedAt),
        getEnabledModuleCondition(collection),
      ),
    )
    .orderBy(table.sequence)
    .limit(limitPlaceholder)
    .prepare();
});

/** Yields the organization's unarchived records outside disabled modules. It ignores the caller's scope. */
export async function* iterateRecords<Name extends CollectionName>(
  { database, organization }: OrganizationContext,
  collection: Name,
): AsyncGenerator<RecordByCollection[Name]> {
  type Row = RecordByCollection[Name] & { sequence: number };
  const statement = getPageStatement(database, collection);
  const rows = iterateRows<Row>(
    (lastRow, limit) => statement.all({ orgId: organization.id, lastSequence: lastRow?.sequence ?? 0, limit }) as Row[],
  );
  // A record that changes between pages gets a later sequence number and is read again.
  const yieldedIds = new Set<string>();
  for await (const row of rows) {
    if (!yieldedIds.has(row.id)) {
      yieldedIds.add(row.id);
      yield row;
    }
  }
}
