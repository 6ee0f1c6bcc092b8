import {
  canDecideRequest,
  needsNewApprover,
  type ApprovalRequest,
  type ApprovalState,
  type Process,
  type Timestamp,
} from "@ottempera/domain";
import { and, asc, desc, eq, sql, type SQL } from "drizzle-orm";

import { isInList } from "../../database/conditions";
import { approvalRequests, processes } from "../../database/schema";
import { matchSearch } from "../../database/search";
import type { PageRange, QueryContext } from "../context";
import { listRecords } from "../records";
import { createApprovalStateReader } from "./state";

export type ApprovalView = "inbox" | "own" | "all" | "reassign_needed";

export interface ApprovalSummary {
  request: ApprovalRequest;
  process: Process;
  requesterName: string | undefined;
  submittedAt: Timestamp;
  needsReassignment: boolean;
}

const WHOLE_LIST: PageRange = { offset: 0, limit: -1 };

/** Matches the last request of each submission. Listed alone, an earlier step would read as an approved process. */
const isLastOfSubmission = sql`${approvalRequests.id} = (
  select other.id from ${approvalRequests} other
  where other.process_id = ${approvalRequests.processId}
    and other.submission_id = ${approvalRequests.submissionId}
  order by other.status = 'approved', other.created_at desc
  limit 1
)`;

export function summarizeApproval(state: ApprovalState): ApprovalSummary {
  const { request, requests, process, members } = state;
  return {
    request,
    process,
    requesterName: members.find(({ id }) => id === request.requesterId)?.displayName,
    submittedAt: (requests[0] ?? request).createdAt,
    needsReassignment: needsNewApprover(state, request),
  };
}

async function selectStates(
  context: QueryContext,
  condition: SQL | undefined,
  order: SQL,
  { offset, limit }: PageRange,
): Promise<ApprovalState[]> {
  const rows = await context.database
    .select({ request: approvalRequests.record, process: processes.record })
    .from(approvalRequests)
    .innerJoin(processes, eq(processes.id, approvalRequests.processId))
    .where(condition)
    .orderBy(order, approvalRequests.id)
    .limit(limit)
    .offset(offset);
  if (rows.length === 0) {
    return [];
  }
  const readState = await createApprovalStateReader(
    context,
    rows.map(({ request }) => request),
  );
  return rows.map(({ request, process }) => readState(request, process));
}

function selectPendingStates(context: QueryContext, condition: SQL | undefined): Promise<ApprovalState[]> {
  const isPending = eq(approvalRequests.status, "pending");
  return selectStates(context, and(isPending, condition), asc(approvalRequests.createdAt), WHOLE_LIST);
}

/** The list and the Dashboard count share this, so the count equals the length of the inbox. */
async function listInboxStates(context: QueryContext, condition?: SQL): Promise<ApprovalState[]> {
  const { member } = context;
  const delegatorIds = (await listRecords(context, "delegations"))
    .filter(({ delegateId }) => delegateId === member.id)
    .map(({ delegatorId }) => delegatorId);
  const isAddressed = isInList(approvalRequests.approverId, [member.id, ...delegatorIds]);
  const states = await selectPendingStates(context, and(isAddressed, condition));
  return states.filter((state) => canDecideRequest(state, member));
}

export async function countInboxRequests(context: QueryContext): Promise<number> {
  return (await listInboxStates(context)).length;
}

async function listUnassignedStates(context: QueryContext, condition?: SQL): Promise<ApprovalState[]> {
  const states = await selectPendingStates(context, condition);
  return states.filter((state) => needsNewApprover(state, state.request));
}

export async function countRequestsToReassign(context: QueryContext): Promise<number> {
  return (await listUnassignedStates(context)).length;
}

async function listViewStates(
  context: QueryContext,
  view: ApprovalView,
  condition: SQL | undefined,
  range: PageRange,
): Promise<ApprovalState[]> {
  const slicePage = (states: ApprovalState[]): ApprovalState[] =>
    states.slice(range.offset, range.offset + range.limit);
  const newestFirst = desc(approvalRequests.createdAt);
  switch (view) {
    case "inbox":
      return slicePage(await listInboxStates(context, condition));
    case "reassign_needed":
      return slicePage(await listUnassignedStates(context, condition));
    case "own": {
      const isOwn = eq(approvalRequests.requesterId, context.member.id);
      return selectStates(context, and(isOwn, isLastOfSubmission, condition), newestFirst, range);
    }
    case "all":
      return selectStates(context, and(isLastOfSubmission, condition), newestFirst, range);
  }
}

/** Requests that wait for the member come oldest first, and the others newest first. `search` matches the process. */
export async function listApprovals(
  context: QueryContext,
  { view, search }: { view: ApprovalView; search?: string },
  range: PageRange,
): Promise<ApprovalSummary[]> {
  return (await listViewStates(context, view, matchSearch(processes, search), range)).map(summarizeApproval);
}
