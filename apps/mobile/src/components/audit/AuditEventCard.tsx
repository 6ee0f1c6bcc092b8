import {
  formatAuditAction,
  formatAuditSentence,
  formatFieldChange,
  getCalendarDate,
  listFieldChanges,
  type AuditAction,
  type AuditEvent,
  type FieldChange,
} from "@ottempera/domain";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFieldFormatter } from "../../hooks/useFieldFormatter";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useOpenRecord } from "../../hooks/useOpenRecord";
import type { Tone } from "../../theme";
import { Badge, Button, Card, Column, Row, Sheet, Text } from "../ui";

const MAX_PREVIEWED_CHANGES = 3;

const TONE_BY_ACTION: Partial<Record<AuditAction, Tone>> = {
  create: "info",
  update: "progress",
  reassign: "progress",
  submit: "warning",
  complete: "success",
  approve: "success",
  close: "success",
  reject: "danger",
  mark_overdue: "danger",
  refuse_self_approval: "danger",
  refuse_over_limit_approval: "danger",
};

function useEventText(event: AuditEvent): { sentence: string; changes: FieldChange[] } {
  const changedValues = Object.entries(event.diff).flatMap(([fieldName, { from, to }]) => [
    { [fieldName]: from },
    { [fieldName]: to },
  ]);
  const { formatContext } = useFieldFormatter(event.entityType, [{ actorId: event.actorId }, ...changedValues]);
  const impliedYear = getCalendarDate(event.at, formatContext.timeZone).slice(0, 4);
  return {
    sentence: formatAuditSentence(formatContext, event),
    changes: listFieldChanges({ ...formatContext, impliedYear }, event),
  };
}

interface AuditEventCardProps {
  event: AuditEvent;
  /** Replaces the badge that names the action. */
  badges?: ReactNode;
}

/** An event with its first changes. A tap shows all of them, and the link to the record. */
export function AuditEventCard({ event, badges }: AuditEventCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDateTime } = useFormatter();
  const openRecord = useOpenRecord();
  const { sentence, changes } = useEventText(event);
  // A list recycles its cards, so a boolean would leave the sheet open on another event.
  const [openEventId, setOpenEventId] = useState<string | null>(null);
  // An import or export of a whole collection has the organization's id in place of a record's.
  const canOpenRecord = event.entityId !== event.orgId;
  const actionName = formatAuditAction(event.action, { language });
  // The sentence already quotes the name of a new record.
  const previewedChanges = changes
    .filter(({ from, to }) => from !== null || !sentence.includes(`“${to}”`))
    .slice(0, MAX_PREVIEWED_CHANGES);
  const remainingChangeCount = changes.length - previewedChanges.length;

  function showRecord(): void {
    setOpenEventId(null);
    void openRecord(event.entityType, event.entityId);
  }

  return (
    <>
      <Card gap="sm" onPress={() => setOpenEventId(event.id)}>
        <Row justify="space-between" isWrapping>
          <Text variant="label" color="primary">
            {formatDateTime(event.at)}
          </Text>
          <Row gap="xs" isWrapping style={{ flexShrink: 1 }}>
            {badges ?? <Badge label={actionName} tone={TONE_BY_ACTION[event.action] ?? "neutral"} />}
          </Row>
        </Row>
        <Text numberOfLines={5}>{sentence}</Text>
        {changes.length > 0 && (
          <Column>
            {previewedChanges.map((change, index) => (
              <Text key={index} variant="small" color="textSecondary" numberOfLines={2}>
                {formatFieldChange(change)}
              </Text>
            ))}
            {remainingChangeCount > 0 && (
              <Text variant="label" color="primary">
                {t("audit.moreDetails", { count: remainingChangeCount })}
              </Text>
            )}
          </Column>
        )}
      </Card>
      {openEventId === event.id && (
        <Sheet
          title={actionName}
          onClose={() => setOpenEventId(null)}
          footer={canOpenRecord && <Button label={t("audit.openRecord")} variant="secondary" onPress={showRecord} />}
        >
          <Column gap="md">
            <Text variant="strong">{sentence}</Text>
            <Text variant="caption" color="textSecondary">
              {t("audit.eventPosition", { sequence: event.sequence, time: formatDateTime(event.at) })}
            </Text>
            {changes.map((change, index) => (
              <Text key={index} variant="small" selectable>
                {formatFieldChange(change)}
              </Text>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
