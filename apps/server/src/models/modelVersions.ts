import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const modelVersions = sqliteTable(
  "model_versions",
  {
    ...recordColumns,
    title: text().notNull(),
    resolutionDate: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [index("model_versions_sequence").on(table.orgId, table.sequence)],
);
