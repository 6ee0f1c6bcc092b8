import { ApiError, type CloseNonConformityRequest, type Member, type NonConformity } from "../../schemas";
import { canSignIn } from "../memberStatus";
import { hasPermission } from "../permissions";
import type { RecordChanges } from "../records";

export type DisciplinaryDecision = Omit<CloseNonConformityRequest, "version">;

export interface ClosingState {
  nonConformity: NonConformity;
  attachmentCount: number;
  closer: Member;
  /** Every member of the organization. */
  members: Member[];
}

function canCloseNonConformities(member: Member): boolean {
  return canSignIn(member) && hasPermission(member.role, "nonConformities.write");
}

/** Returns what prevents `closer` from closing the open `nonConformity`, apart from a disciplinary decision. */
export function listClosingBlockers({ nonConformity, attachmentCount, closer, members }: ClosingState): ApiError[] {
  const { id, correctiveAction, correctiveActionBy } = nonConformity;
  const hasOtherCloser = members.some((member) => member.id !== closer.id && canCloseNonConformities(member));
  return [
    correctiveAction === null &&
      new ApiError("corrective_action_required", `closing nonConformityId=${id} requires a correctiveAction`),
    attachmentCount === 0 &&
      new ApiError("corrective_evidence_required", `closing nonConformityId=${id} requires at least one attachment`),
    correctiveActionBy === closer.id &&
      hasOtherCloser &&
      new ApiError(
        "second_person_required",
        `memberId=${closer.id} recorded the correctiveAction; another officer or admin must close nonConformityId=${id}`,
      ),
  ].filter((blocker) => blocker !== false);
}

/** Art. 6(2)(e): a violation of the model closes only with a sanction or a reasoned decision not to act. */
function assertDisciplinaryDecision(
  { id, isModelViolation }: NonConformity,
  { disciplinaryOutcome, disciplinaryNote }: DisciplinaryDecision,
): void {
  if (isModelViolation && !(disciplinaryOutcome && disciplinaryNote)) {
    throw new ApiError(
      "disciplinary_outcome_required",
      `art. 6(2)(e): closing the violation nonConformityId=${id} requires disciplinaryOutcome and disciplinaryNote`,
    );
  }
  if (!isModelViolation && (disciplinaryOutcome || disciplinaryNote)) {
    throw new ApiError(
      "disciplinary_outcome_unexpected",
      `a disciplinary decision on nonConformityId=${id} requires isModelViolation=true`,
    );
  }
}

/** Returns the fields that closing changes, or throws the first reason to refuse it. */
export function getClosingChanges(
  state: ClosingState,
  decision: DisciplinaryDecision,
  now: Date,
): RecordChanges<NonConformity> {
  const [blocker] = listClosingBlockers(state);
  if (blocker) {
    throw blocker;
  }
  assertDisciplinaryDecision(state.nonConformity, decision);
  return {
    ...decision,
    status: "closed",
    closedAt: now.toISOString(),
    closedBy: state.closer.id,
    isSelfClosed: state.nonConformity.correctiveActionBy === state.closer.id,
  };
}
