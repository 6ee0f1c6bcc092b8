// Which member an approval step goes to.
import { ApiError, type ApprovalRequest, type Member, type ProcessStep } from "../../schemas";
import { hasPermission } from "../permissions";
import { listAncestorUnitIds } from "../units";
import { findApprovalLimitError } from "./approvalLimits";
import { findSegregationError, type Submission } from "./segregation";
import { isApprovalStep, listLaterApprovalSteps } from "./steps";

function canDecideSubmission(submission: Submission, member: Member): boolean {
  return member.active && hasPermission(member.role, "approvals.decide") && !findSegregationError(submission, member);
}

/**
 * Returns the members that `step` can be routed to, in order of preference: its named approver, then holders of its
 * role from the process's unit upwards, then those of any unit. Holders whose approval limit is too low come last.
 */
function listRoutingCandidates(submission: Submission, step: ProcessStep): Member[] {
  const { process, members, units } = submission;
  const unitIds = listAncestorUnitIds(units, process.unitId);
  const getDistance = ({ unitId }: Member): number =>
    unitIds.includes(unitId) ? unitIds.indexOf(unitId) : unitIds.length;
  const isNamed = (member: Member): boolean => member.id === step.approverId;
  const isOverLimit = (member: Member): boolean => findApprovalLimitError(process, step.id, [member]) !== null;
  return members
    .filter(
      (member) => (isNamed(member) || member.role === step.approverRole) && canDecideSubmission(submission, member),
    )
    .sort(
      (first, second) =>
        Number(isNamed(second)) - Number(isNamed(first)) ||
        Number(isOverLimit(first)) - Number(isOverLimit(second)) ||
        getDistance(first) - getDistance(second) ||
        Number(second.hasPassword) - Number(first.hasPassword) ||
        first.email.localeCompare(second.email),
    );
}

/**
 * Each step needs a different approver. Returns the index of the first list of candidates that cannot supply one, or
 * -1. This is bipartite matching: an earlier step releases its member when it has an alternative.
 */
function findUnmatchedIndex(candidateLists: Member[][]): number {
  const listByMember = new Map<Member, Member[]>();

  function assignMember(candidates: Member[], visitedMembers: Set<Member>): boolean {
    for (const member of candidates) {
      if (!visitedMembers.has(member)) {
        visitedMembers.add(member);
        const displacedList = listByMember.get(member);
        if (!displacedList || assignMember(displacedList, visitedMembers)) {
          listByMember.set(member, candidates);
          return true;
        }
      }
    }
    return false;
  }

  return candidateLists.findIndex((candidates) => !assignMember(candidates, new Set()));
}

/** Returns the named approver of `step` if eligible, or else its candidates whose approval limit is sufficient. */
function listPreferredCandidates(submission: Submission, step: ProcessStep): Member[] {
  const candidates = listRoutingCandidates(submission, step);
  const namedApprover = candidates.find((member) => member.id === step.approverId);
  return namedApprover
    ? [namedApprover]
    : candidates.filter((member) => !findApprovalLimitError(submission.process, step.id, [member]));
}

/** Returns the first candidate for `step` who leaves each later step a preferred candidate or, failing that, any. */
export function chooseApprover(submission: Submission, step: ProcessStep): Member | null {
  const candidates = listRoutingCandidates(submission, step);
  const laterSteps = listLaterApprovalSteps(submission.process.steps, step.id);

  function findUnreservedCandidate(listCandidates: typeof listRoutingCandidates): Member | undefined {
    const laterLists = laterSteps.map((laterStep) => listCandidates(submission, laterStep));
    return candidates.find((member) => findUnmatchedIndex([[member], ...laterLists]) === -1);
  }

  return (
    findUnreservedCandidate(listPreferredCandidates) ??
    findUnreservedCandidate(listRoutingCandidates) ??
    candidates[0] ??
    null
  );
}

export function buildNoApproverError({ order, title }: ProcessStep): ApiError {
  return new ApiError(
    "no_eligible_approver",
    `step ${order} (${title}) has no eligible approver other than the requester, the owner and the approvers of other steps`,
    { stepNumber: order, stepTitle: title },
  );
}

/** Returns the error that names the first approval step with nobody eligible, or null. */
export function findRoutingError(submission: Submission): ApiError | null {
  const steps = submission.process.steps.filter(isApprovalStep);
  const unmatchedStep = steps[findUnmatchedIndex(steps.map((step) => listRoutingCandidates(submission, step)))];
  return unmatchedStep ? buildNoApproverError(unmatchedStep) : null;
}

/** A pending request's step always exists, because its process is frozen. */
export function getPendingStep({ process }: Pick<Submission, "process">, request: ApprovalRequest): ProcessStep {
  const step = process.steps.find(({ id }) => id === request.stepId);
  if (!step) {
    throw new ApiError("not_found", `stepId=${request.stepId} is not in processId=${process.id}`);
  }
  return step;
}

/** Returns the members who can hold `request`. A step without a role can be reassigned to any deciding role. */
export function listEligibleApprovers(submission: Submission, request: ApprovalRequest): Member[] {
  const step = submission.process.steps.find(({ id }) => id === request.stepId);
  const matchesStep = ({ id, role }: Member): boolean =>
    id === step?.approverId || step?.approverRole === null || step?.approverRole === role;
  return submission.members.filter((member) => matchesStep(member) && canDecideSubmission(submission, member));
}

export function needsNewApprover(submission: Submission, request: ApprovalRequest): boolean {
  return (
    request.status === "pending" &&
    !listEligibleApprovers(submission, request).some((member) => member.id === request.approverId)
  );
}
