import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RecordCard } from "../../components/layout";
import { Badge, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useOutboxText } from "../../hooks/useOutboxText";
import type { PendingChange } from "../../services/pendingChanges/list";

export const TONE_BY_PENDING_STATUS = { rejected: "danger", held: "warning", waiting: "info" } as const;

interface PendingChangeCardProps {
  change: PendingChange;
  onPress?: () => unknown;
}

export function PendingChangeCard({ change, onPress }: PendingChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { getItemKind, getItemLabel, getRejectionMessage } = useOutboxText();
  const { status, mainItem, items } = change;
  const fileCount = items.filter((item) => item.file).length;
  return (
    <RecordCard
      reference={getItemKind(mainItem)}
      badges={<Badge label={t(`settings.pending.status.${status}`)} tone={TONE_BY_PENDING_STATUS[status]} />}
      title={getItemLabel(mainItem)}
      facts={[
        { icon: "schedule", text: formatDateTime(mainItem.createdAt) },
        { icon: "attach-file", text: fileCount > 0 ? t("settings.pending.fileCount", { count: fileCount }) : null },
      ]}
      onPress={onPress}
    >
      {onPress && mainItem.rejection && (
        <Text variant="small" color="danger">
          {getRejectionMessage(mainItem.rejection)}
        </Text>
      )}
    </RecordCard>
  );
}
