import type { ActivityStatus, Certificate, ChecklistItem, Recurrence, RecurrenceAnchor } from "@ottempera/domain";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { assets } from "./assets";
import { members } from "./members";
import { processes } from "./processes";
import { recordColumns } from "./recordColumns";
import { sites } from "./sites";

export const activities = sqliteTable(
  "activities",
  {
    ...recordColumns,
    processId: text()
      .notNull()
      .references(() => processes.id),
    title: text().notNull(),
    assigneeId: text()
      .notNull()
      .references(() => members.id),
    dueDate: text().notNull(),
    status: text().$type<ActivityStatus>().notNull(),
    recurrence: text().$type<Recurrence>().notNull(),
    intervalMonths: integer(),
    recurrenceAnchor: text().$type<RecurrenceAnchor>().notNull(),
    filingLeadMonths: integer(),
    requiresEvidence: integer({ mode: "boolean" }).notNull(),
    siteId: text().references(() => sites.id),
    assetId: text().references(() => assets.id),
    subjectName: text(),
    assetCategory: text(),
    seriesId: text().notNull(),
    seriesDate: text().notNull(),
    anchorDay: integer().notNull(),
    originalDueDate: text(),
    dueDateChangeReason: text(),
    completedAt: text(),
    completedBy: text().references(() => members.id),
    receivedAt: text(),
    isLate: integer({ mode: "boolean" }).notNull(),
    expiryDate: text(),
    previousCertificate: text({ mode: "json" }).$type<Certificate>(),
    cancellationReason: text(),
    checklistItems: text({ mode: "json" }).$type<ChecklistItem[]>().notNull(),
  },
  (table) => [
    index("activities_sequence").on(table.orgId, table.sequence),
    index("activities_due_date").on(table.orgId, table.dueDate, table.id),
    index("activities_status").on(table.orgId, table.status, table.dueDate, table.id),
    index("activities_assignee").on(table.orgId, table.assigneeId, table.dueDate, table.id),
    index("activities_site").on(table.siteId, table.completedAt),
    index("activities_process").on(table.processId, table.assigneeId),
  ],
);
