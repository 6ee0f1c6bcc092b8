import { ApiError, type ApprovalRequest, type Member, type OrgUnit, type Process } from "../../schemas";

/** One pass of a process through its approval chain, with the organization in which it is routed. */
export interface Submission {
  process: Process;
  requesterId: string;
  /** The requests that share the `submissionId`; none before the first step. */
  requests: ApprovalRequest[];
  members: Member[];
  units: OrgUnit[];
}

/** An approval by delegation counts for the delegator and the delegate alike. */
export function hasApprovedAny(requests: ApprovalRequest[], memberId: string): boolean {
  return requests.some(
    ({ status, approverId, decidedBy }) => status === "approved" && (approverId === memberId || decidedBy === memberId),
  );
}

export function isRequesterOrOwner({ process, requesterId }: Submission, memberId: string): boolean {
  return memberId === requesterId || memberId === process.ownerId;
}

/** Decree 231/2001 art. 6(2)(b), segregation of duties. It applies to every role. */
export function findSegregationError(submission: Submission, { id, displayName }: Member): ApiError | null {
  const { process, requests } = submission;
  if (isRequesterOrOwner(submission, id)) {
    return new ApiError(
      "self_approval_forbidden",
      `segregation of duties: memberId=${id} submitted or owns processId=${process.id}; another member must decide`,
      { name: displayName },
    );
  }
  if (hasApprovedAny(requests, id)) {
    return new ApiError(
      "repeated_approval_forbidden",
      `segregation of duties: memberId=${id} approved another step of processId=${process.id}; another member must decide`,
      { name: displayName },
    );
  }
  return null;
}
