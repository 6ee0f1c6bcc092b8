import isEqual from "fast-deep-equal";

import {
  ApiError,
  type Activity,
  type ActivityStatus,
  type CalendarDate,
  type UpdateActivityRequest,
} from "../../schemas";
import { getDayOfMonth } from "../calendar";
import { getChangedFields, type RecordChanges } from "../records";
import { clearChecklist, normalizeChecklist } from "./checklist";
import { normalizeIntervalMonths } from "./recurrence";

export type ActivityEdit = Omit<UpdateActivityRequest, "version">;

/** Returns true when `edit` changes nothing but checklist answers, which is all that a performer can change. */
export function isChecklistAnswerEdit(activity: Activity, edit: ActivityEdit): boolean {
  const { checklistItems = activity.checklistItems, ...otherChanges } = getChangedFields(activity, edit);
  return (
    Object.keys(otherChanges).length === 0 &&
    isEqual(clearChecklist(checklistItems), clearChecklist(activity.checklistItems))
  );
}

function getDueDateChanges(activity: Activity, { dueDate, reason, moveSeries }: ActivityEdit): RecordChanges<Activity> {
  if (dueDate === undefined || dueDate === activity.dueDate) {
    return {};
  }
  if (reason === undefined) {
    throw new ApiError(
      "due_date_reason_required",
      `changing dueDate from ${activity.dueDate} to ${dueDate} requires reason`,
    );
  }
  // An activity that does not recur has no series to stay behind, should it be given a recurrence later.
  const movesSeries = moveSeries === true || activity.recurrence === "none";
  return {
    originalDueDate: activity.originalDueDate ?? activity.dueDate,
    dueDateChangeReason: reason,
    ...(movesSeries && { seriesDate: dueDate, anchorDay: getDayOfMonth(dueDate) }),
  };
}

function getStatusAfterEdit(activity: Activity, editedActivity: Activity, today: CalendarDate): ActivityStatus {
  if (activity.status === "overdue" && editedActivity.dueDate < today) {
    return "overdue";
  }
  const isStarted = activity.status === "in_progress" || editedActivity.checklistItems.some((item) => item.checked);
  return isStarted ? "in_progress" : "open";
}

/** Returns the fields that `edit` changes on the unfinished `activity`, derived fields included. */
export function getActivityChanges(
  activity: Activity,
  edit: ActivityEdit,
  today: CalendarDate,
): RecordChanges<Activity> {
  const { reason: _reason, moveSeries: _moveSeries, ...fields } = getChangedFields(activity, edit);
  const editedActivity = { ...activity, ...fields };
  return getChangedFields(activity, {
    ...fields,
    ...getDueDateChanges(activity, edit),
    checklistItems: normalizeChecklist(editedActivity.checklistItems),
    intervalMonths: normalizeIntervalMonths(editedActivity),
    status: getStatusAfterEdit(activity, editedActivity, today),
  });
}
