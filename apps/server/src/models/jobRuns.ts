import { integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The organization's calendar date on which a mail job last ran, so a restart does not repeat the mail. */
export const jobRuns = sqliteTable(
  "job_runs",
  {
    orgId: text().notNull(),
    jobName: text().notNull(),
    lastRunDate: text().notNull(),
    /** Head of the audit chain at that run. */
    lastSequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.jobName] })],
);
