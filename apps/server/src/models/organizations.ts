import type { Language } from "@ottempera/domain";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const organizations = sqliteTable(
  "organizations",
  {
    ...recordColumns,
    name: text().notNull(),
    sector: text().notNull(),
    timeZone: text().notNull(),
    language: text().$type<Language>().notNull(),
    whistleblowingUrl: text(),
  },
  (table) => [index("organizations_sequence").on(table.orgId, table.sequence)],
);
