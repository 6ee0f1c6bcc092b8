// A change can move other, unchanged records into or out of a cache. These functions find the records to check again.
import type { AuditDiff, CalendarDate, CollectionName, EntityType } from "@ottempera/domain";
import { and, eq, gt, gte, inArray, lt, lte, sql } from "drizzle-orm";

import type { SequenceRange, SyncContext } from "./cacheQueries";
import { cacheStatement } from "../../core/database";
import { isInJsonArray } from "../../core/placeholders";
import { activities, attachments, auditEvents, surveys } from "../../models";

export type Candidates = [collection: CollectionName, ids: string[]][];

interface ChangeEvent {
  entityType: EntityType;
  entityId: string;
  diff: AuditDiff;
}

const RELATIONS = {
  processesOfActivities: { source: activities.id, target: activities.processId },
  surveysOfActivities: { source: surveys.activityId, target: surveys.id },
  surveysOfAssets: { source: surveys.assetId, target: surveys.id },
  attachmentsOfOwners: { source: attachments.ownerId, target: attachments.id },
};

const getRelationStatement = cacheStatement((database, relationName: keyof typeof RELATIONS) => {
  const { source, target } = RELATIONS[relationName];
  // An id is unique only in its table, so an owner id can occur in another organization too.
  // The unary plus keeps the planner on the index of `source`.
  const isInOrganization = sql`+org_id = ${sql.placeholder("orgId")}`;
  return database
    .select({ id: target })
    .from(source.table)
    .where(and(isInJsonArray(source, "ids"), isInOrganization))
    .prepare();
});

const getEventsStatement = cacheStatement((database) =>
  database
    .select({ entityType: auditEvents.entityType, entityId: auditEvents.entityId, diff: auditEvents.diff })
    .from(auditEvents)
    .where(
      and(
        eq(auditEvents.orgId, sql.placeholder("orgId")),
        gt(auditEvents.sequence, sql.placeholder("afterSequence")),
        lte(auditEvents.sequence, sql.placeholder("lastSequence")),
        inArray(auditEvents.entityType, ["activity", "asset", "survey", "attachment", "non_conformity"]),
      ),
    )
    .prepare(),
);

function listRelatedIds(context: SyncContext, relationName: keyof typeof RELATIONS, ids: string[]): string[] {
  return getRelationStatement(context.database, relationName)
    .all({ ids: JSON.stringify(ids), orgId: context.organization.id })
    .map((row) => row.id);
}

function listEntityIds(
  events: ChangeEvent[],
  entityType: EntityType,
  matchesDiff: (diff: AuditDiff) => unknown = () => true,
): string[] {
  return events
    .filter((event) => event.entityType === entityType && matchesDiff(event.diff))
    .map((event) => event.entityId);
}

export function listChangeEvents(context: SyncContext, range: SequenceRange): ChangeEvent[] {
  const rows = getEventsStatement(context.database).all({ ...range, orgId: context.organization.id });
  return rows.map((row) => ({ ...row, diff: JSON.parse(row.diff) as AuditDiff }));
}

/** Returns the records that `events` may have moved into or out of a restricted scope. */
export function listScopeCandidates(context: SyncContext, events: ChangeEvent[]): Candidates {
  const concernsMember = ({ assigneeId }: AuditDiff): boolean =>
    [assigneeId?.from, assigneeId?.to].includes(context.member.id);
  const activityIds = listEntityIds(events, "activity", concernsMember);
  const nonConformityIds = listEntityIds(events, "non_conformity", concernsMember);
  const assetIds = listEntityIds(events, "asset", (diff) => diff.siteId?.from);
  const processIds = listRelatedIds(context, "processesOfActivities", activityIds);
  const surveyIds = listRelatedIds(context, "surveysOfAssets", assetIds);
  const ownerIds = [...activityIds, ...nonConformityIds, ...processIds, ...surveyIds];
  return [
    ["activities", activityIds],
    ["processes", processIds],
    ["nonConformities", nonConformityIds],
    ["assets", assetIds],
    ["surveys", surveyIds],
    ["attachments", listRelatedIds(context, "attachmentsOfOwners", ownerIds)],
  ];
}

/** Returns the records that retention may leave out because of `events`. */
export function listRetentionCandidates(context: SyncContext, events: ChangeEvent[]): Candidates {
  const activityIds = listEntityIds(
    events,
    "activity",
    ({ status }) => status?.to === "done" || status?.to === "cancelled",
  );
  const surveyIds = [
    ...listEntityIds(events, "survey"),
    ...events.map((event) => event.diff.lastSurveyId?.from).filter((id) => typeof id === "string"),
    ...listRelatedIds(context, "surveysOfActivities", activityIds),
  ];
  const ownedAttachmentIds = listRelatedIds(context, "attachmentsOfOwners", [...activityIds, ...surveyIds]);
  return [
    ["activities", activityIds],
    ["surveys", surveyIds],
    ["attachments", [...listEntityIds(events, "attachment"), ...ownedAttachmentIds]],
  ];
}

/** Returns the records that retention may leave out because its date advanced from `previousRetentionDate`. */
export function listAgedCandidates(context: SyncContext, previousRetentionDate: CalendarDate): Candidates {
  const isAged = and(
    eq(activities.orgId, context.organization.id),
    gte(activities.dueDate, previousRetentionDate),
    lt(activities.dueDate, context.retentionDate),
  );
  const activityIds = context.database
    .select({ id: activities.id })
    .from(activities)
    .where(isAged)
    .all()
    .map((row) => row.id);
  return [
    ["activities", activityIds],
    ["attachments", listRelatedIds(context, "attachmentsOfOwners", activityIds)],
  ];
}
