import { canSetApprovalLimit } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useCacheQuery } from "../../hooks/useQueries";
import { getApprovalDetail } from "../../services/approvals/detail";
import { findRecord } from "../../services/records";
import { Notice } from "../ui";

/** Says why a pending request cannot be approved: it has no eligible approver, or its amount is over the limit. */
export function RequestBlockerNotice({ requestId }: { requestId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useProfile();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { data } = useCacheQuery(["getRequestBlocker", requestId], async (context) => {
    const { request, needsReassignment, limitError } = await getApprovalDetail(context, requestId);
    return { needsReassignment, limitError, approver: await findRecord(context, "members", request.approverId) };
  });
  if (data?.needsReassignment) {
    return <Notice tone="warning" messages={[t("approvals.needsNewApprover")]} />;
  }
  if (!data?.limitError) {
    return null;
  }
  const canChangeLimit = data.approver !== null && canSetApprovalLimit(member, data.approver);
  const limitAction = { label: t("approvals.changeLimit"), onPress: () => navigation.navigate("ApprovalLimits") };
  return (
    <Notice
      tone="warning"
      messages={[getErrorMessage(data.limitError)]}
      action={canChangeLimit ? limitAction : undefined}
    />
  );
}
