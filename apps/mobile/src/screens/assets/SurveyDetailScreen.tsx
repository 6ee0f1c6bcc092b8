import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityLinkRow } from "../../components/activities/ActivityLinkRow";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { PhotoSection } from "../../components/field/PhotoSection";
import { HeaderMenu, Page, QueryView, RecordCard } from "../../components/layout";
import { NonConformitySection } from "../../components/nonConformities/NonConformitySection";
import { DetailRow, ListRow, Section, StatusBadge, Text } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheOrServerQuery } from "../../hooks/useQueries";
import { formatCoordinates } from "../../services/sites/coordinates";
import { fetchSurveyDetail, findCachedSurveyDetail, type SurveyDetail } from "../../services/surveys/history";
import type { ScreenProps } from "../routeTypes";

function SurveyFacts({ survey, asset, surveyor, round }: SurveyDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t("activities.details")}>
      <DetailRow
        label={t("field.asset.condition")}
        value={survey.result !== "not_found" && t(`values.status.${survey.condition}`)}
      />
      <DetailRow label={t("field.survey.surveyor")} value={surveyor?.displayName} />
      <DetailRow
        label={t("field.location.point")}
        value={formatCoordinates(survey) || t("field.location.notRecorded")}
      />
      <DetailRow
        label={t("values.entityType.asset")}
        value={asset.name ?? asset.code}
        onPress={() => navigation.push("AssetDetail", { assetId: asset.id })}
      />
      <ActivityLinkRow label={t("field.round.title")} activityId={survey.activityId} cachedActivity={round} />
    </Section>
  );
}

function SurveyDetailView({ detail, isCached }: { detail: SurveyDetail; isCached: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { survey, asset, photos } = detail;
  return (
    <Page>
      <HeaderMenu actions={[]} historyRecordId={survey.id} />
      <RecordCard
        reference={asset.code}
        badges={<StatusBadge status={survey.result ?? survey.condition} />}
        title={formatDateTime(survey.takenAt)}
      >
        {!!survey.notes && <Text>{survey.notes}</Text>}
      </RecordCard>
      {survey.checklistOutcomes.length > 0 && (
        <Section title={t("activities.checklist.title")}>
          {survey.checklistOutcomes.map(({ id, text, outcome }) => (
            <ListRow key={id} title={text} accessory={<StatusBadge status={outcome} />} />
          ))}
        </Section>
      )}
      {isCached && (
        <AttachmentSection
          title={t("field.survey.photos")}
          ownerType="survey"
          owner={survey}
          attachments={photos}
          sources={["camera", "gallery"]}
        />
      )}
      {!isCached && photos.length > 0 && <PhotoSection photos={photos} />}
      <NonConformitySection surveyId={survey.id} />
      <SurveyFacts {...detail} />
    </Page>
  );
}

export function SurveyDetailScreen({ route }: ScreenProps<"SurveyDetail">): ReactElement {
  const { surveyId } = route.params;
  const query = useCacheOrServerQuery(
    ["surveyDetail", surveyId],
    (context) => findCachedSurveyDetail(context, surveyId),
    (context) => fetchSurveyDetail(context, surveyId),
  );
  return (
    <QueryView query={query}>{(detail) => <SurveyDetailView detail={detail} isCached={query.isCached} />}</QueryView>
  );
}
