import {
  canDecideRequest,
  canReassignRequest,
  findRequestLimitError,
  findSegregationError,
  listEligibleApprovers,
  type ApiError,
  type ApprovalRequest,
  type Attachment,
  type Member,
} from "@ottempera/domain";

import { isInList } from "../../database/conditions";
import { attachments } from "../../database/schema";
import type { QueryContext } from "../context";
import { matchPermission } from "../members/conditions";
import { getRecord, listRecords } from "../records";
import { summarizeApproval, type ApprovalSummary } from "./list";
import {
  createApprovalStateReader,
  getParticipantNames,
  listCurrentRequests,
  listProcessRequests,
  type NameById,
} from "./state";

export interface ApprovalDetail extends ApprovalSummary {
  submissionRequests: ApprovalRequest[];
  /** Those of earlier and later submissions too. */
  processRequests: ApprovalRequest[];
  /** False once the process has been a draft again: its content may then differ from what was submitted. */
  isCurrentSubmission: boolean;
  /** The files of every step of the submission, and those that the process had by then. */
  attachments: Attachment[];
  nameById: NameById;
  canDecide: boolean;
  canReassign: boolean;
  /** Why the member cannot decide the pending request, when segregation of duties is the cause. */
  segregationError: ApiError | null;
  limitError: ApiError | null;
  /** The members that the pending request can be reassigned to. */
  replacementApprovers: Member[];
}

export async function getApprovalDetail(context: QueryContext, requestId: string): Promise<ApprovalDetail> {
  const request = await getRecord(context, "approvalRequests", requestId);
  const readState = await createApprovalStateReader(context, [request]);
  const state = readState(request, await getRecord(context, "processes", request.processId));
  const { requests, process } = state;
  const isPending = request.status === "pending";
  const canDecide = canDecideRequest(state, context.member);
  const processRequests = await listProcessRequests(context, process.id);
  const deciders = await listRecords(context, "members", matchPermission("approvals.decide"));
  const ownerIds = [process.id, ...requests.map(({ id }) => id)];
  const files = await listRecords(context, "attachments", isInList(attachments.ownerId, ownerIds));
  return {
    ...summarizeApproval(state),
    submissionRequests: requests,
    processRequests,
    isCurrentSubmission: listCurrentRequests(process, processRequests).some(({ id }) => id === request.id),
    attachments: files.filter((file) => file.ownerId !== process.id || file.createdAt <= request.createdAt),
    nameById: await getParticipantNames(context, process, processRequests),
    canDecide,
    canReassign: canReassignRequest(state, context.member),
    segregationError: isPending ? findSegregationError(state, context.member) : null,
    limitError: isPending ? findRequestLimitError(state, canDecide ? context.member.id : null) : null,
    replacementApprovers: listEligibleApprovers({ ...state, members: deciders }, request).filter(
      ({ id }) => id !== request.approverId,
    ),
  };
}
