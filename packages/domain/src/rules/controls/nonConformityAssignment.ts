import { ApiError, type Member } from "../../schemas";
import { buildInactiveMemberError } from "../memberStatus";
import { hasPermission } from "../permissions";

/** Returns why `assignee` cannot record a corrective action, or null. An open non-conformity then needs reassignment. */
export function findResolverError(assignee: Member): ApiError | null {
  if (!hasPermission(assignee.role, "nonConformities.open")) {
    return new ApiError("assignee_cannot_resolve", `assigneeId=${assignee.id} must be an admin, officer or operator`, {
      name: assignee.displayName,
    });
  }
  return assignee.active ? null : buildInactiveMemberError(assignee);
}

export function assertCanResolve(assignee: Member): void {
  const error = findResolverError(assignee);
  if (error) {
    throw error;
  }
}
