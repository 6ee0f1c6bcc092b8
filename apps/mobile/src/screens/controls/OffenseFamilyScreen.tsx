import type { OffenseExclusion, RiskMapEntry } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OffenseFamilyCard } from "./OffenseFamilyCard";
import { ReasonSheet } from "../../components/fields";
import { ListPage, Page, QueryView } from "../../components/layout";
import { ProcessCard } from "../../components/processes/ProcessCard";
import { Button, Column, Notice, Section, SectionLabel, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery, usePagedCacheQuery } from "../../hooks/useQueries";
import { listOffenseProcesses } from "../../services/controls/processes";
import { excludeOffenseFamily, getOffenseEntry, revokeOffenseExclusion } from "../../services/controls/riskMap";
import type { ScreenProps } from "../routeTypes";

function ExclusionSection({ entry, exclusion }: { entry: RiskMapEntry; exclusion: OffenseExclusion }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canWrite = usePermission("controls.write");
  const requestConfirmation = useConfirm();
  const runRevoke = useCommand(revokeOffenseExclusion);

  async function confirmRevocation(): Promise<void> {
    if (
      await requestConfirmation({
        title: t("controls.riskMap.revokeTitle"),
        confirmLabel: t("controls.riskMap.revoke"),
      })
    ) {
      await runRevoke(entry.family, exclusion);
    }
  }

  return (
    <Section title={t("controls.riskMap.exclusionReason")} gap="md">
      <Column gap="xs">
        <Text>{exclusion.reason}</Text>
        <Text variant="small" color="textSecondary">
          {formatDateTime(exclusion.createdAt)}
        </Text>
      </Column>
      {entry.status === "mapped" && <Notice tone="warning" messages={[t("controls.riskMap.contradictedExclusion")]} />}
      {canWrite && <Button label={t("controls.riskMap.revoke")} variant="secondary" onPress={confirmRevocation} />}
    </Section>
  );
}

function AssessmentButtons({ entry: { family } }: { entry: RiskMapEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runExclude = useCommand(excludeOffenseFamily);
  const [isExcluding, setIsExcluding] = useState(false);
  return (
    <>
      <Button label={t("controls.riskMap.openProcesses")} onPress={() => navigation.navigate("ProcessList")} />
      <Button
        label={t("controls.riskMap.excludeWithReason")}
        variant="secondary"
        onPress={() => setIsExcluding(true)}
      />
      {isExcluding && (
        <ReasonSheet
          title={family.legalReference}
          label={t("controls.riskMap.exclusionReason")}
          hint={t("controls.riskMap.exclusionHint")}
          isRequired
          submitLabel={t("controls.riskMap.exclude")}
          onSubmit={(reason) => runExclude(family.key, reason)}
          onClose={() => setIsExcluding(false)}
        />
      )}
    </>
  );
}

function UnmappedFamilyView({ entry }: { entry: RiskMapEntry }): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("controls.write");
  return (
    <Page footer={canWrite && !entry.exclusion && <AssessmentButtons entry={entry} />}>
      <OffenseFamilyCard entry={entry} isHeader />
      {entry.exclusion ? (
        <ExclusionSection entry={entry} exclusion={entry.exclusion} />
      ) : (
        <Notice
          tone="warning"
          messages={[t("controls.riskMap.notAssessed"), ...(canWrite ? [t("controls.riskMap.notAssessedHint")] : [])]}
        />
      )}
    </Page>
  );
}

function MappedFamilyView({ entry }: { entry: RiskMapEntry }): ReactElement {
  const { t } = useTranslation();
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
