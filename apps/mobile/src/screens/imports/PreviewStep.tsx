import type { ImportResult, ImportSettings } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutcomeCounts } from "./OutcomeCounts";
import { NewRecordSections, SampleRowSection } from "./PreviewSections";
import { RowErrorSection } from "./RowErrorSection";
import { StepHeader } from "./StepHeader";
import { ValueMappingSection } from "./ValueMappingSection";
import { Page } from "../../components/layout";
import { Button, Notice, Row, Switch } from "../../components/ui";
import { showToast } from "../../hooks/toast";
import { useLeaveConfirmation } from "../../hooks/useLeaveConfirmation";
import type { FileImport } from "../../services/imports/fileImport";

interface PreviewStepProps {
  fileImport: FileImport;
  preview: ImportResult;
  onChangeSettings: (changes: ImportSettings) => void;
  onBack: () => void;
  onRun: (skipInvalidRows: boolean) => void;
}

export function PreviewStep({ fileImport, preview, onChangeSettings, onBack, onRun }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [valueMappings, setValueMappings] = useState(fileImport.valueMappings);
  const [skipInvalidRows, setSkipInvalidRows] = useState(false);
  const isOutdated = valueMappings !== fileImport.valueMappings;
  const hasChanges = preview.createdCount + preview.updatedCount > 0;
  const hasErrors = preview.invalidRowCount > 0;
  useLeaveConfirmation((fileImport.mapping ?? valueMappings) !== undefined);

  function returnToMapping(): void {
    onChangeSettings({ valueMappings });
    onBack();
  }

  function startRun(): void {
    if (!hasChanges) {
      showToast("error", t("imports.preview.nothingToImport"));
    } else if (hasErrors && !skipInvalidRows) {
      showToast("error", t("imports.preview.blocked"));
    } else {
      onRun(skipInvalidRows);
    }
  }

  const footer = (
    <>
      {hasErrors && hasChanges && !isOutdated && (
        <Switch
          label={t("imports.preview.skipInvalidRows", { count: preview.invalidRowCount })}
          isOn={skipInvalidRows}
          onChange={setSkipInvalidRows}
        />
      )}
      <Row isWrapping>
        <Button
          label={t("imports.preview.columns")}
          isFlexible
          icon="chevron-left"
          variant="secondary"
          onPress={returnToMapping}
        />
        {isOutdated ? (
          <Button
            label={t("imports.mapping.showPreview")}
            isFlexible
            onPress={() => onChangeSettings({ valueMappings })}
          />
        ) : (
          <Button label={t("imports.import")} isFlexible onPress={startRun} />
        )}
      </Row>
    </>
  );
  return (
    <Page footer={footer}>
      <StepHeader step="preview" />
      <OutcomeCounts result={preview} />
      {!hasChanges && <Notice tone="info" messages={[t("imports.preview.nothingToImport")]} />}
      {fileImport.entityType === "members" && preview.createdCount > 0 && (
        <Notice tone="info" messages={[t("imports.preview.invitations")]} />
      )}
      <ValueMappingSection preview={preview} valueMappings={valueMappings} onChange={setValueMappings} />
      <RowErrorSection result={preview} />
      <NewRecordSections newRecords={preview.newRecords} />
      <SampleRowSection sampleRows={preview.sampleRows} />
    </Page>
  );
}
