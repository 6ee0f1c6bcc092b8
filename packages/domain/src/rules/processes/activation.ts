// The conditions under which a process can be active.
import { isApprovalStep } from "./steps";
import { ApiError, type Process } from "../../schemas";

type ActivationFields = Pick<Process, "type" | "steps" | "offenseKeys" | "protocol" | "amountCents">;

/** Decree 231/2001 art. 6(2)(b): protocols govern the decisions in which a predicate offense can be committed. */
export function requiresDecisionProtocol({ type, offenseKeys }: Pick<Process, "type" | "offenseKeys">): boolean {
  return type !== "legal_obligation" && offenseKeys.length > 0;
}

/** Decree 231/2001 art. 6(2)(b) and (c): an authorization, a decision under a protocol or an amount is approved first. */
export function requiresApprovalBeforeWork(process: ActivationFields): boolean {
  return process.type === "authorization" || requiresDecisionProtocol(process) || Boolean(process.amountCents);
}

/** Decree 231/2001 art. 6(2)(b): the protocol is in writing. */
export function findProtocolError(process: ActivationFields): ApiError | null {
  if (!requiresDecisionProtocol(process) || process.protocol !== "") {
    return null;
  }
  return new ApiError(
    "protocol_required",
    `art. 6(2)(b): type=${process.type} with offenseKeys=${process.offenseKeys.join()} requires a non-empty protocol`,
  );
}

/** Decree 231/2001 art. 6(2)(b): a decision under a protocol is approved by a second person. */
function findProtocolStepError(process: ActivationFields): ApiError | null {
  if (!requiresDecisionProtocol(process) || process.steps.some(isApprovalStep)) {
    return null;
  }
  return new ApiError(
    "protocol_approval_step_required",
    `art. 6(2)(b): type=${process.type} with offenseKeys=${process.offenseKeys.join()} requires an approval step`,
  );
}

/** Decree 231/2001 art. 6(2)(c): without an approval step, no approval limit would apply to the amount. */
function findAmountStepError({ amountCents, steps }: ActivationFields): ApiError | null {
  if (!amountCents || steps.some(isApprovalStep)) {
    return null;
  }
  return new ApiError(
    "amount_approval_step_required",
    `art. 6(2)(c): amountCents=${amountCents} requires an approval step`,
  );
}

/** Returns what `process` lacks before it can be submitted or, without approval steps, activated. */
export function listActivationBlockers(process: ActivationFields): ApiError[] {
  return [findProtocolError(process), findProtocolStepError(process), findAmountStepError(process)].filter(
    (blocker) => blocker !== null,
  );
}

export function assertNoActivationBlocker(process: ActivationFields): void {
  const [blocker] = listActivationBlockers(process);
  if (blocker) {
    throw blocker;
  }
}
