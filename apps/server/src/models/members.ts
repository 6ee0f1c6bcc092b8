import type { Language, Role } from "@ottempera/domain";
import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";
import { units } from "./units";
import { users } from "./users";

export const members = sqliteTable(
  "members",
  {
    ...recordColumns,
    userId: text()
      .notNull()
      .references(() => users.id),
    email: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<Role>().notNull(),
    unitId: text()
      .notNull()
      .references(() => units.id),
    active: integer({ mode: "boolean" }).notNull(),
    approvalLimitCents: integer().notNull(),
    hasPassword: integer({ mode: "boolean" }).notNull(),
    language: text().$type<Language>().notNull(),
    isDigestEnabled: integer({ mode: "boolean" }).notNull(),
  },
  (table) => [
    index("members_sequence").on(table.orgId, table.sequence),
    uniqueIndex("members_user").on(table.userId, table.orgId),
  ],
);
