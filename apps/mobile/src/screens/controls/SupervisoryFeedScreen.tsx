import { SUPERVISORY_KIND_NAMES, supervisoryKindSchema, type SupervisoryKind } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AuditEventCard } from "../../components/audit/AuditEventCard";
import { FilterChip } from "../../components/fields";
import { ListPage } from "../../components/layout";
import { Badge, ChipRow, Text } from "../../components/ui";
import { useLanguage } from "../../hooks/useFormatter";
import { usePagedServerQuery } from "../../hooks/useQueries";
import { fetchSupervisoryEvents } from "../../services/controls/supervisory";
import type { Tone } from "../../theme";

const TONE_BY_KIND: Record<SupervisoryKind, Tone> = {
  self_approval_refused: "danger",
  over_limit_approval_refused: "danger",
  high_risk_overdue: "danger",
  severe_non_conformity: "danger",
  model_violation: "danger",
  approval_rejected: "warning",
  obligation_cancelled: "warning",
  obligation_postponed: "warning",
  on_time_by_device_clock: "warning",
  self_closed_non_conformity: "warning",
  process_downgraded: "warning",
  auditor_deactivated: "warning",
  role_changed: "info",
  limit_changed: "info",
  module_changed: "info",
  offense_mapping_changed: "info",
};

export function SupervisoryFeedScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [selectedKind, setSelectedKind] = useState<SupervisoryKind>();
  const query = usePagedServerQuery(["fetchSupervisoryEvents", selectedKind], (context, cursor) =>
    fetchSupervisoryEvents(context, { kind: selectedKind, cursor }),
  );
  return (
    <ListPage
      query={query}
      getKey={(event) => event.id}
      renderItem={(event) => (
        <AuditEventCard
          event={event}
          badges={event.kinds.map((kind) => (
            <Badge key={kind} label={SUPERVISORY_KIND_NAMES[kind][language]} tone={TONE_BY_KIND[kind]} />
          ))}
        />
      )}
      filters={
        <ChipRow>
          <FilterChip
            label={t("controls.feed.kind")}
            source={supervisoryKindSchema.options.map((value) => ({
              value,
              label: SUPERVISORY_KIND_NAMES[value][language],
            }))}
            value={selectedKind}
            onChange={(kind) => setSelectedKind(kind)}
          />
        </ChipRow>
      }
      onClearFilters={selectedKind !== undefined && (() => setSelectedKind(undefined))}
      header={
        <Text variant="small" color="textSecondary">
          {t("controls.feed.introduction")}
        </Text>
      }
      emptyState={{ title: t("controls.feed.empty"), message: t("controls.feed.emptyHint") }}
    />
  );
}
