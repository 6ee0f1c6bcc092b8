import { index, sqliteTable, text, type AnySQLiteColumn } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const units = sqliteTable(
  "units",
  {
    ...recordColumns,
    name: text().notNull(),
    parentId: text().references((): AnySQLiteColumn => units.id),
  },
  (table) => [index("units_sequence").on(table.orgId, table.sequence), index("units_parent").on(table.parentId)],
);
