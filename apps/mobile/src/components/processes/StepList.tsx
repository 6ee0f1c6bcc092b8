import { isApprovalStep, type ApprovalRequest, type ApprovalStatus, type ProcessStep } from "@ottempera/domain";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { NameById } from "../../services/approvals/state";
import { formatApproverName } from "../approvals/approverName";
import { ListRow, Section, TONE_BY_STATUS, type IconName } from "../ui";

const ICON_BY_STATUS: Record<ApprovalStatus, IconName> = {
  pending: "hourglass-top",
  approved: "check",
  rejected: "close",
  withdrawn: "undo",
};

function describeRouting(t: TFunction, { approverId, approverRole }: ProcessStep, nameById: NameById): string {
  if (approverId !== null) {
    return t("processes.steps.byName", { name: nameById[approverId] });
  }
  return approverRole === null
    ? t("processes.steps.noApproval")
    : t("processes.steps.byRole", { role: t(`values.role.${approverRole}`) });
}

interface StepListProps {
  steps: ProcessStep[];
  /** The requests of one submission. A step that has one shows its approver and outcome. */
  requests?: ApprovalRequest[];
  nameById: NameById;
  onPressRequest?: (request: ApprovalRequest) => void;
}

export function StepList({ steps, requests = [], nameById, onPressRequest }: StepListProps): ReactElement | null {
  const { t } = useTranslation();
  if (steps.length === 0) {
    return null;
  }
  return (
    <Section title={t("processes.steps.title")}>
      {steps.map((step) => {
        const request = requests.find(({ stepId }) => stepId === step.id);
        const stepTitle = `${step.order}. ${step.title}`;
        return request ? (
          <ListRow
            key={step.id}
            title={stepTitle}
            description={`${t(`values.status.${request.status}`)} · ${formatApproverName(t, request, nameById)}`}
            icon={ICON_BY_STATUS[request.status]}
            tone={TONE_BY_STATUS[request.status]}
            onPress={onPressRequest && (() => onPressRequest(request))}
          />
        ) : (
          <ListRow
            key={step.id}
            title={stepTitle}
            description={describeRouting(t, step, nameById)}
            icon={isApprovalStep(step) ? "approval" : "notes"}
            tone="neutral"
          />
        );
      })}
    </Section>
  );
}
