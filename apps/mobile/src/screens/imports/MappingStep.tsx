import {
  IMPORT_FIELDS,
  MAX_HEADER_ROW,
  REQUIRED_IMPORT_FIELDS,
  type ImportField,
  type ImportResult,
  type ImportSettings,
} from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldSourceRow, type FieldSource } from "./FieldSourceRow";
import { StepHeader } from "./StepHeader";
import { useValueSources } from "./useValueSources";
import { OptionSheet } from "../../components/fields";
import { Page } from "../../components/layout";
import { Button, Card, DetailRow, ListRow, Section } from "../../components/ui";
import { useLeaveConfirmation } from "../../hooks/useLeaveConfirmation";
import type { FileImport } from "../../services/imports/fileImport";

interface MappingStepProps {
  fileImport: FileImport;
  preview: ImportResult;
  onSelectHeaderRow: (headerRow: number) => void;
  /** Receives the settings that the user changed. */
  onSubmit: (changes: ImportSettings) => void;
}

function HeaderRowPicker({
  headerRow,
  onSelect,
}: {
  headerRow: number;
  onSelect: (row: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const rows = Array.from({ length: MAX_HEADER_ROW }, (_, index) => index + 1);
  return (
    <>
      <DetailRow
        label={t("imports.mapping.headerRow")}
        value={t("imports.rowNumber", { row: headerRow })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("imports.mapping.headerRow")}
          source={rows.map((row) => ({ value: String(row), label: t("imports.rowNumber", { row }) }))}
          selectedValues={[String(headerRow)]}
          onSelect={(value) => onSelect(Number(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function MappingStep({ fileImport, preview, onSelectHeaderRow, onSubmit }: MappingStepProps): ReactElement {
  const { t } = useTranslation();
  const valueSources = useValueSources();
  const [changes, setChanges] = useState<ImportSettings>({});
  const { mapping = preview.mapping, fixedValues = fileImport.fixedValues } = changes;
  const requiredFields = REQUIRED_IMPORT_FIELDS[fileImport.entityType];
  const optionalFields = IMPORT_FIELDS[fileImport.entityType].filter((field) => !requiredFields.includes(field));
  const ignoredColumns = preview.columns.filter((column) => !Object.values(mapping).flat().includes(column));
  const columnOptions = preview.columns.map((column, index) => ({
    value: column,
    label: column,
    description: preview.columnExamples[index],
  }));
  useLeaveConfirmation((changes.mapping ?? fileImport.mapping ?? fileImport.valueMappings) !== undefined);

  function setSource(field: ImportField, { columns, fixedValue }: FieldSource): void {
    setChanges({ mapping: { ...mapping, [field]: columns }, fixedValues: { ...fixedValues, [field]: fixedValue } });
  }

  function renderField(field: ImportField): ReactElement {
    const source = { columns: mapping[field] ?? [], fixedValue: fixedValues?.[field] };
    return (
      <FieldSourceRow
        key={field}
        field={field}
        source={source}
        isMissing={requiredFields.includes(field) && source.columns.length === 0 && !source.fixedValue}
        columnOptions={columnOptions}
        valueSource={valueSources[field]}
        onChange={(nextSource) => setSource(field, nextSource)}
      />
    );
  }

  return (
    <Page footer={<Button label={t("imports.mapping.showPreview")} onPress={() => onSubmit(changes)} />}>
      <StepHeader step="mapping" />
      <Card>
        <ListRow
          icon="description"
          title={fileImport.file.fileName}
          description={t("imports.mapping.rowCount", { count: preview.rowCount })}
        />
        <HeaderRowPicker headerRow={preview.headerRow} onSelect={onSelectHeaderRow} />
        <DetailRow label={t("imports.mapping.ignoredColumns")} value={ignoredColumns.join(", ")} />
      </Card>
      <Section title={t("imports.mapping.requiredFields")}>{requiredFields.map(renderField)}</Section>
      <Section title={t("imports.mapping.optionalFields")}>{optionalFields.map(renderField)}</Section>
    </Page>
  );
}
