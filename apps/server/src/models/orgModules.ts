import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const orgModules = sqliteTable(
  "org_modules",
  {
    ...recordColumns,
    moduleKey: text().notNull(),
    enabled: integer({ mode: "boolean" }).notNull(),
    changedAt: text().notNull(),
    hasHiddenActivities: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [
    index("org_modules_sequence").on(table.orgId, table.sequence),
    uniqueIndex("org_modules_key").on(table.orgId, table.moduleKey),
  ],
);
