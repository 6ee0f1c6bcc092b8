import { listLaterApprovalSteps } from "./steps";
import { ApiError, type Member, type Process } from "../../schemas";

/**
 * Decree 231/2001 art. 6(2)(c): the final approver's limit covers the amount.
 * Under a delegation `approvers` holds both people, so the lower limit applies.
 */
export function findApprovalLimitError(
  { steps, amountCents }: Process,
  stepId: string,
  approvers: Member[],
): ApiError | null {
  const approver = approvers.find(({ approvalLimitCents }) => approvalLimitCents < (amountCents ?? 0));
  if (!approver || listLaterApprovalSteps(steps, stepId).length > 0) {
    return null;
  }
  return new ApiError(
    "approval_limit_exceeded",
    `art. 6(2)(c): amountCents=${amountCents} exceeds approvalLimitCents=${approver.approvalLimitCents} of memberId=${approver.id}; raise the limit or reassign the request`,
    { name: approver.displayName, approvalLimitCents: approver.approvalLimitCents },
  );
}
