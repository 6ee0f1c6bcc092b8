import type { ApprovalRequest } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, ReasonSheet } from "../../components/fields";
import { Button, Notice, Sheet } from "../../components/ui";
import { useApprovalCommand } from "../../hooks/useApprovalCommand";
import { useFormatter } from "../../hooks/useFormatter";
import { useInviteAction } from "../../hooks/useInviteAction";
import { reassignRequest, sendRequestAction, type RequestAction } from "../../services/approvals/commands";
import type { ApprovalDetail } from "../../services/approvals/detail";

const BUTTON_PROPS_BY_ACTION = {
  approve: { variant: "primary", icon: "check" },
  reject: { variant: "danger", icon: "close" },
  withdraw: { variant: "secondary", icon: "undo" },
} as const;

/** Asks for the comment of `action` in a sheet, and then sends it. */
export function RequestActionButton({
  detail,
  action,
}: {
  detail: ApprovalDetail;
  action: RequestAction;
}): ReactElement {
  const { t } = useTranslation();
  const command = useApprovalCommand(sendRequestAction, t(`approvals.actionDone.${action}`));
  // The sheet acts on the version that it was opened on.
  const [openedRequest, setOpenedRequest] = useState<ApprovalRequest | null>(null);
  const label = t(`approvals.action.${action}`);
  return (
    <>
      <Button
        {...BUTTON_PROPS_BY_ACTION[action]}
        label={label}
        isFlexible
        onPress={() => setOpenedRequest(detail.request)}
      />
      {openedRequest && (
        <ReasonSheet
          title={detail.process.title}
          label={t("approvals.comment")}
          hint={t(`approvals.actionHint.${action}`)}
          isRequired={action === "reject"}
          submitLabel={label}
          isDestructive={action !== "approve"}
          onSubmit={(comment) => command.run(openedRequest, action, comment)}
          onClose={() => setOpenedRequest(null)}
        >
          {action === "approve" && detail.limitError && (
            <Notice tone="warning" messages={[t("approvals.overLimitHint")]} />
          )}
        </ReasonSheet>
      )}
    </>
  );
}

export function ReassignSheet({
  detail: { request, process, replacementApprovers },
  onClose,
}: {
  detail: ApprovalDetail;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const command = useApprovalCommand(reassignRequest, t("approvals.actionDone.reassign"));
  const inviteAction = useInviteAction(process.steps.find(({ id }) => id === request.stepId)?.approverRole);
  const title = t("approvals.action.reassign");
  const options = replacementApprovers.map(({ id, displayName, role, approvalLimitCents }) => ({
    value: id,
    label: displayName,
    description: request.amountCents
      ? t("approvals.approvalLimit", { amount: formatMoney(approvalLimitCents) })
      : t(`values.role.${role}`),
  }));

  function openInvitation(): void {
    onClose();
    inviteAction?.onPress();
  }

  return options.length === 0 ? (
    <Sheet
      title={title}
      onClose={onClose}
      footer={inviteAction && <Button label={inviteAction.label} onPress={openInvitation} />}
    >
      <Notice tone="warning" messages={[t("approvals.nobodyEligible")]} />
    </Sheet>
  ) : (
    <OptionSheet
      title={title}
      source={options}
      selectedValues={[]}
      onSelect={(approverId) => void command.run(request, approverId)}
      onClose={onClose}
    />
  );
}
