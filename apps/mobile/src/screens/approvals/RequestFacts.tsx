import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RequestBlockerNotice } from "../../components/approvals/RequestBlockerNotice";
import { DetailRow, Notice, Section, Text } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormatter } from "../../hooks/useFormatter";
import type { ApprovalDetail } from "../../services/approvals/detail";

/** Says what stands between a pending request and a decision, and on whose behalf the member would decide. */
export function RequestNotices({ detail }: { detail: ApprovalDetail }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const getErrorMessage = useErrorMessage();
  const { request, nameById, canDecide, segregationError } = detail;
  return (
    <>
      <RequestBlockerNotice requestId={request.id} />
      {segregationError && <Notice tone="info" messages={[getErrorMessage(segregationError)]} />}
      {canDecide && request.approverId !== null && request.approverId !== member.id && (
        <Notice tone="info" messages={[t("approvals.decidingAsDelegate", { name: nameById[request.approverId] })]} />
      )}
    </>
  );
}

export function RequestSection({
  detail: { request, process, requesterName, submittedAt, isCurrentSubmission },
}: {
  detail: ApprovalDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  return (
    <Section title={t("approvals.request")}>
      {isCurrentSubmission && !!process.description && <Text>{process.description}</Text>}
      <DetailRow
        label={t("processes.amount")}
        value={request.amountCents !== null && formatMoney(request.amountCents)}
      />
      <DetailRow label={t("processes.counterparty")} value={request.counterparty} />
      <DetailRow label={t("approvals.step")} value={request.stepTitle} />
      <DetailRow label={t("approvals.requester")} value={requesterName} />
      <DetailRow label={t("approvals.requestedAt")} value={formatDateTime(submittedAt)} />
      <DetailRow
        label={t("processes.detailTitle")}
        value={process.reference}
        onPress={() => navigation.navigate("ProcessDetail", { processId: process.id })}
      />
    </Section>
  );
}
