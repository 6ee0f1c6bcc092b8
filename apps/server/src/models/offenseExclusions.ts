import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const offenseExclusions = sqliteTable(
  "offense_exclusions",
  {
    ...recordColumns,
    offenseKey: text().notNull(),
    reason: text().notNull(),
  },
  (table) => [index("offense_exclusions_sequence").on(table.orgId, table.sequence)],
);
