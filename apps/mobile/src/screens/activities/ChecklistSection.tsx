import {
  checklistOutcomeSchema,
  isActivityFinished,
  type Activity,
  type ChecklistItem,
  type ChecklistOutcome,
} from "@ottempera/domain";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { OptionSheet } from "../../components/fields";
import { Badge, Checkbox, Column, Icon, ListRow, Row, Section, StatusBadge, Touchable } from "../../components/ui";
import { useCommand } from "../../hooks/useCommand";
import { useHasLargeText } from "../../hooks/useHasLargeText";
import { answerChecklistItem } from "../../services/activities/commands";

// Memoized, and queries keep unchanged items identical, so a tap renders its own row alone.
const AnswerRow = memo(function AnswerRow({
  activityId,
  item,
}: {
  activityId: string;
  item: ChecklistItem;
}): ReactElement {
  const { t } = useTranslation();
  const runAnswer = useCommand(answerChecklistItem);
  const [isChoosingOutcome, setIsChoosingOutcome] = useState(false);
  const outcomeOptions = checklistOutcomeSchema.options.map((value) => ({
    value,
    label: t(`values.status.${value}`),
    description: value === "failed" ? t("activities.checklist.failedHint") : undefined,
  }));
  const isOutcomeBelow = useHasLargeText() && item.outcome !== null;
  return (
    <Row isWrapping={isOutcomeBelow} justify="flex-end" style={styles.row}>
      <Column style={isOutcomeBelow ? styles.fullLine : styles.sharedLine}>
        <Checkbox
          label={item.text}
          description={item.mandatory ? t("activities.checklist.mandatory") : undefined}
          isChecked={item.checked}
          onChange={(isChecked) => runAnswer(activityId, item.id, isChecked ? "passed" : null)}
        />
      </Column>
      <Touchable
        aria-label={t("activities.checklist.outcome", { item: item.text })}
        aria-valuetext={item.outcome ? t(`values.status.${item.outcome}`) : undefined}
        onPress={() => setIsChoosingOutcome(true)}
        style={styles.outcomeButton}
      >
        {item.outcome && <StatusBadge status={item.outcome} />}
        <Icon name="expand-more" />
      </Touchable>
      {isChoosingOutcome && (
        <OptionSheet
          title={item.text}
          source={outcomeOptions}
          selectedValues={item.outcome ? [item.outcome] : []}
          onSelect={(outcome) => void runAnswer(activityId, item.id, outcome as ChecklistOutcome)}
          onClose={() => setIsChoosingOutcome(false)}
        />
      )}
    </Row>
  );
});

export function ChecklistSection({
  activity,
  isEditable,
}: {
  activity: Activity;
  isEditable: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const items = activity.checklistItems;
  if (items.length === 0) {
    return null;
  }
  const progress = t("activities.checklist.progress", {
    checkedCount: items.filter((item) => item.checked).length,
    itemCount: items.length,
  });
  return (
    <Section title={t("activities.checklist.title")} detail={progress}>
      {items.map((item) =>
        isEditable ? (
          <AnswerRow key={item.id} activityId={activity.id} item={item} />
        ) : (
          <ListRow
            key={item.id}
            title={item.text}
            description={item.mandatory ? t("activities.checklist.mandatory") : null}
            accessory={
              item.outcome ? (
                <StatusBadge status={item.outcome} />
              ) : (
                isActivityFinished(activity) && <Badge label={t("activities.checklist.notChecked")} tone="neutral" />
              )
            }
          />
        ),
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  sharedLine: { flex: 1 },
  fullLine: { width: "100%" },
  outcomeButton: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
});
