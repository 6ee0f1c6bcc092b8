import { auditActionSchema, entityTypeSchema, formatAuditAction, type AuditFilter } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PeriodChip } from "./PeriodChip";
import { FilterChip } from "../../components/fields";
import { ChipRow } from "../../components/ui";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listRecords } from "../../services/records";

interface AuditFiltersProps {
  filter: AuditFilter;
  onChange: (changes: AuditFilter) => void;
}

export function AuditFilters({ filter, onChange }: AuditFiltersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // Unlike the choices of a form, these include deactivated members.
  const { data: members = [] } = useCacheQuery(["listRecords", "members"], (context) =>
    listRecords(context, "members"),
  );
  return (
    <ChipRow>
      <FilterChip
        label={t("audit.person")}
        source={members.map(({ id, displayName, email }) => ({ value: id, label: displayName, description: email }))}
        value={filter.actorId}
        onChange={(actorId) => onChange({ actorId })}
      />
      <PeriodChip from={filter.from} to={filter.to} onChange={onChange} />
      <FilterChip
        label={t("audit.recordType")}
        source={entityTypeSchema.options.map((value) => ({ value, label: t(`values.entityType.${value}`) }))}
        value={filter.entityType}
        onChange={(entityType) => onChange({ entityType })}
      />
      <FilterChip
        label={t("audit.action")}
        source={auditActionSchema.options.map((value) => ({ value, label: formatAuditAction(value, { language }) }))}
        value={filter.action}
        onChange={(action) => onChange({ action })}
      />
    </ChipRow>
  );
}
