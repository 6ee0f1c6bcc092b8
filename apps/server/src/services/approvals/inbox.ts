import { canDecideRequest, type ApprovalRequest, type Member } from "@ottempera/domain";

import { getApprovalState } from "./state";
import type { OrganizationContext } from "../../core/context";
import { listRecords } from "../../core/recordQueries";

/** Returns the pending requests that `member` can decide, as approver or as delegate, oldest first. */
export function listDecidableRequests(context: OrganizationContext, member: Member): ApprovalRequest[] {
  const delegations = listRecords(context, "delegations", { delegateId: member.id });
  const approverIds = new Set([member.id, ...delegations.map((delegation) => delegation.delegatorId)]);
  return [...approverIds]
    .flatMap((approverId) => listRecords(context, "approvalRequests", { approverId, status: "pending" }))
    .filter((request) => canDecideRequest(getApprovalState(context, request), member))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
