import {
  assertActivityUnfinished,
  buildNewActivity,
  findAssignmentError,
  getActivityChanges,
  getChangedFields,
  getCompletionChanges,
  type Activity,
  type ActivityEdit,
  type CalendarDate,
  type CancelActivityRequest,
  type ChecklistOutcome,
  type CreateActivityRequest,
} from "@ottempera/domain";

import { enqueueCreate, enqueueUpdate } from "../../sync/enqueue";
import type { CommandContext } from "../context";
import { findRecord, getRecord, listRecords } from "../records";
import { listActivityBlockers } from "./detail";

async function assertAssignable(
  context: CommandContext,
  { assigneeId, siteId }: Pick<Activity, "assigneeId" | "siteId">,
): Promise<void> {
  const assignee = await getRecord(context, "members", assigneeId);
  const assignmentError = findAssignmentError(
    assignee,
    await findRecord(context, "sites", siteId),
    await listRecords(context, "units"),
  );
  if (assignmentError) {
    throw assignmentError;
  }
}

export async function createActivity(
  context: CommandContext,
  fields: Omit<CreateActivityRequest, "id">,
): Promise<Activity> {
  const body = { ...fields, id: context.adapters.system.generateId() };
  const newRecord = buildNewActivity(body);
  await assertAssignable(context, newRecord);
  return enqueueCreate(context, "activities", { label: body.title, path: "/activities", body, newRecord });
}

/** `activity` is the copy that the user edited, which may be older than the cached one. */
export async function updateActivity(context: CommandContext, activity: Activity, edit: ActivityEdit): Promise<void> {
  assertActivityUnfinished(activity);
  const changedFields = getActivityChanges(activity, edit, context.today);
  if ("assigneeId" in changedFields || "siteId" in changedFields) {
    await assertAssignable(context, { ...activity, ...changedFields });
  }
  await enqueueUpdate(context, "activities", activity, {
    action: "update",
    label: activity.title,
    path: `/activities/${activity.id}`,
    body: getChangedFields(activity, edit),
    changedFields,
  });
}

/** A null `outcome` unchecks the item. The activity is read here, so rapid taps do not overwrite each other. */
export async function answerChecklistItem(
  context: CommandContext,
  activityId: string,
  itemId: string,
  outcome: ChecklistOutcome | null,
): Promise<void> {
  const activity = await getRecord(context, "activities", activityId);
  const checklistItems = activity.checklistItems.map((item) =>
    item.id === itemId ? { ...item, checked: outcome !== null, outcome } : item,
  );
  await updateActivity(context, activity, { checklistItems });
}

export async function completeActivity(
  context: CommandContext,
  activityId: string,
  expiryDate?: CalendarDate,
): Promise<void> {
  const activity = await getRecord(context, "activities", activityId);
  assertActivityUnfinished(activity);
  const [blocker] = await listActivityBlockers(context, activity);
  if (blocker) {
    throw blocker;
  }
  const body = { completedAt: context.now.toISOString(), expiryDate };
  await enqueueUpdate(context, "activities", activity, {
    action: "complete",
    label: activity.title,
    path: `/activities/${activity.id}/complete`,
    body,
    changedFields: getCompletionChanges(context, activity, body),
  });
}

export async function cancelActivity(
  context: CommandContext,
  activity: Activity,
  body: Omit<CancelActivityRequest, "version">,
): Promise<void> {
  assertActivityUnfinished(activity);
  await enqueueUpdate(context, "activities", activity, {
    action: "cancel",
    label: activity.title,
    path: `/activities/${activity.id}/cancel`,
    body,
    changedFields: { status: "cancelled", cancellationReason: body.reason },
  });
}
