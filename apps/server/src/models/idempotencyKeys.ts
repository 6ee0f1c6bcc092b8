import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** Responses of successful writes. They do not expire, because a device can stay offline for any length of time. */
export const idempotencyKeys = sqliteTable(
  "idempotency_keys",
  {
    memberId: text().notNull(),
    key: text().notNull(),
    response: text({ mode: "json" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.key] })],
);
