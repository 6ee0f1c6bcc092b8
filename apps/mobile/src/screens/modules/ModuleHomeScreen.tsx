import type { ModuleManifest, ObligationStatus } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ComplianceCard } from "../../components/activities/ComplianceCard";
import { EmptyState, Page, QueryView } from "../../components/layout";
import { Card, Column, IconTile, ProgressBar, Row, SectionLabel, Text, type IconName } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { useScreenTitle } from "../../hooks/useScreenTitle";
import { getModuleHome, type ModuleHome } from "../../services/modules/home";
import type { ObligationSummary } from "../../services/obligations/state";
import type { ScreenProps } from "../routeTypes";
import { CatalogNotice } from "./CatalogNotice";
import { ModuleGuard } from "./ModuleGuard";
import { ModuleTools } from "./ModuleTools";
import { NextDeadlines } from "./NextDeadlines";
import { ObligationCard } from "./ObligationCard";

const SECTION_STATUSES: ObligationStatus[] = ["undecided", "adopted", "excluded"];

interface ModuleHomeProps {
  manifest: ModuleManifest;
  home: ModuleHome;
}

function SummaryCard({ manifest, home: { obligations } }: ModuleHomeProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasFullScope = usePermission("records.readAll");
  const decidedCount = obligations.filter(({ status }) => status !== "undecided").length;
  const gapCount = obligations.filter(({ uncoveredSites }) => uncoveredSites.length > 0).length;
  const progressLabel = t("modules.home.decided", { decidedCount, obligationCount: obligations.length });
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile name={manifest.icon as IconName} />
        <Text variant="small" color="textSecondary">
          {manifest.description[language]}
        </Text>
      </Row>
      {hasFullScope ? (
        <Column gap="sm">
          <Text variant="label">{progressLabel}</Text>
          <ProgressBar label={progressLabel} fraction={decidedCount / obligations.length} />
          {gapCount > 0 && (
            <Text variant="small" color="warning">
              {t("modules.home.coverageGaps", { count: gapCount })}
            </Text>
          )}
        </Column>
      ) : (
        <Text variant="label">{t("modules.home.ownWorkOnly")}</Text>
      )}
    </Card>
  );
}

/** Obligations with a coverage gap come first. */
function ObligationSection({
  status,
  obligations,
}: {
  status: ObligationStatus;
  obligations: ObligationSummary[];
}): ReactElement | null {
  const { t } = useTranslation();
  const hasFullScope = usePermission("records.readAll");
  const summaries = obligations
    .filter((summary) => summary.status === status)
    .sort((first, second) => second.uncoveredSites.length - first.uncoveredSites.length);
  if (summaries.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionLabel
        title={t(`modules.home.section.${hasFullScope ? status : "own"}`)}
        detail={String(summaries.length)}
      />
      {summaries.map((summary) => (
        <ObligationCard key={summary.obligation.key} summary={summary} />
      ))}
    </Column>
  );
}

function ModuleHomeView({ manifest, home }: ModuleHomeProps): ReactElement {
  const { t } = useTranslation();
  const hasFullScope = usePermission("records.readAll");
  const hasWork = home.nextActivities.length > 0 || home.compliance.total.dueCount > 0;
  return (
    <Page refresh={useRefresh()}>
      <SummaryCard manifest={manifest} home={home} />
      {hasWork && <ComplianceCard compliance={home.compliance} />}
      {!hasWork && !hasFullScope && (
        <EmptyState title={t("modules.home.noOwnWork")} message={t("modules.home.noOwnWorkHint")} />
      )}
      <NextDeadlines summaries={home.nextActivities} filter={{ moduleKey: manifest.key }} />
      <ModuleTools manifest={manifest} processCount={home.processCount} />
      {SECTION_STATUSES.map((status) => (
        <ObligationSection key={status} status={status} obligations={home.obligations} />
      ))}
      <CatalogNotice />
    </Page>
  );
}

function EnabledModuleHome({ manifest }: { manifest: ModuleManifest }): ReactElement {
  const query = useCacheQuery(["getModuleHome", manifest.key], (context) => getModuleHome(context, manifest));
  useScreenTitle(manifest.name[useLanguage()]);
  return <QueryView query={query}>{(home) => <ModuleHomeView manifest={manifest} home={home} />}</QueryView>;
}

export function ModuleHomeScreen({ route }: ScreenProps<"ModuleHome">): ReactElement {
  return (
    <ModuleGuard moduleKey={route.params.moduleKey}>
      {(manifest) => <EnabledModuleHome manifest={manifest} />}
    </ModuleGuard>
  );
}
