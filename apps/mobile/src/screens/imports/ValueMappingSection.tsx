import type { ImportField, ImportResult, ImportSettings } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useValueSources } from "./useValueSources";
import { OptionSheet, useSelectionText, type OptionSource } from "../../components/fields";
import { ListRow, Section } from "../../components/ui";

/** The next preview lists further values, once these are matched. */
const MAX_UNMATCHED_VALUES_PER_FIELD = 20;

type ValueMappings = NonNullable<ImportSettings["valueMappings"]>;

interface ValueMappingRowProps {
  field: ImportField;
  value: string;
  replacement: string | undefined;
  source: OptionSource;
  onSelect: (replacement: string) => void;
}

function ValueMappingRow({ field, value, replacement, source, onSelect }: ValueMappingRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = replacement ? [replacement] : [];
  const replacementText = useSelectionText(source, selectedValues);
  const isOptional = field === "category";
  const prompt = isOptional
    ? t("imports.preview.customCategory")
    : t("imports.preview.unknownValue", { field: t(`imports.fields.${field}`) });
  const promptTone = isOptional ? "neutral" : "warning";
  return (
    <>
      <ListRow
        title={value}
        description={replacementText ? t("imports.preview.mappedValue", { value: replacementText }) : prompt}
        icon={replacement ? "check" : "help-outline"}
        tone={replacement ? "success" : promptTone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={value}
          source={source}
          selectedValues={selectedValues}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function listUnmatchedValues({ rowErrors, customCategories }: ImportResult, field: ImportField): string[] {
  const errors = rowErrors.filter(
    (error) =>
      error.field === field &&
      ["import_value_unknown", "import_value_ambiguous", "import_unit_forbidden"].includes(error.code),
  );
  const values = field === "category" ? customCategories : errors.map((error) => error.value);
  return [...new Set(values)].slice(0, MAX_UNMATCHED_VALUES_PER_FIELD);
}

interface ValueMappingSectionProps {
  preview: ImportResult;
  valueMappings: ValueMappings | undefined;
  onChange: (valueMappings: ValueMappings) => void;
}

/** Lists the cell values that the server did not recognize, and those that the user has already matched. */
export function ValueMappingSection({
  preview,
  valueMappings,
  onChange,
}: ValueMappingSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const valueSources = useValueSources();

  function renderValues(field: ImportField): ReactElement[] {
    const source = valueSources[field];
    if (!source) {
      return [];
    }
    const replacements = new Map(Object.entries(valueMappings?.[field] ?? {}));
    const values = new Set([...listUnmatchedValues(preview, field), ...replacements.keys()]);
    return [...values].map((value) => (
      <ValueMappingRow
        key={`${field}-${value}`}
        field={field}
        value={value}
        replacement={replacements.get(value)}
        source={source}
        onSelect={(replacement) =>
          onChange({ ...valueMappings, [field]: { ...valueMappings?.[field], [value]: replacement } })
        }
      />
    ));
  }

  const rows = (Object.keys(preview.mapping) as ImportField[]).flatMap(renderValues);
  return rows.length > 0 ? <Section title={t("imports.preview.values")}>{rows}</Section> : null;
}
