import type { Activity } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { DetailRow } from "../ui";

interface ActivityLinkRowProps {
  label: string;
  activityId: string | null;
  cachedActivity: Activity | null;
}

/** An uncached activity is linked only for the roles that read every record, for whom it is old and not out of scope. */
export function ActivityLinkRow({ label, activityId, cachedActivity }: ActivityLinkRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadAll = usePermission("records.readAll");
  if (activityId === null) {
    return null;
  }
  return (
    <DetailRow
      label={label}
      value={cachedActivity?.title ?? (canReadAll && t("activities.open"))}
      onPress={() => navigation.push("ActivityDetail", { activityId })}
    />
  );
}
