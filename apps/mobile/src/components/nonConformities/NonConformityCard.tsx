import { findResolverError } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePermission, useProfile } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import type { NonConformitySummary } from "../../services/nonConformities/list";
import { RecordCard } from "../layout";
import { Badge, StatusBadge, Text, TONE_BY_LEVEL } from "../ui";

/** A longer first line is a paragraph, which the header shows as body text. */
const MAX_HEADING_LENGTH = 120;

interface NonConformityCardProps {
  summary: NonConformitySummary;
  /** As the header of the detail screen, the card has the whole description and opens nothing. */
  isHeader?: boolean;
}

export function NonConformityCard({
  summary: { nonConformity, assignee, site },
  isHeader = false,
}: NonConformityCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useProfile();
  const { formatRelativeDueDate } = useFormatter();
  const canReassign = usePermission("work.reassign");
  const { id, description, severity, status, dueDate } = nonConformity;
  const [firstLine = ""] = description.split("\n");
  const isOpen = status === "open";
  const needsReassignment = isOpen && assignee !== null && findResolverError(assignee) !== null;

  const headerProps = {
    reference: nonConformity.reference ?? t("nonConformities.notSentYet"),
    badges: (
      <>
        {needsReassignment && canReassign && <Badge label={t("common.reassignNeeded")} tone="warning" />}
        {nonConformity.isModelViolation && <Badge label={t("nonConformities.violation")} tone="danger" />}
        <Badge label={t(`values.severity.${severity}`)} tone={TONE_BY_LEVEL[severity]} />
        <StatusBadge status={status} />
      </>
    ),
  };
  if (isHeader) {
    const heading = firstLine.length <= MAX_HEADING_LENGTH ? firstLine : "";
    const body = description.slice(heading.length).trim();
    return (
      <RecordCard {...headerProps} title={heading || t("values.entityType.non_conformity")}>
        {!!body && <Text>{body}</Text>}
      </RecordCard>
    );
  }
  return (
    <RecordCard
      {...headerProps}
      title={firstLine}
      facts={[
        { icon: "place", text: site?.name },
        { icon: "person-outline", text: assignee?.displayName ?? (isOpen ? t("nonConformities.unassigned") : null) },
        {
          icon: "event",
          text: isOpen && dueDate ? formatRelativeDueDate(dueDate) : null,
          color: dueDate && dueDate < today ? "danger" : undefined,
        },
      ]}
      onPress={() => navigation.navigate("NonConformityDetail", { nonConformityId: id })}
    />
  );
}
