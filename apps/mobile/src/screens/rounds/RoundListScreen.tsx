import { getEffectiveStatus } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RoundProgressBar } from "../../components/field/RoundProgressBar";
import { FilterChip } from "../../components/fields";
import { ListPage, RecordCard } from "../../components/layout";
import { ChipRow, StatusBadge } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useFormatter } from "../../hooks/useFormatter";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { listOpenRounds, type RoundFilter, type RoundSummary } from "../../services/rounds/list";
import type { ScreenProps } from "../routeTypes";

function RoundCard({ round, site, assignee, progress }: RoundSummary): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useProfile();
  const { formatRelativeDueDate } = useFormatter();
  return (
    <RecordCard
      reference={formatRelativeDueDate(round.dueDate)}
      badges={<StatusBadge status={getEffectiveStatus(round, today)} />}
      title={round.title}
      facts={[
        { icon: "place", text: site?.name },
        { icon: "person-outline", text: assignee?.displayName },
      ]}
      onPress={() => navigation.navigate("ActivityDetail", { activityId: round.id })}
    >
      <RoundProgressBar {...progress} />
    </RecordCard>
  );
}

export function RoundListScreen({ route }: ScreenProps<"RoundList">): ReactElement {
  const { t } = useTranslation();
  const { moduleKey } = route.params;
  const { filter, updateFilter, listProps } = useFilter<RoundFilter>(undefined);
  const query = usePagedCacheQuery(["listOpenRounds", moduleKey, filter], (context, range) =>
    listOpenRounds(context, moduleKey, filter, range),
  );
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ round }) => round.id}
      renderItem={(summary) => <RoundCard {...summary} />}
      filters={
        <ChipRow>
          <FilterChip
            label={t("values.entityType.site")}
            source={{ collection: "sites" }}
            value={filter.siteId}
            onChange={(siteId) => updateFilter({ siteId })}
          />
        </ChipRow>
      }
      emptyState={{ title: t("field.round.noRounds"), message: t("field.round.noRoundsHint") }}
    />
  );
}
