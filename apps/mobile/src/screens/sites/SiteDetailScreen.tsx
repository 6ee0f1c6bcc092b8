import { getAssetCategoryName, type Site } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OpenActivitySection } from "../../components/field/OpenActivitySection";
import { HeaderMenu, Page, QueryView, RecordCard } from "../../components/layout";
import { Button, Card, ListRow, Section, StatusBadge, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useArchiveAction } from "../../hooks/useArchiveAction";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { archiveSite } from "../../services/sites/commands";
import { formatCoordinates } from "../../services/sites/coordinates";
import { getSiteDetail, type SiteDetail } from "../../services/sites/detail";
import type { ScreenProps } from "../routeTypes";

function SiteMenu({ site, isEditable }: { site: Site; isEditable: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateActivity = usePermission("activities.write") && isEditable;
  const archiveAction = useArchiveAction(site.name, t("field.site.archiveHint"), (context) =>
    archiveSite(context, site),
  );
  const params = { siteId: site.id };
  return (
    <HeaderMenu
      historyRecordId={site.id}
      actions={[
        isEditable && { label: t("common.edit"), icon: "edit", onPress: () => navigation.navigate("SiteForm", params) },
        canCreateActivity && {
          label: t("activities.new"),
          icon: "add-task",
          onPress: () => navigation.navigate("ActivityForm", params),
        },
        isEditable && archiveAction,
      ]}
    />
  );
}

function AssetSection({ site, categoryCounts }: SiteDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const totalCount = categoryCounts.reduce((sum, { assetCount }) => sum + assetCount, 0);
  return (
    <Section title={t("navigation.assets")} detail={String(totalCount)}>
      {categoryCounts.map(({ category, assetCount }) => (
        <ListRow
          key={category}
          title={getAssetCategoryName(category, language)}
          accessory={<Text variant="label">{assetCount}</Text>}
          onPress={() => navigation.push("AssetList", { siteId: site.id, category })}
        />
      ))}
      {totalCount > 0 ? (
        <Button
          label={t("field.site.allAssets")}
          variant="link"
          onPress={() => navigation.push("AssetList", { siteId: site.id })}
        />
      ) : (
        <Text variant="small" color="textSecondary">
          {t("field.asset.empty")}
        </Text>
      )}
    </Section>
  );
}

function SiteDetailView({ detail }: { detail: SiteDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { site, unit } = detail;
  const isEditable = usePermission("sites.write") && site.archivedAt === null;
  const canExport = usePermission("exports.run");
  const footer = isEditable && (
    <Button
      label={t("field.asset.new")}
      icon="add"
      onPress={() => navigation.navigate("AssetForm", { siteId: site.id })}
    />
  );
  return (
    <Page footer={footer}>
      <SiteMenu site={site} isEditable={isEditable} />
      <RecordCard
        reference={unit?.name}
        badges={site.archivedAt && <StatusBadge status="archived" />}
        title={site.name}
        facts={[
          { icon: "place", text: site.addressText },
          { icon: "my-location", text: formatCoordinates(site) },
        ]}
      />
      <AssetSection {...detail} />
      <OpenActivitySection filter={{ siteId: site.id }} />
      {canExport && (
        <Card>
          <ListRow
            title={t("field.site.reports")}
            description={t("field.site.reportsHint")}
            icon="print"
            onPress={() => navigation.navigate("SiteReports", { siteId: site.id })}
          />
        </Card>
      )}
    </Page>
  );
}

export function SiteDetailScreen({ route }: ScreenProps<"SiteDetail">): ReactElement {
  const { siteId } = route.params;
  const query = useCacheQuery(["getSiteDetail", siteId], (context) => getSiteDetail(context, siteId));
  return <QueryView query={query}>{(detail) => <SiteDetailView detail={detail} />}</QueryView>;
}
