import { isObligationOccurrence, type Obligation, type ObligationState } from "@ottempera/domain";
import { and, eq, sql } from "drizzle-orm";

import { isInList } from "../../database/conditions";
import { activities, processes } from "../../database/schema";
import type { QueryContext } from "../context";
import { listRecords } from "../records";

/** The process that adopts an obligation and the record that excludes it. */
export type ObligationRecords = Omit<ObligationState, "coveredSubjects">;

/** Reads what `obligations` need at once, and returns the function that gives the records of one of them. */
export async function createObligationReader(
  context: QueryContext,
  obligations: Obligation[],
): Promise<(obligation: Obligation) => ObligationRecords> {
  const keys = obligations.map(({ key }) => key);
  const adoptions = await listRecords(context, "processes", isInList(processes.obligationKey, keys));
  const exclusions = await listRecords(context, "obligationExclusions");
  return (obligation) => ({
    obligation,
    process: adoptions.find(({ obligationKey }) => obligationKey === obligation.key) ?? null,
    exclusion: exclusions.find(({ obligationKey }) => obligationKey === obligation.key) ?? null,
  });
}

export async function getObligationState(context: QueryContext, obligation: Obligation): Promise<ObligationState> {
  const records = (await createObligationReader(context, [obligation]))(obligation);
  if (records.process === null) {
    return { ...records, coveredSubjects: [] };
  }
  const rows = await context.database
    .select({
      siteId: activities.siteId,
      assetCategory: activities.assetCategory,
      recurrence: activities.recurrence,
      subjectName: sql<string | null>`${activities.record} ->> 'subjectName'`,
    })
    .from(activities)
    .where(and(eq(activities.processId, records.process.id), eq(activities.isCurrent, true)));
  return { ...records, coveredSubjects: rows.filter((activity) => isObligationOccurrence(obligation, activity)) };
}
