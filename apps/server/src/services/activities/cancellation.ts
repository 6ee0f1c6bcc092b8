import type { Activity, CancelActivityRequest } from "@ottempera/domain";

import { getPerformableActivity } from "./editing";
import { createNextOccurrence } from "./recurrence";
import type { AuditedContext, WriteContext } from "../../core/context";
import { updateRecord } from "../../core/recordWrites";

/** Cancels the unfinished `activity`. The caller has authorized the change. */
export function cancelOccurrence(
  context: AuditedContext,
  activity: Activity,
  { reason, endSeries }: Omit<CancelActivityRequest, "version">,
): Activity {
  const changes = { status: "cancelled", cancellationReason: reason } as const;
  const auditDetails = endSeries && activity.recurrence !== "none" ? { endSeries } : {};
  const cancelledActivity = updateRecord(context, "activities", activity, changes, { action: "cancel", auditDetails });
  if (!endSeries) {
    createNextOccurrence(context, cancelledActivity);
  }
  return cancelledActivity;
}

export function cancelActivity(context: WriteContext, activityId: string, request: CancelActivityRequest): Activity {
  return cancelOccurrence(context, getPerformableActivity(context, activityId, request.version), request);
}
