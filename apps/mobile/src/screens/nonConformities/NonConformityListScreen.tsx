import { severitySchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { NonConformityCard } from "../../components/nonConformities/NonConformityCard";
import { Chip, ChipRow } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useFilter } from "../../hooks/useFilter";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { listNonConformities, type NonConformityFilter } from "../../services/nonConformities/list";
import type { ScreenProps } from "../routeTypes";

const STATUS_VIEWS = ["open", "closed", "all"] as const;

/** Filters that only a link from another screen sets. */
const LINK_FILTERS = [
  ["assetId", "asset"],
  ["activityId", "activity"],
  ["processId", "process"],
  ["surveyId", "survey"],
] as const;

interface NonConformityFiltersProps {
  filter: NonConformityFilter;
  onChange: (changes: NonConformityFilter) => void;
}

function NonConformityFilters({ filter, onChange }: NonConformityFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const isAssignable = usePermission("nonConformities.open");
  const seesAllRecords = usePermission("records.readAll");
  const isMine = filter.assigneeId === member.id;
  return (
    <>
      <ChipRow>
        {STATUS_VIEWS.map((status) => (
          <Chip
            key={status}
            label={t(`nonConformities.status.${status}`)}
            isSelected={status === (filter.status ?? "open")}
            onPress={() => onChange({ status: status === "open" ? undefined : status })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {LINK_FILTERS.filter(([fieldName]) => filter[fieldName]).map(([fieldName, entityType]) => (
          <Chip
            key={fieldName}
            label={t(`values.entityType.${entityType}`)}
            icon="close"
            isSelected
            onPress={() => onChange({ [fieldName]: undefined })}
          />
        ))}
        {seesAllRecords && (
          <Chip
            label={t("nonConformities.violations")}
            isSelected={!!filter.isModelViolation}
            onPress={() => onChange({ isModelViolation: !filter.isModelViolation })}
          />
        )}
        {isAssignable && (
          <Chip
            label={t("nonConformities.mine")}
            isSelected={isMine}
            onPress={() => onChange({ assigneeId: isMine ? undefined : member.id })}
          />
        )}
        <FilterChip
          label={t("nonConformities.severity")}
          source={severitySchema.options.map((value) => ({ value, label: t(`values.severity.${value}`) }))}
          value={filter.severity}
          onChange={(severity) => onChange({ severity })}
        />
        <FilterChip
          label={t("values.entityType.site")}
          source={{ collection: "sites" }}
          value={filter.siteId}
          onChange={(siteId) => onChange({ siteId })}
        />
      </ChipRow>
    </>
  );
}

export function NonConformityListScreen({ route, navigation }: ScreenProps<"NonConformityList">): ReactElement {
  const { t } = useTranslation();
  const canOpen = usePermission("nonConformities.open");
  const { filter, updateFilter, listProps } = useFilter<NonConformityFilter>(route.params);
  const query = usePagedCacheQuery(["listNonConformities", filter], (context, range) =>
    listNonConformities(context, filter, range),
  );
  const { activityId, assetId } = filter;
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ nonConformity }) => nonConformity.id}
      renderItem={(summary) => <NonConformityCard summary={summary} />}
      filters={<NonConformityFilters filter={filter} onChange={updateFilter} />}
      addAction={
        canOpen && {
          label: t("nonConformities.new"),
          onPress: () => navigation.navigate("NonConformityForm", { activityId, assetId }),
        }
      }
      emptyState={{ title: t("nonConformities.empty"), message: t("nonConformities.emptyHint") }}
    />
  );
}
