import type { ApiError, AuditAction, BaseRecord, CollectionName } from "@ottempera/domain";
import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { StoredFile } from "../../adapters/files";

/** The effect of a request on the cache. It can be applied again over a newer or rebuilt cache. */
export interface LocalChange {
  collection: CollectionName;
  /** The record that the user saw, or the whole new record. It stands in when the cache has no copy. */
  baseRecord: BaseRecord;
  changedFields: object;
}

/** Why an item needs attention. The two extra codes arise on the device. */
export interface Rejection extends Pick<ApiError, "details" | "serverRecord"> {
  code: ApiError["code"] | "file_missing" | "lost_in_restore";
}

export const outbox = sqliteTable(
  "outbox",
  {
    position: integer().primaryKey({ autoIncrement: true }),
    /** Sent as `Idempotency-Key`. */
    id: text().notNull(),
    /** Shared by the items of one user action, such as a survey and its photos. */
    actionId: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    collection: text().$type<CollectionName>().notNull(),
    recordId: text().notNull(),
    /** The record's readable name. */
    label: text().notNull(),
    method: text({ enum: ["POST", "PUT", "PATCH", "DELETE"] }).notNull(),
    path: text().notNull(),
    body: text({ mode: "json" }).$type<object>().notNull(),
    file: text({ mode: "json" }).$type<StoredFile>(),
    /** The version to send; null for a request that takes none. */
    version: integer(),
    /** The version in the server's response. */
    savedVersion: integer(),
    localChanges: text({ mode: "json" }).$type<LocalChange[]>().notNull(),
    /**
     * `sent`: the server stored it, and its local changes apply until a pull delivers the result.
     * `confirmed`: kept for a limited time, so that it can be sent again if the server is restored from a backup.
     */
    status: text({ enum: ["pending", "rejected", "sent", "confirmed"] }).notNull(),
    attempts: integer().notNull().default(0),
    rejection: text({ mode: "json" }).$type<Rejection>(),
    createdAt: text().notNull(),
    sentAt: text(),
  },
  (table) => [
    index("outbox_status").on(table.status),
    index("outbox_sent_at").on(table.status, table.sentAt, table.actionId),
    index("outbox_record").on(table.recordId),
    index("outbox_file")
      .on(table.file)
      .where(sql`file is not null`),
  ],
);

export type OutboxItem = typeof outbox.$inferSelect;

/** The server's copy of each cached record that has local changes. `record` is null when the server has none. */
export const serverCopies = sqliteTable(
  "server_copies",
  {
    collection: text().$type<CollectionName>().notNull(),
    recordId: text().notNull(),
    record: text({ mode: "json" }).$type<BaseRecord>(),
  },
  (table) => [primaryKey({ columns: [table.collection, table.recordId] })],
);
