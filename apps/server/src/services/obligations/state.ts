import {
  getObligation,
  isObligationOccurrence,
  UNFINISHED_ACTIVITY_STATUSES,
  type ObligationState,
} from "@ottempera/domain";
import { and, eq, inArray } from "drizzle-orm";

import type { OrganizationContext } from "../../core/context";
import { listRecords } from "../../core/recordQueries";
import { activities } from "../../models";
import { assertModuleEnabled } from "../modules";

/** Refuses a key outside the catalog, and one of a disabled module. */
export function getObligationState(context: OrganizationContext, obligationKey: string): ObligationState {
  const obligation = getObligation(obligationKey);
  assertModuleEnabled(context, obligation.moduleKey);
  const [process = null] = listRecords(context, "processes", { obligationKey });
  const [exclusion = null] = listRecords(context, "obligationExclusions", { obligationKey });
  if (process === null) {
    return { obligation, process, exclusion, coveredSubjects: [] };
  }
  const { siteId, subjectName, recurrence, assetCategory } = activities;
  const coveredSubjects = context.database
    .select({ siteId, subjectName, recurrence, assetCategory })
    .from(activities)
    .where(and(eq(activities.processId, process.id), inArray(activities.status, UNFINISHED_ACTIVITY_STATUSES)))
    .all()
    .filter((activity) => isObligationOccurrence(obligation, activity));
  return { obligation, process, exclusion, coveredSubjects };
}
