import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { Card, ListRow, Notice, Section, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useObligationFormatter } from "../../hooks/useObligationFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { getObligationDetail, hasAvailableSubjects, type ObligationDetail } from "../../services/obligations/detail";
import type { SiteInventory } from "../../services/obligations/state";
import type { ScreenProps } from "../routeTypes";
import { CatalogNotice } from "./CatalogNotice";
import { ModuleGuard } from "./ModuleGuard";
import { NextDeadlines } from "./NextDeadlines";
import { ObligationActions } from "./ObligationActions";
import { ObligationCard } from "./ObligationCard";
import { ObligationFacts } from "./ObligationFacts";
import { useRefresh } from "../../hooks/useRefresh";

function CoverageGapSection({ sites }: { sites: SiteInventory[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCoverageGap } = useObligationFormatter();
  return (
    <Section title={formatCoverageGap(sites)}>
      {sites.map(({ siteId, name, assetCount }) => (
        <ListRow
          key={siteId}
          icon="place"
          tone="warning"
          title={name}
          description={assetCount > 0 ? t("modules.assetCount", { count: assetCount }) : null}
          onPress={() => navigation.navigate("SiteDetail", { siteId })}
        />
      ))}
    </Section>
  );
}

function ObligationDetailView({ detail }: { detail: ObligationDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { obligation, status, process, exclusion, uncoveredSites } = detail;
  const hasActions = usePermission("processes.write") && (status !== "adopted" || hasAvailableSubjects(detail));
  return (
    <Page footer={hasActions && <ObligationActions summary={detail} />} refresh={useRefresh()}>
      <HeaderMenu actions={[]} historyRecordId={(exclusion ?? process)?.id} />
      <ObligationCard summary={detail} isHeader />
      {!obligation.sourceChecked && <Notice tone="warning" messages={[t("modules.obligation.dutyUnverified")]} />}
      {obligation.intervalBasis === "common_practice" && (
        <Notice tone="info" messages={[t("modules.obligation.practiceOnly")]} />
      )}
      {status === "excluded" && exclusion && (
        <Section title={t("modules.exclusion.reason")} detail={formatDateTime(exclusion.createdAt)}>
          <Text>{exclusion.reason}</Text>
        </Section>
      )}
      {uncoveredSites.length > 0 && <CoverageGapSection sites={uncoveredSites} />}
      {process && (
        <>
          <Card>
            <ListRow
              icon="account-tree"
              title={t("modules.obligation.openProcess")}
              description={process.reference}
              onPress={() => navigation.navigate("ProcessDetail", { processId: process.id })}
            />
          </Card>
          <NextDeadlines summaries={detail.nextActivities} filter={{ processId: process.id }} />
        </>
      )}
      <ObligationFacts obligation={obligation} />
      <CatalogNotice />
    </Page>
  );
}

export function ObligationDetailScreen({ route }: ScreenProps<"ObligationDetail">): ReactElement {
  const { obligationKey } = route.params;
  const query = useCacheQuery(["getObligationDetail", obligationKey], (context) =>
    getObligationDetail(context, obligationKey),
  );
  return (
    <QueryView query={query}>
      {(detail) => (
        <ModuleGuard moduleKey={detail.obligation.moduleKey}>
          {() => <ObligationDetailView detail={detail} />}
        </ModuleGuard>
      )}
    </QueryView>
  );
}
