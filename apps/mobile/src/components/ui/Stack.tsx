import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "../../theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, isFlexible = false, style, ...props }: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: gap && spacing[gap], alignItems: align, flex: isFlexible ? 1 : undefined }, style]}
    />
  );
}

interface RowProps extends StackProps {
  justify?: ViewStyle["justifyContent"];
  isWrapping?: boolean;
}

export function Row({
  gap = "sm",
  align = "center",
  justify,
  isWrapping = false,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: "row", justifyContent: justify, flexWrap: isWrapping ? "wrap" : "nowrap" }, style]}
    />
  );
}
