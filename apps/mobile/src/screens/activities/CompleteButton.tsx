import { calendarDateSchema, requiresExpiryDate, type CalendarDate } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { DateField } from "../../components/fields";
import { Button, Column, Sheet } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useCommand } from "../../hooks/useCommand";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useAdapters } from "../../hooks/useRuntime";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { completeActivity } from "../../services/activities/commands";
import type { ActivityDetail } from "../../services/activities/detail";

const expiryFormSchema = z.object({ expiryDate: calendarDateSchema });

function ExpiryForm({ onSubmit }: { onSubmit: (expiryDate: CalendarDate) => Promise<void> }): ReactElement {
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
      <Button label={t("activities.complete")} onPress={form.handleSubmit(({ expiryDate }) => onSubmit(expiryDate))} />
    </Column>
  );
}

/** Stays enabled while completion is blocked, so that a tap can say what is missing. */
export function CompleteButton({ detail: { activity, completionBlockers } }: { detail: ActivityDetail }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const runComplete = useCommand(completeActivity);
  const [isAskingExpiry, setIsAskingExpiry] = useState(false);

  async function saveCompletion(expiryDate?: CalendarDate): Promise<void> {
    if (await runComplete(activity.id, expiryDate)) {
      showToast("success", t("activities.completed"));
      await system.playHaptic("success");
    }
  }

  async function startCompletion(): Promise<void> {
    if (completionBlockers.length > 0) {
      showToast("error", completionBlockers.map(getErrorMessage).join("\n"));
    } else if (requiresExpiryDate(activity)) {
      setIsAskingExpiry(true);
    } else {
      await saveCompletion();
    }
  }

  return (
    <>
      <Button label={t("activities.complete")} icon="check" onPress={startCompletion} />
      {isAskingExpiry && (
        <Sheet title={activity.title} onClose={() => setIsAskingExpiry(false)} isForm>
          <ExpiryForm onSubmit={saveCompletion} />
        </Sheet>
      )}
    </>
  );
}
