import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListRow, Section } from "../../components/ui";
import { useAccountState } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useRefresh } from "../../hooks/useRefresh";
import type { AccountState } from "../../stores/accountStore";

const APPEARANCE_BY_STATUS = {
  offline: { icon: "cloud-off", tone: "warning" },
  failed: { icon: "sync-problem", tone: "danger" },
  pending: { icon: "cloud-upload", tone: "warning" },
  synced: { icon: "cloud-done", tone: "success" },
} as const;

function getSyncStatus({ isOffline, syncError, pendingCount }: AccountState): keyof typeof APPEARANCE_BY_STATUS {
  if (isOffline) {
    return "offline";
  }
  if (syncError) {
    return "failed";
  }
  return pendingCount > 0 ? "pending" : "synced";
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { refreshing, onRefresh } = useRefresh();
  const status = useAccountState(getSyncStatus);
  const lastSyncedAt = useAccountState((state) => state.lastSyncedAt);
  const pendingCount = useAccountState((state) => state.pendingCount);
  const attentionCount = useAccountState((state) => state.attentionCount);
  const countLines = [
    t("settings.sync.pendingCount", { count: pendingCount }),
    attentionCount > 0 && t("common.attentionBanner", { count: attentionCount }),
  ];
  return (
    <Section title={t("settings.sync.title")} gap="sm">
      <ListRow
        {...APPEARANCE_BY_STATUS[status]}
        title={t(`settings.sync.status.${status}`)}
        description={lastSyncedAt && t("dashboard.sync.lastSynced", { time: formatDateTime(lastSyncedAt) })}
      />
      <ListRow
        icon="pending-actions"
        tone={attentionCount > 0 ? "danger" : undefined}
        title={t("settings.pending.title")}
        description={countLines.filter(Boolean).join("\n")}
        onPress={() => navigation.navigate("PendingChanges")}
      />
      <Button
        label={t("settings.sync.syncNow")}
        variant="secondary"
        icon="sync"
        isLoading={refreshing}
        onPress={onRefresh}
      />
    </Section>
  );
}
