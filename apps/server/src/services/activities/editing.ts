import {
  assertActivityUnfinished,
  assertCanPerformActivity,
  assertCurrentVersion,
  assertPermission,
  buildNewActivity,
  getActivityChanges,
  getCalendarDate,
  isChecklistAnswerEdit,
  normalizeAssetCategory,
  type Activity,
  type CreateActivityRequest,
  type UpdateActivityRequest,
} from "@ottempera/domain";

import { assertAssignable, resolveSiteId } from "./references";
import type { AuditedContext, WriteContext } from "../../core/context";
import { getRecord, getUnarchivedRecord } from "../../core/recordQueries";
import { insertRecord, updateRecord } from "../../core/recordWrites";

export function createActivity(context: AuditedContext, request: CreateActivityRequest): Activity {
  const process = getUnarchivedRecord(context, "processes", request.processId);
  const activity = buildNewActivity({
    ...request,
    assetCategory: request.assetCategory && normalizeAssetCategory(request.assetCategory),
  });
  const siteId = resolveSiteId(context, activity);
  assertAssignable(context, activity.assigneeId, siteId);
  return insertRecord(context, "activities", { ...activity, processId: process.id, siteId });
}

/** Returns an unfinished activity that the caller can perform, provided that `version` is current. */
export function getPerformableActivity(context: WriteContext, activityId: string, version: number): Activity {
  const activity = getRecord(context, "activities", activityId);
  assertCanPerformActivity(context.member, activity);
  assertCurrentVersion(activity, version);
  assertActivityUnfinished(activity);
  return activity;
}

export function updateActivity(
  context: WriteContext,
  activityId: string,
  { version, ...edit }: UpdateActivityRequest,
): Activity {
  const activity = getPerformableActivity(context, activityId, version);
  if (!isChecklistAnswerEdit(activity, edit)) {
    assertPermission(context.member, "activities.write");
  }
  const changes = getActivityChanges(activity, edit, getCalendarDate(context.now, context.organization.timeZone));
  const editedActivity = { ...activity, ...changes };
  const isRelocated = "siteId" in changes || "assetId" in changes;
  const siteId = isRelocated ? resolveSiteId(context, editedActivity) : activity.siteId;
  if (isRelocated || "assigneeId" in changes) {
    assertAssignable(context, editedActivity.assigneeId, siteId);
  }
  // A reason that repeats the previous one is not a changed field, but the event still needs it.
  const auditDetails = { dueDateChangeReason: changes.dueDate && edit.reason };
  return updateRecord(context, "activities", activity, { ...changes, siteId }, { auditDetails });
}
