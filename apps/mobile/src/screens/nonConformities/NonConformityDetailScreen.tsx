import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailsSection, ProgressSection } from "./NonConformityFacts";
import { ResolutionFooter } from "./ResolutionFooter";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { NonConformityCard } from "../../components/nonConformities/NonConformityCard";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { getNonConformityDetail, type NonConformityDetail } from "../../services/nonConformities/detail";
import type { ScreenProps } from "../routeTypes";

function NonConformityDetailView({ detail }: { detail: NonConformityDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { nonConformity, attachments } = detail;
  const isOpen = nonConformity.status === "open";
  const isEditable = usePermission("nonConformities.write") && isOpen;
  // An operator's cache holds only the non-conformities that they opened or are assigned.
  const isResolvable = usePermission("nonConformities.open") && isOpen;
  const routeParams = { nonConformityId: nonConformity.id };
  return (
    <Page footer={isResolvable && <ResolutionFooter detail={detail} />}>
      <HeaderMenu
        historyRecordId={nonConformity.id}
        actions={[
          isEditable && {
            label: t("common.edit"),
            icon: "edit",
            onPress: () => navigation.navigate("NonConformityForm", routeParams),
          },
          isResolvable &&
            nonConformity.correctiveAction !== null && {
              label: t("nonConformities.editAction"),
              icon: "build",
              onPress: () => navigation.navigate("CorrectiveAction", routeParams),
            },
        ]}
      />
      <NonConformityCard summary={detail} isHeader />
      <ProgressSection detail={detail} />
      <AttachmentSection
        title={t("nonConformities.evidence")}
        ownerType="non_conformity"
        owner={nonConformity}
        attachments={attachments}
      />
      <DetailsSection detail={detail} />
    </Page>
  );
}

export function NonConformityDetailScreen({ route }: ScreenProps<"NonConformityDetail">): ReactElement {
  const { nonConformityId } = route.params;
  const query = useCacheQuery(["getNonConformityDetail", nonConformityId], (context) =>
    getNonConformityDetail(context, nonConformityId),
  );
  return <QueryView query={query}>{(detail) => <NonConformityDetailView detail={detail} />}</QueryView>;
}
