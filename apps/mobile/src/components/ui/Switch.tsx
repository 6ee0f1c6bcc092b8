import { createSwitch } from "@gluestack-ui/core/switch/creator";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch as NativeSwitch } from "react-native";

import { Row } from "./Stack";
import { Text } from "./Text";
import { MIN_TOUCH_SIZE, useColors } from "../../theme";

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
    <Row gap="md">
      {/* The text extends the touch target. A screen reader finds it on the switch. */}
      <Pressable aria-hidden tabIndex={-1} disabled={isDisabled} onPress={() => onChange(!isOn)} style={styles.text}>
        <Text>{label}</Text>
        {!!description && (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        )}
      </Pressable>
      <BaseSwitch
        // The native switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={description}
        value={isOn}
        onToggle={onChange}
        isDisabled={isDisabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onHeader}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
