import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { Chip, ChipRow } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useFilter } from "../../hooks/useFilter";
import { useModuleOptions } from "../../hooks/useModuleOptions";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { ACTIVITY_VIEWS, listActivities, type ActivityFilter } from "../../services/activities/list";
import type { ScreenProps } from "../routeTypes";

interface ActivityFiltersProps {
  filter: ActivityFilter;
  onChange: (changes: ActivityFilter) => void;
}

function ActivityFilters({ filter, onChange }: ActivityFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const moduleOptions = useModuleOptions();
  const canReassign = usePermission("work.reassign");
  const seesAllAssignees = usePermission("records.readAll");
  const isMine = filter.assigneeId === member.id;
  return (
    <>
      <ChipRow>
        {ACTIVITY_VIEWS.filter((view) => view !== "reassign_needed" || canReassign).map((view) => (
          <Chip
            key={view}
            label={t(`activities.view.${view}`)}
            isSelected={view === (filter.view ?? "unfinished")}
            onPress={() => onChange({ view: view === "unfinished" ? undefined : view })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {filter.assetId !== undefined && (
          <FilterChip
            label={t("activities.asset")}
            source={{ collection: "assets" }}
            value={filter.assetId}
            onChange={(assetId) => onChange({ assetId })}
          />
        )}
        {seesAllAssignees && (
          <Chip
            label={t("activities.mine")}
            isSelected={isMine}
            onPress={() => onChange({ assigneeId: isMine ? undefined : member.id })}
          />
        )}
        <FilterChip
          label={t("values.entityType.module")}
          source={moduleOptions}
          value={filter.moduleKey}
          onChange={(moduleKey) => onChange({ moduleKey })}
        />
        <FilterChip
          label={t("activities.site")}
          source={{ collection: "sites" }}
          value={filter.siteId}
          onChange={(siteId) => onChange({ siteId })}
        />
        <FilterChip
          label={t("activities.process")}
          source={{ collection: "processes" }}
          value={filter.processId}
          onChange={(processId) => onChange({ processId })}
        />
        {seesAllAssignees && !isMine && (
          <FilterChip
            label={t("activities.assignee")}
            source={{ collection: "members" }}
            value={filter.assigneeId}
            onChange={(assigneeId) => onChange({ assigneeId })}
          />
        )}
      </ChipRow>
    </>
  );
}

export function ActivityListScreen({ route, navigation }: ScreenProps<"ActivityList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("activities.write");
  const { filter, updateFilter, listProps } = useFilter<ActivityFilter>(route.params);
  const query = usePagedCacheQuery(["listActivities", filter], (context, range) =>
    listActivities(context, filter, range),
  );
  const { processId, siteId, assetId } = filter;
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ activity }) => activity.id}
      renderItem={(summary) => <ActivityCard summary={summary} />}
      filters={<ActivityFilters filter={filter} onChange={updateFilter} />}
      addAction={
        canCreate && {
          label: t("activities.new"),
          onPress: () => navigation.navigate("ActivityForm", { processId, siteId, assetId }),
        }
      }
      emptyState={{ title: t("activities.empty"), message: t("activities.emptyHint") }}
    />
  );
}
