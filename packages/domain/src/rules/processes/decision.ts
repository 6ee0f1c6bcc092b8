import { ApiError, type ApprovalRequest, type CalendarDate, type Delegation, type Member } from "../../schemas";
import { hasPermission } from "../permissions";
import { listActivationBlockers } from "./activation";
import { findApprovalLimitError } from "./approvalLimits";
import { findDelegateId } from "./delegation";
import { findRoutingError, needsNewApprover } from "./routing";
import { findSegregationError, isRequesterOrOwner, type Submission } from "./segregation";
import { isApprovalStep } from "./steps";

/** A request with everything that determines who can decide it. */
export interface ApprovalState extends Submission {
  request: ApprovalRequest;
  delegations: Delegation[];
  today: CalendarDate;
}

/** Returns why the process of `submission` cannot be submitted yet. */
export function listSubmissionBlockers(submission: Submission): ApiError[] {
  const { process } = submission;
  if (process.status !== "draft") {
    return [new ApiError("process_not_draft", `processId=${process.id} has status=${process.status}, not draft`)];
  }
  const chainError = process.steps.some(isApprovalStep)
    ? findRoutingError(submission)
    : new ApiError("approval_step_required", `processId=${process.id} has no approval step`);
  return [...listActivationBlockers(process), chainError].filter((blocker) => blocker !== null);
}

export function assertRequestPending(request: ApprovalRequest): void {
  if (request.status !== "pending") {
    throw new ApiError("request_not_pending", `requestId=${request.id} has status=${request.status}, not pending`);
  }
}

/** Returns why `member` has no authority over the request, or null. It ignores whether the request is still pending. */
export function findDecisionError(state: ApprovalState, member: Member): ApiError | null {
  const { request, requests, delegations, today } = state;
  const otherRequests = requests.filter(({ id }) => id !== request.id);
  const segregationError = findSegregationError({ ...state, requests: otherRequests }, member);
  if (segregationError) {
    return segregationError;
  }
  const isAddressed = [request.approverId, findDelegateId(delegations, request.approverId, today)].includes(member.id);
  if (!isAddressed || !hasPermission(member.role, "approvals.decide") || needsNewApprover(state, request)) {
    return new ApiError(
      "forbidden",
      `memberId=${member.id} is neither the eligible approver of requestId=${request.id} nor their delegate`,
    );
  }
  return null;
}

/** Returns true when the request belongs in the inbox of `member`. */
export function canDecideRequest(state: ApprovalState, member: Member): boolean {
  return state.request.status === "pending" && findDecisionError(state, member) === null;
}

/**
 * Decree 231/2001 art. 6(2)(b): the requester and the owner do not choose who decides. They can replace only an
 * approver who is no longer eligible, so that the request of an organization's only admin can still proceed.
 */
export function canReassignRequest(state: ApprovalState, member: Member): boolean {
  return (
    state.request.status === "pending" &&
    hasPermission(member.role, "work.reassign") &&
    (!isRequesterOrOwner(state, member.id) || needsNewApprover(state, state.request))
  );
}

/** Applies the approval limits of the request's approver and of `deciderId`, who is that approver or their delegate. */
export function findRequestLimitError(
  { process, request, members }: ApprovalState,
  deciderId: string | null,
): ApiError | null {
  const approvers = members.filter(({ id }) => id === request.approverId || id === deciderId);
  return findApprovalLimitError(process, request.stepId, approvers);
}
