import { index, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { members } from "./members";
import { modelVersions } from "./modelVersions";
import { recordColumns } from "./recordColumns";

export const modelAcknowledgements = sqliteTable(
  "model_acknowledgements",
  {
    ...recordColumns,
    modelVersionId: text()
      .notNull()
      .references(() => modelVersions.id),
    memberId: text()
      .notNull()
      .references(() => members.id),
  },
  (table) => [
    index("model_acknowledgements_sequence").on(table.orgId, table.sequence),
    uniqueIndex("model_acknowledgements_member").on(table.modelVersionId, table.memberId),
  ],
);
