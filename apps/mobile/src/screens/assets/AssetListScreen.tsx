import { conditionSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetCard } from "../../components/field/AssetCard";
import { FilterChip } from "../../components/fields";
import { HeaderMenu, ListPage } from "../../components/layout";
import { ChipRow, IconButton } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useCategoryOptions } from "../../hooks/useCategoryOptions";
import { useFilter } from "../../hooks/useFilter";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { useStatusOptions } from "../../hooks/useStatusOptions";
import { listAssets, type AssetFilter } from "../../services/assets/list";
import type { ScreenProps } from "../routeTypes";

interface AssetFiltersProps {
  filter: AssetFilter;
  onChange: (changes: AssetFilter) => void;
}

function AssetFilters({ filter, onChange }: AssetFiltersProps): ReactElement {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const conditionOptions = useStatusOptions(conditionSchema.options);
  return (
    <ChipRow>
      <FilterChip
        label={t("values.entityType.site")}
        source={{ collection: "sites" }}
        value={filter.siteId}
        onChange={(siteId) => onChange({ siteId })}
      />
      <FilterChip
        label={t("field.asset.category")}
        source={categoryOptions}
        value={filter.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterChip
        label={t("field.asset.condition")}
        source={conditionOptions}
        value={filter.condition}
        onChange={(condition) => onChange({ condition })}
      />
    </ChipRow>
  );
}

export function AssetListScreen({ route, navigation }: ScreenProps<"AssetList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("sites.write");
  const canImport = usePermission("imports.run");
  const { filter, updateFilter, listProps } = useFilter<AssetFilter>(route.params);
  const query = usePagedCacheQuery(["listAssets", filter], (context, range) => listAssets(context, filter, range));
  const { siteId, category } = filter;
  const scanButton = (
    <IconButton
      icon="qr-code-scanner"
      color="primary"
      label={t("field.scanner.title")}
      onPress={() => navigation.navigate("Scanner")}
    />
  );
  return (
    <>
      <HeaderMenu
        actions={[
          canImport && {
            label: t("navigation.dataTransfer"),
            icon: "import-export",
            onPress: () => navigation.navigate("DataTransfer"),
          },
        ]}
      />
      <ListPage
        {...listProps}
        search={{ ...listProps.search, accessory: scanButton }}
        query={query}
        getKey={({ asset }) => asset.id}
        renderItem={(summary) => (
          <AssetCard {...summary} onPress={() => navigation.navigate("AssetDetail", { assetId: summary.asset.id })} />
        )}
        filters={<AssetFilters filter={filter} onChange={updateFilter} />}
        addAction={
          canCreate && {
            label: t("field.asset.new"),
            onPress: () => navigation.navigate("AssetForm", { siteId, category }),
          }
        }
        emptyState={{ title: t("field.asset.empty"), message: t("field.asset.emptyHint") }}
      />
    </>
  );
}
