import { ApiError, type AuditAction, type ErrorCode } from "@ottempera/domain";

import type { Dependencies, ReadContext } from "../../core/context";
import { getLinkedRecord } from "../../core/recordQueries";
import { auditRecord, buildAuditDiff } from "../../core/recordWrites";
import { runTransaction } from "../../core/transaction";

const AUDIT_ACTION_BY_ERROR_CODE: Partial<Record<ErrorCode, AuditAction>> = {
  self_approval_forbidden: "refuse_self_approval",
  approval_limit_exceeded: "refuse_over_limit_approval",
};

/**
 * Decree 231/2001 art. 6(2)(d): the supervisory body is told of refused self-approvals and over-limit approvals.
 * `error` rolled back the transaction of the approval, so the event needs its own. Other errors are not audited.
 */
export async function auditRefusedApproval(
  dependencies: Dependencies,
  { organization, member }: Pick<ReadContext, "organization" | "member">,
  requestId: string,
  error: unknown,
): Promise<void> {
  const action = error instanceof ApiError && AUDIT_ACTION_BY_ERROR_CODE[error.code];
  if (!action) {
    return;
  }
  const approvalLimitCents = error.details?.approvalLimitCents;
  await runTransaction(dependencies, (transaction) => {
    const context = { ...transaction, organization, member };
    const request = getLinkedRecord(context, "approvalRequests", requestId);
    const diff = buildAuditDiff({}, { amountCents: request.amountCents, approvalLimitCents });
    auditRecord(context, "approvalRequests", request, action, diff);
  });
}
