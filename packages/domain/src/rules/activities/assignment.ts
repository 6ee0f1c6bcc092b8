import { ApiError, type Activity, type Member, type OrgUnit, type Site } from "../../schemas";
import { buildInactiveMemberError } from "../memberStatus";
import { hasPermission } from "../permissions";
import { isUnitInScope } from "../units";

/** Returns why `assignee` cannot hold an activity at `site`, or null. An existing activity then needs reassignment. */
export function findAssignmentError(assignee: Member, site: Site | null, units: OrgUnit[]): ApiError | null {
  const details = { name: assignee.displayName };
  if (!assignee.active) {
    return buildInactiveMemberError(assignee);
  }
  if (!hasPermission(assignee.role, "activities.perform")) {
    return new ApiError("assignee_read_only", `assigneeId=${assignee.id} has read-only role=${assignee.role}`, details);
  }
  if (site !== null && !isUnitInScope(assignee, site.unitId, units)) {
    return new ApiError(
      "assignee_cannot_see_site",
      `siteId=${site.id} is outside the scope of assigneeId=${assignee.id}`,
      details,
    );
  }
  return null;
}

/** To perform is to answer the checklist, attach evidence and complete. */
export function canPerformActivity(member: Member, activity: Activity): boolean {
  return (
    hasPermission(member.role, "activities.write") ||
    (hasPermission(member.role, "activities.perform") && activity.assigneeId === member.id)
  );
}

export function assertCanPerformActivity(member: Member, activity: Activity): void {
  if (!canPerformActivity(member, activity)) {
    throw new ApiError("forbidden", `memberId=${member.id} cannot perform activityId=${activity.id}`);
  }
}
