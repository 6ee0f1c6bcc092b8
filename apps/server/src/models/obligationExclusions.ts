import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const obligationExclusions = sqliteTable(
  "obligation_exclusions",
  {
    ...recordColumns,
    obligationKey: text().notNull(),
    reason: text().notNull(),
  },
  (table) => [index("obligation_exclusions_sequence").on(table.orgId, table.sequence)],
);
