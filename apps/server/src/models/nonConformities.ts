import type { DisciplinaryOutcome, NonConformityStatus, Severity } from "@ottempera/domain";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { activities } from "./activities";
import { assets } from "./assets";
import { members } from "./members";
import { processes } from "./processes";
import { recordColumns } from "./recordColumns";
import { sites } from "./sites";
import { surveys } from "./surveys";

export const nonConformities = sqliteTable(
  "non_conformities",
  {
    ...recordColumns,
    reference: text().notNull(),
    activityId: text().references(() => activities.id),
    surveyId: text().references(() => surveys.id),
    processId: text().references(() => processes.id),
    siteId: text().references(() => sites.id),
    assetId: text().references(() => assets.id),
    description: text().notNull(),
    severity: text().$type<Severity>().notNull(),
    status: text().$type<NonConformityStatus>().notNull(),
    openedAt: text().notNull(),
    openedBy: text()
      .notNull()
      .references(() => members.id),
    assigneeId: text().references(() => members.id),
    dueDate: text(),
    correctiveAction: text(),
    correctiveActionBy: text().references(() => members.id),
    correctiveActionAt: text(),
    closedAt: text(),
    closedBy: text().references(() => members.id),
    isSelfClosed: integer({ mode: "boolean" }).notNull(),
    isModelViolation: integer({ mode: "boolean" }).notNull(),
    disciplinaryOutcome: text().$type<DisciplinaryOutcome>(),
    disciplinaryNote: text(),
  },
  (table) => [
    index("non_conformities_sequence").on(table.orgId, table.sequence),
    index("non_conformities_asset").on(table.assetId, table.status),
    index("non_conformities_activity").on(table.activityId),
  ],
);
