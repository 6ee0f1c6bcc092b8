// One table per collection. A row holds its record as JSON; the fields that queries use are generated columns.
import type {
  ActivityStatus,
  ApprovalStatus,
  CollectionName,
  Condition,
  NonConformityStatus,
  ProcessStatus,
  ProcessType,
  RecordByCollection,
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
    id: text().primaryKey(),
    /** The cache reset that last delivered the row. A finished reset deletes the rows of earlier generations. */
    generation: integer().notNull().default(0),
    createdAt: defineField("createdAt"),
    archivedAt: defineField("archivedAt"),
    searchText: text().notNull(),
    /** What screens show: the server's copy with the unconfirmed local changes applied. */
    record: text({ mode: "json" }).$type<RecordByCollection[Name]>().notNull(),
  };
}

export const organizations = sqliteTable("organizations", defineCacheColumns<"organizations">());
export const orgModules = sqliteTable("org_modules", defineCacheColumns<"orgModules">());
export const units = sqliteTable("units", defineCacheColumns<"units">());
export const members = sqliteTable("members", defineCacheColumns<"members">());
export const processTemplates = sqliteTable("process_templates", defineCacheColumns<"processTemplates">());
export const delegations = sqliteTable("delegations", defineCacheColumns<"delegations">());
export const obligationExclusions = sqliteTable("obligation_exclusions", defineCacheColumns<"obligationExclusions">());
export const offenseExclusions = sqliteTable("offense_exclusions", defineCacheColumns<"offenseExclusions">());
export const modelVersions = sqliteTable("model_versions", defineCacheColumns<"modelVersions">());
export const modelAcknowledgements = sqliteTable(
  "model_acknowledgements",
  defineCacheColumns<"modelAcknowledgements">(),
);
export const sites = sqliteTable("sites", { unitId: defineField("unitId"), ...defineCacheColumns<"sites">() });

export const processes = sqliteTable(
  "processes",
  {
    moduleKey: defineField("moduleKey"),
    type: defineField<ProcessType>("type"),
    status: defineField<ProcessStatus>("status"),
    unitId: defineField("unitId"),
    ownerId: defineField("ownerId"),
    obligationKey: defineField("obligationKey"),
    ...defineCacheColumns<"processes">(),
  },
  (table) => [index("processes_created_at").on(table.createdAt)],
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
    dueDate: defineField("dueDate"),
    status: defineField<ActivityStatus>("status"),
    isFinished: defineFlag(sql`${extractField("status")} in ('done', 'cancelled')`),
    isLate: defineFlag(extractField("isLate")),
    ...defineCacheColumns<"activities">(),
  },
  (table) => [
    index("activities_due_date").on(table.isFinished, table.dueDate),
    index("activities_assignee").on(table.assigneeId, table.isFinished, table.dueDate),
    index("activities_process").on(table.processId, table.isFinished, table.dueDate),
    index("activities_site").on(table.siteId, table.isFinished, table.dueDate),
    index("activities_asset").on(table.assetId, table.isFinished, table.dueDate),
    index("activities_series").on(table.seriesId, table.isFinished),
  ],
);

export const approvalRequests = sqliteTable(
  "approval_requests",
  {
    processId: defineField("processId"),
    requesterId: defineField("requesterId"),
    approverId: defineField("approverId"),
    status: defineField<ApprovalStatus>("status"),
    ...defineCacheColumns<"approvalRequests">(),
  },
  (table) => [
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
    ...defineCacheColumns<"assets">(),
  },
  (table) => [
    index("assets_code").on(table.normalizedCode),
    index("assets_site").on(table.siteId, table.normalizedCode),
    index("assets_category").on(table.category, table.archivedAt),
    index("assets_site_category").on(table.siteId, table.category, table.archivedAt),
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
    ...defineCacheColumns<"nonConformities">(),
  },
  (table) => [
    index("non_conformities_status").on(table.status, table.openedAt),
    index("non_conformities_activity").on(table.activityId),
    index("non_conformities_asset").on(table.assetId),
  ],
);
