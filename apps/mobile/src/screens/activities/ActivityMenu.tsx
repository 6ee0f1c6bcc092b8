import { isActivityFinished, type Activity } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReasonSheet } from "../../components/fields";
import { HeaderMenu } from "../../components/layout";
import { Switch } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { cancelActivity } from "../../services/activities/commands";

function CancelSheet({ activity, onClose }: { activity: Activity; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const runCancel = useCommand(cancelActivity);
  const [endSeries, setEndSeries] = useState(false);
  return (
    <ReasonSheet
      title={activity.title}
      label={t("activities.cancellationReason")}
      isRequired
      submitLabel={t("activities.cancelActivity")}
      isDestructive
      onSubmit={(reason) => runCancel(activity, { reason, endSeries })}
      onClose={onClose}
    >
      {activity.recurrence !== "none" && (
        <Switch
          label={t("activities.endSeries")}
          description={t("activities.endSeriesHint")}
          isOn={endSeries}
          onChange={setEndSeries}
        />
      )}
    </ReasonSheet>
  );
}

export function ActivityMenu({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEditable = usePermission("activities.write") && !isActivityFinished(activity);
  const canReport = usePermission("nonConformities.open");
  // The sheet cancels the version that it was opened on.
  const [activityToCancel, setActivityToCancel] = useState<Activity | null>(null);
  return (
    <>
      <HeaderMenu
        historyRecordId={activity.id}
        actions={[
          isEditable && {
            label: t("common.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("ActivityForm", { activityId: activity.id }),
          },
          canReport && {
            label: t("activities.reportNonConformity"),
            icon: "report-problem",
            onPress: () => navigation.navigate("NonConformityForm", { activityId: activity.id }),
          },
          isEditable && {
            label: t("activities.cancelActivity"),
            icon: "event-busy",
            isDestructive: true,
            onPress: () => setActivityToCancel(activity),
          },
        ]}
      />
      {activityToCancel && <CancelSheet activity={activityToCancel} onClose={() => setActivityToCancel(null)} />}
    </>
  );
}
