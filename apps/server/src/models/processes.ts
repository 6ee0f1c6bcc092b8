import type { IsoClause, ProcessStatus, ProcessStep, ProcessType, RiskLevel } from "@ottempera/domain";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { members } from "./members";
import { processTemplates } from "./processTemplates";
import { recordColumns } from "./recordColumns";
import { units } from "./units";

export const processes = sqliteTable(
  "processes",
  {
    ...recordColumns,
    reference: text().notNull(),
    moduleKey: text().notNull(),
    type: text().$type<ProcessType>().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    ownerId: text()
      .notNull()
      .references(() => members.id),
    unitId: text()
      .notNull()
      .references(() => units.id),
    riskLevel: text().$type<RiskLevel>().notNull(),
    legalReference: text(),
    status: text().$type<ProcessStatus>().notNull(),
    steps: text({ mode: "json" }).$type<ProcessStep[]>().notNull(),
    siteIds: text({ mode: "json" }).$type<string[]>().notNull(),
    assetIds: text({ mode: "json" }).$type<string[]>().notNull(),
    isoClauses: text({ mode: "json" }).$type<IsoClause[]>().notNull(),
    offenseKeys: text({ mode: "json" }).$type<string[]>().notNull(),
    protocol: text().notNull(),
    amountCents: integer(),
    counterparty: text(),
    createdBy: text().references(() => members.id),
    templateId: text().references(() => processTemplates.id),
    obligationKey: text(),
  },
  (table) => [index("processes_sequence").on(table.orgId, table.sequence)],
);
