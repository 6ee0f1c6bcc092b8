import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ApprovalCard } from "../../components/approvals/ApprovalCard";
import { ApprovalHistory } from "../../components/approvals/ApprovalHistory";
import { OfflineNotice } from "../../components/approvals/OfflineNotice";
import { AttachmentSection } from "../../components/attachments/AttachmentSection";
import { HeaderMenu, Page, QueryView } from "../../components/layout";
import { ProtocolSection } from "../../components/processes/ProtocolSection";
import { StepList } from "../../components/processes/StepList";
import { Button, Row } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useCacheQuery } from "../../hooks/useQueries";
import { useRefresh } from "../../hooks/useRefresh";
import { getApprovalDetail, type ApprovalDetail } from "../../services/approvals/detail";
import type { ScreenProps } from "../routeTypes";
import { ReassignSheet, RequestActionButton } from "./RequestActions";
import { RequestNotices, RequestSection } from "./RequestFacts";

function ApprovalDetailView({ detail }: { detail: ApprovalDetail }): ReactElement {
  const { t } = useTranslation();
  const { member } = useProfile();
  const refresh = useRefresh();
  const [isReassigning, setIsReassigning] = useState(false);
  const { request, process, nameById, canDecide, canReassign, isCurrentSubmission } = detail;
  const isPending = request.status === "pending";
  const canWithdraw = usePermission("processes.writeOwn") && isPending && request.requesterId === member.id;
  const isBlocked = detail.needsReassignment || detail.limitError !== null;
  const showsReassignButton = canReassign && isBlocked;
  const reassignAction = {
    label: t("approvals.action.reassign"),
    icon: "swap-horiz",
    onPress: () => setIsReassigning(true),
  } as const;

  const footer = (canDecide || canWithdraw || showsReassignButton) && (
    <>
      <OfflineNotice />
      <Row isWrapping>
        {canDecide && <RequestActionButton detail={detail} action="reject" />}
        {canDecide && <RequestActionButton detail={detail} action="approve" />}
        {canWithdraw && <RequestActionButton detail={detail} action="withdraw" />}
        {showsReassignButton && <Button {...reassignAction} isFlexible />}
      </Row>
    </>
  );
  return (
    <Page footer={footer} refresh={refresh}>
      <HeaderMenu historyRecordId={request.id} actions={[canReassign && reassignAction]} />
      <ApprovalCard summary={detail} isHeader />
      <RequestNotices detail={detail} />
      <RequestSection detail={detail} />
      <AttachmentSection
        title={t("common.files.title")}
        ownerType="approval"
        owner={request}
        attachments={detail.attachments}
      />
      {isCurrentSubmission && (
        <>
          <ProtocolSection process={process} />
          <StepList steps={process.steps} requests={detail.submissionRequests} nameById={nameById} />
        </>
      )}
      <ApprovalHistory requests={detail.processRequests} nameById={nameById} />
      {isReassigning && <ReassignSheet detail={detail} onClose={() => setIsReassigning(false)} />}
    </Page>
  );
}

export function ApprovalDetailScreen({ route }: ScreenProps<"ApprovalDetail">): ReactElement {
  const { requestId } = route.params;
  const query = useCacheQuery(["getApprovalDetail", requestId], (context) => getApprovalDetail(context, requestId));
  return <QueryView query={query}>{(detail) => <ApprovalDetailView detail={detail} />}</QueryView>;
}
