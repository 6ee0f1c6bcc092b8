import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card, IconTile, Row, Text, type IconName } from "../../components/ui";
import { usePermission } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import type { Dashboard } from "../../services/dashboard";
import type { Tone } from "../../theme";

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function CountTile({ label, count, icon, tone, onPress }: CountTileProps): ReactElement {
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  return (
    <Card gap="xs" label={`${label}: ${count}`} onPress={onPress} style={{ flexGrow: 1, flexBasis }}>
      <Row justify="space-between">
        <Text variant="display">{count}</Text>
        <IconTile name={icon} tone={count > 0 ? tone : "neutral"} />
      </Row>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

export function CountTiles({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canReadApprovals = usePermission("approvals.read");
  return (
    <Row isWrapping align="stretch" gap="md">
      <CountTile
        label={t("dashboard.overdue")}
        count={dashboard.overdueCount}
        icon="error-outline"
        tone="danger"
        onPress={() => navigation.navigate("ActivityList", { view: "overdue" })}
      />
      <CountTile
        label={t("dashboard.dueSoon")}
        count={dashboard.dueSoonCount}
        icon="event"
        tone="info"
        onPress={() => navigation.navigate("ActivityList", { view: "due_soon" })}
      />
      {canReadApprovals && (
        <CountTile
          label={t("dashboard.pendingApprovals")}
          count={dashboard.pendingApprovalCount}
          icon="approval"
          tone="progress"
          onPress={() => navigation.navigate("ApprovalList")}
        />
      )}
      <CountTile
        label={t("dashboard.openNonConformities")}
        count={dashboard.openNonConformityCount}
        icon="report-problem"
        tone="warning"
        onPress={() => navigation.navigate("NonConformityList")}
      />
    </Row>
  );
}
