import { formatFieldChange } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFieldChanges } from "./ChangeContent";
import { RecordCard } from "../../components/layout";
import { Badge, Text } from "../../components/ui";
import type { OutboxItem } from "../../database/schema";
import { useFormatter } from "../../hooks/useFormatter";
import { useOutboxText } from "../../hooks/useOutboxText";
import { getItemDiff } from "../../services/pendingChanges/diff";
import type { PendingChange } from "../../services/pendingChanges/list";

export const TONE_BY_PENDING_STATUS = { rejected: "danger", held: "warning", waiting: "info" } as const;

/** Tells several edits of one record apart. */
function EditSummary({ item }: { item: OutboxItem }): ReactElement {
  const changes = useFieldChanges(item, getItemDiff(item));
  return (
    <Text variant="small" color="textSecondary" numberOfLines={2}>
      {changes.map((change) => formatFieldChange({ ...change, from: null })).join(" · ")}
    </Text>
  );
}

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
        {
          icon: "attach-file",
          text: fileCount > 0 && items.length > 1 ? t("settings.pending.fileCount", { count: fileCount }) : null,
        },
      ]}
      onPress={onPress}
    >
      {onPress && mainItem.action === "update" && <EditSummary item={mainItem} />}
      {onPress && mainItem.rejection && (
        <Text variant="small" color="danger">
          {getRejectionMessage(mainItem.rejection)}
        </Text>
      )}
    </RecordCard>
  );
}
