import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, Section, Switch, Text } from "../../components/ui";
import { useAsyncAction } from "../../hooks/useCommand";
import { useIsInForeground } from "../../hooks/useIsInForeground";
import { usePreferences, useRuntime } from "../../hooks/useRuntime";
import { getReminderPermission } from "../../services/reminders/schedule";
import { updatePreferences } from "../../services/runtime";

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const preferences = usePreferences();
  const updateAction = useAsyncAction(updatePreferences);
  // The key makes it read the permission again when the user returns from the system settings.
  const permissionQuery = useQuery({
    queryKey: ["getReminderPermission", useIsInForeground()],
    queryFn: () => getReminderPermission(runtime),
  });
  return (
    <Section title={t("settings.reminders.title")} gap="xs">
      {permissionQuery.data === "denied" ? (
        <Notice
          tone="warning"
          messages={[t("settings.reminders.denied")]}
          action={{ label: t("common.openSettings"), onPress: () => runtime.adapters.system.openSettings() }}
        />
      ) : (
        <Text variant="small" color="textSecondary">
          {t("settings.reminders.hint")}
        </Text>
      )}
      <Switch
        label={t("settings.reminders.beforeDueDate")}
        isOn={preferences.remindsBeforeDueDate}
        onChange={(remindsBeforeDueDate) => updateAction.run(runtime, { remindsBeforeDueDate })}
      />
      <Switch
        label={t("settings.reminders.onDueDate")}
        isOn={preferences.remindsOnDueDate}
        onChange={(remindsOnDueDate) => updateAction.run(runtime, { remindsOnDueDate })}
      />
    </Section>
  );
}
