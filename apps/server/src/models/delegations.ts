import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { members } from "./members";
import { recordColumns } from "./recordColumns";

export const delegations = sqliteTable(
  "delegations",
  {
    ...recordColumns,
    delegatorId: text()
      .notNull()
      .references(() => members.id),
    delegateId: text()
      .notNull()
      .references(() => members.id),
    startDate: text().notNull(),
    endDate: text().notNull(),
  },
  (table) => [index("delegations_sequence").on(table.orgId, table.sequence)],
);
