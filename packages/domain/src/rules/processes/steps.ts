import type { CreateProcessRequest, Language, ProcessStep, ProcessType } from "../../schemas";

const DEFAULT_STEP_TITLE: Record<Language, string> = { it: "Approvazione", en: "Approval" };

type StepInput = NonNullable<CreateProcessRequest["steps"]>[number];

export function isApprovalStep(step: StepInput): boolean {
  return step.approverRole !== null || step.approverId !== null;
}

/** Sorts and numbers `steps` from 1, and gives an authorization process the approval step that it always has. */
export function normalizeSteps(
  steps: StepInput[],
  type: ProcessType,
  language: Language,
  generateId: () => string,
): ProcessStep[] {
  const sortedSteps = [...steps].sort((first, second) => (first.order ?? 0) - (second.order ?? 0));
  if (type === "authorization" && !steps.some(isApprovalStep)) {
    sortedSteps.push({ title: DEFAULT_STEP_TITLE[language], approverRole: "approver", approverId: null });
  }
  return sortedSteps.map((step, index) => ({ ...step, id: step.id ?? generateId(), order: index + 1 }));
}
