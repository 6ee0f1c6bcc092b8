import { getAssetCategoryName, getImpliedCondition, type Activity, type RoundEntry } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Column, Icon, Notice, Row, SectionLabel, Sheet, Text } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAsyncAction, useCommand } from "../../hooks/useCommand";
import { useConfirm } from "../../hooks/useConfirm";
import { useCurrentLocation } from "../../hooks/useCurrentLocation";
import { useLanguage } from "../../hooks/useFormatter";
import { recordRoundResult } from "../../services/rounds/commands";

interface AnswerSheetProps {
  round: Activity;
  entry: RoundEntry;
  /** An asset whose label was just read cannot be missing. */
  isScanned: boolean;
  onClose: () => void;
}

function InspectionSummary({
  round,
  entry: { asset, survey },
}: Pick<AnswerSheetProps, "round" | "entry">): ReactElement {
  const { t } = useTranslation();
  const categoryName = getAssetCategoryName(asset.category, useLanguage());
  return (
    <Column gap="sm">
      <Text color="textSecondary">{[asset.name ?? categoryName, asset.position].filter(Boolean).join(" · ")}</Text>
      {survey?.result && (
        <Notice
          tone="info"
          messages={[t("field.round.alreadyRecorded", { result: t(`values.status.${survey.result}`) })]}
        />
      )}
      {getImpliedCondition(asset, "passed") !== asset.condition && (
        <Notice
          tone="warning"
          messages={[t("field.round.conditionWillChange", { condition: t(`values.status.${asset.condition}`) })]}
        />
      )}
      {round.checklistItems.length > 0 && <SectionLabel title={t("field.round.itemsToCheck")} />}
      {round.checklistItems.map((item) => (
        <Row key={item.id} align="flex-start">
          <Icon name="arrow-right" color="primary" />
          <Text>{item.text}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** Records one asset's result. Passing takes one tap; a failure, notes and photos go through the survey form. */
export function AnswerSheet({ round, entry, isScanned, onClose }: AnswerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const { coordinates } = useCurrentLocation();
  const runRecordResult = useCommand(recordRoundResult);
  const { id: assetId, code } = entry.asset;

  const saveAction = useAsyncAction(async (result: "passed" | "not_found") => {
    if (await runRecordResult({ ...coordinates, assetId, activityId: round.id, result })) {
      showToast("success", `${code}: ${t(`values.status.${result}`)}`);
      onClose();
    }
  });

  async function confirmNotFound(): Promise<void> {
    const confirmation = {
      title: t("field.round.notFoundTitle", { code }),
      message: t("field.survey.nonConformityHint"),
      confirmLabel: t("values.status.not_found"),
    };
    if (await requestConfirmation(confirmation)) {
      await saveAction.run("not_found");
    }
  }

  function openSurveyForm(result: "passed" | "failed"): void {
    onClose();
    navigation.navigate("SurveyForm", { assetId, round: { activityId: round.id, result } });
  }

  const footer = (
    <Column gap="sm">
      <Button label={t("field.round.addDetails")} variant="link" onPress={() => openSurveyForm("passed")} />
      <Row isWrapping>
        {!isScanned && (
          <Button label={t("values.status.not_found")} variant="secondary" isFlexible onPress={confirmNotFound} />
        )}
        <Button
          label={t("values.status.failed")}
          variant="danger"
          isFlexible
          onPress={() => openSurveyForm("failed")}
        />
      </Row>
      <Button label={t("field.round.passAll")} icon="check" onPress={() => saveAction.run("passed")} />
    </Column>
  );
  return (
    <Sheet title={code} onClose={onClose} footer={footer}>
      <InspectionSummary round={round} entry={entry} />
    </Sheet>
  );
}
