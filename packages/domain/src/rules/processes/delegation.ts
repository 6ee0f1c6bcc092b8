import { ApiError, type CalendarDate, type Delegation, type Member } from "../../schemas";
import { hasPermission } from "../permissions";

type DelegationPeriod = Pick<Delegation, "startDate" | "endDate">;

export type DelegationStatus = "scheduled" | "in_force" | "expired" | "revoked";

export function getDelegationStatus(delegation: Delegation, today: CalendarDate): DelegationStatus {
  if (delegation.archivedAt !== null) {
    return "revoked";
  }
  if (delegation.endDate < today) {
    return "expired";
  }
  return delegation.startDate > today ? "scheduled" : "in_force";
}

/**
 * Decree 231/2001 art. 6(2)(b): returns who substitutes for `approverId` on `today`, or null.
 * It never follows the delegate's own delegation, so a delegated request cannot be delegated again.
 */
export function findDelegateId(
  delegations: Delegation[],
  approverId: string | null,
  today: CalendarDate,
): string | null {
  const delegation = delegations.find(
    (candidate) => candidate.delegatorId === approverId && getDelegationStatus(candidate, today) === "in_force",
  );
  return delegation?.delegateId ?? null;
}

export function assertValidDelegate(delegator: Member, delegate: Member): void {
  if (delegate.id === delegator.id || !delegate.active || !hasPermission(delegate.role, "approvals.decide")) {
    throw new ApiError(
      "delegate_ineligible",
      `delegateId=${delegate.id} must be another active member with role admin, officer or approver`,
      { name: delegate.displayName },
    );
  }
}

/**
 * Returns the period to store. It starts on `today` at the earliest, so a delegation is never backdated.
 * `delegations` are the delegator's unrevoked ones: a member has one substitute at a time.
 */
export function resolveDelegationPeriod(
  request: DelegationPeriod,
  delegations: Delegation[],
  today: CalendarDate,
): DelegationPeriod {
  const startDate = request.startDate < today ? today : request.startDate;
  const { endDate } = request;
  if (endDate < startDate) {
    throw new ApiError(
      "delegation_period_invalid",
      `endDate=${endDate} precedes startDate=${request.startDate} or today=${today}`,
    );
  }
  const overlappingDelegation = delegations.find((other) => other.startDate <= endDate && startDate <= other.endDate);
  if (overlappingDelegation) {
    throw new ApiError(
      "delegation_overlap",
      `${startDate} to ${endDate} overlaps delegationId=${overlappingDelegation.id}; revoke it or change the dates`,
    );
  }
  return { startDate, endDate };
}

/** Returns why `member` cannot revoke `delegation`, or null. */
export function findRevocationError(member: Member, delegation: Delegation, today: CalendarDate): ApiError | null {
  if (!hasPermission(member.role, member.id === delegation.delegatorId ? "approvals.decide" : "work.reassign")) {
    return new ApiError("forbidden", `memberId=${member.id} cannot revoke delegationId=${delegation.id}`);
  }
  if (delegation.archivedAt !== null || delegation.endDate < today) {
    return new ApiError("delegation_ended", `delegationId=${delegation.id} has expired or was revoked`);
  }
  return null;
}
