import type { ApprovalStatus } from "@ottempera/domain";
import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { members } from "./members";
import { processes } from "./processes";
import { recordColumns } from "./recordColumns";

export const approvalRequests = sqliteTable(
  "approval_requests",
  {
    ...recordColumns,
    processId: text()
      .notNull()
      .references(() => processes.id),
    submissionId: text().notNull(),
    stepId: text().notNull(),
    stepTitle: text().notNull(),
    requesterId: text()
      .notNull()
      .references(() => members.id),
    approverId: text().references(() => members.id),
    amountCents: integer(),
    counterparty: text(),
    status: text().$type<ApprovalStatus>().notNull(),
    comment: text(),
    decidedAt: text(),
    decidedBy: text().references(() => members.id),
  },
  (table) => [
    index("approval_requests_sequence").on(table.orgId, table.sequence),
    index("approval_requests_process").on(table.processId),
  ],
);
