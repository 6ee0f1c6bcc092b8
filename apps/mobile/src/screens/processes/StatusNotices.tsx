import { canWriteProcess } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatApproverName } from "../../components/approvals/approverName";
import { RequestBlockerNotice } from "../../components/approvals/RequestBlockerNotice";
import { Notice } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useInviteAction } from "../../hooks/useInviteAction";
import type { ProcessDetail } from "../../services/processes/detail";

/** Says why the process is not active yet, with a link to where that is fixed. */
export function StatusNotices({
  detail: { process, requests, blockers, nameById },
}: {
  detail: ProcessDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const isWritable = canWriteProcess(useProfile().member, process);
  const routingError = blockers.find(({ code }) => code === "no_eligible_approver");
  const missingRole = process.steps.find(({ order }) => order === routingError?.details?.stepNumber)?.approverRole;
  const inviteAction = useInviteAction(missingRole);
  const editAction = isWritable
    ? { label: t("processes.editTitle"), onPress: () => navigation.navigate("ProcessForm", { processId: process.id }) }
    : undefined;
  const lastRequest = requests.at(-1);

  if (lastRequest?.status === "pending") {
    return (
      <>
        <RequestBlockerNotice requestId={lastRequest.id} />
        {isWritable && <Notice tone="info" messages={[t("errors.process_frozen")]} />}
      </>
    );
  }
  return (
    <>
      {process.status === "draft" && lastRequest?.status === "rejected" && (
        <Notice
          tone="danger"
          title={t("processes.rejectedBy", { name: formatApproverName(t, lastRequest, nameById) })}
          messages={[lastRequest.comment ?? ""]}
          action={editAction}
        />
      )}
      <Notice
        tone="warning"
        title={t("common.missingPrerequisites")}
        messages={blockers.map(getErrorMessage)}
        action={missingRole && inviteAction ? inviteAction : editAction}
      />
    </>
  );
}
