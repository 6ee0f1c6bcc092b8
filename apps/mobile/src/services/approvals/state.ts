import type { ApprovalRequest, ApprovalState, Member, Process } from "@ottempera/domain";

import { isInList } from "../../database/conditions";
import { approvalRequests, members } from "../../database/schema";
import type { QueryContext } from "../context";
import { listRecords } from "../records";

export type NameById = Record<string, string>;

export function getNameById(namedMembers: Member[]): NameById {
  return Object.fromEntries(namedMembers.map(({ id, displayName }) => [id, displayName]));
}

function listParticipantIds(requests: ApprovalRequest[]): (string | null)[] {
  return requests.flatMap(({ requesterId, approverId, decidedBy }) => [requesterId, approverId, decidedBy]);
}

/** Returns the names of the members that the steps of `process` and its `requests` refer to. */
export async function getParticipantNames(
  context: QueryContext,
  process: Process,
  requests: ApprovalRequest[],
): Promise<NameById> {
  const memberIds = [...process.steps.map(({ approverId }) => approverId), ...listParticipantIds(requests)];
  return getNameById(await listRecords(context, "members", isInList(members.id, memberIds)));
}

/** Returns the requests of every submission of the processes, oldest first; a pending one is always last. */
export async function listProcessRequests(context: QueryContext, ...processIds: string[]): Promise<ApprovalRequest[]> {
  const requests = await listRecords(context, "approvalRequests", isInList(approvalRequests.processId, processIds));
  return requests.sort((first, second) => Number(first.status === "pending") - Number(second.status === "pending"));
}

/**
 * Reads what `requests` need at once, and returns the function that gives the state of one of them. Its `members` are
 * the participants alone.
 */
export async function createApprovalStateReader(
  context: QueryContext,
  requests: ApprovalRequest[],
): Promise<(request: ApprovalRequest, process: Process) => ApprovalState> {
  const processRequests = await listProcessRequests(context, ...requests.map(({ processId }) => processId));
  const organizationState = {
    members: await listRecords(context, "members", isInList(members.id, listParticipantIds(requests))),
    // Only the routing of a new request reads the units.
    units: [],
    delegations: await listRecords(context, "delegations"),
    today: context.today,
  };
  return (request, process) => ({
    ...organizationState,
    request,
    requesterId: request.requesterId,
    process,
    requests: processRequests.filter(({ submissionId }) => submissionId === request.submissionId),
  });
}

/** Returns the requests of the submission that is pending or that made `process` active; otherwise none. */
export function listCurrentRequests(process: Process, processRequests: ApprovalRequest[]): ApprovalRequest[] {
  const hasCurrentSubmission = process.status === "pending_approval" || process.status === "active";
  const latestSubmissionId = processRequests.at(-1)?.submissionId;
  return hasCurrentSubmission ? processRequests.filter(({ submissionId }) => submissionId === latestSubmissionId) : [];
}
