import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { ListPage } from "../../components/layout";
import { Chip, ChipRow, IconButton, Row, Text } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { usePagedServerQuery } from "../../hooks/useQueries";
import { fetchActivityHistory, FINISHED_STATUSES, type ActivityHistoryFilter } from "../../services/activities/history";
import type { ScreenProps } from "../routeTypes";
import { RecordFilterChips } from "./RecordFilterChips";

interface HistoryFiltersProps {
  filter: ActivityHistoryFilter;
  onChange: (changes: Partial<ActivityHistoryFilter>) => void;
}

function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const seesAllAssignees = usePermission("records.readAll");
  const { year } = filter;
  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t("activities.history.previousYear")}
          onPress={() => onChange({ year: year - 1 })}
        />
        <Text variant="title" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t("activities.history.nextYear")}
          onPress={() => onChange({ year: year + 1 })}
        />
      </Row>
      <ChipRow>
        {FINISHED_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`activities.view.${status}`)}
            isSelected={status === filter.status}
            onPress={() => onChange({ status })}
          />
        ))}
        <RecordFilterChips filter={filter} onChange={onChange} hasAssigneeChip={seesAllAssignees} />
      </ChipRow>
    </>
  );
}

/** Lists finished activities from the server, so it reaches those that are too old to be cached. */
export function ActivityHistoryScreen({ route }: ScreenProps<"ActivityHistory">): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params);
  const query = usePagedServerQuery(["fetchActivityHistory", filter], (context, cursor) =>
    fetchActivityHistory(context, filter, cursor),
  );
  return (
    <ListPage
      query={query}
      getKey={({ activity }) => activity.id}
      renderItem={(summary) => <ActivityCard summary={summary} />}
      filters={<HistoryFilters filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />}
      filterKey={JSON.stringify(filter)}
      emptyState={{ title: t(`activities.history.empty.${filter.status}`, { year: filter.year }) }}
    />
  );
}
