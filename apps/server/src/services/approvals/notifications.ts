import {
  canDecideRequest,
  hasPermission,
  type ApprovalRequest,
  type ApprovalState,
  type Member,
} from "@ottempera/domain";

import { buildReassignmentNeededMail, buildRequestMail } from "./mails";
import { getApprovalState } from "./state";
import type { AuditedContext } from "../../core/context";
import { getLinkedRecord } from "../../core/recordQueries";
import { queueMail, type LocalizedMail } from "../mail/queue";

export function notifyActiveMembers(context: AuditedContext, members: Member[], mail: LocalizedMail): void {
  members.filter((member) => member.active).forEach((member) => queueMail(context, member, mail));
}

/** Mails the approver of the pending request and their delegate. */
export function notifyDeciders(context: AuditedContext, state: ApprovalState, mail: LocalizedMail): void {
  const deciders = state.members.filter((member) => canDecideRequest(state, member));
  notifyActiveMembers(context, deciders, mail);
}

/** Mails those who can decide `request` or, when it has no approver, those who can reassign it. */
export function announceRequest(context: AuditedContext, request: ApprovalRequest): void {
  const state = getApprovalState(context, request);
  if (request.approverId === null) {
    const reassigners = state.members.filter((member) => hasPermission(member.role, "work.reassign"));
    notifyActiveMembers(context, reassigners, buildReassignmentNeededMail(state.process, request));
  } else {
    const requester = getLinkedRecord(context, "members", request.requesterId);
    notifyDeciders(context, state, buildRequestMail(state.process, request, requester));
  }
}
