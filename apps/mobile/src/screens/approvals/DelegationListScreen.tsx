import { findRevocationError, getDelegationStatus, type DelegationStatus } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OfflineNotice } from "../../components/approvals/OfflineNotice";
import { ListPage } from "../../components/layout";
import { Badge, Button, Card, ListRow, Row, Text } from "../../components/ui";
import { usePermission, useProfile } from "../../hooks/useAccount";
import { useApprovalCommand } from "../../hooks/useApprovalCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useFilter } from "../../hooks/useFilter";
import { useFormatter } from "../../hooks/useFormatter";
import { useCacheQuery } from "../../hooks/useQueries";
import { listDelegations, revokeDelegation, type DelegationSummary } from "../../services/approvals/delegations";
import type { Tone } from "../../theme";
import type { ScreenProps } from "../routeTypes";

const TONE_BY_DELEGATION_STATUS: Record<DelegationStatus, Tone> = {
  scheduled: "info",
  in_force: "success",
  expired: "neutral",
  revoked: "neutral",
};

function DelegationCard({
  summary: { delegation, delegatorName, delegateName },
}: {
  summary: DelegationSummary;
}): ReactElement {
  const { t } = useTranslation();
  const { member, today } = useProfile();
  const { formatDate, formatDateTime } = useFormatter();
  const requestConfirmation = useConfirm();
  const revokeCommand = useApprovalCommand(revokeDelegation, t("approvals.delegations.revoked"));
  const status = getDelegationStatus(delegation, today);
  const { startDate, endDate, archivedAt } = delegation;

  async function confirmRevocation(): Promise<void> {
    const confirmation = {
      title: t("approvals.delegations.revokeTitle"),
      message: t("approvals.delegations.revokeMessage", { name: delegateName }),
      confirmLabel: t("approvals.delegations.revoke"),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await revokeCommand.run(delegation);
    }
  }

  return (
    <Card gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="label" color="primary">
          {t("approvals.delegations.period", { startDate: formatDate(startDate), endDate: formatDate(endDate) })}
        </Text>
        <Badge label={t(`approvals.delegations.status.${status}`)} tone={TONE_BY_DELEGATION_STATUS[status]} />
      </Row>
      <ListRow
        icon="swap-horiz"
        title={delegateName}
        description={t("approvals.delegations.substituteFor", { name: delegatorName })}
      />
      {archivedAt !== null && (
        <Text variant="small" color="textSecondary">
          {t("approvals.delegations.revokedAt", { date: formatDateTime(archivedAt) })}
        </Text>
      )}
      {findRevocationError(member, delegation, today) === null && (
        <Button
          label={t("approvals.delegations.revoke")}
          variant="secondary"
          isLoading={revokeCommand.isRunning}
          onPress={confirmRevocation}
        />
      )}
    </Card>
  );
}

export function DelegationListScreen({ navigation }: ScreenProps<"DelegationList">): ReactElement {
  const { t } = useTranslation();
  const canDelegate = usePermission("approvals.decide");
  const { filter, listProps } = useFilter<{ search?: string }>(undefined);
  const query = useCacheQuery(["listDelegations", filter.search], (context) => listDelegations(context, filter.search));
  return (
    <ListPage
      {...listProps}
      query={query}
      getKey={({ delegation }) => delegation.id}
      renderItem={(summary) => <DelegationCard summary={summary} />}
      filters={<OfflineNotice />}
      addAction={
        canDelegate && { label: t("approvals.delegations.new"), onPress: () => navigation.navigate("DelegationForm") }
      }
      emptyState={{ title: t("approvals.delegations.empty"), message: t("approvals.delegations.emptyHint") }}
    />
  );
}
