import type { ReactElement, ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Column, Icon, IconButton, Text, Touchable, useInputStyles, type IconName } from "../ui";

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isRequired?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends FieldLabelProps {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  isRequired,
  error,
  children,
}: FieldLabelProps & { error?: string; children: ReactNode }): ReactElement {
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {label}
        {isRequired && (
          <Text variant="label" color="danger">
            {" *"}
          </Text>
        )}
      </Text>
      {children}
      {!!message && (
        <Text variant="small" color={error ? "danger" : "textSecondary"} aria-live="polite">
          {message}
        </Text>
      )}
    </Column>
  );
}

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: IconName;
  isInvalid?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon,
  isInvalid = false,
  onPress,
  onClear,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const isClearable = !!valueText && onClear !== undefined;
  return (
    <View style={[inputStyles.frame, isInvalid && inputStyles.invalid]}>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={onPress} style={styles.button}>
        <Text color={valueText ? "text" : "textSecondary"} numberOfLines={3} style={styles.value}>
          {valueText || t("common.select")}
        </Text>
        {!isClearable && <Icon name={icon} />}
      </Touchable>
      {isClearable && <IconButton icon="close" label={t("common.removeItem", { name: valueText })} onPress={onClear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
