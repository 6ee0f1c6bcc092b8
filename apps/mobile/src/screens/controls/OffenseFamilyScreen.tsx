import type { OffenseExclusion, RiskMapEntry } from "@ottempera/domain";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OffenseFamilyCard } from "./OffenseFamilyCard";
import { ListPage, Page, QueryView } from "../../components/layout";
import { ProcessCard } from "../../components/processes/ProcessCard";
import { Column, Notice, Section, SectionLabel, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery, usePagedCacheQuery } from "../../hooks/useQueries";
import { listOffenseProcesses } from "../../services/controls/processes";
import { getOffenseEntry } from "../../services/controls/riskMap";
import type { ScreenProps } from "../routeTypes";
import { OffenseFamilyActions } from "./OffenseFamilyActions";
import { useRefresh } from "../../hooks/useRefresh";

function ExclusionSection({ entry, exclusion }: { entry: RiskMapEntry; exclusion: OffenseExclusion }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Section title={t("controls.riskMap.exclusionReason")} gap="md">
      <Column gap="xs">
        <Text>{exclusion.reason}</Text>
        <Text variant="small" color="textSecondary">
          {formatDateTime(exclusion.createdAt)}
        </Text>
      </Column>
      {entry.status === "mapped" && <Notice tone="warning" messages={[t("controls.riskMap.contradictedExclusion")]} />}
    </Section>
  );
}

function UnmappedFamilyView({ entry }: { entry: RiskMapEntry }): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("controls.write");
  return (
    <Page footer={canWrite && <OffenseFamilyActions entry={entry} />} refresh={useRefresh()}>
      <OffenseFamilyCard entry={entry} isHeader />
      {entry.exclusion ? (
        <ExclusionSection entry={entry} exclusion={entry.exclusion} />
      ) : (
        <Notice
          tone="warning"
          messages={[t(canWrite ? "controls.riskMap.notAssessedHint" : "controls.riskMap.notAssessed")]}
        />
      )}
    </Page>
  );
}

function MappedFamilyView({ entry }: { entry: RiskMapEntry }): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("controls.write");
  const offenseKey = entry.family.key;
  const query = usePagedCacheQuery(["listOffenseProcesses", offenseKey], (context, range) =>
    listOffenseProcesses(context, offenseKey, range),
  );
  return (
    <ListPage
      query={query}
      getKey={({ process }) => process.id}
      renderItem={(summary) => <ProcessCard summary={summary} />}
      header={
        <Column gap="lg">
          <OffenseFamilyCard entry={entry} isHeader />
          {entry.exclusion && <ExclusionSection entry={entry} exclusion={entry.exclusion} />}
          {canWrite && <OffenseFamilyActions entry={entry} />}
          <SectionLabel title={t("controls.riskMap.linkedProcesses")} />
        </Column>
      }
      emptyState={{ title: t("controls.riskMap.notAssessed") }}
    />
  );
}

export function OffenseFamilyScreen({ route }: ScreenProps<"OffenseFamily">): ReactElement {
  const { offenseKey } = route.params;
  const query = useCacheQuery(["getOffenseEntry", offenseKey], (context) => getOffenseEntry(context, offenseKey));
  return (
    <QueryView query={query}>
      {(entry) =>
        entry.status === "mapped" ? <MappedFamilyView entry={entry} /> : <UnmappedFamilyView entry={entry} />
      }
    </QueryView>
  );
}
