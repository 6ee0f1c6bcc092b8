import type { AuditAction, EntityType } from "@ottempera/domain";
import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { isSupervisoryCandidate } from "./supervisoryCandidates";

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
    index("audit_events_supervisory").on(table.orgId, table.sequence).where(isSupervisoryCandidate),
    // The audit log's filters. Trailing columns let an index answer a combination of filters without reading rows.
    index("audit_events_time").on(table.orgId, table.at, table.sequence),
    index("audit_events_action").on(table.orgId, table.action, table.at, table.sequence),
    index("audit_events_type").on(table.orgId, table.entityType, table.at, table.sequence, table.action),
    index("audit_events_actor").on(
      table.orgId,
      table.actorId,
      table.at,
      table.sequence,
      table.entityType,
      table.action,
    ),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
