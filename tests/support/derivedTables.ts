import assert from "node:assert/strict";

import { count, getTableColumns, getTableName } from "drizzle-orm";

import { searchPostings, searchSuffixes } from "../../apps/mobile/src/database/schema";
import { getSearchText, INDEXED_TABLES, listSearchTerms } from "../../apps/mobile/src/database/search";
import { SUMMARIES } from "../../apps/mobile/src/database/triggers";

async function assertTableRows(database, table, expectedRows) {
  const sortRows = (rows) => rows.map((row) => JSON.stringify(row)).sort();
  assert.deepEqual(sortRows(await database.select().from(table)), sortRows(expectedRows));
}

/** Asserts that a device's summary and search tables equal a direct computation from its cache. */
export async function assertDerivedTablesCurrent(database) {
  for (const { summaryTable, sourceTable } of SUMMARIES) {
    const keys = Object.keys(getTableColumns(summaryTable)).filter((key) => key !== "rowCount");
    const columns = Object.fromEntries(keys.map((key) => [key, sourceTable[key]]));
    const groups = await database
      .select({ ...columns, rowCount: count() })
      .from(sourceTable)
      .groupBy(...Object.values(columns));
    await assertTableRows(database, summaryTable, groups);
  }

  const postingLists = await Promise.all(
    INDEXED_TABLES.map(async (table) =>
      (await database.select({ rowId: table.rowId, record: table.record }).from(table)).flatMap(({ rowId, record }) =>
        listSearchTerms(getSearchText(record)).map((term) => ({ term, tableName: getTableName(table), rowId })),
      ),
    ),
  );
  await assertTableRows(database, searchPostings, postingLists.flat());

  const suffixes = [...new Set(postingLists.flat().map(({ term }) => term))].flatMap((term) =>
    Array.from({ length: term.length - 2 }, (_, offset) => ({ suffix: term.slice(offset), term })),
  );
  await assertTableRows(database, searchSuffixes, suffixes);
}
