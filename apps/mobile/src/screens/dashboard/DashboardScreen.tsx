import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CountTiles } from "./CountTiles";
import { EmptyDashboard } from "./EmptyDashboard";
import { ScanCard } from "./ScanCard";
import { SyncLine } from "./SyncLine";
import { ActivityCard } from "../../components/activities/ActivityCard";
import { ComplianceCard } from "../../components/activities/ComplianceCard";
import { AcknowledgementNotice } from "../../components/controls/AcknowledgementNotice";
import { Page, QueryView } from "../../components/layout";
import { ReassignmentNotice } from "../../components/organization/ReassignmentNotice";
import { SetupSection } from "../../components/organization/SetupSection";
import { Button, Column, SectionLabel } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { getDashboard, type Dashboard } from "../../services/dashboard";

function DashboardView({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasActivities, urgentActivities } = dashboard;
  const hasCounts = hasActivities || dashboard.pendingApprovalCount > 0 || dashboard.openNonConformityCount > 0;
  return (
    <Page refresh={useRefresh()}>
      <SyncLine />
      {dashboard.hasSites && <ScanCard />}
      {hasCounts && <CountTiles dashboard={dashboard} />}
      <ReassignmentNotice />
      <AcknowledgementNotice />
      {hasActivities ? (
        <ComplianceCard compliance={dashboard.compliance} />
      ) : (
        <EmptyDashboard hasProcesses={dashboard.hasProcesses} />
      )}
      <SetupSection hasActivities={hasActivities} />
      {urgentActivities.length > 0 && (
        <Column gap="sm">
          <SectionLabel title={t("dashboard.mostUrgent")} />
          {urgentActivities.map((summary) => (
            <ActivityCard key={summary.activity.id} summary={summary} />
          ))}
          <Button label={t("common.seeAll")} variant="link" onPress={() => navigation.navigate("ActivityList")} />
        </Column>
      )}
    </Page>
  );
}

export function DashboardScreen(): ReactElement {
  const query = useCacheQuery(["getDashboard"], getDashboard);
  return <QueryView query={query}>{(dashboard) => <DashboardView dashboard={dashboard} />}</QueryView>;
}
