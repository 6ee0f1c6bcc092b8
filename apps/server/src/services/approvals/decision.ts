import {
  ApiError,
  assertCurrentVersion,
  assertRequestPending,
  findDecisionError,
  findRequestLimitError,
  type ApprovalAction,
  type ApprovalRequest,
  type ApprovalState,
} from "@ottempera/domain";

import { buildApprovalMail, buildRejectionMail } from "./mails";
import { notifyActiveMembers } from "./notifications";
import { getApprovalState } from "./state";
import { requestNextApproval } from "./submission";
import type { WriteContext } from "../../core/context";
import { getLinkedRecord, getRecord } from "../../core/recordQueries";
import { updateRecord } from "../../core/recordWrites";
import type { LocalizedMail } from "../mail/queue";

const STATUS_BY_DECISION = { approve: "approved", reject: "rejected" } as const;

/** Authority is checked before `version`, so a self-approval is 403 whatever its version. */
function getDecidableState(context: WriteContext, requestId: string, version: number): ApprovalState {
  const state = getApprovalState(context, getRecord(context, "approvalRequests", requestId));
  const decisionError = findDecisionError(state, context.member);
  if (decisionError) {
    throw decisionError;
  }
  assertCurrentVersion(state.request, version);
  assertRequestPending(state.request);
  return state;
}

function recordDecision(
  context: WriteContext,
  request: ApprovalRequest,
  action: keyof typeof STATUS_BY_DECISION,
  comment: string | null,
): ApprovalRequest {
  const decidedBy = context.member.id;
  const changes = { status: STATUS_BY_DECISION[action], comment, decidedAt: context.now.toISOString(), decidedBy };
  // The event of a delegate's decision names both people.
  const auditDetails = decidedBy === request.approverId ? {} : { delegatorId: request.approverId };
  return updateRecord(context, "approvalRequests", request, changes, { action, auditDetails });
}

function notifyRequester(context: WriteContext, request: ApprovalRequest, mail: LocalizedMail): void {
  notifyActiveMembers(context, [getLinkedRecord(context, "members", request.requesterId)], mail);
}

export function approveRequest(
  context: WriteContext,
  requestId: string,
  { version, comment }: ApprovalAction,
): ApprovalRequest {
  const state = getDecidableState(context, requestId, version);
  const limitError = findRequestLimitError(state, context.member.id);
  if (limitError) {
    throw limitError;
  }
  const request = recordDecision(context, state.request, "approve", comment || null);
  const nextRequest = requestNextApproval(context, getApprovalState(context, request), request.submissionId);
  const process = nextRequest ? state.process : updateRecord(context, "processes", state.process, { status: "active" });
  notifyRequester(context, request, buildApprovalMail(process, request, context.member));
  return request;
}

export function rejectRequest(
  context: WriteContext,
  requestId: string,
  { version, comment }: ApprovalAction,
): ApprovalRequest {
  const state = getDecidableState(context, requestId, version);
  if (!comment) {
    throw new ApiError("rejection_comment_required", `rejecting requestId=${requestId} requires a non-empty comment`);
  }
  const request = recordDecision(context, state.request, "reject", comment);
  const process = updateRecord(context, "processes", state.process, { status: "draft" });
  notifyRequester(context, request, buildRejectionMail(process, request, context.member));
  return request;
}
