import { createButton } from "@gluestack-ui/core/button/creator";
import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text, useNamedColor, type ColorName } from "./Text";
import { Touchable } from "./Touchable";
import { CONTROL_HEIGHT, createStyles, radius, spacing } from "../../theme";

const BaseButton = createButton({ Root: Touchable, Text, Icon, Spinner: ActivityIndicator, Group: View });

const CONTENT_COLOR_BY_VARIANT = {
  primary: "onPrimary",
  secondary: "primary",
  danger: "danger",
  link: "primary",
} as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLOR_BY_VARIANT;
  icon?: IconName;
  isLoading?: boolean;
  /** In a row, shares the width with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isFlexible = false,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLOR_BY_VARIANT[variant];
  const spinnerColor = useNamedColor(color);
  return (
    <BaseButton
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isLoading ? <ActivityIndicator color={spinnerColor} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} isCentered>
        {label}
      </Text>
    </BaseButton>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "textSecondary",
  isFilled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <BaseButton
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.iconButton, isFilled && [styles.primary, styles.filledIconButton]]}
    >
      <Icon name={icon} size={24} color={isFilled ? "onPrimary" : color} />
    </BaseButton>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.tones.danger.fill },
  link: {},
  iconButton: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
  filledIconButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
