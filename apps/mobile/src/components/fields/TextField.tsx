import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton, Input, type InputProps } from "../ui";
import { FieldFrame, type FieldProps } from "./FieldFrame";

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<InputProps, "value" | "onChangeText"> {
  /** Converts the typed text to the form's value. */
  parseText?: (text: string) => unknown;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired,
  parseText = (text) => text,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} isRequired={isRequired} error={fieldState.error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        isInvalid={fieldState.invalid}
        value={String(value ?? "")}
        onChangeText={(text) => onChange(parseText(text))}
      />
    </FieldFrame>
  );
}

/** For a nullable value: blank text is null. */
export function OptionalTextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  return <TextField {...props} parseText={(text) => (text.trim() === "" ? null : text)} />;
}

/** Blank text is null. Other text that is not a whole number stays as typed, for the schema to refuse. */
function parseInteger(text: string): number | string | null {
  if (text === "") {
    return null;
  }
  return /^\d{1,9}$/.test(text) ? Number(text) : text;
}

export function IntegerField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <TextField {...props} inputMode="numeric" parseText={parseInteger} />;
}

export function EmailField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  return <TextField {...props} inputMode="email" autoCapitalize="none" autoCorrect={false} />;
}

export function PasswordField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? "visibility-off" : "visibility"}
      label={t(isVisible ? "auth.hidePassword" : "auth.showPassword")}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField {...props} secureTextEntry={!isVisible} autoCapitalize="none" autoCorrect={false} accessory={toggle} />
  );
}
