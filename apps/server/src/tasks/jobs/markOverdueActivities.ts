import { getCalendarDate } from "@ottempera/domain";
import { and, eq, inArray, lt } from "drizzle-orm";

import type { AuditedContext, Dependencies } from "../../core/context";
import { getRecordColumns } from "../../core/recordTables";
import { updateRecord } from "../../core/recordWrites";
import { getEnabledModuleCondition } from "../../core/scope";
import { activities } from "../../models";
import { listOrganizations, runSystemWrite } from "../../services/organization/system";

// Small transactions let requests run between them.
const BATCH_SIZE = 100;

/** Returns the number of activities that it marked. */
function markBatch(context: AuditedContext): number {
  const isPastDue = and(
    eq(activities.orgId, context.organization.id),
    inArray(activities.status, ["open", "in_progress"]),
    lt(activities.dueDate, getCalendarDate(context.now, context.organization.timeZone)),
    getEnabledModuleCondition("activities"),
  );
  const batch = context.database
    .select(getRecordColumns(activities))
    .from(activities)
    .where(isPastDue)
    .limit(BATCH_SIZE)
    .all();
  for (const activity of batch) {
    updateRecord(
      context,
      "activities",
      activity,
      { status: "overdue" },
      { action: "mark_overdue", raisesVersion: false },
    );
  }
  return batch.length;
}

export async function markOverdueActivities(dependencies: Dependencies): Promise<void> {
  for (const organization of listOrganizations(dependencies.database)) {
    let markedCount: number;
    do {
      markedCount = await runSystemWrite(dependencies, organization, markBatch);
    } while (markedCount === BATCH_SIZE);
  }
}
