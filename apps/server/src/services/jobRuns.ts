import { getCalendarDate } from "@ottempera/domain";
import { and, eq } from "drizzle-orm";

import { getChainHead } from "../core/auditChain";
import type { AuditedContext, OrganizationContext } from "../core/context";
import { jobRuns } from "../models";

export function findLastJobRun(
  { database, organization }: OrganizationContext,
  jobName: string,
): typeof jobRuns.$inferSelect | undefined {
  return database
    .select()
    .from(jobRuns)
    .where(and(eq(jobRuns.orgId, organization.id), eq(jobRuns.jobName, jobName)))
    .get();
}

/** Call it in the transaction that queues the job's mail, so the mail is queued exactly once. */
export function recordJobRun(context: AuditedContext, jobName: string): void {
  const run = {
    lastRunDate: getCalendarDate(context.now, context.organization.timeZone),
    lastSequence: getChainHead(context).sequence,
  };
  context.database
    .insert(jobRuns)
    .values({ ...run, orgId: context.organization.id, jobName })
    .onConflictDoUpdate({ target: [jobRuns.orgId, jobRuns.jobName], set: run })
    .run();
}
