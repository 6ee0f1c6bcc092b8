import type { ProcessStep, ProcessTemplate, ProcessType, RiskLevel } from "@ottempera/domain";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";

export const processTemplates = sqliteTable(
  "process_templates",
  {
    ...recordColumns,
    title: text().notNull(),
    description: text().notNull(),
    moduleKey: text().notNull(),
    type: text().$type<ProcessType>().notNull(),
    riskLevel: text().$type<RiskLevel>().notNull(),
    steps: text({ mode: "json" }).$type<ProcessStep[]>().notNull(),
    activities: text({ mode: "json" }).$type<ProcessTemplate["activities"]>().notNull(),
  },
  (table) => [index("process_templates_sequence").on(table.orgId, table.sequence)],
);
