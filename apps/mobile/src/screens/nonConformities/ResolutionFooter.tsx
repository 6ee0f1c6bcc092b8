import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Notice } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { closeNonConformity } from "../../services/nonConformities/commands";
import type { NonConformityDetail } from "../../services/nonConformities/detail";

/** The next step of an open non-conformity: its corrective action, and then its closing. */
export function ResolutionFooter({
  detail: { nonConformity, closingBlockers, attachments },
}: {
  detail: NonConformityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const canClose = usePermission("nonConformities.write");
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const runClose = useCommand(closeNonConformity);
  const routeParams = { nonConformityId: nonConformity.id };
  const blockerMessages = closingBlockers.map(getErrorMessage);

  async function startClosing(): Promise<void> {
    const isSelfClosing = nonConformity.correctiveActionBy === member.id;
    const confirmation = {
      title: t("nonConformities.closeTitle"),
      message: t(isSelfClosing ? "nonConformities.selfCloseMessage" : "nonConformities.closeMessage"),
      confirmLabel: t("nonConformities.close"),
    };
    if (blockerMessages.length > 0) {
      showToast("error", blockerMessages.join("\n"));
    } else if (nonConformity.isModelViolation) {
      navigation.navigate("DisciplinaryDecision", routeParams);
    } else if ((await requestConfirmation(confirmation)) && (await runClose(nonConformity))) {
      showToast("success", t("nonConformities.closedToast"));
    }
  }

  if (nonConformity.correctiveAction === null) {
    return (
      <Button
        label={t("nonConformities.recordAction")}
        icon="build"
        onPress={() => navigation.navigate("CorrectiveAction", routeParams)}
      />
    );
  }
  if (!canClose) {
    return attachments.length === 0 ? (
      <Notice tone="warning" messages={[t("errors.corrective_evidence_required")]} />
    ) : (
      <Notice tone="info" messages={[t("nonConformities.awaitingClosing")]} />
    );
  }
  return (
    <>
      <Notice tone="warning" messages={blockerMessages} />
      <Button label={t("nonConformities.close")} icon="check" onPress={startClosing} />
    </>
  );
}
