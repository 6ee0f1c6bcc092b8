import type { ReactElement, ReactNode } from "react";

import { spacing } from "../../theme";
import { Card, Icon, Row, Text, type ColorName, type IconName } from "../ui";

/** A fact without text is omitted. */
export interface Fact {
  icon: IconName;
  text: string | null | undefined;
  color?: ColorName;
}

interface RecordCardProps {
  /** A short line above the title, such as `PR-2027-0042`. */
  reference?: string | null;
  badges?: ReactNode;
  title: string;
  facts?: Fact[];
  /** With `onPress` the card is a list item; without, it is the header of a detail screen. */
  onPress?: () => unknown;
  children?: ReactNode;
}

export function RecordCard({ reference, badges, title, facts = [], onPress, children }: RecordCardProps): ReactElement {
  const visibleFacts = facts.filter((fact) => fact.text);
  return (
    <Card gap="sm" onPress={onPress}>
      {!!(reference || badges) && (
        <Row justify="space-between" isWrapping>
          {!!reference && (
            <Text variant="label" color="primary">
              {reference}
            </Text>
          )}
          <Row gap="xs" isWrapping style={{ flexShrink: 1 }}>
            {badges}
          </Row>
        </Row>
      )}
      {onPress ? (
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
      ) : (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {visibleFacts.length > 0 && (
        <Row isWrapping style={{ columnGap: spacing.md, rowGap: spacing.xs }}>
          {visibleFacts.map(({ icon, text, color = "textSecondary" }) => (
            <Row key={icon} gap="xs" style={{ flexShrink: 1 }}>
              <Icon name={icon} size={16} color={color} />
              <Text variant="small" color={color}>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}
