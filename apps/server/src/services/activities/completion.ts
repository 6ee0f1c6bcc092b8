import {
  countRemainingAssets,
  getCompletionChanges,
  isOnTimeByDeviceClockOnly,
  listCompletionBlockers,
  listRoundEntries,
  type Activity,
  type CompleteActivityRequest,
} from "@ottempera/domain";

import { getPerformableActivity } from "./editing";
import { createNextOccurrence } from "./recurrence";
import type { WriteContext } from "../../core/context";
import { getLinkedRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";
import { openChecklistNonConformities } from "../nonConformities/automatic";

function countAssetsWithoutResult(context: WriteContext, activity: Activity): number {
  if (activity.assetCategory === null || activity.siteId === null) {
    return 0;
  }
  const assets = listRecords(context, "assets", { siteId: activity.siteId, category: activity.assetCategory });
  const results = listRecords(context, "surveys", { activityId: activity.id });
  return countRemainingAssets(listRoundEntries(activity, assets, results));
}

export function completeActivity(
  context: WriteContext,
  activityId: string,
  request: CompleteActivityRequest,
): Activity {
  const activity = getPerformableActivity(context, activityId, request.version);
  const [blocker] = listCompletionBlockers({
    activity,
    process: getLinkedRecord(context, "processes", activity.processId),
    attachmentCount: listRecords(context, "attachments", { ownerType: "activity", ownerId: activity.id }).length,
    remainingAssetCount: countAssetsWithoutResult(context, activity),
  });
  if (blocker) {
    throw blocker;
  }
  const changes = { ...getCompletionChanges(context, activity, request), receivedAt: context.now.toISOString() };
  const reliesOnDeviceClock = isOnTimeByDeviceClockOnly({ ...activity, ...changes }, context.organization.timeZone);
  const auditDetails = reliesOnDeviceClock ? { isOnTimeByDeviceClockOnly: true } : {};
  const completedActivity = updateRecord(context, "activities", activity, changes, {
    action: "complete",
    auditDetails,
  });
  openChecklistNonConformities(context, completedActivity);
  createNextOccurrence(context, completedActivity);
  return completedActivity;
}
