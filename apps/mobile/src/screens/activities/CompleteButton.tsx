import {
  findCertificateValidityMonths,
  findObligation,
  requiresExpiryDate,
  type CalendarDate,
} from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExpiryDateForm, IssueDateForm } from "./CompletionForms";
import { Button, Sheet } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useAdapters } from "../../hooks/useRuntime";
import { completeActivity } from "../../services/activities/commands";
import type { ActivityDetail } from "../../services/activities/detail";

/** Stays enabled while completion is blocked, so that a tap can say what is missing. */
export function CompleteButton({
  detail: { activity, process, completionBlockers },
}: {
  detail: ActivityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const runComplete = useCommand(completeActivity);
  const [isAskingDate, setIsAskingDate] = useState(false);
  const validityMonths = findCertificateValidityMonths(findObligation(process.obligationKey), activity);
  const failedCount = activity.checklistItems.filter(({ outcome }) => outcome === "failed").length;
  const consequences = [
    t("activities.completion.final"),
    ...(failedCount > 0 ? [t("activities.completion.failedItems", { count: failedCount })] : []),
  ];

  async function saveCompletion(expiryDate?: CalendarDate): Promise<void> {
    if (await runComplete(activity.id, expiryDate)) {
      showToast("success", t("activities.completed"));
      await system.playHaptic("success");
    }
  }

  async function startCompletion(): Promise<void> {
    const confirmation = {
      title: t("activities.completion.title"),
      message: consequences.join("\n\n"),
      confirmLabel: t("activities.complete"),
    };
    if (completionBlockers.length > 0) {
      showToast("error", completionBlockers.map(getErrorMessage).join("\n"));
    } else if (requiresExpiryDate(activity) || validityMonths !== null) {
      setIsAskingDate(true);
    } else if (await requestConfirmation(confirmation)) {
      await saveCompletion();
    }
  }

  return (
    <>
      <Button label={t("activities.complete")} icon="check" onPress={startCompletion} />
      {isAskingDate && (
        <Sheet title={activity.title} onClose={() => setIsAskingDate(false)} isForm>
          {validityMonths === null ? (
            <ExpiryDateForm consequences={consequences} onSubmit={saveCompletion} />
          ) : (
            <IssueDateForm validityMonths={validityMonths} consequences={consequences} onSubmit={saveCompletion} />
          )}
        </Sheet>
      )}
    </>
  );
}
