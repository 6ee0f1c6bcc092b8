import { getEffectiveStatus, isActivityFinished } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import type { ActivitySummary } from "../../services/activities/list";
import { RecordCard, type Fact } from "../layout";
import { Badge, StatusBadge } from "../ui";

interface ActivityCardProps {
  summary: ActivitySummary;
  /** As the header of the detail screen, the card omits the assignee and opens nothing. */
  isHeader?: boolean;
}

export function ActivityCard({
  summary: { activity, assignee, site, needsReassignment },
  isHeader = false,
}: ActivityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useProfile();
  const { formatDate, formatRelativeDueDate } = useFormatter();
  const canReassign = usePermission("work.reassign");

  const headerProps = {
    title: activity.title,
    reference: isActivityFinished(activity)
      ? t("common.due.onDate", { date: formatDate(activity.dueDate) })
      : formatRelativeDueDate(activity.dueDate),
    badges: (
      <>
        {needsReassignment && canReassign && <Badge label={t("common.reassignNeeded")} tone="warning" />}
        {activity.isLate && <StatusBadge status="late" />}
        <StatusBadge status={getEffectiveStatus(activity, today)} />
      </>
    ),
  };
  // An obligation's activities share their title, and differ by these.
  const subjectFacts: Fact[] = [
    { icon: "badge", text: activity.subjectName },
    { icon: "place", text: site?.name },
  ];
  return isHeader ? (
    <RecordCard {...headerProps} facts={subjectFacts} />
  ) : (
    <RecordCard
      {...headerProps}
      facts={[...subjectFacts, { icon: "person-outline", text: assignee?.displayName }]}
      onPress={() => navigation.navigate("ActivityDetail", { activityId: activity.id })}
    />
  );
}
