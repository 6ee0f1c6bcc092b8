import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Named counters of an organization: reference numbers and scope versions. */
export const counters = sqliteTable(
  "counters",
  {
    orgId: text().notNull(),
    name: text().notNull(),
    value: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.name] })],
);
