import { findProtocolError, isApprovalStep } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ListPage, RecordCard } from "../../components/layout";
import { StatusBadge, Text } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { usePagedCacheQuery } from "../../hooks/useQueries";
import { listProtocolProcesses } from "../../services/controls/processes";
import type { ProcessSummary } from "../../services/processes/list";

function ProtocolCard({ summary: { process, owner } }: { summary: ProcessSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasProtocol = findProtocolError(process) === null;
  const isApproved = process.status === "active";
  const approvalGap = process.steps.some(isApprovalStep) ? "notApproved" : "noApprovalStep";
  return (
    <RecordCard
      reference={process.reference}
      badges={<StatusBadge status={process.status} />}
      title={process.title}
      facts={[
        {
          icon: "description",
          text: t(`controls.protocols.${hasProtocol ? "hasProtocol" : "noProtocol"}`),
          color: hasProtocol ? undefined : "warning",
        },
        {
          icon: "approval",
          text: t(`controls.protocols.${isApproved ? "approved" : approvalGap}`),
          color: isApproved ? undefined : "warning",
        },
        { icon: "person-outline", text: owner?.displayName },
      ]}
      onPress={() => navigation.navigate("ProcessDetail", { processId: process.id })}
    />
  );
}

export function DecisionProtocolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedCacheQuery(["listProtocolProcesses"], listProtocolProcesses);
  const emptyState = { title: t("controls.protocols.empty"), message: t("controls.protocols.emptyHint") };
  if (query.data?.length === 0) {
    const action = { label: t("controls.protocols.openRiskMap"), onPress: () => navigation.replace("RiskMap") };
    return <EmptyState {...emptyState} action={action} />;
  }
  return (
    <ListPage
      query={query}
      getKey={({ process }) => process.id}
      renderItem={(summary) => <ProtocolCard summary={summary} />}
      header={
        <Text variant="small" color="textSecondary">
          {t("controls.protocols.introduction")}
        </Text>
      }
      emptyState={emptyState}
    />
  );
}
