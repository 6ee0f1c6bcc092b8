import type { ApprovalRequest } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import type { NameById } from "../../services/approvals/state";
import { Section, Timeline, TONE_BY_STATUS, type TimelineEntry } from "../ui";
import { formatApproverName } from "./approverName";

interface ApprovalHistoryProps {
  /** Oldest first. */
  requests: ApprovalRequest[];
  nameById: NameById;
}

export function ApprovalHistory({ requests, nameById }: ApprovalHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();

  function buildSubmissionEntry({ submissionId, requesterId, createdAt, amountCents }: ApprovalRequest): TimelineEntry {
    const amount = amountCents !== null && formatMoney(amountCents);
    return {
      key: submissionId,
      tone: "info",
      title: [t("approvals.event.submitted"), amount].filter(Boolean).join(" · "),
      detail: [nameById[requesterId], formatDateTime(createdAt)].join(" · "),
    };
  }

  function buildStepEntry(request: ApprovalRequest): TimelineEntry {
    const { id, status, stepTitle, decidedAt, comment } = request;
    const approverName = status !== "withdrawn" && formatApproverName(t, request, nameById);
    return {
      key: id,
      tone: TONE_BY_STATUS[status],
      title: t(`approvals.event.${status}`, { step: stepTitle }),
      detail: [approverName, decidedAt && formatDateTime(decidedAt)].filter(Boolean).join(" · "),
      comment,
    };
  }

  const entries = requests.flatMap((request, index) =>
    request.submissionId === requests[index - 1]?.submissionId
      ? [buildStepEntry(request)]
      : [buildSubmissionEntry(request), buildStepEntry(request)],
  );
  return (
    <Section title={t("approvals.history")}>
      <Timeline entries={entries} />
    </Section>
  );
}
