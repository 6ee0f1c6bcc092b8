import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { typography, useColors, type Colors, type Tone } from "../../theme";

/** A color token, or a tone for its text color. */
export type ColorName = Exclude<keyof Colors, "tones"> | Tone;

export function useNamedColor(name: ColorName): string {
  const { tones, ...colors } = useColors();
  return name in tones ? tones[name as Tone].text : colors[name as keyof typeof colors];
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const baseStyle = {
    color: useNamedColor(color),
    flexShrink: 1,
    textAlign: isCentered ? "center" : undefined,
  } as const;
  return <NativeText {...props} style={[typography[variant], baseStyle, style]} />;
}
