import { hasModelDocument } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Section, Text } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import type { ControlsOverview } from "../../services/controls/overview";

interface Gap {
  title: string;
  onPress?: () => void;
}

function useModelGaps({ model, openReview }: ControlsOverview): (Gap | false)[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  if (!model) {
    return [{ title: t("controls.gaps.noModel"), onPress: () => navigation.navigate("ModelVersionList") }];
  }
  const routeParams = { modelVersionId: model.modelVersion.id };
  const missingCount = model.recipients.length - model.acknowledgements.length;
  return [
    !hasModelDocument(model.attachments) && {
      title: t("controls.gaps.noDocument"),
      onPress: () => navigation.navigate("ModelVersionDetail", routeParams),
    },
    openReview !== null && {
      title: t("controls.gaps.openReview", { date: formatDate(openReview.dueDate) }),
      onPress: () => navigation.navigate("ActivityDetail", { activityId: openReview.id }),
    },
    missingCount > 0 && {
      title: t("controls.gaps.missingAcknowledgements", { count: missingCount }),
      onPress: () => navigation.navigate("ModelAcknowledgements", routeParams),
    },
  ];
}

/** What the recorded data lacks, each with a link to where it is fixed. */
export function GapSection({ overview }: { overview: ControlsOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organization } = useProfile();
  const isAdmin = usePermission("organization.write");
  const { riskMap, protocols, openViolationCount } = overview;
  const unassessedCount = riskMap.filter(({ status }) => status === "not_assessed").length;
  const unapprovedCount = protocols.totalCount - protocols.approvedCount;
  const gaps = [
    openViolationCount > 0 && {
      title: t("controls.gaps.openViolations", { count: openViolationCount }),
      onPress: () => navigation.navigate("NonConformityList", { isModelViolation: true }),
    },
    ...useModelGaps(overview),
    unassessedCount > 0 && {
      title: t("controls.gaps.unassessedFamilies", { count: unassessedCount }),
      onPress: () => navigation.navigate("RiskMap", { status: "not_assessed" }),
    },
    ...riskMap
      .filter(({ status, exclusion }) => status === "mapped" && exclusion)
      .map(({ family }) => ({
        title: t("controls.gaps.contradictedExclusion", { article: family.article }),
        onPress: () => navigation.navigate("OffenseFamily", { offenseKey: family.key }),
      })),
    unapprovedCount > 0 && {
      title: t("controls.gaps.unapprovedProcesses", { count: unapprovedCount }),
      onPress: () => navigation.navigate("DecisionProtocols"),
    },
    !overview.hasAuditor && {
      title: t("controls.gaps.noAuditor"),
      onPress: isAdmin ? () => navigation.navigate("Organization", { tab: "people" }) : undefined,
    },
    organization.whistleblowingUrl === null && {
      title: t("controls.gaps.noChannel"),
      onPress: () => navigation.navigate(isAdmin ? "WhistleblowingForm" : "Whistleblowing"),
    },
  ].filter((gap) => gap !== false);
  return (
    <Section title={t("controls.gaps.title")} detail={String(gaps.length)}>
      {gaps.map((gap) => (
        <ListRow key={gap.title} {...gap} icon="warning-amber" tone="warning" />
      ))}
      {gaps.length === 0 && <Text color="textSecondary">{t("controls.gaps.none")}</Text>}
    </Section>
  );
}
