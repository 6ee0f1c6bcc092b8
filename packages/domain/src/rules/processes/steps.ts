import isEqual from "fast-deep-equal";

import type { Language, ProcessStep, ProcessStepInput, ProcessType } from "../../schemas";

const DEFAULT_STEP_TITLE: Record<Language, string> = { it: "Approvazione", en: "Approval" };

export function isApprovalStep(step: ProcessStepInput): boolean {
  return step.approverRole !== null || step.approverId !== null;
}

/** Returns the approval steps that follow the step `stepId`, in order. */
export function listLaterApprovalSteps(steps: ProcessStep[], stepId: string): ProcessStep[] {
  return steps.slice(steps.findIndex((step) => step.id === stepId) + 1).filter(isApprovalStep);
}

/** Sorts and numbers `steps` from 1, and gives an authorization process the approval step that it always has. */
export function normalizeSteps(
  steps: ProcessStepInput[],
  type: ProcessType,
  language: Language,
  generateId: () => string,
): ProcessStep[] {
  const sortedSteps = steps
    .map((step, index) => ({ ...step, order: step.order ?? index + 1 }))
    .sort((first, second) => first.order - second.order);
  const defaultSteps: ProcessStepInput[] =
    type === "authorization" && !steps.some(isApprovalStep)
      ? [{ title: DEFAULT_STEP_TITLE[language], approverRole: "approver", approverId: null }]
      : [];
  return [...sortedSteps, ...defaultSteps].map((step, index) => ({
    ...step,
    id: step.id ?? generateId(),
    order: index + 1,
  }));
}

/** Compares normalized steps without their ids, which a request can omit. */
export function areStepsEquivalent(firstSteps: ProcessStep[], secondSteps: ProcessStep[]): boolean {
  const omitId = ({ id: _id, ...fields }: ProcessStep): object => fields;
  return isEqual(firstSteps.map(omitId), secondSteps.map(omitId));
}
