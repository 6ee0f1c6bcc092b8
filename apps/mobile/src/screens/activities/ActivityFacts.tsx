import { isOnTimeByDeviceClockOnly } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailRow, Section } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import type { ActivityDetail } from "../../services/activities/detail";

export function OutcomeSection({
  detail: { activity, completer, nextOccurrence },
}: {
  detail: ActivityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useProfile().organization;
  const { formatDate, formatDateTime } = useFormatter();
  const { completedAt, receivedAt, expiryDate } = activity;
  const nextActivityId = nextOccurrence?.id;
  return (
    <Section title={t("activities.outcome")}>
      <DetailRow label={t("activities.completedAt")} value={completedAt && formatDateTime(completedAt)} />
      <DetailRow
        label={t("activities.receivedAt")}
        value={
          receivedAt
            ? isOnTimeByDeviceClockOnly(activity, timeZone) && formatDateTime(receivedAt)
            : completedAt && t("activities.notSentYet")
        }
      />
      <DetailRow label={t("activities.completedBy")} value={completer?.displayName} />
      <DetailRow label={t("activities.documentExpiry")} value={expiryDate && formatDate(expiryDate)} />
      <DetailRow label={t("activities.cancellationReason")} value={activity.cancellationReason} />
      <DetailRow
        label={t("activities.nextOccurrence")}
        value={nextOccurrence && formatDate(nextOccurrence.dueDate)}
        onPress={nextActivityId ? () => navigation.push("ActivityDetail", { activityId: nextActivityId }) : undefined}
      />
    </Section>
  );
}

export function DetailsSection({
  detail: { activity, process, assignee, site, asset },
}: {
  detail: ActivityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatRecurrence } = useFormatter();
  return (
    <Section title={t("activities.details")}>
      <DetailRow label={t("activities.dueDate")} value={formatDate(activity.dueDate)} />
      <DetailRow
        label={t("activities.originalDueDate")}
        value={activity.originalDueDate && formatDate(activity.originalDueDate)}
      />
      <DetailRow label={t("activities.dueDateReason")} value={activity.dueDateChangeReason} />
      <DetailRow label={t("activities.recurrence")} value={formatRecurrence(activity)} />
      <DetailRow
        label={t("activities.recurrenceAnchor")}
        value={
          activity.recurrence !== "none" &&
          activity.recurrenceAnchor !== "due_date" &&
          t(`values.recurrenceAnchor.${activity.recurrenceAnchor}`)
        }
      />
      <DetailRow label={t("activities.assignee")} value={assignee?.displayName} />
      <DetailRow label={t("activities.subject")} value={activity.subjectName} />
      <DetailRow
        label={t("activities.process")}
        value={process.title}
        onPress={() => navigation.navigate("ProcessDetail", { processId: process.id })}
      />
      {site && (
        <DetailRow
          label={t("activities.site")}
          value={site.name}
          onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
        />
      )}
      {asset && (
        <DetailRow
          label={t("activities.asset")}
          value={asset.code}
          onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
        />
      )}
    </Section>
  );
}
