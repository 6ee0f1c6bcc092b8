import { OFFENSE_STATUSES } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OffenseFamilyCard } from "./OffenseFamilyCard";
import { ListPage } from "../../components/layout";
import { Chip, ChipRow, Text } from "../../components/ui";
import { useCacheQuery } from "../../hooks/useQueries";
import { getRiskMap } from "../../services/controls/riskMap";
import type { ScreenProps } from "../routeTypes";

export function RiskMapScreen({ route }: ScreenProps<"RiskMap">): ReactElement {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState(route.params?.status);
  const { data: riskMap, error, refetch } = useCacheQuery(["getRiskMap"], getRiskMap);
  const entries = riskMap?.filter(({ status }) => selectedStatus === undefined || status === selectedStatus);
  return (
    <ListPage
      query={{ data: entries, error, refetch }}
      getKey={({ family }) => family.key}
      renderItem={(entry) => <OffenseFamilyCard entry={entry} />}
      filters={
        <ChipRow>
          {[undefined, ...OFFENSE_STATUSES].map((status) => (
            <Chip
              key={status ?? "all"}
              label={t(`controls.riskMap.filter.${status ?? "all"}`)}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      }
      header={
        <Text variant="small" color="textSecondary">
          {t("controls.riskMap.introduction")}
        </Text>
      }
      footer={
        <Text variant="small" color="textSecondary">
          {t("controls.riskMap.catalogNotice")}
        </Text>
      }
      emptyState={{ title: t("controls.riskMap.empty") }}
    />
  );
}
