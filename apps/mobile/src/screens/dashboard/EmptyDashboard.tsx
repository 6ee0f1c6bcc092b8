import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/layout";
import { Card } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";

export function EmptyDashboard({ hasProcesses }: { hasProcesses: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission("processes.write");
  const action = hasProcesses
    ? { label: t("dashboard.createFirstActivity"), onPress: () => navigation.navigate("ActivityForm", {}) }
    : { label: t("dashboard.createFirstProcess"), onPress: () => navigation.navigate("ProcessForm") };
  return (
    <Card style={{ paddingHorizontal: 0, paddingVertical: 0 }}>
      <EmptyState
        title={t("dashboard.emptyTitle")}
        message={t(canCreate ? "dashboard.emptyWriterHint" : "activities.emptyHint")}
        action={canCreate && action}
      />
    </Card>
  );
}
