import type { ApprovalRequest, ApprovalState, Member, Process } from "@ottempera/domain";
import { eq } from "drizzle-orm";

import { approvalRequests } from "../../database/schema";
import type { QueryContext } from "../context";
import { getRecord, listRecords } from "../records";

export type NameById = Record<string, string>;

export function getNameById(members: Member[]): NameById {
  return Object.fromEntries(members.map(({ id, displayName }) => [id, displayName]));
}

/** Returns the requests of every submission of the process, oldest first; a pending one is always last. */
export async function listProcessRequests(context: QueryContext, processId: string): Promise<ApprovalRequest[]> {
  const requests = await listRecords(context, "approvalRequests", eq(approvalRequests.processId, processId));
  return requests.sort((first, second) => Number(first.status === "pending") - Number(second.status === "pending"));
}

/** Reads the organization once, and returns the function that gives the state of a request. */
export async function createApprovalStateReader(
  context: QueryContext,
): Promise<(request: ApprovalRequest) => Promise<ApprovalState>> {
  const organizationState = {
    members: await listRecords(context, "members"),
    units: await listRecords(context, "units"),
    delegations: await listRecords(context, "delegations"),
    today: context.today,
  };
  return async (request) => {
    const processRequests = await listProcessRequests(context, request.processId);
    return {
      ...organizationState,
      request,
      requesterId: request.requesterId,
      process: await getRecord(context, "processes", request.processId),
      requests: processRequests.filter(({ submissionId }) => submissionId === request.submissionId),
    };
  };
}

/** Returns the requests of the submission that is pending or that made `process` active; otherwise none. */
export function listCurrentRequests(process: Process, processRequests: ApprovalRequest[]): ApprovalRequest[] {
  const hasCurrentSubmission = process.status === "pending_approval" || process.status === "active";
  const latestSubmissionId = processRequests.at(-1)?.submissionId;
  return hasCurrentSubmission ? processRequests.filter(({ submissionId }) => submissionId === latestSubmissionId) : [];
}
