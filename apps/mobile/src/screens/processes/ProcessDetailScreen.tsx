import { canWriteProcess } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApprovalHistory } from "../../components/approvals/ApprovalHistory";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { Page, QueryView } from "../../components/layout";
import { NonConformitySection } from "../../components/nonConformities/NonConformitySection";
import { ProcessCard } from "../../components/processes/ProcessCard";
import { ProtocolSection } from "../../components/processes/ProtocolSection";
import { StepList } from "../../components/processes/StepList";
import { Button } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { getProcessDetail, type ProcessDetail } from "../../services/processes/detail";
import type { ScreenProps } from "../routeTypes";
import { DraftFooter } from "./DraftFooter";
import { ActivitiesSection, AddActivityButton } from "./ProcessActivities";
import { DetailsSection, LinksSection } from "./ProcessFacts";
import { ProcessMenu } from "./ProcessMenu";
import { StatusNotices } from "./StatusNotices";
import { OffenseSection } from "../../components/controls/OffenseSection";

function ProcessDetailView({ detail }: { detail: ProcessDetail }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const canAddActivity = usePermission("activities.write");
  const { process, requests, currentRequests, nameById, attachments } = detail;
  const openRequest = ({ id }: { id: string }): void => navigation.navigate("ApprovalDetail", { requestId: id });

  function renderFooter(): ReactElement | false {
    const pendingRequest = currentRequests.find(({ status }) => status === "pending");
    if (pendingRequest) {
      return <Button label={t("processes.openRequest")} icon="approval" onPress={() => openRequest(pendingRequest)} />;
    }
    if (process.status === "draft") {
      return canWriteProcess(member, process) && <DraftFooter detail={detail} />;
    }
    return (
      process.status === "active" && canAddActivity && <AddActivityButton processId={process.id} variant="primary" />
    );
  }

  return (
    <Page footer={renderFooter()} refresh={refresh}>
      <ProcessMenu process={process} />
      <ProcessCard summary={detail} isHeader />
      <StatusNotices detail={detail} />
      <ActivitiesSection detail={detail} />
      <StepList steps={process.steps} requests={currentRequests} nameById={nameById} onPressRequest={openRequest} />
      <DetailsSection detail={detail} />
      <OffenseSection offenseKeys={process.offenseKeys} />
      <ProtocolSection process={process} />
      <LinksSection detail={detail} />
      <NonConformitySection processId={process.id} />
      <AttachmentSection
        title={t("common.files.title")}
        ownerType="process"
        owner={process}
        attachments={attachments}
      />
      {requests.length > 0 && <ApprovalHistory requests={requests} nameById={nameById} />}
    </Page>
  );
}

export function ProcessDetailScreen({ route }: ScreenProps<"ProcessDetail">): ReactElement {
  const { processId } = route.params;
  const query = useCacheQuery(["getProcessDetail", processId], (context) => getProcessDetail(context, processId));
  return <QueryView query={query}>{(detail) => <ProcessDetailView detail={detail} />}</QueryView>;
}
