import { getYear, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { Card, Chip, ChipRow, ListRow } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useModuleOptions } from "../../hooks/useModuleOptions";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import type { ActivityHistoryFilter } from "../../services/activities/history";
import { ACTIVITY_VIEWS, listActivities, type ActivityFilter } from "../../services/activities/list";
import type { ScreenProps } from "../routeTypes";
import { RecordFilterChips } from "./RecordFilterChips";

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
        <RecordFilterChips filter={filter} onChange={onChange} hasAssigneeChip={seesAllAssignees && !isMine} />
      </ChipRow>
    </>
  );
}

function HistoryLink(filter: Omit<ActivityHistoryFilter, "year">): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previousYear = getYear(parseISO(useProfile().today)) - 1;
  return (
    <Card style={{ paddingVertical: 0 }}>
      <ListRow
        icon="history"
        title={t("activities.history.title")}
        description={t("activities.history.hint")}
        onPress={() => navigation.navigate("ActivityHistory", { ...filter, year: previousYear })}
      />
    </Card>
  );
}

export function ActivityListScreen({ route, navigation }: ScreenProps<"ActivityList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("activities.write");
  const { filter, updateFilter, listProps } = useFilter<ActivityFilter>(route.params);
  const query = usePagedCacheQuery(["listActivities", filter], (context, range) =>
    listActivities(context, filter, range),
  );
  const { view, assigneeId, processId, siteId, assetId } = filter;
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ activity }) => activity.id}
      renderItem={(summary) => <ActivityCard summary={summary} />}
      filters={<ActivityFilters filter={filter} onChange={updateFilter} />}
      header={
        view === "done" || view === "cancelled" ? (
          <HistoryLink status={view} assigneeId={assigneeId} processId={processId} siteId={siteId} />
        ) : undefined
      }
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
