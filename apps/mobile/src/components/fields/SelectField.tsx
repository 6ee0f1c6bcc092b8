import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import type { Option } from "../../services/options";
import { Chip, Row } from "../ui";
import { FieldFrame, PickerButton, type FieldProps } from "./FieldFrame";
import { OptionSheet, useSelectionText, type OptionSource } from "./OptionSheet";

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  source: OptionSource;
  /** The value is an array. */
  isMultiple?: boolean;
  /** The value can be cleared to null. */
  isNullable?: boolean;
  onSelect?: (value: string | null) => void;
}

/** Opens a searchable bottom sheet. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  source,
  isMultiple = false,
  isNullable = false,
  onSelect,
  ...labelProps
}: SelectFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: string[] = [field.value ?? []].flat();
  const valueText = useSelectionText(source, selectedValues);

  function selectValue(value: string | null): void {
    field.onChange(value);
    onSelect?.(value);
  }

  function toggleValue(value: string): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selected) => selected !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        valueText={valueText}
        icon="expand-more"
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isNullable ? () => selectValue(null) : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={labelProps.label}
          source={source}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          onSelect={isMultiple ? toggleValue : selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** A few short options, all in view and one tap away. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  onSelect,
  ...labelProps
}: FieldProps<Values> & { options: Option[]; onSelect?: (value: string) => void }): ReactElement {
  const { field, fieldState } = useController({ control, name });

  function selectValue(value: string): void {
    field.onChange(value);
    onSelect?.(value);
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <Row isWrapping style={{ rowGap: 0 }}>
        {options.map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={field.value === value} onPress={() => selectValue(value)} />
        ))}
      </Row>
    </FieldFrame>
  );
}
