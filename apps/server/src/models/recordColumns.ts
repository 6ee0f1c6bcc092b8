import { integer, text } from "drizzle-orm/sqlite-core";

/** Columns that every business record has. */
export const recordColumns = {
  id: text().primaryKey(),
  orgId: text().notNull(),
  version: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  archivedAt: text(),
  /** Sequence number of the record's latest audit event. It drives synchronization and is not part of the record. */
  sequence: integer().notNull(),
};
