import { getEffectiveStatus, type Activity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listActivities, type ActivityFilter } from "../../services/activities/list";
import { QueryView } from "../layout";
import { Button, ListRow, Section, StatusBadge, Text } from "../ui";

const PREVIEW_RANGE = { offset: 0, limit: 4 };

function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useProfile();
  const { formatRelativeDueDate } = useFormatter();
  return (
    <ListRow
      title={activity.title}
      description={formatRelativeDueDate(activity.dueDate)}
      accessory={<StatusBadge status={getEffectiveStatus(activity, today)} />}
      onPress={() => navigation.push("ActivityDetail", { activityId: activity.id })}
    />
  );
}

interface OpenActivitySectionProps {
  filter: ActivityFilter;
  /** Rounds that concern an asset without naming it. */
  rounds?: Activity[];
}

/** The most urgent unfinished activities of a site or an asset. */
export function OpenActivitySection({ filter, rounds = [] }: OpenActivitySectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useCacheQuery(["listActivities", filter, PREVIEW_RANGE], (context) =>
    listActivities(context, filter, PREVIEW_RANGE),
  );
  return (
    <QueryView query={query}>
      {(summaries) => (
        <Section title={t("field.openActivities")}>
          {[...summaries.map(({ activity }) => activity), ...rounds]
            .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
            .map((activity) => (
              <ActivityRow key={activity.id} activity={activity} />
            ))}
          {summaries.length + rounds.length === 0 && (
            <Text variant="small" color="textSecondary">
              {t("field.noOpenActivities")}
            </Text>
          )}
          {summaries.length > 0 && (
            <Button
              label={t("field.allActivities")}
              variant="link"
              onPress={() => navigation.push("ActivityList", filter)}
            />
          )}
        </Section>
      )}
    </QueryView>
  );
}
