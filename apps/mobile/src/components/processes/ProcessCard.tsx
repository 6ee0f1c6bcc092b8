import { findOwnerError } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import type { ProcessSummary } from "../../services/processes/list";
import { RecordCard, type Fact } from "../layout";
import { Badge, StatusBadge, TONE_BY_LEVEL } from "../ui";

interface ProcessCardProps {
  summary: ProcessSummary;
  /** As the header of the detail screen, the card omits the owner and unit, and opens nothing. */
  isHeader?: boolean;
}

export function ProcessCard({ summary: { process, owner, unit }, isHeader = false }: ProcessCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReassign = usePermission("work.reassign");
  const needsReassignment = process.archivedAt === null && owner !== null && findOwnerError(owner) !== null;
  const headerFacts: Fact[] = [
    { icon: "account-tree", text: t(`values.processType.${process.type}`) },
    { icon: "flag", text: t(`values.riskLevel.${process.riskLevel}`), color: TONE_BY_LEVEL[process.riskLevel] },
  ];
  const listFacts: Fact[] = [
    { icon: "person-outline", text: owner?.displayName },
    { icon: "business", text: unit?.name },
  ];
  return (
    <RecordCard
      reference={process.reference ?? t("processes.referencePending")}
      title={process.title}
      badges={
        <>
          {needsReassignment && canReassign && <Badge label={t("common.reassignNeeded")} tone="warning" />}
          <StatusBadge status={process.status} />
        </>
      }
      facts={isHeader ? headerFacts : [...headerFacts, ...listFacts]}
      onPress={isHeader ? undefined : () => navigation.navigate("ProcessDetail", { processId: process.id })}
    />
  );
}
