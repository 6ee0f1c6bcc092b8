import type { Condition, Survey, SurveyResult } from "@ottempera/domain";
import { index, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { activities } from "./activities";
import { assets } from "./assets";
import { members } from "./members";
import { recordColumns } from "./recordColumns";

export const surveys = sqliteTable(
  "surveys",
  {
    ...recordColumns,
    assetId: text()
      .notNull()
      .references(() => assets.id),
    surveyorId: text()
      .notNull()
      .references(() => members.id),
    condition: text().$type<Condition>().notNull(),
    notes: text().notNull(),
    lat: real(),
    lon: real(),
    takenAt: text().notNull(),
    activityId: text().references(() => activities.id),
    result: text().$type<SurveyResult>(),
    checklistOutcomes: text({ mode: "json" }).$type<Survey["checklistOutcomes"]>().notNull(),
  },
  (table) => [
    // The trailing columns let the sync feed skip a superseded survey without reading its row.
    index("surveys_sequence").on(table.orgId, table.sequence, table.id, table.activityId),
    index("surveys_taken_at").on(table.orgId, table.takenAt),
    index("surveys_asset").on(table.assetId, table.takenAt, table.id),
    index("surveys_activity").on(table.activityId, table.takenAt, table.id),
  ],
);
