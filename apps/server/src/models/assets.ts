import type { Condition } from "@ottempera/domain";
import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { recordColumns } from "./recordColumns";
import { sites } from "./sites";

export const assets = sqliteTable(
  "assets",
  {
    ...recordColumns,
    siteId: text()
      .notNull()
      .references(() => sites.id),
    code: text().notNull(),
    normalizedCode: text().notNull(),
    category: text().notNull(),
    condition: text().$type<Condition>().notNull(),
    name: text(),
    position: text(),
    serialNumber: text(),
    registeredAt: text().notNull(),
    lastSurveyAt: text(),
    lastSurveyId: text(),
  },
  (table) => [
    index("assets_sequence").on(table.orgId, table.sequence),
    index("assets_code").on(table.siteId, table.normalizedCode),
    index("assets_last_survey").on(table.lastSurveyId),
  ],
);
