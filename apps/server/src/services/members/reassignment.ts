// Moves a member's current work to successors. A refusal rolls back the transaction, so it moves all or nothing.
import {
  ApiError,
  assertCanResolve,
  assertCurrentVersion,
  assertMemberActive,
  assertValidOwner,
  findAssignmentError,
  findOwnerError,
  hasApprovedAny,
  UNFINISHED_ACTIVITY_STATUSES,
  type Member,
  type Process,
  type ReassignWorkRequest,
} from "@ottempera/domain";

import type { WriteContext } from "../../core/context";
import { getLinkedRecord, getRecord, listRecords } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";
import { rerouteApprovalRequest } from "../approvals/reassignment";

function getSuccessor(context: WriteContext, member: Member, successorId: string): Member {
  if (successorId === member.id) {
    throw new ApiError("successor_is_same_member", `successorId=${successorId} equals memberId`, {
      name: member.displayName,
    });
  }
  const successor = getRecord(context, "members", successorId);
  assertMemberActive(successor);
  return successor;
}

function reassignActivities(context: WriteContext, member: Member, assignee: Member): void {
  const units = listRecords(context, "units");
  const activities = UNFINISHED_ACTIVITY_STATUSES.flatMap((status) =>
    listRecords(context, "activities", { status, assigneeId: member.id }),
  );
  for (const activity of activities) {
    const site = activity.siteId === null ? null : getLinkedRecord(context, "sites", activity.siteId);
    const error = findAssignmentError(assignee, site, units);
    if (site && error?.code === "assignee_cannot_see_site") {
      throw new ApiError("successor_cannot_see_site", error.message, { ...error.details, siteName: site.name });
    }
    if (error) {
      throw error;
    }
    updateRecord(context, "activities", activity, { assigneeId: assignee.id }, { action: "reassign" });
  }
}

function reassignNonConformities(context: WriteContext, member: Member, assignee: Member): void {
  for (const nonConformity of listRecords(context, "nonConformities", { status: "open", assigneeId: member.id })) {
    assertCanResolve(assignee);
    updateRecord(context, "nonConformities", nonConformity, { assigneeId: assignee.id }, { action: "reassign" });
  }
}

/** Segregation of duties: an owner must not be able to transfer a process, approve it, and transfer it back. */
function assertOwnershipTransferable(context: WriteContext, process: Process, newOwner: Member): void {
  const details = { name: newOwner.displayName, title: process.title };
  if (process.status === "pending_approval") {
    throw new ApiError("owner_change_while_pending", `processId=${process.id} has status=pending_approval`, details);
  }
  const requests = listRecords(context, "approvalRequests", { processId: process.id });
  if (process.status === "active" && hasApprovedAny(requests, newOwner.id)) {
    throw new ApiError(
      "successor_approved_process",
      `ownerId=${newOwner.id} approved processId=${process.id}`,
      details,
    );
  }
}

function reassignProcesses(context: WriteContext, member: Member, owner: Member): void {
  assertValidOwner(owner);
  const canRemainOwner = findOwnerError(member) === null;
  for (const process of listRecords(context, "processes", { ownerId: member.id })) {
    if (canRemainOwner) {
      assertOwnershipTransferable(context, process, owner);
    }
    updateRecord(context, "processes", process, { ownerId: owner.id }, { action: "reassign" });
  }
}

function reassignRequests(context: WriteContext, member: Member, approver: Member): void {
  for (const request of listRecords(context, "approvalRequests", { status: "pending", approverId: member.id })) {
    if (rerouteApprovalRequest(context, request, approver.id) === null) {
      throw new ApiError(
        "successor_cannot_decide",
        `neither approverId=${approver.id} nor another member is eligible for requestId=${request.id}`,
        {
          name: approver.displayName,
          title: getLinkedRecord(context, "processes", request.processId).title,
        },
      );
    }
  }
}

export function reassignWork(
  context: WriteContext,
  memberId: string,
  { version, assigneeId, ownerId, approverId }: ReassignWorkRequest,
): Member {
  const member = getRecord(context, "members", memberId);
  assertCurrentVersion(member, version);
  if (assigneeId) {
    const assignee = getSuccessor(context, member, assigneeId);
    reassignActivities(context, member, assignee);
    reassignNonConformities(context, member, assignee);
  }
  // Processes move before requests, because a process's new owner is not eligible to approve it.
  if (ownerId) {
    reassignProcesses(context, member, getSuccessor(context, member, ownerId));
  }
  if (approverId) {
    reassignRequests(context, member, getSuccessor(context, member, approverId));
  }
  return member;
}
