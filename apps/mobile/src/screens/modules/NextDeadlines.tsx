import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { Button, Column, SectionLabel } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { ActivityFilter, ActivitySummary } from "../../services/activities/list";

interface NextDeadlinesProps {
  summaries: ActivitySummary[];
  /** Selects the whole list, of which `summaries` are the first. */
  filter: ActivityFilter;
}

export function NextDeadlines({ summaries, filter }: NextDeadlinesProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (summaries.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionLabel title={t("modules.nextDeadlines")} />
      {summaries.map((summary) => (
        <ActivityCard key={summary.activity.id} summary={summary} />
      ))}
      <Button label={t("common.seeAll")} variant="link" onPress={() => navigation.push("ActivityList", filter)} />
    </Column>
  );
}
