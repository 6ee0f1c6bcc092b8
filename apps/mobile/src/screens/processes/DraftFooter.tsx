import { isApprovalStep } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "../../components/approvals/OfflineNotice";
import { Button } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useApprovalCommand } from "../../hooks/useApprovalCommand";
import { useCommand } from "../../hooks/useCommand";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { submitProcess } from "../../services/approvals/commands";
import { updateProcess } from "../../services/processes/commands";
import type { ProcessDetail } from "../../services/processes/detail";

/** Submits or activates a draft. The button stays enabled while that is blocked, so that a tap can say what is missing. */
export function DraftFooter({ detail: { process, blockers } }: { detail: ProcessDetail }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const submitCommand = useApprovalCommand(submitProcess, t("processes.submitted"));
  const runUpdate = useCommand(updateProcess);
  const needsApproval = process.steps.some(isApprovalStep);

  async function advanceDraft(): Promise<void> {
    if (blockers.length > 0) {
      showToast("error", blockers.map(getErrorMessage).join("\n"));
    } else if (needsApproval) {
      await submitCommand.run(process);
    } else if (await runUpdate(process, { status: "active" })) {
      showToast("success", t("processes.activated"));
    }
  }

  return (
    <>
      {needsApproval && <OfflineNotice />}
      <Button
        label={t(needsApproval ? "processes.submit" : "processes.activate")}
        icon={needsApproval ? "send" : "check"}
        isLoading={submitCommand.isRunning}
        onPress={advanceDraft}
      />
    </>
  );
}
