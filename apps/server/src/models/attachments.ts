import type { AttachmentOwnerType } from "@ottempera/domain";
import { index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { members } from "./members";
import { recordColumns } from "./recordColumns";

export const attachments = sqliteTable(
  "attachments",
  {
    ...recordColumns,
    ownerType: text().$type<AttachmentOwnerType>().notNull(),
    ownerId: text().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    storageKey: text().notNull(),
    sha256: text().notNull(),
    uploadedBy: text()
      .notNull()
      .references(() => members.id),
  },
  (table) => [
    index("attachments_sequence").on(table.orgId, table.sequence),
    index("attachments_owner").on(table.ownerId),
    uniqueIndex("attachments_storage_key").on(table.storageKey),
  ],
);
