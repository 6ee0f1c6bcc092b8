import { createInput } from "@gluestack-ui/core/input/creator";
import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { IconButton } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { CONTROL_HEIGHT, createStyles, radius, spacing, typography, useColors } from "../../theme";

const BaseInput = createInput({ Root: View, Input: TextInput, Slot: Touchable, Icon });

export interface InputProps extends Omit<TextInputProps, "style"> {
  label: string;
  icon?: IconName;
  /** A control at the end of the field, such as a scan button. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, accessory, isInvalid = false, ref, ...props }: InputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <BaseInput isInvalid={isInvalid} style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <BaseInput.Input
        // "Next" moves the focus, and the keyboard must not close in between.
        submitBehavior={props.enterKeyHint === "next" ? "submit" : undefined}
        {...props}
        // gluestack types the forwarded ref as the props of the input.
        ref={ref as Ref<TextInputProps>}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {accessory}
    </BaseInput>
  );
}

export interface SearchInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Shown while the field is empty. */
  accessory?: ReactNode;
}

export function SearchInput({ value, onChangeText, accessory }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      label={t("common.search")}
      placeholder={t("common.search")}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      accessory={
        value === "" ? (
          accessory
        ) : (
          <IconButton icon="close" label={t("common.clear")} onPress={() => onChangeText("")} />
        )
      }
    />
  );
}

export const useInputStyles = createStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.border}` },
  invalid: { borderColor: colors.tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 2 * CONTROL_HEIGHT, verticalAlign: "top" },
}));
