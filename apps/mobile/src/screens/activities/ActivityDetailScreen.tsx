import { canPerformActivity, findObligation, isActivityFinished } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "../../components/activities/ActivityCard";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { RoundSection } from "../../components/field/RoundSection";
import { Page, QueryView } from "../../components/layout";
import { NonConformitySection } from "../../components/nonConformities/NonConformitySection";
import { Notice } from "../../components/ui";
import { useProfile } from "../../hooks/useAccount";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useLanguage } from "../../hooks/useFormatter";
import { useCacheOrServerQuery } from "../../hooks/useQueries";
import type { ActivityDetail } from "../../services/activities/detail";
import { fetchActivityDetail, findCachedActivityDetail } from "../../services/activities/history";
import type { ScreenProps } from "../routeTypes";
import { DetailsSection, OutcomeSection } from "./ActivityFacts";
import { ActivityMenu } from "./ActivityMenu";
import { ChecklistSection } from "./ChecklistSection";
import { CompleteButton } from "./CompleteButton";

function ActivityDetailView({ detail }: { detail: ActivityDetail }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { activity, process, attachments, completionBlockers } = detail;
  const expectedEvidence = activity.requiresEvidence
    ? findObligation(process.obligationKey)?.evidence[language]
    : undefined;
  const isFinished = isActivityFinished(activity);
  const isPerformable = !isFinished && canPerformActivity(member, activity);

  // The list of blockers is in the footer: above the checklist, each change to it would move the rows under the thumb.
  const footer = isPerformable && (
    <>
      <Notice tone="warning" messages={completionBlockers.map(getErrorMessage)} />
      <CompleteButton detail={detail} />
    </>
  );
  return (
    <Page footer={footer}>
      <ActivityMenu activity={activity} />
      <ActivityCard summary={detail} isHeader />
      {isFinished && <OutcomeSection detail={detail} />}
      {activity.assetCategory === null ? (
        <ChecklistSection activity={activity} isEditable={isPerformable} />
      ) : (
        <RoundSection round={activity} isPerformable={isPerformable} />
      )}
      <AttachmentSection
        title={t("activities.evidence")}
        detail={activity.requiresEvidence ? t("activities.evidenceIsRequired") : undefined}
        hint={expectedEvidence && t("activities.expectedEvidence", { evidence: expectedEvidence })}
        ownerType="activity"
        owner={activity}
        attachments={attachments}
      />
      <NonConformitySection activityId={activity.id} />
      <DetailsSection detail={detail} />
    </Page>
  );
}

export function ActivityDetailScreen({ route }: ScreenProps<"ActivityDetail">): ReactElement {
  const { activityId } = route.params;
  const query = useCacheOrServerQuery(
    ["activityDetail", activityId],
    (context) => findCachedActivityDetail(context, activityId),
    (context) => fetchActivityDetail(context, activityId),
  );
  return <QueryView query={query}>{(detail) => <ActivityDetailView detail={detail} />}</QueryView>;
}
