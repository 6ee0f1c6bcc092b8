import type { CalendarDate } from "@ottempera/domain";
import { useContext, useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { FieldFrame, PickerButton, type FieldProps } from "./FieldFrame";
import { useProfile } from "../../hooks/useAccount";
import { useFormatter, useLanguage } from "../../hooks/useFormatter";
import { useAdapters } from "../../hooks/useRuntime";
import { ColorSchemeContext } from "../../theme";

/** The value is a calendar date. Unless the field is required, it can be cleared to null. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { today } = useProfile();
  const { formatDate } = useFormatter();
  const language = useLanguage();
  const colorScheme = useContext(ColorSchemeContext);
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const date: CalendarDate | undefined = field.value ?? undefined;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function selectDate(selectedDate: CalendarDate | null): void {
    setIsOpen(false);
    field.onChange(selectedDate);
  }

  return (
    <FieldFrame {...labelProps} error={fieldState.error?.message}>
      <PickerButton
        label={labelProps.label}
        valueText={date && formatDate(date)}
        icon="event"
        isInvalid={fieldState.invalid}
        onPress={togglePicker}
        onClear={labelProps.isRequired ? undefined : () => selectDate(null)}
      />
      {isOpen && (
        <DatePicker
          value={date ?? today}
          language={language}
          colorScheme={colorScheme}
          confirmLabel={t("common.done")}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
