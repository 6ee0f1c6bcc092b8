import type { AdoptionState } from "./adoption";
import { ApiError, type ObligationExclusion } from "../../schemas";

export type ObligationStatus = "adopted" | "excluded" | "undecided";

export interface ObligationState extends AdoptionState {
  exclusion: ObligationExclusion | null;
}

export function getObligationStatus({ coveredSubjects, exclusion }: ObligationState): ObligationStatus {
  if (coveredSubjects.length > 0) {
    return "adopted";
  }
  return exclusion ? "excluded" : "undecided";
}

export function assertObligationUndecided(state: ObligationState): void {
  const status = getObligationStatus(state);
  if (status !== "undecided") {
    const code = status === "adopted" ? "obligation_already_adopted" : "obligation_already_excluded";
    throw new ApiError(code, `obligationKey=${state.obligation.key} has status=${status}`);
  }
}
