import type { AuditAction, EntityType } from "@ottempera/domain";
import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

/** Append-only: triggers reject UPDATE and DELETE. */
export const auditEvents = sqliteTable(
  "audit_events",
  {
    id: text().notNull(),
    orgId: text().notNull(),
    sequence: integer().notNull(),
    actorId: text(),
    entityType: text().$type<EntityType>().notNull(),
    entityId: text().notNull(),
    entityLabel: text().notNull(),
    action: text().$type<AuditAction>().notNull(),
    /** JSON, kept as the exact text that was hashed. */
    diff: text().notNull(),
    at: text().notNull(),
    hash: text().notNull(),
  },
  (table) => [
    uniqueIndex("audit_events_sequence").on(table.orgId, table.sequence),
    index("audit_events_entity").on(table.entityId, table.sequence),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
