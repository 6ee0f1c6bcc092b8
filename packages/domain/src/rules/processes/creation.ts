import {
  CORE_MODULE_KEY,
  type CreateProcessRequest,
  type Member,
  type Organization,
  type Process,
  type ProcessStatus,
  type ProcessTemplate,
} from "../../schemas";
import type { NewRecord } from "../records";
import { assertCanWriteProcess, assertValidOwner } from "./access";
import { assertNoActivationBlocker, listActivationBlockers } from "./activation";
import { isApprovalStep, normalizeSteps } from "./steps";
import { assertTemplateChainKept } from "./templates";

function getInitialStatus(
  fields: Omit<NewRecord<Process>, "status">,
  requestedStatus: CreateProcessRequest["status"],
): ProcessStatus {
  if (requestedStatus === "draft" || fields.steps.some(isApprovalStep)) {
    return "draft";
  }
  if (requestedStatus === "active") {
    assertNoActivationBlocker(fields);
  }
  return listActivationBlockers(fields).length > 0 ? "draft" : "active";
}

/** Returns the process that `request` describes. `member` is null when the system creates it. */
export function buildNewProcess(
  { organization, member }: { organization: Organization; member: Member | null },
  request: CreateProcessRequest,
  { owner, template }: { owner: Member; template: ProcessTemplate | null },
  generateId: () => string,
): NewRecord<Process> {
  const fields = {
    id: request.id,
    moduleKey: request.moduleKey ?? template?.moduleKey ?? CORE_MODULE_KEY,
    type: request.type,
    title: request.title,
    description: request.description ?? template?.description ?? "",
    ownerId: owner.id,
    unitId: request.unitId ?? owner.unitId,
    riskLevel: request.riskLevel ?? template?.riskLevel ?? "medium",
    legalReference: request.legalReference ?? null,
    steps: normalizeSteps(request.steps ?? template?.steps ?? [], request.type, organization.language, generateId),
    siteIds: request.siteIds ?? [],
    assetIds: request.assetIds ?? [],
    isoClauses: request.isoClauses ?? [],
    offenseKeys: request.offenseKeys ?? [],
    protocol: request.protocol ?? "",
    amountCents: request.amountCents ?? null,
    counterparty: request.counterparty ?? null,
    reference: null,
    createdBy: member?.id ?? null,
    templateId: template?.id ?? null,
    obligationKey: null,
  };
  if (member) {
    assertCanWriteProcess(member, fields);
  }
  if (member && template) {
    assertTemplateChainKept(member, template, fields);
  }
  assertValidOwner(owner);
  return { ...fields, status: getInitialStatus(fields, request.status) };
}
