import type { ImportEntityType, ImportResult } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutcomeCounts } from "./OutcomeCounts";
import { NewRecordSections } from "./PreviewSections";
import { RowErrorSection } from "./RowErrorSection";
import { StepHeader } from "./StepHeader";
import { Page } from "../../components/layout";
import { Button, Notice, Row } from "../../components/ui";
import { useAppNavigation } from "../../hooks/useAppNavigation";

interface ResultStepProps {
  entityType: ImportEntityType;
  result: ImportResult;
  onShowPreview: () => void;
}

function ResultFooter({ entityType }: { entityType: ImportEntityType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openListByEntityType: Record<ImportEntityType, () => void> = {
    members: () => navigation.replace("Organization", { tab: "people" }),
    sites: () => navigation.replace("SiteList"),
    assets: () => navigation.replace("AssetList"),
    activities: () => navigation.replace("ActivityList"),
  };
  return (
    <Row isWrapping>
      <Button
        label={t("imports.result.openList")}
        variant="secondary"
        isFlexible
        onPress={openListByEntityType[entityType]}
      />
      <Button label={t("common.done")} isFlexible onPress={navigation.goBack} />
    </Row>
  );
}

export function ResultStep({ entityType, result, onShowPreview }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  if (!result.isApplied) {
    return (
      <Page footer={<Button label={t("imports.mapping.showPreview")} onPress={onShowPreview} />}>
        <StepHeader step="run" />
        <Notice tone="warning" messages={[t("imports.result.notApplied")]} />
        <RowErrorSection result={result} />
      </Page>
    );
  }
  return (
    <Page footer={<ResultFooter entityType={entityType} />}>
      <StepHeader step="run" />
      <Notice tone="success" messages={[t("imports.result.finished")]} />
      <OutcomeCounts result={result} />
      <RowErrorSection result={result} />
      <NewRecordSections newRecords={result.newRecords} />
    </Page>
  );
}
