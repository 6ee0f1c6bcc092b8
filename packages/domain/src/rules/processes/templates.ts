import {
  ApiError,
  CORE_MODULE_KEY,
  type CreateProcessTemplateRequest,
  type Language,
  type Member,
  type Process,
  type ProcessTemplate,
  type UpdateProcessTemplateRequest,
} from "../../schemas";
import { normalizeIntervalMonths } from "../activities";
import { hasPermission } from "../permissions";
import { getChangedFields, type NewRecord, type RecordChanges } from "../records";
import { areStepsEquivalent, normalizeSteps } from "./steps";

export type ProcessTemplateEdit = Omit<UpdateProcessTemplateRequest, "version">;

export function buildNewProcessTemplate(
  request: CreateProcessTemplateRequest,
  language: Language,
  generateId: () => string,
): NewRecord<ProcessTemplate> {
  return {
    id: request.id,
    title: request.title,
    description: request.description ?? "",
    moduleKey: request.moduleKey ?? CORE_MODULE_KEY,
    type: request.type,
    riskLevel: request.riskLevel ?? "medium",
    steps: normalizeSteps(request.steps ?? [], request.type, language, generateId),
    activities: (request.activities ?? []).map((activity) => ({
      ...activity,
      intervalMonths: normalizeIntervalMonths(activity),
    })),
  };
}

export function getProcessTemplateChanges(
  template: ProcessTemplate,
  edit: ProcessTemplateEdit,
  language: Language,
  generateId: () => string,
): RecordChanges<ProcessTemplate> {
  const editedTemplate = { ...template, ...getChangedFields(template, edit) };
  return getChangedFields(template, buildNewProcessTemplate(editedTemplate, language, generateId));
}

type ChainFields = Pick<Process, "type" | "steps">;

/** Only an admin changes the steps copied from a template, or the type, which decides what those steps block. */
export function assertTemplateChainKept(member: Member, copiedFields: ChainFields, fields: ChainFields): void {
  const isKept = fields.type === copiedFields.type && areStepsEquivalent(fields.steps, copiedFields.steps);
  if (!isKept && !hasPermission(member.role, "organization.write")) {
    throw new ApiError(
      "template_steps_locked",
      `role=${member.role} cannot change the type or steps copied from a template; role=admin can`,
    );
  }
}
