import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterChip } from "../../components/fields";
import type { ActivityFilter } from "../../services/activities/list";

type RecordFilter = Pick<ActivityFilter, "siteId" | "processId" | "assigneeId">;

interface RecordFilterChipsProps {
  filter: RecordFilter;
  onChange: (changes: RecordFilter) => void;
  hasAssigneeChip: boolean;
}

/** The filters that the cached list and the server's history share. */
export function RecordFilterChips({ filter, onChange, hasAssigneeChip }: RecordFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
      {hasAssigneeChip && (
        <FilterChip
          label={t("activities.assignee")}
          source={{ collection: "members" }}
          value={filter.assigneeId}
          onChange={(assigneeId) => onChange({ assigneeId })}
        />
      )}
    </>
  );
}
