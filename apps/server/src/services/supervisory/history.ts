// Rebuilds the past state of a record from its audit events.
import type { AuditDiff, AuditEvent, BaseRecord, EntityType, Member, Process } from "@ottempera/domain";
import { and, eq, lte, sql } from "drizzle-orm";

import type { OrganizationContext } from "../../core/context";
import { cacheStatement } from "../../core/database";
import { activities, auditEvents } from "../../models";

/** A field that was always null is absent. */
type PastFields<StoredRecord> = Omit<StoredRecord, keyof BaseRecord>;

const getDiffsStatement = cacheStatement((database) =>
  database
    .select({ diff: auditEvents.diff })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.entityId, sql.placeholder("entityId")),
        eq(auditEvents.entityType, sql.placeholder("entityType")),
        lte(auditEvents.sequence, sql.placeholder("sequence")),
      ),
    )
    .orderBy(auditEvents.sequence)
    .prepare(),
);

const getProcessIdStatement = cacheStatement((database) =>
  database
    .select({ processId: activities.processId })
    .from(activities)
    .where(eq(activities.id, sql.placeholder("id")))
    .prepare(),
);

/** Clients choose ids, and an id is unique only within its collection, so `entityType` is part of the key. */
function replayDiffs(
  { database }: OrganizationContext,
  entityType: EntityType,
  entityId: string,
  sequence: number,
): Record<string, unknown> {
  const fields: Record<string, unknown> = {};
  for (const { diff } of getDiffsStatement(database).all({ entityType, entityId, sequence })) {
    for (const [fieldName, { to }] of Object.entries(JSON.parse(diff) as AuditDiff)) {
      fields[fieldName] = to;
    }
  }
  return fields;
}

/** `event` is about a process, or about an activity, whose process never changes. */
export function getProcessAtEvent(context: OrganizationContext, event: AuditEvent): PastFields<Process> {
  const { entityType, entityId, sequence } = event;
  const activity = entityType === "activity" ? getProcessIdStatement(context.database).get({ id: entityId }) : null;
  return replayDiffs(context, "process", activity?.processId ?? entityId, sequence) as PastFields<Process>;
}

export function getMemberAtEvent(context: OrganizationContext, event: AuditEvent): PastFields<Member> {
  return replayDiffs(context, "member", event.entityId, event.sequence) as PastFields<Member>;
}
