import { calendarDateSchema, requiresExpiryDate, type CalendarDate } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "../../components/fields";
import { Button, Column, Notice, Sheet } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useAdapters } from "../../hooks/useRuntime";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { completeActivity } from "../../services/activities/commands";
import type { ActivityDetail } from "../../services/activities/detail";

const expiryFormSchema = z.object({ expiryDate: calendarDateSchema });

interface ExpiryFormProps {
  consequences: string[];
  onSubmit: (expiryDate: CalendarDate) => Promise<void>;
}

function ExpiryForm({ consequences, onSubmit }: ExpiryFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(expiryFormSchema, {});
  return (
    <Column gap="lg">
      <DateField
        control={form.control}
        name="expiryDate"
        label={t("activities.expiryDate")}
        hint={t("activities.expiryHint")}
        isRequired
      />
      <Notice tone="info" messages={consequences} />
      <Button label={t("activities.complete")} onPress={form.handleSubmit(({ expiryDate }) => onSubmit(expiryDate))} />
    </Column>
  );
}

/** Stays enabled while completion is blocked, so that a tap can say what is missing. */
export function CompleteButton({ detail: { activity, completionBlockers } }: { detail: ActivityDetail }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirm();
  const runComplete = useCommand(completeActivity);
  const [isAskingExpiry, setIsAskingExpiry] = useState(false);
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
    } else if (requiresExpiryDate(activity)) {
      setIsAskingExpiry(true);
    } else if (await requestConfirmation(confirmation)) {
      await saveCompletion();
    }
  }

  return (
    <>
      <Button label={t("activities.complete")} icon="check" onPress={startCompletion} />
      {isAskingExpiry && (
        <Sheet title={activity.title} onClose={() => setIsAskingExpiry(false)} isForm>
          <ExpiryForm consequences={consequences} onSubmit={saveCompletion} />
        </Sheet>
      )}
    </>
  );
}
