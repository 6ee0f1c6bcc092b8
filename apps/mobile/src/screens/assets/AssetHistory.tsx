// Both sections show the cached records at once, and add the older ones when the server answers.
import type { Survey } from "@ottempera/domain";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PhotoSection } from "../../components/field/PhotoSection";
import { useSelectionText } from "../../components/fields";
import { Button, Column, Icon, Row, Section, Spinner, StatusBadge, Text, Touchable } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { usePagedServerQuery, type PagedQuery } from "../../hooks/useQueries";
import type { AssetDetail } from "../../services/assets/detail";
import { fetchAssetPhotos, fetchSurveys, mergeHistory } from "../../services/surveys/history";

const SURVEY_PAGE_SIZE = 5;

interface HistoryStatusProps {
  query: PagedQuery<unknown>;
  kind: "photos" | "surveys";
  isEmpty: boolean;
}

function HistoryStatus({ query, kind, isEmpty }: HistoryStatusProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  if (query.isPending) {
    return <Spinner />;
  }
  if (query.isError || isEmpty) {
    return (
      <Row justify="space-between" isWrapping={hasLargeText}>
        <Text variant="small" color="textSecondary">
          {t(`field.history.${kind}.${query.isError ? "failed" : "empty"}`)}
        </Text>
        {query.isError && <Button label={t("common.retry")} variant="link" onPress={query.refetch} />}
      </Row>
    );
  }
  return (
    query.hasNextPage && (
      <Button
        label={t(`field.history.${kind}.more`)}
        variant="link"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    )
  );
}

export function AssetPhotos({ asset, cachedPhotos }: AssetDetail): ReactElement {
  const query = usePagedServerQuery(["fetchAssetPhotos", asset.id, asset.lastSurveyId], (context, cursor) =>
    fetchAssetPhotos(context, asset.id, cursor),
  );
  const photos = mergeHistory([...cachedPhotos, ...(query.data ?? [])], (photo) => photo.createdAt);
  return (
    <PhotoSection photos={photos}>
      <HistoryStatus query={query} kind="photos" isEmpty={photos.length === 0} />
    </PhotoSection>
  );
}

function SurveyRow({ survey }: { survey: Survey }): ReactElement {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const surveyorName = useSelectionText({ collection: "members" }, [survey.surveyorId]);
  return (
    <Touchable onPress={() => navigation.push("SurveyDetail", { surveyId: survey.id })}>
      <Row>
        <Column isFlexible>
          <Row justify="space-between" isWrapping>
            <Text variant="label">{formatDateTime(survey.takenAt)}</Text>
            <StatusBadge status={survey.result ?? survey.condition} />
          </Row>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {[surveyorName, survey.notes].filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </Touchable>
  );
}

export function SurveyHistory({ asset, cachedSurveys }: AssetDetail): ReactElement {
  const { t } = useTranslation();
  const query = usePagedServerQuery(["fetchSurveys", asset.id, asset.lastSurveyId], (context, cursor) =>
    fetchSurveys(context, { assetId: asset.id, limit: SURVEY_PAGE_SIZE, cursor }),
  );
  const surveys = mergeHistory([...cachedSurveys, ...(query.data ?? [])], (survey) => survey.takenAt);
  return (
    <Section title={t("field.history.title")} gap="md">
      {surveys.map((survey) => (
        <SurveyRow key={survey.id} survey={survey} />
      ))}
      <HistoryStatus query={query} kind="surveys" isEmpty={surveys.length === 0} />
    </Section>
  );
}
