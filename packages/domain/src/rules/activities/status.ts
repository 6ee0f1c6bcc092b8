import { ApiError, type Activity, type ActivityStatus, type CalendarDate } from "../../schemas";

export const UNFINISHED_ACTIVITY_STATUSES: ActivityStatus[] = ["open", "in_progress", "overdue"];

export function isActivityFinished(activity: Pick<Activity, "status">): boolean {
  return !UNFINISHED_ACTIVITY_STATUSES.includes(activity.status);
}

export function assertActivityUnfinished(activity: Activity): void {
  if (isActivityFinished(activity)) {
    throw new ApiError("activity_finished", `activityId=${activity.id} has status=${activity.status} and is immutable`);
  }
}

/** Returns the status to display on `today`, which does not wait for the overdue job. */
export function getEffectiveStatus(
  activity: Pick<Activity, "status" | "dueDate">,
  today: CalendarDate,
): ActivityStatus {
  return !isActivityFinished(activity) && activity.dueDate < today ? "overdue" : activity.status;
}
