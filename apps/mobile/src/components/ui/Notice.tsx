import type { ReactElement } from "react";

import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { radius, spacing, useColors, type Tone } from "../../theme";

const ICON_BY_TONE: Partial<Record<Tone, IconName>> = {
  warning: "warning-amber",
  danger: "error-outline",
  success: "check-circle-outline",
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  /** With no message, nothing is shown. */
  messages: string[];
  action?: { label: string; onPress: () => unknown };
}

/** A tinted box, such as the amber list of what a blocked action still needs. */
export function Notice({ tone, title, messages, action }: NoticeProps): ReactElement | null {
  const { fill } = useColors().tones[tone];
  if (messages.length === 0) {
    return null;
  }
  return (
    <Row
      align="flex-start"
      aria-live="polite"
      style={{ padding: spacing.md, borderRadius: radius.card, backgroundColor: fill }}
    >
      <Icon name={ICON_BY_TONE[tone] ?? "info-outline"} color={tone} />
      <Column isFlexible gap="xs">
        {!!title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {messages.map((message) => (
          <Text key={message} variant="small" color={tone}>
            {message}
          </Text>
        ))}
        {action && (
          <Touchable onPress={() => action.onPress()} style={{ justifyContent: "center" }}>
            <Text variant="label" color={tone} style={{ textDecorationLine: "underline" }}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}
