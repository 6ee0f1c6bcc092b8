import type { ApprovalRequest } from "@ottempera/domain";
import type { TFunction } from "i18next";

import type { NameById } from "../../services/approvals/state";

/** Names the approver of `request`, together with the delegate if one decided. */
export function formatApproverName(
  t: TFunction,
  { approverId, decidedBy }: ApprovalRequest,
  nameById: NameById,
): string {
  if (approverId === null) {
    return t("approvals.noApprover");
  }
  return decidedBy === null || decidedBy === approverId
    ? (nameById[approverId] ?? "")
    : t("approvals.onBehalfOf", { delegate: nameById[decidedBy], delegator: nameById[approverId] });
}
