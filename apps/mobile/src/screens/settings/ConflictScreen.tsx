import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChangeContent, useFieldChanges } from "./ChangeContent";
import { DiscardButton } from "./DiscardButton";
import { PendingChangeDetail } from "./PendingChangeScreen";
import { Page, QueryView, RecordCard } from "../../components/layout";
import { Button, Column, Notice, Row, Section, Text } from "../../components/ui";
import { useAccount } from "../../hooks/useAccount";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction } from "../../hooks/useCommand";
import { useFormatter } from "../../hooks/useFormatter";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { useOutboxText } from "../../hooks/useOutboxText";
import { useCacheQuery } from "../../hooks/useQueries";
import { runCommand } from "../../services/context";
import { findConflict, type Conflict } from "../../services/pendingChanges/conflict";
import { findPendingChange } from "../../services/pendingChanges/list";
import { reapplyItem } from "../../sync/attention";
import { radius, spacing, useColors, type Tone } from "../../theme";
import type { ScreenProps } from "../routeTypes";

function ValueBox({ label, value, tone }: { label: string; value: string; tone: Tone }): ReactElement {
  const { fill } = useColors().tones[tone];
  const flexBasis = useHasLargeText() ? "100%" : "40%";
  return (
    <Column
      accessible
      style={{ flexGrow: 1, flexBasis, padding: spacing.sm, borderRadius: radius.card, backgroundColor: fill }}
    >
      <Text variant="caption" color={tone}>
        {label}
      </Text>
      <Text variant="small" selectable>
        {value}
      </Text>
    </Column>
  );
}

function ConflictDetail({ conflict }: { conflict: Conflict }): ReactElement {
  const { item, serverRecord, draftDiff, keptDiff } = conflict;
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { getItemKind, getItemLabel } = useOutboxText();
  const differences = useFieldChanges(item, draftDiff);
  const reapplyAction = useAsyncAction(async () => {
    await runCommand(account, (context) => reapplyItem(context, item.position, serverRecord));
    navigation.goBack();
  });
  const footer = (
    <Row isWrapping>
      <DiscardButton position={item.position} />
      <Button label={t("settings.conflict.reapply")} isFlexible onPress={reapplyAction.run} />
    </Row>
  );
  return (
    <Page footer={footer}>
      <Notice tone="warning" title={t("errors.version_conflict")} messages={[t("settings.conflict.hint")]} />
      <RecordCard
        reference={getItemKind(item)}
        title={getItemLabel(item)}
        facts={[
          { icon: "schedule", text: t("settings.conflict.savedAt", { time: formatDateTime(serverRecord.updatedAt) }) },
        ]}
      />
      <Section title={t("settings.conflict.differences")} gap="lg">
        {differences.length === 0 && <Text color="textSecondary">{t("settings.conflict.noDifferences")}</Text>}
        {differences.map(({ label, from, to }, index) => (
          <Column key={index} gap="xs">
            <Text variant="label">{label}</Text>
            <Row align="stretch" isWrapping>
              <ValueBox label={t("settings.conflict.serverValue")} value={from ?? "—"} tone="neutral" />
              <ValueBox label={t("settings.conflict.draftValue")} value={to} tone="info" />
            </Row>
          </Column>
        ))}
      </Section>
      <ChangeContent title={t("settings.conflict.keptChanges")} item={item} diff={keptDiff} />
    </Page>
  );
}

export function ConflictScreen({ route }: ScreenProps<"Conflict">): ReactElement {
  const { actionId } = route.params;
  const query = useCacheQuery(["findConflict", actionId], async (context) => {
    const change = await findPendingChange(context, actionId);
    return { change, conflict: change && (await findConflict(context, change.mainItem.position)) };
  });
  return (
    <QueryView query={query}>
      {({ change, conflict }) =>
        conflict ? <ConflictDetail conflict={conflict} /> : <PendingChangeDetail change={change} />
      }
    </QueryView>
  );
}
