import {
  CORE_MODULE_KEY,
  type CreateProcessRequest,
  type Member,
  type Organization,
  type Process,
} from "../../schemas";
import type { NewRecord } from "../records";
import { isApprovalStep, normalizeSteps } from "./steps";

/** Returns the process that `request` describes. `context.member` is null when the system creates it. */
export function buildNewProcess(
  context: { organization: Organization; member: Member | null },
  request: CreateProcessRequest,
  owner: Member,
  generateId: () => string,
): NewRecord<Process> {
  const steps = normalizeSteps(request.steps ?? [], request.type, context.organization.language, generateId);
  return {
    id: request.id,
    moduleKey: request.moduleKey ?? CORE_MODULE_KEY,
    type: request.type,
    title: request.title,
    description: request.description ?? "",
    ownerId: owner.id,
    unitId: request.unitId ?? owner.unitId,
    riskLevel: request.riskLevel ?? "medium",
    legalReference: request.legalReference ?? null,
    steps,
    siteIds: request.siteIds ?? [],
    assetIds: request.assetIds ?? [],
    isoClauses: request.isoClauses ?? [],
    offenseKeys: request.offenseKeys ?? [],
    protocol: request.protocol ?? "",
    amountCents: request.amountCents ?? null,
    counterparty: request.counterparty ?? null,
    status: steps.some(isApprovalStep) ? "draft" : (request.status ?? "active"),
    reference: null,
    createdBy: context.member?.id ?? null,
    templateId: request.templateId ?? null,
    obligationKey: null,
  };
}
