import { createSwitch } from "@gluestack-ui/core/switch/creator";
import type { ReactElement } from "react";
import { Switch as NativeSwitch } from "react-native";

import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, spacing, useColors } from "../../theme";

const BaseSwitch = createSwitch({ Root: NativeSwitch });

interface SwitchProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  isDisabled?: boolean;
}

export function Switch({ label, description, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column isFlexible>
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      <BaseSwitch
        aria-label={label}
        value={isOn}
        onToggle={onChange}
        isDisabled={isDisabled}
        hitSlop={spacing.sm}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onHeader}
      />
    </Row>
  );
}
