import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip } from "../../components/fields";
import { ListPage, RecordCard } from "../../components/layout";
import { ChipRow } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { listSites, type SiteFilter, type SiteSummary } from "../../services/sites/list";
import type { ScreenProps } from "../routeTypes";

function SiteCard({ site, unit, assetCount }: SiteSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordCard
      title={site.name}
      facts={[
        { icon: "place", text: site.addressText },
        { icon: "business", text: unit?.name },
        { icon: "inventory-2", text: t("field.site.assetCount", { count: assetCount }) },
      ]}
      onPress={() => navigation.navigate("SiteDetail", { siteId: site.id })}
    />
  );
}

export function SiteListScreen({ route, navigation }: ScreenProps<"SiteList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("sites.write");
  const { filter, updateFilter, listProps } = useFilter<SiteFilter>(route.params);
  const query = usePagedCacheQuery(["listSites", filter], (context, range) => listSites(context, filter, range));
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ site }) => site.id}
      renderItem={(summary) => <SiteCard {...summary} />}
      filters={
        <ChipRow>
          <FilterChip
            label={t("values.entityType.unit")}
            source={{ collection: "units" }}
            value={filter.unitId}
            onChange={(unitId) => updateFilter({ unitId })}
          />
        </ChipRow>
      }
      addAction={canCreate && { label: t("field.site.new"), onPress: () => navigation.navigate("SiteForm", {}) }}
      emptyState={{ title: t("field.site.empty"), message: t("field.site.emptyHint") }}
    />
  );
}
