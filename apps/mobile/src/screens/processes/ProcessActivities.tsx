import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { Button, Card, Column, SectionLabel, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { ProcessDetail } from "../../services/processes/detail";

export function AddActivityButton({
  processId,
  variant,
}: {
  processId: string;
  variant: "primary" | "secondary";
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t("processes.activities.add")}
      icon="add"
      variant={variant}
      onPress={() => navigation.navigate("ActivityForm", { processId })}
    />
  );
}

export function ActivitiesSection({ detail }: { detail: ProcessDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { process, template, nextActivities, unfinishedActivityCount, doneActivityCount } = detail;
  // An active process has this button in the footer.
  const showsAddButton =
    usePermission("activities.write") && (process.status === "draft" || process.status === "pending_approval");
  const awaitsTemplateActivities = process.reference === null && !!template?.activities.length;
  const listFilter = { processId: process.id, view: unfinishedActivityCount === 0 ? ("done" as const) : undefined };
  return (
    <Column gap="sm">
      <SectionLabel title={t("processes.activities.title")} />
      {nextActivities.map((summary) => (
        <ActivityCard key={summary.activity.id} summary={summary} />
      ))}
      {nextActivities.length === 0 && (
        <Card>
          <Text variant="small" color="textSecondary">
            {t(awaitsTemplateActivities ? "processes.activities.fromTemplate" : "processes.activities.empty")}
          </Text>
        </Card>
      )}
      {unfinishedActivityCount + doneActivityCount > nextActivities.length && (
        <Button label={t("common.seeAll")} variant="link" onPress={() => navigation.push("ActivityList", listFilter)} />
      )}
      {showsAddButton && <AddActivityButton processId={process.id} variant="secondary" />}
    </Column>
  );
}
