import {
  canPerformActivity,
  countRemainingAssets,
  isActivityFinished,
  type Activity,
  type RoundEntry,
} from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssetCard } from "../../components/field/AssetCard";
import { ListPage, QueryView } from "../../components/layout";
import { Badge, Button, Chip, ChipRow, StatusBadge } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFilter } from "../../hooks/useFilter";
import { useCacheOrServerQuery } from "../../hooks/useQueries";
import { useRoundEntries } from "../../hooks/useRoundEntries";
import { fetchActivity } from "../../services/activities/history";
import { findRecord } from "../../services/records";
import { filterRoundEntries, ROUND_VIEWS, type RoundView } from "../../services/rounds/views";
import type { ScreenProps } from "../routeTypes";
import { AnswerSheet } from "./AnswerSheet";

function ResultBadge({ survey }: RoundEntry): ReactElement {
  const { t } = useTranslation();
  return survey?.result ? (
    <StatusBadge status={survey.result} />
  ) : (
    <Badge label={t("field.round.view.remaining")} tone="neutral" />
  );
}

function RoundAssets({ round, initialView }: { round: Activity; initialView: RoundView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useProfile();
  const { data: entries, error, refetch } = useRoundEntries(round);
  const { filter, listProps } = useFilter(undefined);
  const [view, setView] = useState(initialView);
  const [selectedEntry, setSelectedEntry] = useState<RoundEntry | null>(null);
  const isFinished = isActivityFinished(round);
  const isPerformable = !isFinished && canPerformActivity(member, round);

  function openEntry(entry: RoundEntry): void {
    if (entry.survey) {
      navigation.navigate("SurveyDetail", { surveyId: entry.survey.id });
    } else if (isPerformable) {
      setSelectedEntry(entry);
    } else {
      navigation.navigate("AssetDetail", { assetId: entry.asset.id });
    }
  }

  const viewChips = ROUND_VIEWS.filter((option) => option !== "remaining" || !isFinished).map((option) => (
    <Chip
      key={option}
      label={t(`field.round.view.${option}`)}
      isSelected={option === view}
      onPress={() => setView(option)}
    />
  ));
  const reviewButton = (
    <Button
      label={t("field.round.review")}
      onPress={() => navigation.popTo("ActivityDetail", { activityId: round.id })}
    />
  );
  return (
    <>
      <ListPage
        {...listProps}
        query={{ data: entries && filterRoundEntries(entries, view, filter.search), error, refetch }}
        getKey={({ asset }) => asset.id}
        renderItem={(entry) => (
          <AssetCard asset={entry.asset} badge={<ResultBadge {...entry} />} onPress={() => openEntry(entry)} />
        )}
        filterKey={view + listProps.filterKey}
        filters={<ChipRow>{viewChips}</ChipRow>}
        emptyState={{ title: t(`field.round.empty.${view}`) }}
        footer={isPerformable && entries && countRemainingAssets(entries) === 0 ? reviewButton : undefined}
      />
      {selectedEntry && (
        <AnswerSheet round={round} entry={selectedEntry} isScanned={false} onClose={() => setSelectedEntry(null)} />
      )}
    </>
  );
}

export function RoundAssetsScreen({ route }: ScreenProps<"RoundAssets">): ReactElement {
  const { activityId, view } = route.params;
  const query = useCacheOrServerQuery(
    ["activity", activityId],
    (context) => findRecord(context, "activities", activityId),
    (context) => fetchActivity(context, activityId),
  );
  return <QueryView query={query}>{(round) => <RoundAssets round={round} initialView={view} />}</QueryView>;
}
