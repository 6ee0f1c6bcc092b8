import { getAssetCategoryName, type Asset } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetCard } from "../../components/field/AssetCard";
import { OpenActivitySection } from "../../components/field/OpenActivitySection";
import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { NonConformitySection } from "../../components/nonConformities/NonConformitySection";
import { Button, DetailRow, Section } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useArchiveAction } from "../../hooks/useArchiveAction";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { archiveAsset } from "../../services/assets/commands";
import { getAssetDetail, type AssetDetail } from "../../services/assets/detail";
import type { ScreenProps } from "../routeTypes";
import { AssetPhotos, SurveyHistory } from "./AssetHistory";
import { RoundPrompt } from "./RoundPrompt";

function AssetMenu({ asset, isEditable }: { asset: Asset; isEditable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateActivity = usePermission("activities.write") && isEditable;
  const canReport = usePermission("nonConformities.open") && isEditable;
  const archiveAction = useArchiveAction(asset.code, t("field.asset.archiveHint"), (context) =>
    archiveAsset(context, asset),
  );
  const params = { assetId: asset.id };
  return (
    <HeaderMenu
      historyRecordId={asset.id}
      actions={[
        isEditable && {
          label: t("common.edit"),
          icon: "edit",
          onPress: () => navigation.navigate("AssetForm", params),
        },
        canCreateActivity && {
          label: t("activities.new"),
          icon: "add-task",
          onPress: () => navigation.navigate("ActivityForm", { ...params, siteId: asset.siteId }),
        },
        canReport && {
          label: t("activities.reportNonConformity"),
          icon: "report-problem",
          onPress: () => navigation.navigate("NonConformityForm", params),
        },
        isEditable && archiveAction,
      ]}
    />
  );
}

function AssetFacts({ asset, site }: AssetDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  return (
    <Section title={t("activities.details")}>
      <DetailRow label={t("field.asset.category")} value={getAssetCategoryName(asset.category, language)} />
      <DetailRow label={t("field.asset.serialNumber")} value={asset.serialNumber} />
      <DetailRow
        label={t("field.asset.lastSurvey")}
        value={asset.lastSurveyAt ? formatDateTime(asset.lastSurveyAt) : t("field.asset.neverSurveyed")}
      />
      <DetailRow
        label={t("values.entityType.site")}
        value={site?.name}
        onPress={() => navigation.push("SiteDetail", { siteId: asset.siteId })}
      />
    </Section>
  );
}

function AssetDetailView({ detail }: { detail: AssetDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const { asset, rounds } = detail;
  const [nextOwnRound] = rounds
    .filter(({ assigneeId }) => assigneeId === member.id)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
  const isEditable = usePermission("sites.write") && asset.archivedAt === null;
  const footer = isEditable && (
    <Button
      label={t("field.survey.new")}
      icon="add-a-photo"
      onPress={() => navigation.navigate("SurveyForm", { assetId: asset.id })}
    />
  );
  return (
    <Page footer={footer}>
      <AssetMenu asset={asset} isEditable={isEditable} />
      <AssetCard asset={asset} />
      {nextOwnRound && <RoundPrompt round={nextOwnRound} asset={asset} />}
      <AssetFacts {...detail} />
      <NonConformitySection assetId={asset.id} />
      <AssetPhotos {...detail} />
      <SurveyHistory {...detail} />
      <OpenActivitySection filter={{ assetId: asset.id }} rounds={rounds} />
    </Page>
  );
}

export function AssetDetailScreen({ route }: ScreenProps<"AssetDetail">): ReactElement {
  const { assetId } = route.params;
  const query = useCacheQuery(["getAssetDetail", assetId], (context) => getAssetDetail(context, assetId));
  return <QueryView query={query}>{(detail) => <AssetDetailView detail={detail} />}</QueryView>;
}
