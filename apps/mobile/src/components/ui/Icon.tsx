import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { useNamedColor, type ColorName } from "./Text";
import { radius, spacing, useColors, type Tone } from "../../theme";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = "textSecondary" }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={useNamedColor(color)} aria-hidden />;
}

/** An icon in a tinted square. */
export function IconTile({ name, tone }: { name: IconName; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        padding: spacing.sm,
        borderRadius: radius.card,
        backgroundColor: tone ? colors.tones[tone].fill : colors.primaryTint,
      }}
    >
      <Icon name={name} color={tone ?? "primary"} />
    </View>
  );
}
