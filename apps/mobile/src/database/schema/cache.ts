// One table per collection. A row holds its record as JSON; the fields that queries use are generated columns.
// In a list's index, `rowId` ends the sort key. The columns after it let a filter or a count skip the table.
import type {
  ActivityStatus,
  ApprovalStatus,
  CollectionName,
  Condition,
  NonConformityStatus,
  ProcessStatus,
  ProcessType,
  RecordByCollection,
  Recurrence,
  RiskLevel,
  Role,
} from "@ottempera/domain";
import { sql, type SQL } from "drizzle-orm";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

function extractField(fieldName: string): SQL {
  return sql.raw(`record ->> '${fieldName}'`);
}

// Drizzle infers each table's type from these builders, so they leave their return types to inference.
function defineField<Value extends string = string>(fieldName: string) {
  return text().$type<Value>().generatedAlwaysAs(extractField(fieldName), { mode: "stored" });
}

function defineFlag(expression: SQL) {
  return integer({ mode: "boolean" }).generatedAlwaysAs(expression, { mode: "stored" });
}

function defineCacheColumns<Name extends CollectionName>() {
  return {
    rowId: integer().primaryKey(),
    id: text().notNull().unique(),
    /** The cache reset that last delivered the row. A finished reset deletes the rows of earlier generations. */
    generation: integer().notNull().default(0),
    createdAt: defineField("createdAt"),
    archivedAt: defineField("archivedAt"),
    searchText: text().notNull(),
    searchTerms: text({ mode: "json" }).$type<string[]>().notNull(),
    /** What screens show: the server's copy with the unconfirmed local changes applied. */
    record: text({ mode: "json" }).$type<RecordByCollection[Name]>().notNull(),
  };
}

export const organizations = sqliteTable("organizations", defineCacheColumns<"organizations">());
export const orgModules = sqliteTable("org_modules", defineCacheColumns<"orgModules">());
export const units = sqliteTable("units", { parentId: defineField("parentId"), ...defineCacheColumns<"units">() });
export const processTemplates = sqliteTable("process_templates", defineCacheColumns<"processTemplates">());
export const delegations = sqliteTable("delegations", defineCacheColumns<"delegations">());
export const obligationExclusions = sqliteTable("obligation_exclusions", defineCacheColumns<"obligationExclusions">());
export const offenseExclusions = sqliteTable("offense_exclusions", defineCacheColumns<"offenseExclusions">());
export const modelVersions = sqliteTable("model_versions", defineCacheColumns<"modelVersions">());
export const modelAcknowledgements = sqliteTable(
  "model_acknowledgements",
  defineCacheColumns<"modelAcknowledgements">(),
);

export const members = sqliteTable("members", {
  role: defineField<Role>("role"),
  active: defineFlag(extractField("active")),
  unitId: defineField("unitId"),
  ...defineCacheColumns<"members">(),
});

export const sites = sqliteTable(
  "sites",
  { unitId: defineField("unitId"), ...defineCacheColumns<"sites">() },
  (table) => [index("sites_name").on(table.searchText)],
);

export const processes = sqliteTable(
  "processes",
  {
    moduleKey: defineField("moduleKey"),
    type: defineField<ProcessType>("type"),
    status: defineField<ProcessStatus>("status"),
    unitId: defineField("unitId"),
    ownerId: defineField("ownerId"),
    obligationKey: defineField("obligationKey"),
    isActive: defineFlag(sql`status = 'active'`),
    riskLevel: defineField<RiskLevel>("riskLevel"),
    /** A JSON array. */
    offenseKeys: defineField("offenseKeys"),
    hasIsoClauses: defineFlag(sql`${extractField("isoClauses")} <> '[]'`),
    ...defineCacheColumns<"processes">(),
  },
  (table) => [
    index("processes_created_at").on(table.createdAt),
    index("processes_inactive_first").on(table.isActive, sql`created_at desc`),
    index("processes_module").on(table.moduleKey, table.archivedAt, table.id),
    index("processes_obligation").on(table.obligationKey),
    index("processes_owner").on(table.ownerId),
  ],
);

