// A preview is the real import, run on a temporary copy of the records that its services read. It therefore repeats
// no rule, and a row sees the effects of the rows before it.
import type { CollectionName, ImportEntityType } from "@ottempera/domain";
import type Sqlite from "better-sqlite3";
import { getTableName } from "drizzle-orm";
import { drizzle } from "drizzle-orm/better-sqlite3";

import { runOnTemporaryConnection } from "./temporaryConnection";
import type { OrganizationContext } from "../../core/context";
import type { Database } from "../../core/database";
import { iterateRows } from "../../core/paging";
import { getRecordTable } from "../../core/recordTables";
import { counters, users } from "../../models";

const COMMON_COLLECTIONS: CollectionName[] = ["organizations", "orgModules", "units", "members"];
const COLLECTIONS_BY_ENTITY_TYPE: Record<ImportEntityType, CollectionName[]> = {
  sites: ["sites"],
  assets: ["sites", "assets"],
  members: [],
  activities: ["sites", "assets", "processes", "activities"],
};

/** Copies rows in the order of the integer `keyColumn`. `condition` can use the parameter `@orgId`. */
async function copyRows(
  { database, organization }: OrganizationContext,
  target: Sqlite.Database,
  { tableName, keyColumn, condition }: { tableName: string; keyColumn: string; condition: string },
): Promise<void> {
  const selectPage = database.$client
    .prepare<object, unknown[]>(
      `select ${keyColumn}, * from ${tableName} where ${condition} and ${keyColumn} > @lastKey order by 1 limit @limit`,
    )
    .raw();
  const placeholders = selectPage
    .columns()
    .slice(1)
    .map(() => "?");
  const insertRow = target.prepare(`insert or replace into ${tableName} values (${placeholders.join()})`);
  const rows = iterateRows<unknown[]>((lastRow, limit) =>
    selectPage.all({ orgId: organization.id, lastKey: lastRow?.[0] ?? -1, limit }),
  );
  for await (const [, ...values] of rows) {
    insertRow.run(values);
  }
}

async function copyRecords(
  context: OrganizationContext,
  target: Sqlite.Database,
  entityType: ImportEntityType,
): Promise<void> {
  const schemaQuery = "select sql from sqlite_schema where sql is not null and name not like 'sqlite%' order by rowid";
  target.exec(context.database.$client.prepare(schemaQuery).pluck().all().join(";"));
  const condition = "org_id = @orgId";
  for (const collection of [...COMMON_COLLECTIONS, ...COLLECTIONS_BY_ENTITY_TYPE[entityType]]) {
    await copyRows(context, target, {
      tableName: getTableName(getRecordTable(collection)),
      keyColumn: "sequence",
      condition,
    });
  }
  await copyRows(context, target, { tableName: getTableName(counters), keyColumn: "rowid", condition });
  await copyRows(context, target, { tableName: getTableName(users), keyColumn: "rowid", condition: "true" });
}

export function runOnScratchDatabase<Result>(
  context: OrganizationContext,
  entityType: ImportEntityType,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runOnTemporaryConnection(async (connection) => {
    connection.pragma("foreign_keys = OFF");
    connection.exec("begin");
    await copyRecords(context, connection, entityType);
    connection.exec("commit");
    return callback(drizzle(connection, { casing: "snake_case" }));
  });
}
