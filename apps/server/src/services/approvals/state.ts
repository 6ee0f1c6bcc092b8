import { getCalendarDate, type ApprovalRequest, type ApprovalState } from "@ottempera/domain";

import type { OrganizationContext } from "../../core/context";
import { getLinkedRecord, listRecords } from "../../core/recordQueries";

export function getApprovalState(context: OrganizationContext, request: ApprovalRequest): ApprovalState {
  const { processId, submissionId, requesterId } = request;
  return {
    request,
    requesterId,
    process: getLinkedRecord(context, "processes", processId),
    requests: listRecords(context, "approvalRequests", { processId, submissionId }),
    members: listRecords(context, "members"),
    units: listRecords(context, "units"),
    delegations: listRecords(context, "delegations"),
    today: getCalendarDate(context.now, context.organization.timeZone),
  };
}
