import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import type { ApprovalSummary } from "../../services/approvals/list";
import { RecordCard } from "../layout";
import { Badge, StatusBadge } from "../ui";

interface ApprovalCardProps {
  summary: ApprovalSummary;
  /** As the header of the detail screen, the card has no facts and opens nothing. */
  isHeader?: boolean;
}

export function ApprovalCard({
  summary: { request, process, requesterName, submittedAt, needsReassignment },
  isHeader = false,
}: ApprovalCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const headerProps = {
    reference: process.reference,
    title: process.title,
    badges: needsReassignment ? (
      <Badge label={t("common.reassignNeeded")} tone="warning" />
    ) : (
      <StatusBadge status={request.status} />
    ),
  };
  return isHeader ? (
    <RecordCard {...headerProps} />
  ) : (
    <RecordCard
      {...headerProps}
      facts={[
        { icon: "approval", text: request.stepTitle },
        { icon: "payments", text: request.amountCents === null ? null : formatMoney(request.amountCents) },
        { icon: "person-outline", text: requesterName },
        { icon: "schedule", text: formatDateTime(submittedAt) },
      ]}
      onPress={() => navigation.navigate("ApprovalDetail", { requestId: request.id })}
    />
  );
}
