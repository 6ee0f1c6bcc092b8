import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon, Row, Text } from "../../components/ui";
import { useAccountState } from "../../hooks/useAccount";
import { useFormatter } from "../../hooks/useFormatter";

/** Says how current the figures are. */
export function SyncLine(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const lastSyncedAt = useAccountState((state) => state.lastSyncedAt);
  const isOffline = useAccountState((state) => state.isOffline);
  const hasFailed = useAccountState((state) => state.syncError !== null) && !isOffline;
  const time = lastSyncedAt ? formatDateTime(lastSyncedAt) : "";
  return (
    <Row>
      {isOffline || hasFailed ? (
        <Icon name="sync-problem" size={16} color="warning" />
      ) : (
        <Icon name="cloud-done" size={16} color="success" />
      )}
      <Text variant="small" color="textSecondary">
        {t(hasFailed ? "dashboard.sync.failed" : "dashboard.sync.lastSynced", { time })}
      </Text>
    </Row>
  );
}