export const activities = sqliteTable(
  "activities",
  {
    processId: defineField("processId"),
    assigneeId: defineField("assigneeId"),
    siteId: defineField("siteId"),
    assetId: defineField("assetId"),
    assetCategory: defineField("assetCategory"),
    seriesId: defineField("seriesId"),
    recurrence: defineField<Recurrence>("recurrence").notNull(),
    dueDate: defineField("dueDate"),
    /** The first day of the month. */
    dueMonth: text().generatedAlwaysAs(sql`substr(due_date, 1, 8) || '01'`, { mode: "stored" }),
    status: defineField<ActivityStatus>("status"),
    isFinished: defineFlag(sql`status in ('done', 'cancelled')`),
    /** The current occurrence of its series. An unsent completion is current until the server creates the next. */
    isCurrent: defineFlag(sql`status <> 'cancelled' and (status <> 'done' or ${extractField("receivedAt")} is null)`),
    /** Null for a cancelled activity, which compliance leaves out. */
    isOnTime: defineFlag(sql`iif(status = 'cancelled', null, status = 'done' and not ${extractField("isLate")})`),
    ...defineCacheColumns<"activities">(),
  },
  (table) => [
    index("activities_due_date").on(
      table.isFinished,
      table.dueDate,
      table.rowId,
      table.status,
      table.processId,
      table.isOnTime,
      table.searchText,
    ),
    index("activities_round")
      .on(table.isFinished, table.dueDate)
      .where(sql`asset_category is not null`),
    index("activities_assignee").on(table.assigneeId, table.isFinished, table.dueDate),
    index("activities_process").on(
      table.processId,
      table.isFinished,
      table.dueDate,
      table.rowId,
      table.status,
      table.isCurrent,
    ),
    index("activities_site").on(table.siteId, table.isFinished, table.dueDate),
    index("activities_asset").on(table.assetId, table.isFinished, table.dueDate),
    index("activities_series").on(table.seriesId, table.isFinished),
  ],
);

export const approvalRequests = sqliteTable(
  "approval_requests",
  {
    processId: defineField("processId"),
    submissionId: defineField("submissionId"),
    requesterId: defineField("requesterId"),
    approverId: defineField("approverId"),
    status: defineField<ApprovalStatus>("status"),
    ...defineCacheColumns<"approvalRequests">(),
  },
  (table) => [
    index("approval_requests_created_at").on(table.createdAt),
    index("approval_requests_process").on(table.processId),
    index("approval_requests_status").on(table.status, table.createdAt),
  ],
);

export const assets = sqliteTable(
  "assets",
  {
    siteId: defineField("siteId"),
    normalizedCode: defineField("normalizedCode"),
    category: defineField("category"),
    condition: defineField<Condition>("condition"),
    registeredAt: defineField("registeredAt"),
    isArchived: defineFlag(sql`archived_at is not null`),
    ...defineCacheColumns<"assets">(),
  },
  (table) => [
    index("assets_code").on(table.normalizedCode, table.rowId, table.category, table.searchText),
    index("assets_site").on(table.siteId, table.normalizedCode),
    index("assets_category").on(table.category, table.normalizedCode),
    index("assets_condition").on(table.condition, table.normalizedCode),
    index("assets_site_category").on(table.siteId, table.category, table.registeredAt),
  ],
);

export const surveys = sqliteTable(
  "surveys",
  {
    assetId: defineField("assetId"),
    activityId: defineField("activityId"),
    takenAt: defineField("takenAt"),
    ...defineCacheColumns<"surveys">(),
  },
  (table) => [index("surveys_asset").on(table.assetId, table.takenAt), index("surveys_activity").on(table.activityId)],
);

export const attachments = sqliteTable(
  "attachments",
  { ownerId: defineField("ownerId"), ...defineCacheColumns<"attachments">() },
  (table) => [index("attachments_owner").on(table.ownerId)],
);

export const nonConformities = sqliteTable(
  "non_conformities",
  {
    status: defineField<NonConformityStatus>("status"),
    openedAt: defineField("openedAt"),
    assigneeId: defineField("assigneeId"),
    processId: defineField("processId"),
    activityId: defineField("activityId"),
    siteId: defineField("siteId"),
    assetId: defineField("assetId"),
    surveyId: defineField("surveyId"),
    severity: defineField("severity"),
    isModelViolation: defineFlag(extractField("isModelViolation")),
    ...defineCacheColumns<"nonConformities">(),
  },
  (table) => [
    index("non_conformities_status").on(
      table.status,
      table.openedAt,
      table.rowId,
      table.archivedAt,
      table.severity,
      table.isModelViolation,
    ),
    index("non_conformities_assignee").on(table.assigneeId, table.status, table.openedAt),
    index("non_conformities_process").on(table.processId, table.status, table.openedAt),
    index("non_conformities_site").on(table.siteId, table.status, table.openedAt),
    index("non_conformities_survey").on(table.surveyId),
    index("non_conformities_activity").on(table.activityId),
    index("non_conformities_asset").on(table.assetId),
  ],
);
