import { index, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";
import { units } from "./units";

export const sites = sqliteTable(
  "sites",
  {
    ...recordColumns,
    unitId: text()
      .notNull()
      .references(() => units.id),
    name: text().notNull(),
    addressText: text().notNull(),
    lat: real(),
    lon: real(),
  },
  (table) => [index("sites_sequence").on(table.orgId, table.sequence)],
);
