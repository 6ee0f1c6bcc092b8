import type { ImportField } from "@ottempera/domain";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FixedValueSheet } from "./FixedValueSheet";
import { OptionSheet, useSelectionText, type OptionSource } from "../../components/fields";
import { ActionSheet, Badge, ListRow, type Action } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import type { Option } from "../../services/options";

/** Where a field's values come from: columns, a fixed value or, with neither, nowhere. */
export interface FieldSource {
  columns: string[];
  fixedValue?: string;
}

interface FieldSourceRowProps {
  field: ImportField;
  source: FieldSource;
  isMissing: boolean;
  /** Each column of the file, described by an example of its values. */
  columnOptions: Option[];
  valueSource: OptionSource | undefined;
  onChange: (source: FieldSource) => void;
}

function useSourceDescription({ field, source, columnOptions, valueSource }: FieldSourceRowProps): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { columns, fixedValue } = source;
  const selectionText = useSelectionText(valueSource ?? [], fixedValue ? [fixedValue] : []);
  if (fixedValue) {
    return t("imports.mapping.fixedSource", {
      value: field === "dueDate" ? formatDate(fixedValue) : selectionText || fixedValue,
    });
  }
  if (columns.length === 0) {
    return t("imports.mapping.notImported");
  }
  const columnText = t("imports.mapping.columnSource", { columns: columns.join(" + ") });
  const examples = columns.map((column) => columnOptions.find(({ value }) => value === column)?.description);
  const exampleText = examples.filter(Boolean).join(" ");
  return exampleText ? `${columnText}\n${t("imports.mapping.example", { text: exampleText })}` : columnText;
}

export function FieldSourceRow(props: FieldSourceRowProps): ReactElement {
  const { field, source, isMissing, columnOptions, valueSource, onChange } = props;
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"actions" | "columns" | "options" | "text" | null>(null);
  const description = useSourceDescription(props);
  const title = t(`imports.fields.${field}`);
  const closeSheet = (): void => setOpenSheet(null);
  const setFixedValue = (fixedValue: string): void => onChange({ columns: [], fixedValue });

  function toggleColumn(column: string): void {
    const { columns } = source;
    onChange({
      columns: columns.includes(column) ? columns.filter((other) => other !== column) : [...columns, column],
    });
  }

  const actions: (Action | undefined)[] = [
    { label: t("imports.mapping.chooseColumns"), icon: "view-column", onPress: () => setOpenSheet("columns") },
    valueSource && {
      label: t("imports.mapping.selectFixedValue"),
      icon: "list",
      onPress: () => setOpenSheet("options"),
    },
    { label: t("imports.mapping.typeFixedValue"), icon: "edit", onPress: () => setOpenSheet("text") },
    { label: t("imports.mapping.leaveOut"), icon: "block", onPress: () => onChange({ columns: [] }) },
  ];
  return (
    <>
      <ListRow
        title={title}
        description={isMissing ? null : description}
        accessory={isMissing && <Badge label={t("imports.mapping.missing")} tone="warning" />}
        onPress={() => setOpenSheet("actions")}
      />
      {openSheet === "actions" && (
        <ActionSheet title={title} actions={actions.filter((action) => action !== undefined)} onClose={closeSheet} />
      )}
      {openSheet === "columns" && (
        <OptionSheet
          title={title}
          source={columnOptions}
          selectedValues={source.columns}
          isMultiple
          onSelect={toggleColumn}
          onClose={closeSheet}
        />
      )}
      {openSheet === "options" && valueSource && (
        <OptionSheet
          title={title}
          source={valueSource}
          selectedValues={[source.fixedValue ?? ""]}
          onSelect={setFixedValue}
          onClose={closeSheet}
        />
      )}
      {openSheet === "text" && <FixedValueSheet field={field} onSubmit={setFixedValue} onClose={closeSheet} />}
    </>
  );
}
