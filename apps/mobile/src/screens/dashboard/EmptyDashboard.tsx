import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/layout";
import { Card, ListRow, Section } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";

export function EmptyDashboard({ hasProcesses }: { hasProcesses: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreate = usePermission("processes.write");
  const isAdmin = usePermission("organization.write");
  const action = hasProcesses
    ? { label: t("dashboard.createFirstActivity"), onPress: () => navigation.navigate("ActivityForm", {}) }
    : { label: t("dashboard.createFirstProcess"), onPress: () => navigation.navigate("ProcessForm") };
  return (
    <>
      <Card style={{ paddingHorizontal: 0, paddingVertical: 0 }}>
        <EmptyState
          title={t("dashboard.emptyTitle")}
          message={t(canCreate ? "dashboard.emptyWriterHint" : "activities.emptyHint")}
          action={canCreate && action}
        />
      </Card>
      {isAdmin && (
        <Section title={t("dashboard.setup.title")}>
          <ListRow
            icon="account-tree"
            title={t("dashboard.setup.units")}
            onPress={() => navigation.navigate("Organization", { tab: "units" })}
          />
          <ListRow
            icon="group-add"
            title={t("dashboard.setup.people")}
            onPress={() => navigation.navigate("Organization", { tab: "people" })}
          />
          <ListRow
            icon="extension"
            title={t("dashboard.setup.modules")}
            onPress={() => navigation.navigate("ModuleList")}
          />
          <ListRow
            icon="upload-file"
            title={t("dashboard.setup.import")}
            onPress={() => navigation.navigate("DataTransfer")}
          />
        </Section>
      )}
    </>
  );
}
