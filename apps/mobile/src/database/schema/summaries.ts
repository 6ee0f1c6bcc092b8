// A summary table equals `select <columns>, count(*) from <cache table> group by <columns>`. See triggers.ts.
import type { Recurrence } from "@ottempera/domain";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const assetCounts = sqliteTable(
  "asset_counts",
  {
    siteId: text(),
    category: text().notNull(),
    isArchived: integer({ mode: "boolean" }),
    rowCount: integer().notNull(),
  },
  (table) => [index("asset_counts_site").on(table.siteId, table.category)],
);

export const monthlyActivityCounts = sqliteTable(
  "monthly_activity_counts",
  { dueMonth: text(), processId: text(), isOnTime: integer({ mode: "boolean" }), rowCount: integer().notNull() },
  (table) => [index("monthly_activity_counts_month").on(table.dueMonth, table.processId)],
);

export const currentActivityCounts = sqliteTable(
  "current_activity_counts",
  {
    isCurrent: integer({ mode: "boolean" }),
    processId: text(),
    siteId: text(),
    assigneeId: text(),
    assetCategory: text(),
    recurrence: text().$type<Recurrence>().notNull(),
    rowCount: integer().notNull(),
  },
  (table) => [
    index("current_activity_counts_process").on(table.isCurrent, table.processId, table.siteId, table.assigneeId),
  ],
);
