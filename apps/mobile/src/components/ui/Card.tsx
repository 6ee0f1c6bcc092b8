import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { createStyles, radius, spacing } from "../../theme";

interface CardProps {
  gap?: keyof typeof spacing;
  onPress?: () => unknown;
  /** For a card that can be tapped; by default a screen reader reads its content. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ gap, onPress, label, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={label}
      onPress={onPress && (() => onPress())}
      style={[styles.card, { gap: gap && spacing[gap] }, style]}
    >
      {children}
    </Container>
  );
}

interface SectionLabelProps {
  title: string;
  /** A short fact at the end of the line, such as a count. */
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={{ rowGap: 0 }}>
      <Text variant="section" color="textSecondary" role="heading">
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

/** A card under a small uppercase label. */
export function Section({
  title,
  detail,
  gap,
  children,
}: SectionLabelProps & Pick<CardProps, "gap" | "children">): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel title={title} detail={detail} />
      <Card gap={gap}>{children}</Card>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
