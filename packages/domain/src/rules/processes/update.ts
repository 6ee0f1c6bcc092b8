import {
  ApiError,
  type ApprovalRequest,
  type Member,
  type Organization,
  type Process,
  type ProcessStatus,
  type UpdateProcessRequest,
} from "../../schemas";
import { assertNotArchived, getChangedFields, type RecordChanges } from "../records";
import { assertCanWriteProcess } from "./access";
import { assertNoActivationBlocker, listActivationBlockers } from "./activation";
import { hasApprovedAny } from "./segregation";
import { areStepsEquivalent, isApprovalStep, normalizeSteps } from "./steps";
import { assertTemplateChainKept } from "./templates";

export type ProcessEdit = Omit<UpdateProcessRequest, "version">;

/** A process with the approval requests of all its submissions. */
interface ProcessWithRequests {
  process: Process;
  requests: ApprovalRequest[];
}

/** What the approvers decided on, and the unit, which determined who they were. */
const SUBSTANCE_FIELDS: (keyof Process)[] = [
  "description",
  "steps",
  "amountCents",
  "counterparty",
  "protocol",
  "offenseKeys",
  "unitId",
];

function assertNotFrozen(process: Process): void {
  if (process.status === "pending_approval") {
    throw new ApiError(
      "process_frozen",
      `processId=${process.id} is pending approval; withdraw the request to edit it`,
    );
  }
}

/** Otherwise a rejected process could drop its chain, or the type that blocks its activities, and proceed. */
function assertSubmittedChainKept({ process, requests }: ProcessWithRequests, editedProcess: Process): void {
  if (requests.length > 0 && (editedProcess.type !== process.type || !editedProcess.steps.some(isApprovalStep))) {
    throw new ApiError(
      "approval_chain_locked",
      `processId=${process.id} has been submitted, so it keeps type=${process.type} and at least one approval step`,
    );
  }
}

function assertObligationFieldsKept(process: Process, { type, moduleKey }: Process): void {
  if (process.obligationKey !== null && (type !== process.type || moduleKey !== process.moduleKey)) {
    throw new ApiError(
      "obligation_fields_locked",
      `obligationKey=${process.obligationKey} fixes type=${process.type} and moduleKey=${process.moduleKey}`,
    );
  }
}

/** Returns true when the approval that made `process` active also covers `editedProcess`. */
function isCoveredByApproval({ process, requests }: ProcessWithRequests, editedProcess: Process): boolean {
  const changes = getChangedFields(process, editedProcess);
  const isTransferredToApprover = changes.ownerId !== undefined && hasApprovedAny(requests, changes.ownerId);
  const isSubstanceChanged = SUBSTANCE_FIELDS.some((fieldName) => fieldName in changes);
  return process.status === "active" && !isSubstanceChanged && !isTransferredToApprover;
}

function getStatusAfterEdit(
  current: ProcessWithRequests,
  editedProcess: Process,
  requestedStatus: ProcessEdit["status"],
): ProcessStatus {
  const lacksApproval = editedProcess.steps.some(isApprovalStep) && !isCoveredByApproval(current, editedProcess);
  if (requestedStatus !== "active") {
    const isBlocked = lacksApproval || listActivationBlockers(editedProcess).length > 0;
    return isBlocked ? "draft" : (requestedStatus ?? current.process.status);
  }
  const hasUnpassedChain = current.process.status === "draft" && current.process.steps.some(isApprovalStep);
  if (lacksApproval || hasUnpassedChain) {
    throw new ApiError(
      "approval_required",
      `status=active requires processId=${editedProcess.id} to pass its approval steps; submit it`,
    );
  }
  assertNoActivationBlocker(editedProcess);
  return "active";
}

/** Returns the fields that `edit` changes, with the `status` that follows from them. Throws when `member` cannot make it. */
export function getProcessChanges(
  { member, organization }: { member: Member; organization: Organization },
  current: ProcessWithRequests,
  { status: requestedStatus, steps: stepInputs, ...edit }: ProcessEdit,
  generateId: () => string,
): RecordChanges<Process> {
  const { process } = current;
  assertNotArchived(process);
  assertNotFrozen(process);
  const fields = { ...process, ...getChangedFields(process, edit) };
  const steps = normalizeSteps(stepInputs ?? process.steps, fields.type, organization.language, generateId);
  const editedProcess = areStepsEquivalent(steps, process.steps) ? fields : { ...fields, steps };

  assertCanWriteProcess(member, editedProcess);
  if (process.templateId !== null) {
    assertTemplateChainKept(member, process, editedProcess);
  }
  assertSubmittedChainKept(current, editedProcess);
  assertObligationFieldsKept(process, editedProcess);
  const status = getStatusAfterEdit(current, editedProcess, requestedStatus);
  return getChangedFields(process, { ...editedProcess, status });
}
