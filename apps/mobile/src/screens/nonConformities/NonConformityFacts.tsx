import type { Member, Timestamp } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityLinkRow } from "../../components/activities/ActivityLinkRow";
import { DetailRow, Notice, Section, Timeline, type TimelineEntry } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import type { NonConformityDetail } from "../../services/nonConformities/detail";

export function ProgressSection({
  detail: { nonConformity, opener, corrector, closer },
}: {
  detail: NonConformityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { openedAt, correctiveActionAt, closedAt, disciplinaryOutcome } = nonConformity;

  function formatAuthorship(member: Member | null, timestamp: Timestamp): string {
    return [member?.displayName, formatDateTime(timestamp)].filter(Boolean).join(" · ");
  }

  const entries: TimelineEntry[] = [
    { key: "opened", tone: "danger", title: t("nonConformities.opened"), detail: formatAuthorship(opener, openedAt) },
  ];
  if (correctiveActionAt) {
    entries.push({
      key: "corrected",
      tone: "progress",
      title: t("nonConformities.correctiveAction"),
      detail: formatAuthorship(corrector, correctiveActionAt),
      comment: nonConformity.correctiveAction,
    });
  }
  if (closedAt) {
    const outcomeText = disciplinaryOutcome && t(`values.disciplinaryOutcome.${disciplinaryOutcome}`);
    entries.push({
      key: "closed",
      tone: "success",
      title: [t("nonConformities.closed"), outcomeText].filter(Boolean).join(" · "),
      detail: formatAuthorship(closer, closedAt),
      comment: nonConformity.disciplinaryNote,
    });
  }
  return (
    <Section title={t("nonConformities.progress")} gap="md">
      <Timeline entries={entries} />
      {nonConformity.isSelfClosed && <Notice tone="warning" messages={[t("nonConformities.selfClosed")]} />}
    </Section>
  );
}

export function DetailsSection({
  detail: { nonConformity, assignee, site, asset, activity, process, offenseFamilies },
}: {
  detail: NonConformityDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { formatDate } = useFormatter();
  const canOpenRiskMap = usePermission("records.readAll");
  const { dueDate, surveyId } = nonConformity;
  return (
    <Section title={t("nonConformities.details")}>
      <DetailRow
        label={t("nonConformities.assignee")}
        value={assignee?.displayName ?? t("nonConformities.unassigned")}
      />
      <DetailRow label={t("nonConformities.dueDate")} value={dueDate && formatDate(dueDate)} />
      {site && (
        <DetailRow
          label={t("values.entityType.site")}
          value={site.name}
          onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
        />
      )}
      {asset && (
        <DetailRow
          label={t("values.entityType.asset")}
          value={asset.code}
          onPress={() => navigation.navigate("AssetDetail", { assetId: asset.id })}
        />
      )}
      {asset && surveyId !== null && (
        <DetailRow
          label={t("values.entityType.survey")}
          value={t("nonConformities.openSurvey")}
          onPress={() => navigation.navigate("SurveyDetail", { surveyId })}
        />
      )}
      <ActivityLinkRow
        label={t("values.entityType.activity")}
        activityId={nonConformity.activityId}
        cachedActivity={activity}
      />
      {process && (
        <DetailRow
          label={t(process.type === "legal_obligation" ? "nonConformities.obligation" : "values.entityType.process")}
          value={process.title}
          onPress={() => navigation.navigate("ProcessDetail", { processId: process.id })}
        />
      )}
      {offenseFamilies.map(({ key, article, name }) => (
        <DetailRow
          key={key}
          label={t("nonConformities.offenseFamily")}
          value={`${t("controls.article", { article })} · ${name[language]}`}
          onPress={canOpenRiskMap ? () => navigation.navigate("OffenseFamily", { offenseKey: key }) : undefined}
        />
      ))}
    </Section>
  );
}
