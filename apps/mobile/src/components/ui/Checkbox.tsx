import { createCheckbox } from "@gluestack-ui/core/checkbox/creator";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { spacing } from "../../theme";

const BaseCheckbox = createCheckbox({ Root: Touchable, Indicator: View, Icon, Label: Text, Group: View });

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <BaseCheckbox
      value={label}
      aria-label={label}
      accessibilityHint={description}
      isChecked={isChecked}
      onChange={onChange}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "check-box" : "check-box-outline-blank"}
        size={26}
        color={isChecked ? "primary" : "inputBorder"}
      />
      <Column isFlexible>
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </BaseCheckbox>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.sm },
});
