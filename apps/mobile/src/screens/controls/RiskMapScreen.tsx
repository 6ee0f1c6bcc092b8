import { OFFENSE_STATUSES, type OffenseStatus, type RiskMapEntry } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OffenseFamilyCard } from "./OffenseFamilyCard";
import { ListPage } from "../../components/layout";
import { Chip, ChipRow, Notice } from "../../components/ui";
import { normalizeSearchText } from "../../database/search";
import { useFilter } from "../../hooks/useFilter";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { getRiskMap } from "../../services/controls/riskMap";
import type { ScreenProps } from "../routeTypes";

export function RiskMapScreen({ route }: ScreenProps<"RiskMap">): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { filter, updateFilter, listProps } = useFilter<{ search?: string; status?: OffenseStatus }>(route.params);
  const { data: riskMap, error, refetch } = useCacheQuery(["getRiskMap"], getRiskMap);

  function matchesFilter({ family, status }: RiskMapEntry): boolean {
    const familyText = normalizeSearchText(`${family.legalReference} ${family.name[language]}`);
    return (
      (!filter.status || status === filter.status) &&
      familyText.includes(normalizeSearchText(filter.search?.trim() ?? ""))
    );
  }

  const filters = riskMap && (
    <ChipRow>
      {OFFENSE_STATUSES.map((status) => (
        <Chip
          key={status}
          label={`${t(`controls.riskMap.filter.${status}`)} · ${riskMap.filter((entry) => entry.status === status).length}`}
          isSelected={status === filter.status}
          onPress={() => updateFilter({ status: status === filter.status ? undefined : status })}
        />
      ))}
    </ChipRow>
  );

  return (
    <ListPage
      {...listProps}
      query={{ data: riskMap?.filter(matchesFilter), error, refetch }}
      getKey={({ family }) => family.key}
      renderItem={(entry) => <OffenseFamilyCard entry={entry} />}
      filters={filters}
      footer={
        <Notice tone="neutral" messages={[t("controls.riskMap.introduction"), t("controls.riskMap.catalogNotice")]} />
      }
      emptyState={{ title: t("common.noMatch") }}
    />
  );
}
