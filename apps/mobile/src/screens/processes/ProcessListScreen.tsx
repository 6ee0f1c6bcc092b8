import { processStatusSchema } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { ProcessCard } from "../../components/processes/ProcessCard";
import { Chip, ChipRow } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useFilter } from "../../hooks/useFilter";
import { useModuleOptions } from "../../hooks/useModuleOptions";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { listProcesses, type ProcessFilter } from "../../services/processes/list";
import type { ScreenProps } from "../routeTypes";
import { useProcessOptions } from "./useProcessOptions";

interface ProcessFiltersProps {
  filter: ProcessFilter;
  onChange: (changes: ProcessFilter) => void;
}

function ProcessFilters({ filter, onChange }: ProcessFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { typeOptions } = useProcessOptions();
  const moduleOptions = useModuleOptions();
  const canReassign = usePermission("work.reassign");
  const statusOptions = processStatusSchema.options.map((value) => ({ value, label: t(`values.status.${value}`) }));
  return (
    <ChipRow>
      <FilterChip
        label={t("processes.type")}
        source={typeOptions}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      <FilterChip
        label={t("processes.status")}
        source={statusOptions}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      <FilterChip
        label={t("processes.unit")}
        source={{ collection: "units" }}
        value={filter.unitId}
        onChange={(unitId) => onChange({ unitId })}
      />
      <FilterChip
        label={t("processes.module")}
        source={moduleOptions}
        value={filter.moduleKey}
        onChange={(moduleKey) => onChange({ moduleKey })}
      />
      {canReassign && (
        <Chip
          label={t("common.reassignNeeded")}
          isSelected={!!filter.needsReassignment}
          onPress={() => onChange({ needsReassignment: !filter.needsReassignment })}
        />
      )}
    </ChipRow>
  );
}

export function ProcessListScreen({ route, navigation }: ScreenProps<"ProcessList">): ReactElement {
  const { t } = useTranslation();
  const canCreate = usePermission("processes.writeOwn");
  const { filter, updateFilter, listProps } = useFilter<ProcessFilter>(route.params);
  const query = usePagedCacheQuery(["listProcesses", filter], (context, range) =>
    listProcesses(context, filter, range),
  );
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ process }) => process.id}
      renderItem={(summary) => <ProcessCard summary={summary} />}
      filters={<ProcessFilters filter={filter} onChange={updateFilter} />}
      addAction={
        canCreate && {
          label: t("processes.new"),
          onPress: () => navigation.navigate("ProcessForm", { moduleKey: filter.moduleKey }),
        }
      }
      emptyState={{ title: t("processes.empty"), message: t("processes.emptyHint") }}
    />
  );
}
