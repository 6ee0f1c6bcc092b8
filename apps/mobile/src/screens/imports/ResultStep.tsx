import type { ImportResult } from "@ottempera/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutcomeCounts } from "./OutcomeCounts";
import { NewRecordSections } from "./PreviewSections";
import { RowErrorSection } from "./RowErrorSection";
import { StepHeader } from "./StepHeader";
import { Page } from "../../components/layout";
import { Button, Notice } from "../../components/ui";

interface ResultStepProps {
  result: ImportResult;
  onDone: () => void;
  onShowPreview: () => void;
}

export function ResultStep({ result, onDone, onShowPreview }: ResultStepProps): ReactElement {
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
    <Page footer={<Button label={t("common.done")} onPress={onDone} />}>
      <StepHeader step="run" />
      <Notice tone="success" messages={[t("imports.result.finished")]} />
      <OutcomeCounts result={result} />
      <RowErrorSection result={result} />
      <NewRecordSections newRecords={result.newRecords} />
    </Page>
  );
}
